import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/common/layout';
import { Segments } from '@/components/common/Segments';
import { LoadFailure } from '@/components/common/states';
import { Toasts } from '@/components/common/Toasts';
import { periodTitle, rangeOf, stepPeriod, weeksOnShow } from '@/domain/calendar/period';
import type { CalendarView } from '@/domain/calendar/period';
import type { LocalDate } from '@/domain/time/localDate';
import { useCalendar } from '@/stores/calendar';
import { useHolidayCountry } from '@/stores/holidays';
import { useToday } from '@/stores/now';
import { useSettings } from '@/stores/settings';
import { CalendarGrid } from './CalendarGrid';
import { PanelFoot, PanelHead, panelItems, PanelRow } from './DayPanel';
import type { PanelItem } from './DayPanel';
import { PeriodBar } from './PeriodBar';
import { PeriodSwipe } from './PeriodSwipe';

const VIEWS = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
  { value: 'day', label: 'Day' },
] as const;

/** How much of the panel's list a tap on a day brings into view on a short screen. */
const PANEL_PEEK = 130;
const FROM_THE_TOP = { disabled: true };

const renderRow = ({ item }: { item: PanelItem }): ReactElement => <PanelRow item={item} />;

export function CalendarScreen(): ReactElement {
  const today = useToday();
  const weekStart = useSettings((settings) => settings.weekStart);
  const hasHolidays = useSettings((settings) => settings.holidaysEnabled);
  const country = useHolidayCountry();
  const [view, setView] = useState<CalendarView>('month');
  // Null follows today, over midnight too.
  const [chosen, setChosen] = useState<LocalDate | null>(null);
  const date = chosen ?? today;
  const weeks = useMemo(() => weeksOnShow(view, date, weekStart), [view, date, weekStart]);
  const { data, hasFailed, retry } = useCalendar({
    range: rangeOf(weeks),
    date,
    country: hasHolidays ? country : null,
  });
  const items = useMemo(() => (data && !hasFailed ? panelItems(data.day) : []), [data, hasFailed]);
  const list = useRef<FlashListRef<PanelItem>>(null);
  const isPanelWanted = useRef(false);

  const step = (direction: 1 | -1): void => setChosen(stepPeriod(view, date, direction, today));

  function changeView(next: CalendarView): void {
    setView(next);
    list.current?.scrollToTop();
  }

  const select = useCallback((day: LocalDate) => {
    isPanelWanted.current = true;
    setChosen(day);
  }, []);

  function revealPanel(): void {
    if (!list.current || !isPanelWanted.current || data?.day.date !== date) return;
    isPanelWanted.current = false;
    const offset =
      list.current.getFirstItemOffset() + PANEL_PEEK - list.current.getWindowSize().height;
    if (offset > list.current.getAbsoluteLastScrollOffset()) {
      list.current.scrollToOffset({ offset, animated: true, skipFirstItemOffset: true });
    }
  }

  const head = (
    <View>
      {view !== 'day' && (
        <PeriodSwipe onStep={step}>
          <CalendarGrid weeks={weeks} selected={date} marks={data?.marks} onSelect={select} />
        </PeriodSwipe>
      )}
      <PanelHead
        date={date}
        title={view === 'day' ? 'On this day' : undefined}
        onToday={() => setChosen(null)}
      />
    </View>
  );

  return (
    <>
      <Segments label="View" options={VIEWS} value={view} onChange={changeView} />
      <PeriodSwipe enabled={view === 'day'} onStep={step} style={layout.fill}>
        <PeriodBar view={view} title={periodTitle(view, date, weekStart, today)} onStep={step} />
        <FlashList
          ref={list}
          data={items}
          renderItem={renderRow}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.kind}
          maintainVisibleContentPosition={FROM_THE_TOP}
          onCommitLayoutEffect={revealPanel}
          ListHeaderComponent={head}
          ListFooterComponent={
            hasFailed ? (
              <LoadFailure what="the calendar" retry={retry} />
            ) : (
              <PanelFoot isEmpty={data !== undefined && items.length === 0} />
            )
          }
        />
      </PeriodSwipe>
      <Toasts />
    </>
  );
}
