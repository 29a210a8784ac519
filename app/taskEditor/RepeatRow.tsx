import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { choose } from '@/components/common/dialogs';
import { FieldNote, FormRow, ValueButton } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { openSheet } from '@/components/common/sheets';
import { repeatInWords } from '@/domain/repeats/repeatWords';
import { anchorRule } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import { withRepeat } from '@/domain/tasks/draft';
import { nextDatesInWords } from '@/domain/tasks/taskWords';
import { useToday } from '@/stores/now';
import { useSettings } from '@/stores/settings';
import { FREQUENCY_OPTIONS, RepeatSheet } from './RepeatSheet';
import type { RowProps } from './rowProps';

export function RepeatRow({
  draft,
  errors,
  setDraft,
  onSkip,
}: RowProps & { onSkip?: () => void }): ReactElement {
  const today = useToday();
  const weekStart = useSettings((settings) => settings.weekStart);
  // The series' own date, which a move of this occurrence alone has not changed.
  const dueDate = draft.occurrenceDate ?? today;

  async function firstRule(): Promise<RepeatRule | undefined> {
    const freq = await choose('Repeat', FREQUENCY_OPTIONS, undefined);
    return freq && anchorRule({ freq, interval: 1, weekdays: [], until: null }, dueDate, weekStart);
  }

  async function edit(): Promise<void> {
    const initial = draft.repeat ?? (await firstRule());
    if (!initial) return;
    const rule = await openSheet<RepeatRule | null>((close) => (
      <RepeatSheet draft={draft} dueDate={dueDate} initial={initial} close={close} />
    ));
    if (rule !== undefined) setDraft((current) => withRepeat(current, rule));
  }

  return (
    <>
      <FormRow label="Repeat">
        <ValueButton
          label="Repeat"
          value={draft.repeat ? repeatInWords(draft.repeat, today) : 'Never'}
          onPress={edit}
        />
      </FormRow>
      {draft.repeat && (
        <FormRow>
          <FieldNote error={errors.repeat} note={nextDatesInWords(draft, today)} />
        </FormRow>
      )}
      {draft.repeat && onSkip && (
        <FormRow>
          <Button label="Skip this one" size="small" onPress={onSkip} style={layout.fill} />
        </FormRow>
      )}
    </>
  );
}
