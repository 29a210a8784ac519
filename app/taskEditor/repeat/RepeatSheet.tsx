import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { usePreview } from '@/app/taskEditor/usePreview';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import type { RepeatPattern, RepeatRule } from '@/domain/repeats/rule';
import { ruleError, ruleErrors } from '@/domain/repeats/ruleError';
import type { Located } from '@/domain/series/occurrences';
import { ruleDateOf, withRepeat } from '@/domain/tasks/scheduleEdits';
import type { TaskDraft } from '@/domain/tasks/draft';
import type { RepeatContext } from '@/domain/tasks/scheduleEdits';
import { repeatError } from '@/domain/tasks/draftErrors';
import { DayRows } from './DayRows';
import { EndRows } from './EndRows';
import { PaceRows } from './PaceRows';
import { formOf, ruleOf } from './ruleForm';
import type { RuleForm } from './ruleForm';
import { RuleSummary } from './RuleSummary';
import { TimesRows } from './TimesRows';

export interface RepeatRequest {
  draft: TaskDraft;
  saved: Located | null;
  context: RepeatContext;
}

export interface RepeatSheetProps extends RepeatRequest {
  close: (pattern?: RepeatPattern | null) => void;
}

/** Every part of a rule, of which only those that apply are shown. */
export function RepeatSheet({
  draft,
  saved,
  context,
  initial,
  close,
}: RepeatSheetProps & { initial: RepeatRule }): ReactElement {
  const date = ruleDateOf(draft, context.now.date);
  const [form, setForm] = useState(() => formOf(initial, date));
  const rule = useMemo(() => ruleOf(form, date, context.weekStart), [form, date, context]);
  const isSound = !ruleError(rule);
  const result = useMemo(
    () => (isSound ? withRepeat(draft, rule, context) : { ...draft, repeat: rule }),
    [isSound, draft, rule, context],
  );
  const { preview, refusal } = usePreview(saved, result);
  const errors = ruleErrors(rule);
  const change = (changes: Partial<RuleForm>): void =>
    setForm((current) => ({ ...current, ...changes }));
  const row = { form, change };

  const actions = (
    <>
      {draft.repeat && <Button label="Don't repeat" size="small" onPress={() => close(null)} />}
      <Button label="Set" look="solid" disabled={!preview} onPress={() => close(rule)} />
    </>
  );
  return (
    <Sheet
      title="Repeat"
      onCancel={() => close()}
      footer={<RuleSummary rule={isSound ? result.repeat : null} preview={preview} />}
      actions={actions}
    >
      <PaceRows {...row} error={errors.interval} />
      <DayRows {...row} error={errors.days} />
      <TimesRows {...row} error={errors.times} draft={draft} />
      <EndRows
        {...row}
        error={isSound ? (repeatError(result) ?? refusal) : errors.course}
        date={date}
        running={saved?.occurrence.repeat ?? null}
      />
    </Sheet>
  );
}
