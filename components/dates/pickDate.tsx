import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Sheet } from '@/components/common/Sheet';
import { openSheet } from '@/components/common/sheets';
import { Words } from '@/components/common/Words';
import type { IconName } from '@/components/icons/Icon';
import { TARGET } from '@/constants/theme';
import { monthAndYear } from '@/domain/time/dateWords';
import { addDays, addMonths, daysFrom, startOfMonth, startOfWeek } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { useToday } from '@/stores/now';
import { useSettings } from '@/stores/settings';
import { DayGrid } from './DayGrid';

interface DateRequest {
  title: string;
  current: LocalDate | null;
  /** The button that answers null. Left out, there is none. */
  clearLabel?: string;
}

function DateSheet({
  title,
  current,
  clearLabel,
  close,
}: DateRequest & { close: (date?: LocalDate | null) => void }): ReactElement {
  const today = useToday();
  const weekStart = useSettings((settings) => settings.weekStart);
  const [month, setMonth] = useState(current ?? today);
  // Always six weeks, so that the arrows stay under the finger from month to month.
  const first = startOfWeek(startOfMonth(month), weekStart);
  const weeks = [0, 1, 2, 3, 4, 5].map((week) => daysFrom(addDays(first, week * 7), 7));
  const arrow = (icon: IconName, label: string, months: number): ReactElement => (
    <IconButton
      icon={icon}
      label={label}
      look="bare"
      onPress={() => setMonth(addMonths(month, months))}
      style={{ width: TARGET }}
    />
  );
  return (
    <Sheet
      title={title}
      onCancel={() => close()}
      actions={clearLabel ? <Button label={clearLabel} onPress={() => close(null)} /> : null}
    >
      <View style={{ flexDirection: 'row', alignItems: 'center' }}>
        {arrow('backTwice', 'Previous year', -12)}
        {arrow('back', 'Previous month', -1)}
        <Words role="heading" aria-live="polite" style={[layout.fill, layout.centredText]}>
          {monthAndYear(month)}
        </Words>
        {arrow('forward', 'Next month', 1)}
        {arrow('forwardTwice', 'Next year', 12)}
      </View>
      <DayGrid weeks={weeks} month={month} selected={current} onSelect={close} />
    </Sheet>
  );
}

/** Null if cleared, undefined if dismissed. */
export const pickDate = (request: DateRequest): Promise<LocalDate | null | undefined> =>
  openSheet<LocalDate | null>((close) => <DateSheet {...request} close={close} />);
