import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/Icon';
import { GAP, PADDING, ROW_HEIGHT, TARGET } from '@/constants/theme';
import { useTheme } from '@/stores/settings';
import { layout } from './layout';
import { Tappable } from './Tappable';
import type { TappableProps } from './Tappable';
import { Words } from './Words';
import type { WordsProps } from './Words';

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  destructive?: boolean;
}

const toneOf = ({ look, destructive }: Partial<ButtonProps>): NonNullable<WordsProps['tone']> => {
  if (look === 'solid') return 'onSolid';
  return destructive ? 'error' : 'text';
};

export function Button({
  label,
  destructive,
  size,
  style,
  ...rest
}: ButtonProps & Pick<WordsProps, 'size'>): ReactElement {
  return (
    <Tappable {...rest} style={[styles.button, style]}>
      <Words size={size} tone={toneOf({ look: rest.look, destructive })} style={layout.centredText}>
        {label}
      </Words>
    </Tappable>
  );
}

/** Shows the icon alone; `label` is for screen readers. */
export function IconButton({
  icon,
  label,
  destructive,
  style,
  ...rest
}: ButtonProps & { icon: IconName }): ReactElement {
  const theme = useTheme();
  return (
    <Tappable aria-label={label} {...rest} style={[styles.iconButton, style]}>
      <Icon name={icon} color={theme[toneOf({ look: rest.look, destructive })]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: TARGET, paddingHorizontal: PADDING, paddingVertical: GAP },
  iconButton: { width: ROW_HEIGHT, alignItems: 'center' },
});
