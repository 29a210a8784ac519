import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';
import { FONT_SIZES, FONTS } from '@/constants/theme';
import { useTheme } from '@/stores/settings';
import { useSpokenChange } from './useSpokenChange';

export interface WordsProps extends TextProps {
  size?: keyof typeof FONT_SIZES;
  tone?: 'text' | 'secondText' | 'error' | 'onSolid';
  bold?: boolean;
}

/** All of the app's text. It follows the system's font size. */
export function Words({
  size = 'body',
  tone = 'text',
  bold,
  style,
  ...rest
}: WordsProps): ReactElement {
  const theme = useTheme();
  useSpokenChange(
    rest['aria-live'] && typeof rest.children === 'string' ? rest.children : undefined,
  );
  const fontSize = FONT_SIZES[size];
  const fontFamily = bold ? FONTS.bold : FONTS.regular;
  const lineHeight = Math.round(fontSize * 1.25);
  return (
    <Text {...rest} style={[{ color: theme[tone], fontFamily, fontSize, lineHeight }, style]} />
  );
}
