import { memo, useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Words } from '@/components/common/Words';
import { DayGrid } from '@/components/dates/DayGrid';
import { Hexagon } from '@/components/icons/Hexagon';
import { Icon } from '@/components/icons/Icon';
import { MOTION_MS, SWATCHES } from '@/constants/theme';
import { dotsOf } from '@/domain/calendar/days';
import type { DayMarks } from '@/domain/calendar/days';
import { holidayInWords } from '@/domain/holidays/holiday';
import { toDayNumber } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { counted } from '@/domain/words';

const DOT = 9;
const DOTS_PER_ROW = 3;
const SLIDE = 24;
/** On a shorter screen the month's rows shrink, to leave room for the day panel. */
const TALL_SCREEN = 740;

function Marks({ marks, rows }: { marks: DayMarks; rows: number }): ReactElement {
  const room = DOTS_PER_ROW * rows;
  const [holiday] = marks.holidays;
  return (
    <>
      {marks.taskCount > 0 && (
        <View style={styles.dots}>
          {dotsOf(marks, room).map((color, index) => (
            <Hexagon key={index} size={DOT} fill={SWATCHES[color]} />
          ))}
          {marks.taskCount > room && <Icon name="plus" size={DOT - 2} />}
        </View>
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
  weeks: LocalDate[][];
  selected: LocalDate;
  marks: Map<LocalDate, DayMarks> | null | undefined;
  onSelect: (date: LocalDate) => void;
}

/** A month or a single week, with each day's dots and holiday. */
export const CalendarGrid = memo(function CalendarGrid({
  weeks,
  selected,
  marks,
  onSelect,
}: CalendarGridProps): ReactElement {
  const isWeek = weeks.length === 1;
  const monthCell = useWindowDimensions().height >= TALL_SCREEN ? styles.tallCell : null;

  function contentOf(date: LocalDate): { view: ReactNode; spoken: string } {
    const day = marks?.get(date);
    if (!day) return { view: null, spoken: '' };
    const tasks = day.taskCount > 0 ? [counted(day.taskCount, 'task')] : [];
    return {
      view: <Marks marks={day} rows={isWeek ? 3 : 1} />,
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
});

const styles = StyleSheet.create({
  cell: { justifyContent: 'flex-start', paddingTop: 2, minHeight: 46 },
  tallCell: { minHeight: 54, paddingTop: 4, gap: 2 },
  weekCell: { minHeight: 84, paddingTop: 4, gap: 4 },
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: (DOT + 1) * DOTS_PER_ROW + DOT - 2,
    gap: 1,
  },
  holiday: { alignSelf: 'stretch', textAlign: 'center', fontSize: 10, lineHeight: 12 },
});
