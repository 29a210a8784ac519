import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Words } from '@/components/common/Words';
import { GAP, RADIUS } from '@/constants/theme';
import { longDate, shortWeekdayName } from '@/domain/time/dateWords';
import { dayOfMonth, toMonthNumber, weekdayOf } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { useToday } from '@/stores/now';
import { useTheme } from '@/stores/settings';

interface DayGridProps {
  weeks: LocalDate[][];
  /** Any day of the month on show. Days outside it are drawn without a tint. */
  month?: LocalDate;
  selected: LocalDate | null;
  onSelect: (date: LocalDate) => void;
  /** What a cell shows under its number, and the same in words for a screen reader. */
  contentOf?: (date: LocalDate) => { view: ReactNode; spoken: string };
  cellStyle?: StyleProp<ViewStyle>;
}

/** Seven columns cannot grow with the text without end. */
const MAX_TEXT_SCALE = 1.4;

/** Rows of days under their weekday names, for the calendar and the date picker. */
export function DayGrid({
  weeks,
  month,
  selected,
  onSelect,
  contentOf,
  cellStyle,
}: DayGridProps): ReactElement {
  const theme = useTheme();
  const today = useToday();

  // Keyed by position, so that a change of month updates the cells and does not rebuild them.
  function cell(date: LocalDate, column: number): ReactElement {
    const isInside = !month || toMonthNumber(date) === toMonthNumber(month);
    const isSelected = date === selected;
    const content = contentOf?.(date);
    const spoken = [
      longDate(date, today),
      date === today && 'today',
      content?.spoken,
      isSelected && 'selected',
    ];
    return (
      <Tappable
        key={column}
        look="bare"
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => onSelect(date)}
        style={styles.target}
      >
        <View
          style={[
            styles.cell,
            isInside && { backgroundColor: theme.card },
            isSelected && { borderColor: theme.solid, backgroundColor: theme.field },
            cellStyle,
          ]}
        >
          <View style={[styles.number, date === today && { backgroundColor: theme.solid }]}>
            <Words
              size="small"
              tone={date === today ? 'onSolid' : isInside ? 'text' : 'secondText'}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {dayOfMonth(date)}
            </Words>
          </View>
          {content?.view}
        </View>
      </Tappable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Words
            key={weekdayOf(date)}
            size="small"
            tone="secondText"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={[layout.fill, layout.centredText]}
          >
            {shortWeekdayName(weekdayOf(date))}
          </Words>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map(cell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  target: { flex: 1, padding: 1 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS,
  },
  number: { paddingHorizontal: GAP, borderRadius: RADIUS },
});
