import type { ReactElement } from 'react';
import { ChoiceButton, ChoiceRow } from '@/components/common/ChoiceRow';
import type { Option } from '@/components/common/Segments';
import { CYCLE_MAX_DAYS } from '@/constants/limits';
import { FREQUENCIES, FREQUENCY_UNITS } from '@/domain/repeats/rule';
import type { Frequency } from '@/domain/repeats/rule';
import { countError } from '@/domain/repeats/ruleError';
import { capitalised, readWholeNumber } from '@/domain/words';
import { CountRow, unitAfter } from './CountRow';
import type { RuleRowProps } from './ruleForm';

type Kind = Frequency | 'cycle' | 'completion';

const KINDS: Option<Kind>[] = [
  ...FREQUENCIES.map((value) => ({ value, label: capitalised(value) })),
  { value: 'cycle', label: 'Days on and off' },
  { value: 'completion', label: 'After completion' },
];

function CycleRows({ form, change }: RuleRowProps): ReactElement {
  const row = (label: string, name: string, field: 'daysOn' | 'daysOff'): ReactElement => (
    <CountRow
      label={label}
      name={name}
      unit="day"
      value={form[field]}
      error={countError(readWholeNumber(form[field]), CYCLE_MAX_DAYS)}
      onChange={(value) => change({ [field]: value })}
    />
  );
  return (
    <>
      {row('On for', 'Days on', 'daysOn')}
      {row('Off for', 'Days off', 'daysOff')}
    </>
  );
}

function IntervalRow({
  form: { basis, freq, interval },
  change,
  error,
}: RuleRowProps): ReactElement {
  const units = FREQUENCIES.map((value) => ({
    value,
    label: unitAfter(interval, FREQUENCY_UNITS[value]),
  }));
  const choice = (
    <ChoiceButton
      label="Unit"
      options={units}
      value={freq}
      onChange={(value) => change({ freq: value })}
    />
  );
  return (
    <CountRow
      label={basis === 'completion' ? 'Wait' : 'Every'}
      name="Interval"
      unit={basis === 'completion' ? choice : FREQUENCY_UNITS[freq]}
      value={interval}
      error={error}
      onChange={(value) => change({ interval: value })}
    />
  );
}

/** The kind of repeat, and how often it comes round. */
export function PaceRows(props: RuleRowProps): ReactElement {
  const { basis, freq } = props.form;
  const setKind = (kind: Kind): void =>
    props.change(
      kind === 'cycle' || kind === 'completion'
        ? { basis: kind }
        : { basis: 'calendar', freq: kind },
    );
  return (
    <>
      <ChoiceRow
        label="Repeats"
        options={KINDS}
        value={basis === 'calendar' ? freq : basis}
        onChange={setKind}
      />
      {basis === 'cycle' ? <CycleRows {...props} /> : <IntervalRow {...props} />}
    </>
  );
}
