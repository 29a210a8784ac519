import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { choose } from '@/components/common/dialogs';
import { FieldNote, FormRow, ValueButton } from '@/components/common/FormRow';
import { openSheet } from '@/components/common/sheets';
import { repeatInWords } from '@/domain/repeats/repeatWords';
import { anchorRule } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import { ruleDateOf, withRepeat } from '@/domain/tasks/draft';
import { nextDatesInWords } from '@/domain/tasks/taskWords';
import { useNow } from '@/stores/now';
import { useSettings } from '@/stores/settings';
import { confirmStop } from './questions';
import { FREQUENCY_OPTIONS, RepeatSheet } from './RepeatSheet';
import type { ScheduleRowProps } from './rowProps';

export function RepeatRow({
  draft,
  errors,
  setDraft,
  saved,
  preview,
}: ScheduleRowProps): ReactElement {
  const now = useNow();
  const weekStart = useSettings((settings) => settings.weekStart);
  const running = saved?.task.repeat;
  const context = { now, weekStart, isRunning: !!running };
  const nextDates = useMemo(
    () => (preview ? nextDatesInWords(preview, now) : undefined),
    [preview, now],
  );

  async function firstRule(): Promise<RepeatRule | undefined> {
    const freq = await choose('Repeat', FREQUENCY_OPTIONS, undefined);
    const from = ruleDateOf(draft, now.date);
    return freq && anchorRule({ freq, interval: 1, weekdays: [], until: null }, from, weekStart);
  }

  async function edit(): Promise<void> {
    const initial = draft.repeat ?? (await firstRule());
    if (!initial) return;
    const rule = await openSheet<RepeatRule | null>((close) => (
      <RepeatSheet
        draft={draft}
        saved={saved?.located ?? null}
        context={context}
        initial={initial}
        close={close}
      />
    ));
    if (rule === undefined) return;
    if (!rule && running && !(await confirmStop(running, 'repeat'))) return;
    setDraft((current) => withRepeat(current, rule, context));
  }

  return (
    <>
      <FormRow label="Repeat">
        <ValueButton
          label="Repeat"
          value={draft.repeat ? repeatInWords(draft.repeat, now.date) : 'Never'}
          onPress={edit}
        />
      </FormRow>
      {draft.repeat && (
        <FormRow>
          <FieldNote error={errors.repeat} note={nextDates} />
        </FormRow>
      )}
    </>
  );
}
