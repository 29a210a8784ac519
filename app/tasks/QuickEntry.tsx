import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { FieldNote } from '@/components/common/FormRow';
import { Tappable } from '@/components/common/Tappable';
import { TextField } from '@/components/common/TextField';
import { Words } from '@/components/common/Words';
import { Icon } from '@/components/icons/Icon';
import { GAP, PADDING, ROW_HEIGHT } from '@/constants/theme';
import { parsePhrase } from '@/domain/quickEntry/parsePhrase';
import { previewOf, willRing } from '@/domain/quickEntry/preview';
import { isOverdue } from '@/domain/series/slot';
import { newDraft } from '@/domain/tasks/draft';
import type { TaskDraft } from '@/domain/tasks/draft';
import type { Moment } from '@/domain/time/moment';
import { addTask } from '@/services/tasks/editing';
import { core } from '@/services/wiring';
import { useNow } from '@/stores/now';
import { isSilenced, useReminderHealth } from '@/stores/reminderHealth';
import { useSettings } from '@/stores/settings';

export function QuickEntry({ onAdded }: { onAdded: () => void }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const weekStart = useSettings((settings) => settings.weekStart);
  const [text, setText] = useState('');
  const [isPlain, setIsPlain] = useState(false);
  const [error, setError] = useState<string>();
  const isSaving = useRef(false);
  const isEmpty = text.trim() === '';

  const draftAt = (moment: Moment): TaskDraft =>
    newDraft(
      isPlain || isEmpty
        ? { title: text.trim() }
        : parsePhrase(text, { now: moment, weekStart }).task,
    );
  const draft = draftAt(now);
  const hasRingAhead = !!draft.dueDate && willRing(draft, now);
  const isBlocked = useReminderHealth(isSilenced) && hasRingAhead;

  function type(typed: string): void {
    setText(typed);
    setError(undefined);
    if (typed === '') setIsPlain(false);
  }

  async function save(): Promise<void> {
    if (isEmpty || isSaving.current) return;
    isSaving.current = true;
    try {
      await addTask(core, draftAt(core.clock.now()));
      // Whatever was typed while saving starts the next task.
      setText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
      setIsPlain(false);
      onAdded();
    } catch (cause) {
      setError(core.failures.report("Couldn't save the task", cause));
    }
    isSaving.current = false;
  }

  return (
    <View>
      <View>
        <TextField
          label="Add a task"
          value={text}
          invalid={!!error}
          onChangeText={type}
          onSubmitEditing={save}
          // The keyboard stays for the next task. The browser knows only the older prop.
          submitBehavior="submit"
          blurOnSubmit={false}
          returnKeyType="done"
          style={styles.field}
        />
        <IconButton
          icon="plus"
          look="bare"
          label={isEmpty ? 'New task' : 'Add'}
          onPress={isEmpty ? () => navigation.navigate('TaskEditor', {}) : save}
          style={styles.add}
        />
      </View>
      <FieldNote error={error} />
      {!error && (draft.dueDate || isPlain) ? (
        <Tappable look="bare" onPress={() => setIsPlain(!isPlain)} style={styles.preview}>
          <Words
            size="small"
            tone={isBlocked || isOverdue(draft, now) ? 'error' : 'text'}
            numberOfLines={3}
            style={styles.previewText}
          >
            {previewOf(draft, now)}
            {isBlocked && ' · will not ring'}
          </Words>
          {hasRingAhead && !isBlocked && <Icon name="bell" size={14} />}
          <Words size="small" tone="secondText" style={styles.switch}>
            {isPlain ? 'Read the date' : 'Keep as text'}
          </Words>
        </Tappable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: ROW_HEIGHT },
  add: { position: 'absolute', top: 0, bottom: 0, right: 0 },
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: PADDING,
    marginBottom: -GAP,
  },
  previewText: { flexShrink: 1 },
  switch: { marginLeft: 'auto', maxWidth: '35%', textDecorationLine: 'underline' },
});
