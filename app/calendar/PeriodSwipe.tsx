import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A drag becomes a swipe once it has gone this far sideways, and a scroll if it goes up or down. */
const SLOP = 15;
const DISTANCE = 50;
/** A quick flick counts as if it had carried on for this long. */
const FLICK_SECONDS = 0.1;

interface PeriodSwipeProps {
  enabled?: boolean;
  onStep: (direction: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PeriodSwipe({
  enabled = true,
  onStep,
  style,
  children,
}: PeriodSwipeProps): ReactElement {
  const swipe = Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onEnd(({ translationX, velocityX }, isFinished) => {
      const reach = translationX + velocityX * FLICK_SECONDS;
      if (isFinished && Math.abs(reach) >= DISTANCE) onStep(reach < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
