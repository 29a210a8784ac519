import type { ReactElement } from 'react';
import { FieldNote, FormRow, ValueButton } from '@/components/common/FormRow';
import { askToSnooze } from '@/components/reminders/askToSnooze';
import { untilInWords } from '@/domain/reminders/reminderWords';
import { snoozeAhead } from '@/domain/reminders/snoozing';
import type { Task } from '@/domain/tasks/task';
import { capitalised } from '@/domain/words';
import { useNow } from '@/stores/now';
import type { ScheduleRowProps } from './rowProps';

/** Snoozes what is stored, at once. The edit stays open. */
export function SnoozeRow({
  task,
  preview,
}: Pick<ScheduleRowProps, 'preview'> & { task: Task }): ReactElement {
  const now = useNow();
  const untilMs = snoozeAhead(task, now);
  const isEndedBySaving = untilMs !== null && preview && !preview.occurrence.stored?.snoozedUntil;
  return (
    <>
      <FormRow label="Snooze">
        <ValueButton
          label="Snooze"
          value={untilMs === null ? 'Not snoozed' : capitalised(untilInWords(untilMs, now))}
          onPress={() => askToSnooze(task)}
        />
      </FormRow>
      {isEndedBySaving && <FieldNote note="Saving your changes will end the snooze." />}
    </>
  );
}
