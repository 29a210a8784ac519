import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScrollViewInstance } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { FieldNote } from '@/components/common/FormRow';
import { Form, Page } from '@/components/common/Page';
import { TextField } from '@/components/common/TextField';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { askToDelete } from '@/components/tasks/askToDelete';
import { FONT_SIZES } from '@/constants/theme';
import { changesBetween } from '@/domain/changesBetween';
import { canSnooze } from '@/domain/reminders/snoozing';
import type { TaskDraft } from '@/domain/tasks/draft';
import { draftErrors } from '@/domain/tasks/draftErrors';
import type { TaskEdit } from '@/domain/tasks/edit';
import { isUnsettled } from '@/domain/tasks/task';
import { addTask } from '@/services/tasks/editing';
import type { LoadedTask } from '@/services/tasks/editing';
import { core } from '@/services/wiring';
import { saveChanges } from '@/stores/taskActions';
import { attempt } from '@/stores/toasts';
import { AlertRow } from './AlertRow';
import { useAttaching } from './attachments/useAttaching';
import { AttachmentsRow } from './AttachmentsRow';
import { ColorRow } from './ColorRow';
import { DueRows } from './DueRows';
import { KeepRemindingRow } from './KeepRemindingRow';
import { OccurrenceRows } from './OccurrenceRows';
import { ReminderRow } from './ReminderRow';
import { RepeatRow } from './RepeatRow';
import { RingLine } from './RingLine';
import { SnoozeRow } from './SnoozeRow';
import { useDraft } from './useDraft';
import { usePreview } from './usePreview';

interface TaskFormProps {
  /** Read once. */
  opened: TaskEdit;
  /** As it is stored now. Null for a new task. */
  saved: LoadedTask | null;
  isResumed: boolean;
}

export function TaskForm({ opened, saved, isResumed }: TaskFormProps): ReactElement {
  const task = saved?.task;
  const [edit, setDraft] = useDraft(opened, saved?.draft);
  const { draft } = edit;
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const isBusy = useRef(false);
  const form = useRef<ScrollViewInstance>(null);
  const changes = changesBetween(edit.initial, draft);
  const hasChanges = Object.keys(changes).length > 0;
  const attaching = useAttaching(edit, setDraft, isResumed);
  const leave = useLeaveGuard(hasChanges || attaching.isBusy);
  const { preview, refusal } = usePreview(saved?.located ?? null, draft);
  const errors = { ...draftErrors(draft), ...(refusal && { repeat: refusal }) };
  const titleError = hasTriedToSave || draft.title !== '' ? errors.title : undefined;
  const row = { draft, errors, setDraft, saved, preview };
  // An editor that opened on the series goes on editing it, though a notification ticks this one.
  const isOwn = !!edit.task?.hasOwnContent && !!task?.hasOwnContent;
  const isDone = task?.status === 'done';
  const isDoneOfSeries = isDone && isOwn && task.hasHistory;
  // The last of a finished course is the only place to lengthen it.
  const canRepeat = (!isDoneOfSeries || !!task.position?.isLast) && (!isDone || !!draft.repeat);
  const canRemind = !isDoneOfSeries && !!draft.dueDate;
  const hasMoreToDo = !task || isUnsettled(task) || !!draft.repeat;
  const set = (fields: Partial<TaskDraft>): void =>
    setDraft((current) => ({ ...current, ...fields }));

  async function leaveAfter(action: () => Promise<boolean>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    if (await action()) leave();
    else isBusy.current = false;
  }

  async function save(): Promise<boolean> {
    setHasTriedToSave(true);
    if (errors.title) form.current?.scrollTo({ y: 0 });
    if (attaching.isBusy || Object.keys(errors).length > 0) return false;
    if (edit.task) return !hasChanges || saveChanges(edit.task, changes);
    return attempt("Couldn't save the task", () => addTask(core, draft));
  }

  const actions = (
    <>
      {task && (
        <IconButton
          icon="bin"
          label="Delete"
          destructive
          onPress={() => leaveAfter(() => askToDelete(task))}
        />
      )}
      <Button
        label="Save"
        look="solid"
        disabled={attaching.isBusy}
        onPress={() => leaveAfter(save)}
        style={styles.save}
      />
    </>
  );

  return (
    <Page title={edit.task ? 'Edit task' : 'New task'} actions={actions}>
      <Form ref={form}>
        <TextField
          label="Title"
          value={draft.title}
          invalid={!!titleError}
          autoFocus={!task && !isResumed}
          // Wraps, so that all of a long title shows, but stays one line of text.
          multiline
          submitBehavior="blurAndSubmit"
          blurOnSubmit
          returnKeyType="done"
          onChangeText={(title) => set({ title: title.replace(/[\r\n]+/g, ' ') })}
          style={styles.title}
        />
        <FieldNote error={titleError} />
        <TextField
          label="Notes"
          value={draft.body}
          multiline
          onChangeText={(body) => set({ body })}
          style={styles.notes}
        />
        {isOwn && (
          <FieldNote note="Changes to the text, colour and files are for this one alone." />
        )}
        <DueRows {...row} needsDate={isDoneOfSeries} />
        {task && canSnooze(task) && <SnoozeRow task={task} preview={preview} />}
        {canRemind && <ReminderRow {...row} />}
        {canRemind && hasMoreToDo && draft.reminders.length > 0 && <KeepRemindingRow {...row} />}
        {canRepeat && <RepeatRow {...row} />}
        {task && (task.hasHistory || task.status === 'skipped') && (
          <OccurrenceRows
            task={task}
            canSkip={!!task.repeat && !!draft.repeat}
            finishWith={(action) => leaveAfter(async () => (await save()) && action(task))}
          />
        )}
        {!isDoneOfSeries && <AlertRow {...row} />}
        <ColorRow {...row} />
        <AttachmentsRow
          files={draft.attachments}
          attaching={attaching}
          reveal={() => form.current?.scrollToEnd()}
        />
      </Form>
      <RingLine preview={preview} />
    </Page>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: FONT_SIZES.large, paddingTop: 13, paddingBottom: 13 },
  notes: { minHeight: 84, maxHeight: 168 },
  save: { minWidth: 72 },
});
