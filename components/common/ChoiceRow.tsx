import type { ReactElement } from 'react';
import { choose } from './dialogs';
import { FormRow, ValueButton } from './FormRow';
import type { ChoiceProps } from './Segments';

/** A value that is picked from a sheet. */
export function ChoiceButton<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  async function pick(): Promise<void> {
    const picked = await choose(label, options, value);
    if (picked !== undefined) onChange(picked);
  }
  const shown = options.find((option) => option.value === value)?.label ?? '';
  return <ValueButton label={label} value={shown} onPress={pick} />;
}

export function ChoiceRow<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <FormRow label={props.label}>
      <ChoiceButton {...props} />
    </FormRow>
  );
}
