import type { ReactElement } from 'react';
import { FieldNote, FormRow, ValueButton } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { Segments } from '@/components/common/Segments';
import { pickDate } from '@/components/dates/pickDate';
import { pickTime } from '@/components/dates/pickTime';
import { slotOf } from '@/domain/series/slot';
import { withDate, withTime } from '@/domain/tasks/draft';
import type { Scope } from '@/domain/tasks/draft';
import { dueInWords } from '@/domain/tasks/taskWords';
import { shortDate } from '@/domain/time/dateWords';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { useToday } from '@/stores/now';
import { askForScope, confirmStop } from './questions';
import type { ScheduleRowProps } from './rowProps';

/** For when saving would not put the occurrence where the row says. */
function passedNote(
  { draft, saved, preview }: ScheduleRowProps,
  today: LocalDate,
): string | undefined {
  if (!saved || !preview || slotOf(preview.occurrence) === slotOf(draft)) return undefined;
  const outcome = slotOf(preview.occurrence) === slotOf(saved.task) ? 'stays on' : 'goes to';
  return `${dueInWords(draft, today)} has passed, so this one ${outcome} ${dueInWords(preview.occurrence, today)}.`;
}

export function DueRows(props: ScheduleRowProps & { needsDate: boolean }): ReactElement {
  const { draft, errors, setDraft, saved, needsDate } = props;
  const today = useToday();

  async function chooseScope(): Promise<Scope | undefined> {
    if (!saved?.task.repeat || !draft.repeat) return 'onward';
    return saved.task.status === 'done' ? 'once' : askForScope();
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
    const time = await pickTime(draft.dueTime);
    if (time === undefined || time === draft.dueTime) return;
    const scope = await chooseScope();
    if (scope) setDraft((current) => withTime(current, time, scope));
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
      <FieldNote error={errors.dueDate} note={passedNote(props, today)} />
    </>
  );
}
