import { useRef } from 'react';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { GestureResponderEvent, PressableProps, StyleProp, ViewStyle } from 'react-native';
import { RADIUS, TARGET } from '@/constants/theme';
import { useTheme } from '@/stores/settings';
import { isSpentTap, spendSecondTap } from './doubleTap';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** `solid` marks the chosen option or the main action. */
  look?: 'outline' | 'solid' | 'bare';
  /** A double tap counts as one, even if the first puts something else under the finger. */
  actsOnce?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LONGEST_TAP_TRAVEL = 24;

/** Whatever can be pressed: thumb-sized, a button unless told otherwise, and it shows the press. */
export function Tappable({
  look = 'outline',
  actsOnce,
  style,
  onPressIn,
  onPress,
  ...rest
}: TappableProps): ReactElement {
  const theme = useTheme();
  const origin = useRef({ x: NaN, y: NaN });

  function begin(event: GestureResponderEvent): void {
    origin.current = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
    onPressIn?.(event);
  }

  // A row that is swiped or dragged stays under the pointer, which would count as a press on it.
  function end(event?: GestureResponderEvent): void {
    const { pageX = NaN, pageY = NaN } = event?.nativeEvent ?? {};
    const travel = Math.hypot(pageX - origin.current.x, pageY - origin.current.y);
    origin.current = { x: NaN, y: NaN };
    if (travel > LONGEST_TAP_TRAVEL || isSpentTap(event)) return;
    if (actsOnce) spendSecondTap(event);
    onPress?.(event as GestureResponderEvent);
  }

  return (
    <Pressable
      role="button"
      android_ripple={{ color: theme.pressed, foreground: true }}
      {...rest}
      onPressIn={begin}
      onPress={end}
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
