import type { ReactElement } from 'react';
import { FieldNote, FormRow, ValueButton } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { Segments } from '@/components/common/Segments';
import { pickDate } from '@/components/dates/pickDate';
import { pickTime } from '@/components/dates/pickTime';
import { slotOf } from '@/domain/series/slot';
import { withDate, withTime, withTimeAlone } from '@/domain/tasks/scheduleEdits';
import type { Scope } from '@/domain/tasks/scheduleEdits';
import { placementInWords } from '@/domain/tasks/previewWords';
import { dueTimeInWords } from '@/domain/tasks/taskWords';
import { shortDate } from '@/domain/time/dateWords';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { useNow } from '@/stores/now';
import { askForScope, confirmAllDay, confirmStop } from './questions';
import type { ScheduleRowProps } from './rowProps';

export function DueRows(props: ScheduleRowProps & { needsDate: boolean }): ReactElement {
  const { draft, errors, setDraft, saved, preview, needsDate } = props;
  const now = useNow();
  const today = now.date;

  async function chooseScope(): Promise<Scope | undefined> {
    if (!saved?.task.repeat || !draft.repeat) return 'start';
    const { status, repeat } = saved.task;
    const movesAlone = status === 'done' || (status === 'skipped' && repeat.fromCompletion);
    return movesAlone ? 'once' : askForScope();
  }

  async function setDate(date: LocalDate | null | undefined): Promise<void> {
    if (date === undefined || date === draft.dueDate) return;
    if (!date && draft.repeat && !(await confirmStop(draft.repeat, 'date'))) return;
    const scope = date ? await chooseScope() : 'onward';
    if (scope) setDraft((current) => withDate(current, date, scope));
  }

  async function editDate(): Promise<void> {
    const clearLabel = needsDate ? undefined : 'No date';
    await setDate(await pickDate({ title: 'Due date', current: draft.dueDate, clearLabel }));
  }

  async function editTime(): Promise<void> {
    const time = await pickTime({
      title: 'Due time',
      current: draft.dueTime,
      clearLabel: 'All day',
    });
    if (time === undefined || time === draft.dueTime) return;
    const scope = await chooseScope();
    const times = draft.repeat?.times ?? [];
    const losesTimes = !time && scope !== 'once' && times.length > 1;
    if (!scope || (losesTimes && !(await confirmAllDay(times, now.timeStyle)))) return;
    const isAlone = scope === 'onward' && slotOf(draft) === saved?.task.slot;
    setDraft((current) =>
      isAlone ? withTimeAlone(current, time) : withTime(current, time, scope),
    );
  }

  const shortcuts = [
    { value: today, label: 'Today' },
    { value: addDays(today, 1), label: 'Tomorrow' },
    ...(needsDate ? [] : [{ value: null, label: 'None' }]),
  ];
  return (
    <>
      <FormRow label="Due">
        <ValueButton
          label="Due date"
          icon={null}
          value={draft.dueDate ? shortDate(draft.dueDate, today) : 'No date'}
          onPress={editDate}
        />
        {draft.dueDate && (
          <ValueButton
            label="Due time"
            icon={null}
            value={dueTimeInWords(draft.dueTime, now.timeStyle)}
            onPress={editTime}
            style={layout.unshrunk}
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
      <FieldNote
        error={errors.dueDate}
        note={saved && preview ? placementInWords(saved.task, draft, preview, now) : undefined}
      />
    </>
  );
}
