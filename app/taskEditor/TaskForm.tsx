import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScrollViewInstance } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { FieldNote } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { Form, Page } from '@/components/common/Page';
import { Card } from '@/components/common/states';
import { TextField } from '@/components/common/TextField';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { Words } from '@/components/common/Words';
import { Icon } from '@/components/icons/Icon';
import { RING_STYLE_OPTIONS } from '@/components/reminders/ringStyleOptions';
import { FONT_SIZES } from '@/constants/theme';
import { systemSettings } from '@/device/systemSettings';
import { RING_STYLE_NAMES } from '@/domain/reminders/reminderWords';
import { changesBetween, draftErrors } from '@/domain/tasks/draft';
import type { TaskDraft } from '@/domain/tasks/draft';
import type { TaskEdit } from '@/domain/tasks/edit';
import type { AlertStyle } from '@/domain/tasks/task';
import { ringInWords } from '@/domain/tasks/taskWords';
import { addTask, saveEdits } from '@/services/tasks/editing';
import { core } from '@/services/wiring';
import { useNow } from '@/stores/now';
import { useSettings } from '@/stores/settings';
import { sendTaskToBin, skipTask } from '@/stores/taskActions';
import { attempt } from '@/stores/toasts';
import { useAttaching } from './attachments/useAttaching';
import { AttachmentsRow } from './AttachmentsRow';
import { ColorRow } from './ColorRow';
import { DueRows } from './DueRows';
import { ReminderRow } from './ReminderRow';
import { RepeatRow } from './RepeatRow';

interface TaskFormProps {
  edit: TaskEdit;
  isResumed: boolean;
}

export function TaskForm({ edit, isResumed }: TaskFormProps): ReactElement {
  const { task, initial } = edit;
  const now = useNow();
  const defaultAlert = useSettings((settings) => settings.defaultAlert);
  const [draft, setDraft] = useState(edit.draft);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const isBusy = useRef(false);
  const form = useRef<ScrollViewInstance>(null);
  const changes = changesBetween(initial, draft);
  const hasChanges = Object.keys(changes).length > 0;
  const attaching = useAttaching({ ...edit, draft }, setDraft, isResumed);
  const leave = useLeaveGuard(hasChanges || attaching.isBusy);
  const errors = draftErrors(draft);
  const titleError = hasTriedToSave || draft.title !== '' ? errors.title : undefined;
  const row = { draft, errors, setDraft };
  const isDone = task?.status === 'done';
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
    if (task && !hasChanges) return true;
    return attempt("Couldn't save the task", () =>
      task ? saveEdits(core, task, changes) : addTask(core, draft),
    );
  }

  const skip = task?.repeat
    ? () => leaveAfter(async () => (await save()) && skipTask(task))
    : undefined;
  const alertOptions = [
    {
      value: 'default' as const,
      label: `Default (${RING_STYLE_NAMES[defaultAlert].toLowerCase()})`,
    },
    ...RING_STYLE_OPTIONS,
  ];
  const actions = (
    <>
      {task && (
        <IconButton
          icon="bin"
          label="Delete"
          destructive
          onPress={() => leaveAfter(() => sendTaskToBin(task))}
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
    <Page title={task ? 'Edit task' : 'New task'} actions={actions}>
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
        <DueRows {...row} saved={task} />
        {draft.dueDate && <ReminderRow {...row} />}
        {!isDone && <RepeatRow {...row} onSkip={skip} />}
        <ChoiceRow<AlertStyle>
          label="Alert"
          options={alertOptions}
          value={draft.alertStyle}
          onChange={(alertStyle) => set({ alertStyle })}
        />
        {draft.alertStyle !== 'default' && <FieldNote note={systemSettings.alertStyleNote} />}
        <ColorRow {...row} />
        <AttachmentsRow
          files={draft.attachments}
          attaching={attaching}
          reveal={() => form.current?.scrollToEnd()}
        />
      </Form>
      <Card>
        <View style={layout.centredRow}>
          <Icon name="bell" size={14} />
          <Words size="small" aria-live="polite" style={layout.fill}>
            {isDone
              ? 'Done, so it will not ring'
              : ringInWords(draft, task?.snoozedUntil ?? null, now)}
          </Words>
        </View>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: FONT_SIZES.large, paddingTop: 13, paddingBottom: 13 },
  notes: { minHeight: 84, maxHeight: 168 },
  save: { minWidth: 72 },
});
