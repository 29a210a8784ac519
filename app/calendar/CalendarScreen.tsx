import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { layout } from '@/components/common/layout';
import { Segments } from '@/components/common/Segments';
import { LoadFailure } from '@/components/common/states';
import { Toasts } from '@/components/common/Toasts';
import { periodTitle, stepPeriod } from '@/domain/calendar/period';
import type { CalendarView } from '@/domain/calendar/period';
import type { LocalDate } from '@/domain/time/localDate';
import { useCalendar } from '@/stores/calendar';
import { useShownCountry } from '@/stores/holidays';
import { useToday } from '@/stores/now';
import { useSettings } from '@/stores/settings';
import { PageList } from './PageList';
import { PeriodBar } from './PeriodBar';
import { PeriodSwipe } from './PeriodSwipe';

const VIEWS = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
  { value: 'day', label: 'Day' },
] as const;

export function CalendarScreen(): ReactElement {
  const today = useToday();
  const weekStart = useSettings((settings) => settings.weekStart);
  const country = useShownCountry();
  const [view, setView] = useState<CalendarView>('month');
  // Null follows today, over midnight too.
  const [chosen, setChosen] = useState<LocalDate | null>(null);
  const period = { view, date: chosen ?? today, weekStart };
  const { data, failure, retry } = useCalendar({ period, country });

  // Stays the same over a step, so that the grid is drawn once, when its dots have arrived.
  const step = useCallback(
    (direction: 1 | -1) =>
      setChosen((date) => stepPeriod({ view, date: date ?? today, weekStart }, direction, today)),
    [view, today, weekStart],
  );

  return (
    <>
      <Segments label="View" options={VIEWS} value={view} onChange={setView} />
      <PeriodSwipe enabled={view === 'day'} onStep={step} style={layout.fill}>
        <PeriodBar view={view} title={periodTitle(period, today)} onStep={step} />
        {failure ? (
          <LoadFailure what="the calendar" cause={failure} retry={retry} />
        ) : (
          data && <PageList page={data} onOpen={setChosen} onStep={step} />
        )}
      </PeriodSwipe>
      <Toasts />
    </>
  );
}
