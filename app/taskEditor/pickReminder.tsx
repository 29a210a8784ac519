import { choose } from '@/components/common/dialogs';
import { openSheet } from '@/components/common/sheets';
import { MinutesSheet } from '@/components/reminders/MinutesSheet';
import { offsetInWords } from '@/domain/reminders/reminderWords';
import { offsetError } from '@/domain/tasks/draftErrors';
import { DAY_MINUTES } from '@/domain/time/localDate';

const PRESETS = [0, 5, 10, 30, 60, DAY_MINUTES, 7 * DAY_MINUTES];
const UNITS = [
  { value: 1, label: 'Minutes' },
  { value: 60, label: 'Hours' },
  { value: DAY_MINUTES, label: 'Days' },
];

/** An offset that is not among the task's `others`. Null for none, undefined if dismissed. */
export async function pickReminder(
  current: number | null,
  others: number[],
): Promise<number | null | undefined> {
  const free = PRESETS.filter((minutes) => !others.includes(minutes));
  const offered = others.length > 0 ? free : [null, ...free];
  const picked = await choose<number | null | 'custom'>(
    'Reminder',
    [
      ...offered.map((value) => ({ value, label: offsetInWords(value) })),
      { value: 'custom', label: 'Custom' },
    ],
    current === null || PRESETS.includes(current) ? current : 'custom',
  );
  if (picked !== 'custom') return picked;
  return openSheet((close) => (
    <MinutesSheet
      title="Reminder"
      fieldLabel="How long before"
      current={current || 15}
      units={UNITS}
      errorOf={(minutes) =>
        others.includes(minutes) ? 'That reminder is already set.' : offsetError(minutes)
      }
      inWords={offsetInWords}
      close={close}
    />
  ));
}
