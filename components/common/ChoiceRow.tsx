import type { ReactElement } from 'react';
import { choose } from './dialogs';
import { FormRow, ValueButton } from './FormRow';
import type { Option } from './Segments';

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A form row whose value is picked from a sheet. */
export function ChoiceRow<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  async function pick(): Promise<void> {
    const picked = await choose(label, options, value);
    if (picked !== undefined) onChange(picked);
  }
  const shown = options.find((option) => option.value === value)?.label ?? '';
  return (
    <FormRow label={label}>
      <ValueButton label={label} value={shown} onPress={pick} />
    </FormRow>
  );
}
