import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInputInstance } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { FieldNote } from '@/components/common/FormRow';
import { ROW_HEIGHT } from '@/constants/theme';
import { newDraft } from '@/domain/tasks/draft';
import type { DateOrder } from '@/domain/time/dateOrder';
import { addTask } from '@/services/tasks/editing';
import { core } from '@/services/wiring';
import { saveSettings } from '@/stores/settings';
import { MarkedField } from './MarkedField';
import { PreviewRow } from './PreviewRow';
import { usePhrase } from './usePhrase';
import type { PhraseChoices } from './usePhrase';

export function QuickEntry({ onAdded }: { onAdded: () => void }): ReactElement {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [choices, setChoices] = useState<PhraseChoices>({});
  const [error, setError] = useState<string>();
  const field = useRef<TextInputInstance>(null);
  const isSaving = useRef(false);
  const reading = usePhrase(text, choices);
  const isEmpty = text.trim() === '';

  function type(typed: string): void {
    setText(typed);
    setError(undefined);
    if (typed.trim() === '') setChoices({});
  }

  // The field takes the focus back, so that Enter still saves.
  function choose(next: PhraseChoices): void {
    setChoices(next);
    field.current?.focus();
  }

  function chooseOrder(dateOrder: DateOrder): void {
    void saveSettings({ dateOrder });
    field.current?.focus();
  }

  async function save(): Promise<void> {
    if (isEmpty || isSaving.current) return;
    isSaving.current = true;
    try {
      await addTask(core, newDraft(reading.phrase.task));
      // Whatever was typed while saving starts the next task.
      setText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
      setChoices({});
      onAdded();
    } catch (cause) {
      setError(core.failures.report("Couldn't save the task", cause));
    }
    isSaving.current = false;
  }

  return (
    <View>
      <View>
        <MarkedField
          ref={field}
          label="Add a task"
          value={text}
          marks={reading.phrase.marks}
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
      {!isEmpty && (
        <View role="status">
          <PreviewRow
            reading={reading}
            choices={choices}
            onChoose={choose}
            onChooseOrder={chooseOrder}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: ROW_HEIGHT },
  add: { position: 'absolute', top: 0, bottom: 0, right: 0 },
});
