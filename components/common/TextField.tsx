import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { TextInputInstance, TextInputProps, TextStyle } from 'react-native';
import { FONT_SIZES, FONTS, PADDING, RADIUS, ROW_HEIGHT } from '@/constants/theme';
import { useTheme } from '@/stores/settings';

export interface TextFieldProps extends TextInputProps {
  /** For screen readers, and the placeholder unless another is given. */
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInputInstance>;
}

/** A phone's field grows with its text by itself; a browser's has to be told. */
const GROWS = { fieldSizing: 'content' } as TextStyle;

export function TextField({ label, invalid, style, ...rest }: TextFieldProps): ReactElement {
  const theme = useTheme();
  const colours = {
    color: theme.text,
    outlineColor: theme.text,
    backgroundColor: theme.field,
    borderColor: invalid ? theme.error : theme.solid,
  };
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={theme.secondText}
      cursorColor={theme.text}
      textAlignVertical={rest.multiline ? 'top' : 'center'}
      {...rest}
      style={[styles.field, rest.multiline && GROWS, colours, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minWidth: 0,
    minHeight: ROW_HEIGHT,
    padding: PADDING,
    borderWidth: 1,
    borderRadius: RADIUS,
    fontFamily: FONTS.regular,
    fontSize: FONT_SIZES.body,
  },
});
