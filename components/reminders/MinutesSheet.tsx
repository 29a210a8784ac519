import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { FieldNote } from '@/components/common/FormRow';
import { Segments } from '@/components/common/Segments';
import type { Option } from '@/components/common/Segments';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { readWholeNumber } from '@/domain/words';

interface MinutesSheetProps {
  title: string;
  fieldLabel: string;
  current: number;
  /** Each with its length in minutes, shortest first. Left out, the number is of minutes. */
  units?: Option<number>[];
  errorOf: (minutes: number) => string | undefined;
  inWords: (minutes: number) => string;
  close: (minutes?: number) => void;
}

/** A length of time that the user types. */
export function MinutesSheet(props: MinutesSheetProps): ReactElement {
  const { current, units, close } = props;
  const fitting = units?.filter(({ value }) => current % value === 0);
  const [unit, setUnit] = useState(fitting?.at(-1)?.value ?? 1);
  const [amount, setAmount] = useState(`${current / unit}`);
  const minutes = readWholeNumber(amount) * unit;
  const error = props.errorOf(minutes);
  const accept = (): void => (error ? undefined : close(minutes));
  return (
    <Sheet
      title={props.title}
      onCancel={() => close()}
      actions={<Button label="Set" look="solid" onPress={accept} />}
    >
      <TextField
        label={props.fieldLabel}
        value={amount}
        invalid={!!error}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onChangeText={setAmount}
        onSubmitEditing={accept}
      />
      <FieldNote error={error} note={error ?? props.inWords(minutes)} />
      {units && <Segments label="Unit" options={units} value={unit} onChange={setUnit} />}
    </Sheet>
  );
}
