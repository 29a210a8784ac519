import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Hexagon } from '@/components/icons/Hexagon';
import { GAP, PADDING } from '@/constants/theme';
import { useTheme } from '@/stores/settings';
import { Button } from './Button';
import { layout } from './layout';
import { Words } from './Words';

const MOTIF_SIZE = 84;

/** Fills the room that a list would take. `children` is the button that says what to do next. */
export function EmptyState({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.empty}>
      <View style={styles.motif}>
        <Svg aria-hidden width={MOTIF_SIZE} height={MOTIF_SIZE} style={StyleSheet.absoluteFill}>
          {[41, 27].map((radius) => (
            <Circle
              key={radius}
              cx="50%"
              cy="50%"
              r={radius}
              fill={theme.card}
              stroke={theme.solid}
            />
          ))}
        </Svg>
        <Hexagon size={26} />
      </View>
      <Words tone="secondText" style={layout.centredText}>
        {message}
      </Words>
      {children}
    </View>
  );
}

/** An empty state that says what went wrong, and under that why. */
export function FailureState({
  message,
  cause,
  children,
}: {
  message: string;
  cause: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <EmptyState message={message}>
      <Words role="alert" size="small" tone="error" selectable style={layout.centredText}>
        {cause}
      </Words>
      {children}
    </EmptyState>
  );
}

/** For a live store whose query failed. */
export function LoadFailure({
  what,
  cause,
  retry,
}: {
  what: string;
  cause: string;
  retry: () => void;
}): ReactElement {
  return (
    <FailureState message={`Couldn't read ${what}.`} cause={cause}>
      <Button label="Try again" onPress={retry} />
    </FailureState>
  );
}

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <Words role="heading" size="small" tone="secondText" style={styles.heading}>
      {children}
    </Words>
  );
}

/** A tinted card. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  return <View style={[layout.card, { backgroundColor: theme.card }]}>{children}</View>;
}

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const theme = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <Card>
      <Words>{`${label} ${percent}%`}</Words>
      <View
        role="progressbar"
        accessible
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={{ backgroundColor: theme.field }}
      >
        <View style={{ width: `${percent}%`, height: GAP, backgroundColor: theme.solid }} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: PADDING * 1.5,
    padding: PADDING * 2,
  },
  motif: { width: MOTIF_SIZE, height: MOTIF_SIZE, alignItems: 'center', justifyContent: 'center' },
  heading: { paddingHorizontal: PADDING, paddingTop: PADDING, paddingBottom: GAP },
});
