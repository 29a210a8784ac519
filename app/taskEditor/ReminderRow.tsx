import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { FormRow, ValueButton } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { REMINDERS_PER_TASK } from '@/constants/limits';
import { offsetInWords } from '@/domain/reminders/reminderWords';
import { pickReminder } from './pickReminder';
import type { RowProps } from './rowProps';

const ADD = 'Add a reminder';

const inRingOrder = (offsets: number[]): number[] => [...offsets].sort((a, b) => b - a);

export function ReminderRow({ draft, setDraft }: RowProps): ReactElement {
  const offsets = inRingOrder(draft.reminders);
  const without = (offset: number | null): number[] => offsets.filter((each) => each !== offset);
  const set = (reminders: number[]): void =>
    setDraft((current) => ({ ...current, reminders: inRingOrder(reminders) }));

  /** Null adds one. */
  async function edit(offset: number | null): Promise<void> {
    const others = without(offset);
    const picked = await pickReminder(offset, others);
    if (picked !== undefined) set(picked === null ? others : [...others, picked]);
  }

  const line = (offset: number | null): ReactElement => (
    <View key={offset} style={[layout.row, styles.line]}>
      <ValueButton label="Reminder" value={offsetInWords(offset)} onPress={() => edit(offset)} />
      {offsets.length === 1 && <IconButton icon="plus" label={ADD} onPress={() => edit(null)} />}
      {offsets.length > 1 && (
        <IconButton
          icon="close"
          label={`Remove reminder: ${offsetInWords(offset)}`}
          onPress={() => set(without(offset))}
        />
      )}
    </View>
  );
  return (
    <FormRow label="Reminder">
      <View style={[layout.fill, layout.stack]}>
        {offsets.length > 0 ? offsets.map(line) : line(null)}
        {offsets.length > 1 && offsets.length < REMINDERS_PER_TASK && (
          <ValueButton value={ADD} size="small" icon="plus" onPress={() => edit(null)} />
        )}
      </View>
    </FormRow>
  );
}

const styles = StyleSheet.create({ line: { flexGrow: 1 } });
