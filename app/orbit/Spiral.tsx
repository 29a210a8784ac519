import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Hexagon } from '@/components/icons/Hexagon';
import { SWATCHES } from '@/constants/theme';
import type { Point } from '@/domain/orbit/geometry';
import type { TaskColor } from '@/domain/tasks/task';

export const SPIRAL_MS = 700;
export const TASK_HEXAGON = 26;
const TURNS = 1.25;

/**
 * A hexagon that winds from `from` into its parent's origin, faster as it nears. With reduced
 * motion Reanimated ends the timing at once, which leaves it hidden behind the centre.
 */
export function Spiral({ from, color }: { from: Point; color: TaskColor }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: SPIRAL_MS, easing: Easing.linear }));
  }, [progress]);

  const path = useAnimatedStyle(() => {
    const time = progress.get();
    const turn = time * time * TURNS * 2 * Math.PI;
    const angle = Math.atan2(from.y, from.x) + turn;
    const radius = Math.hypot(from.x, from.y) * (1 - time);
    return {
      transform: [
        { translateX: radius * Math.cos(angle) },
        { translateY: radius * Math.sin(angle) },
        { rotate: `${turn}rad` },
        { scale: 1 - time / 2 },
      ],
    };
  });

  return (
    <Animated.View testID="spiral" style={[styles.spiral, path]}>
      <Hexagon size={TASK_HEXAGON} fill={SWATCHES[color]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  spiral: {
    position: 'absolute',
    left: -TASK_HEXAGON / 2,
    top: -TASK_HEXAGON / 2,
    pointerEvents: 'none',
  },
});
