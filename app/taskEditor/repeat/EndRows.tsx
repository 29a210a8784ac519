import type { ReactElement } from 'react';
import { choose } from '@/components/common/dialogs';
import { FieldNote, FormRow, ValueButton } from '@/components/common/FormRow';
import { pickDate } from '@/components/dates/pickDate';
import { COURSE_UNITS } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import { shortDate } from '@/domain/time/dateWords';
import type { LocalDate } from '@/domain/time/localDate';
import { useToday } from '@/stores/now';
import { CountRow } from './CountRow';
import { countOf } from './ruleForm';
import type { RuleForm, RuleRowProps } from './ruleForm';

function nameOf(end: RuleForm['end']): string {
  if (end === 'never') return 'Never';
  return end === 'date' ? 'On a date' : `After a number of ${end}s`;
}

const ENDS = (['never', 'date', ...COURSE_UNITS] as const).map((value) => ({
  value,
  label: nameOf(value),
}));

interface EndRowsProps extends RuleRowProps {
  /** The date that the rule counts from. */
  date: LocalDate;
  /** The rule that the task was saved with. */
  running: RepeatRule | null;
}

export function EndRows({ form, change, error, date, running }: EndRowsProps): ReactElement {
  const today = useToday();
  const { end } = form;

  async function edit(): Promise<void> {
    const picked = await choose('Ends', ENDS, end);
    if (picked !== 'date') return picked && change({ end: picked });
    const until = await pickDate({ title: 'End date', current: form.until ?? date });
    if (until) change({ end: picked, until });
  }

  return (
    <>
      <FormRow label="Ends">
        <ValueButton
          label="Ends"
          value={end === 'date' ? shortDate(form.until!, today) : nameOf(end)}
          onPress={edit}
        />
      </FormRow>
      {end === 'never' || end === 'date' ? (
        <FieldNote error={error} />
      ) : (
        <CountRow
          label="After"
          name={`Number of ${end}s`}
          unit={end}
          value={countOf(form, end)}
          error={error}
          note={running ? `Counted from ${running.course ? 'its first' : 'this'} one.` : undefined}
          onChange={(count) => change({ count })}
        />
      )}
    </>
  );
}
