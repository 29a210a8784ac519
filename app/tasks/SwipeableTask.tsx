import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/icons/Icon';
import { askToDelete } from '@/components/tasks/askToDelete';
import { TaskRow } from '@/components/tasks/TaskRow';
import type { TaskRowProps } from '@/components/tasks/TaskRow';
import { GAP, MOTION_MS, RADIUS, TARGET } from '@/constants/theme';
import { useTheme } from '@/stores/settings';
import { toggleTask } from '@/stores/taskActions';

const STARTS_AT = 15;
const ACTS_AT = 90;

/** Right completes and left deletes. The row springs back, so a recycled one is never left open. */
export const SwipeableTask = memo(function SwipeableTask(props: TaskRowProps): ReactElement {
  const theme = useTheme();
  const shift = useSharedValue(0);
  const act = (distance: number): unknown => (distance > 0 ? toggleTask : askToDelete)(props.task);

  const swipe = Gesture.Pan()
    // A swipe that began on the handle would cancel its drag, and the list would never let go.
    .hitSlop({ right: props.handle ? -TARGET : 0 })
    .activeOffsetX([-STARTS_AT, STARTS_AT])
    .failOffsetY([-STARTS_AT, STARTS_AT])
    .onUpdate(({ translationX }) => shift.set(translationX))
    .onEnd(({ translationX }, isFinished) => {
      if (isFinished && Math.abs(translationX) >= ACTS_AT) scheduleOnRN(act, translationX);
      shift.set(withTiming(0, { duration: MOTION_MS }));
    });

  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.slot}>
        <Animated.View style={moved}>
          <View style={[styles.hint, styles.complete, { backgroundColor: theme.solid }]}>
            <Icon name="check" color={theme.onSolid} />
          </View>
          <TaskRow {...props} />
          <View style={[styles.hint, styles.bin, { backgroundColor: theme.error }]}>
            <Icon name="bin" color={theme.gradient[0]} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  slot: { marginBottom: GAP, overflow: 'hidden' },
  // The hints wait just outside the row and slide in with it.
  hint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '100%',
    borderRadius: RADIUS,
    justifyContent: 'center',
    paddingHorizontal: ACTS_AT / 3,
  },
  complete: { right: '101.5%', alignItems: 'flex-end' },
  bin: { left: '101.5%' },
});
