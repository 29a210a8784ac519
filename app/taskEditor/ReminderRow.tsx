import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { choose } from '@/components/common/dialogs';
import { FieldNote, FormRow, ValueButton } from '@/components/common/FormRow';
import { Segments } from '@/components/common/Segments';
import { Sheet } from '@/components/common/Sheet';
import { openSheet } from '@/components/common/sheets';
import { TextField } from '@/components/common/TextField';
import { offsetInWords } from '@/domain/reminders/reminderWords';
import { offsetError } from '@/domain/tasks/draftErrors';
import { DAY_MINUTES } from '@/domain/time/localDate';
import { readWholeNumber } from '@/domain/words';
import type { RowProps } from './rowProps';

const PRESETS = [null, 0, 5, 10, 30, 60, DAY_MINUTES, 7 * DAY_MINUTES];
const OPTIONS = [
  ...PRESETS.map((value) => ({ value, label: offsetInWords(value) })),
  { value: 'custom' as const, label: 'Custom' },
];
const UNITS = [
  { value: 1, label: 'Minutes' },
  { value: 60, label: 'Hours' },
  { value: DAY_MINUTES, label: 'Days' },
];

function CustomOffset({
  current,
  close,
}: {
  current: number;
  close: (minutes?: number) => void;
}): ReactElement {
  const [unit, setUnit] = useState([DAY_MINUTES, 60].find((size) => current % size === 0) ?? 1);
  const [amount, setAmount] = useState(`${current / unit}`);
  const minutes = readWholeNumber(amount) * unit;
  const error = offsetError(minutes);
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

export function ReminderRow({ draft, setDraft }: RowProps): ReactElement {
  const [offset = null] = draft.reminders;
  const shown = draft.reminders.map(offsetInWords).join(', ') || offsetInWords(null);

  async function edit(): Promise<void> {
    const picked = await choose<number | null | 'custom'>(
      'Reminder',
      OPTIONS,
      PRESETS.includes(offset) ? offset : 'custom',
    );
    const minutes =
      picked === 'custom'
        ? await openSheet<number>((close) => <CustomOffset current={offset || 15} close={close} />)
        : picked;
    if (minutes === undefined) return;
    setDraft((current) => ({ ...current, reminders: minutes === null ? [] : [minutes] }));
  }

  return (
    <FormRow label="Reminder">
      <ValueButton label="Reminder" value={shown} onPress={edit} />
    </FormRow>
  );
}
