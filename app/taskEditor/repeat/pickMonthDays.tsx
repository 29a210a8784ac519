import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { OptionRow } from '@/components/common/dialogs';
import { Segments } from '@/components/common/Segments';
import type { Option } from '@/components/common/Segments';
import { Sheet } from '@/components/common/Sheet';
import { openSheet } from '@/components/common/sheets';
import { Card } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { kindOf, inMonthOrder, LAST_DAY_OF_MONTH, nthsOf } from '@/domain/repeats/monthDays';
import type { DayKind, MonthDay } from '@/domain/repeats/monthDays';
import { monthDaysInWords, ordinal } from '@/domain/repeats/repeatWords';
import { shortWeekdayName } from '@/domain/time/dateWords';
import { weekdaysFrom } from '@/domain/time/localDate';
import type { Weekday } from '@/domain/time/localDate';
import { capitalised } from '@/domain/words';
import { useSettings } from '@/stores/settings';
import { DayToggles } from './DayToggles';

const KINDS: Option<DayKind>[] = [
  { value: 'day', label: 'Dates' },
  { value: 'weekday', label: 'Weekdays' },
  { value: 'workday', label: 'Working days' },
];

const HINTS: Record<DayKind, string> = {
  day: 'A month that is too short uses its last day.',
  weekday: 'Pick one or several.',
  workday: 'Monday to Friday, holidays included.',
};

const daysOf = (kind: DayKind, weekStart: Weekday): MonthDay[] =>
  kind === 'weekday'
    ? nthsOf(weekStart).flatMap((nth) => weekdaysFrom(weekStart).map((of) => ({ nth, of })))
    : nthsOf(kind).map((nth) => ({ nth, of: kind }));

function labelOf({ nth, of }: MonthDay): string {
  if (of === 'day') return nth === LAST_DAY_OF_MONTH ? 'Last day' : `${nth}`;
  const place = nth > 0 ? ordinal(nth) : nth === -1 ? 'Last' : `${ordinal(-nth)}\nlast`;
  return of === 'workday' ? place : `${place}\n${shortWeekdayName(of)}`;
}

const inWords = (days: MonthDay[]): string => capitalised(monthDaysInWords(days));

function MonthDaysSheet({
  current,
  close,
}: {
  current: MonthDay[];
  close: (days?: MonthDay[]) => void;
}): ReactElement {
  const weekStart = useSettings((settings) => settings.weekStart);
  const [picked, setPicked] = useState(current);
  const [kind, setKind] = useState(kindOf(current[0]!));
  const hidden = picked.filter((day) => kindOf(day) !== kind);
  // Days of another kind are out of sight, so they count only when asked for.
  const [keepsHidden, setKeepsHidden] = useState(hidden.length > 0);
  const days = picked.filter((day) => keepsHidden || kindOf(day) === kind);
  return (
    <Sheet
      title="Days"
      onCancel={() => close()}
      footer={<Segments label="Kind of day" options={KINDS} value={kind} onChange={setKind} />}
      actions={
        <Button label="Set" look="solid" disabled={days.length === 0} onPress={() => close(days)} />
      }
    >
      <Card>
        <Words aria-live="polite">
          {days.length > 0 ? inWords(days) : 'Pick at least one day'}
        </Words>
        <Words size="small" tone="secondText">
          {HINTS[kind]}
        </Words>
      </Card>
      {hidden.length > 0 && (
        <OptionRow
          role="checkbox"
          label={`Also on ${monthDaysInWords(hidden)}`}
          isChosen={keepsHidden}
          onPress={() => setKeepsHidden(!keepsHidden)}
        />
      )}
      <DayToggles
        days={daysOf(kind, weekStart)}
        chosen={picked}
        labelOf={labelOf}
        nameOf={(day) => inWords([day])}
        onChange={(chosen) => setPicked(inMonthOrder(chosen))}
      />
    </Sheet>
  );
}

/** One or more. Undefined if dismissed. */
export const pickMonthDays = (current: MonthDay[]): Promise<MonthDay[] | undefined> =>
  openSheet((close) => <MonthDaysSheet current={current} close={close} />);
