import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Words } from '@/components/common/Words';
import { DayGrid } from '@/components/dates/DayGrid';
import { MOTION_MS } from '@/constants/theme';
import { dotsOf } from '@/domain/calendar/days';
import type { DayMarks } from '@/domain/calendar/days';
import { holidayInWords } from '@/domain/holidays/holiday';
import { toDayNumber } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { counted } from '@/domain/words';
import type { CalendarPage } from '@/services/calendar';
import { useTheme } from '@/stores/settings';
import { Dots, DOTS_PER_ROW } from './Dots';

const SLIDE = 24;
/** On a shorter screen the month's rows shrink, to leave room for the day panel. */
const TALL_SCREEN = 740;

function Marks({
  day,
  rows,
  outline,
}: {
  day: DayMarks;
  rows: number;
  outline: string;
}): ReactElement {
  const colors = dotsOf(day, DOTS_PER_ROW * rows);
  const [holiday] = day.holidays;
  return (
    <>
      {colors.length > 0 && (
        <Dots colors={colors} hasMore={day.taskCount > colors.length} outline={outline} />
      )}
      {holiday && (
        <Words size="tiny" numberOfLines={rows} maxFontSizeMultiplier={1.2} style={styles.holiday}>
          {holiday.name}
        </Words>
      )}
    </>
  );
}

/** Slides its content in from the side that `position` has moved towards. */
function Slide({ position, children }: { position: number; children: ReactNode }): ReactElement {
  const shown = useSharedValue(position);
  const offset = useSharedValue(0);
  useEffect(() => {
    offset.set(Math.sign(position - shown.get()) * SLIDE);
    offset.set(withTiming(0, { duration: MOTION_MS }));
    shown.set(position);
  }, [position, shown, offset]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View style={slide}>{children}</Animated.View>;
}

interface CalendarGridProps {
  page: CalendarPage;
  onSelect: (date: LocalDate) => void;
}

/** A month or a single week, with each day's dots and holiday. */
export function CalendarGrid({
  page: { view, date: selected, weeks, marks },
  onSelect,
}: CalendarGridProps): ReactElement {
  const isWeek = view === 'week';
  const theme = useTheme();
  const monthCell = useWindowDimensions().height >= TALL_SCREEN ? styles.tallCell : null;

  function contentOf(date: LocalDate): { view: ReactNode; spoken: string } {
    const day = marks.get(date);
    if (!day) return { view: null, spoken: '' };
    const tasks = day.taskCount > 0 ? [counted(day.taskCount, 'task')] : [];
    return {
      view: <Marks day={day} rows={isWeek ? 3 : 1} outline={theme.solid} />,
      spoken: [...day.holidays.map(holidayInWords), ...tasks].join(', '),
    };
  }

  return (
    <Slide position={toDayNumber(weeks[0]?.[0] ?? selected)}>
      <DayGrid
        weeks={weeks}
        month={isWeek ? undefined : selected}
        selected={selected}
        onSelect={onSelect}
        contentOf={contentOf}
        cellStyle={[styles.cell, isWeek ? styles.weekCell : monthCell]}
      />
    </Slide>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'flex-start', paddingTop: 2, minHeight: 46 },
  tallCell: { minHeight: 54, paddingTop: 4, gap: 2 },
  weekCell: { minHeight: 84, paddingTop: 4, gap: 4 },
  holiday: { alignSelf: 'stretch', textAlign: 'center', fontSize: 10, lineHeight: 12 },
});
