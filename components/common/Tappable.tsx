import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { RADIUS, TARGET } from '@/constants/theme';
import { useTheme } from '@/stores/settings';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** `solid` marks the chosen option or the main action. */
  look?: 'outline' | 'solid' | 'bare';
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be pressed: thumb-sized, a button unless told otherwise, and it shows the press. */
export function Tappable({ look = 'outline', style, ...rest }: TappableProps): ReactElement {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: theme.pressed, foreground: true }}
      {...rest}
      style={({ pressed }) => [
        styles.base,
        look !== 'bare' && { borderWidth: 1, borderColor: theme.solid },
        look === 'solid' && { backgroundColor: theme.solid },
        style,
        pressed && (look === 'solid' ? styles.pressedSolid : { backgroundColor: theme.pressed }),
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: TARGET, borderRadius: RADIUS, justifyContent: 'center', overflow: 'hidden' },
  pressedSolid: { opacity: 0.8 },
  disabled: { opacity: 0.45 },
});
