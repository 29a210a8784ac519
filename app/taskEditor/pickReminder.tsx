import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { choose } from '@/components/common/dialogs';
import { FieldNote } from '@/components/common/FormRow';
import { Segments } from '@/components/common/Segments';
import { Sheet } from '@/components/common/Sheet';
import { openSheet } from '@/components/common/sheets';
import { TextField } from '@/components/common/TextField';
import { offsetInWords } from '@/domain/reminders/reminderWords';
import { offsetError } from '@/domain/tasks/draftErrors';
import { DAY_MINUTES } from '@/domain/time/localDate';
import { readWholeNumber } from '@/domain/words';

const PRESETS = [0, 5, 10, 30, 60, DAY_MINUTES, 7 * DAY_MINUTES];
const UNITS = [
  { value: 1, label: 'Minutes' },
  { value: 60, label: 'Hours' },
  { value: DAY_MINUTES, label: 'Days' },
];

interface CustomOffsetProps {
  current: number;
  others: number[];
  close: (minutes?: number) => void;
}

function CustomOffset({ current, others, close }: CustomOffsetProps): ReactElement {
  const [unit, setUnit] = useState([DAY_MINUTES, 60].find((size) => current % size === 0) ?? 1);
  const [amount, setAmount] = useState(`${current / unit}`);
  const minutes = readWholeNumber(amount) * unit;
  const error = others.includes(minutes) ? 'That reminder is already set.' : offsetError(minutes);
  const accept = (): void => (error ? undefined : close(minutes));
  return (
    <Sheet
      title="Reminder"
      onCancel={() => close()}
      actions={<Button label="Set" look="solid" onPress={accept} />}
    >
      <TextField
        label="How long before"
        value={amount}
        invalid={!!error}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onChangeText={setAmount}
        onSubmitEditing={accept}
      />
      <FieldNote error={error} note={error ?? offsetInWords(minutes)} />
      <Segments label="Unit" options={UNITS} value={unit} onChange={setUnit} />
    </Sheet>
  );
}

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
    <CustomOffset current={current || 15} others={others} close={close} />
  ));
}
