import type { ReactElement } from 'react';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { FieldNote, FormRow, ValueButton } from '@/components/common/FormRow';
import { monthDaysInWords } from '@/domain/repeats/repeatWords';
import { MONTH_NAMES, shortWeekdayName, weekdayName } from '@/domain/time/dateWords';
import { weekdaysFrom } from '@/domain/time/localDate';
import { capitalised } from '@/domain/words';
import { useSettings } from '@/stores/settings';
import { DayToggles } from './DayToggles';
import { pickMonthDays } from './pickMonthDays';
import type { RuleRowProps } from './ruleForm';

const MONTHS = MONTH_NAMES.map((label, index) => ({ value: index + 1, label }));

/** Which days of its week, month or year a rule falls on. */
export function DayRows({ form, change, error }: RuleRowProps): ReactElement | null {
  const weekStart = useSettings((settings) => settings.weekStart);
  if (form.basis !== 'calendar' || form.freq === 'daily') return null;

  async function editMonthDays(): Promise<void> {
    const monthDays = await pickMonthDays(form.monthDays);
    if (monthDays) change({ monthDays });
  }

  return (
    <>
      {form.freq === 'yearly' && (
        <ChoiceRow
          label="Month"
          options={MONTHS}
          value={form.month}
          onChange={(month) => change({ month })}
        />
      )}
      {form.freq === 'weekly' ? (
        <DayToggles
          days={weekdaysFrom(weekStart)}
          chosen={form.weekdays}
          labelOf={shortWeekdayName}
          nameOf={weekdayName}
          onChange={(weekdays) => change({ weekdays })}
        />
      ) : (
        <FormRow label="On">
          <ValueButton
            label="On"
            value={capitalised(monthDaysInWords(form.monthDays))}
            onPress={editMonthDays}
          />
        </FormRow>
      )}
      <FieldNote error={error} />
    </>
  );
}
