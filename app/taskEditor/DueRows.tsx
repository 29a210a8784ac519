import type { ReactElement } from 'react';
import { ask } from '@/components/common/dialogs';
import { FieldNote, FormRow, ValueButton } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { Segments } from '@/components/common/Segments';
import { pickDate } from '@/components/dates/pickDate';
import { pickTime } from '@/components/dates/pickTime';
import { withDate, withDateOnce, withTime } from '@/domain/tasks/draft';
import type { Task } from '@/domain/tasks/task';
import { shortDate } from '@/domain/time/dateWords';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { useToday } from '@/stores/now';
import type { RowProps } from './rowProps';

const SCOPE_QUESTION = {
  title: 'Move the task',
  message: 'This task repeats.',
  answers: [
    { value: 'once', label: 'Only this time' },
    { value: 'onwards', label: 'From now on' },
  ],
};

export function DueRows({
  draft,
  errors,
  setDraft,
  saved,
}: RowProps & { saved: Task | null }): ReactElement {
  const today = useToday();

  async function setDate(date: LocalDate | null | undefined): Promise<void> {
    if (date === undefined || date === draft.dueDate) return;
    if (date && saved?.repeat && draft.repeat) {
      const scope = saved.status === 'done' ? 'once' : await ask(SCOPE_QUESTION);
      if (scope === 'once') setDraft((current) => withDateOnce(current, date, saved));
      if (scope !== 'onwards') return;
    }
    setDraft((current) => withDate(current, date));
  }

  async function editTime(): Promise<void> {
    const time = await pickTime(draft.dueTime);
    if (time !== undefined) setDraft((current) => withTime(current, time));
  }

  const shortcuts = [
    { value: today, label: 'Today' },
    { value: addDays(today, 1), label: 'Tomorrow' },
    { value: null, label: 'None' },
  ];
  return (
    <>
      <FormRow label="Due">
        <ValueButton
          label="Due date"
          icon={null}
          value={draft.dueDate ? shortDate(draft.dueDate, today) : 'No date'}
          onPress={async () =>
            setDate(
              await pickDate({ title: 'Due date', current: draft.dueDate, clearLabel: 'No date' }),
            )
          }
        />
        {draft.dueDate && (
          <ValueButton
            label="Due time"
            icon={null}
            value={draft.dueTime ?? 'All day'}
            onPress={editTime}
          />
        )}
      </FormRow>
      <FormRow>
        <Segments
          label="Quick dates"
          options={shortcuts}
          value={draft.dueDate}
          onChange={setDate}
          style={layout.fill}
        />
      </FormRow>
      <FieldNote error={errors.dueDate} />
    </>
  );
}
