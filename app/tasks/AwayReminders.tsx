import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Words } from '@/components/common/Words';
import { TaskRow } from '@/components/tasks/TaskRow';
import { GAP } from '@/constants/theme';
import { dismissAwayReminders } from '@/services/reminders/overview';
import { core } from '@/services/wiring';
import { useTheme } from '@/stores/settings';
import { useAwayReminders } from '@/stores/taskList';
import { attempt } from '@/stores/toasts';

const TITLE = 'Came due while you were away';
const SHOWN_AT_A_TIME = 5;

export function AwayReminders(): ReactElement | null {
  const theme = useTheme();
  const { data: tasks = [] } = useAwayReminders();
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  if (tasks.length === 0) return null;
  return (
    <View
      role="group"
      aria-label={TITLE}
      style={[layout.card, styles.card, { backgroundColor: theme.field }]}
    >
      <View style={layout.centredRow}>
        <Words role="heading" size="small" bold style={styles.title}>
          {TITLE}
        </Words>
        <Button
          label="Dismiss"
          size="small"
          onPress={() => attempt("Couldn't dismiss the list", () => dismissAwayReminders(core))}
        />
      </View>
      {tasks.slice(0, shown).map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {tasks.length > shown && (
        <Button
          label={`${tasks.length - shown} more`}
          size="small"
          onPress={() => setShown(shown * 3)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP, marginBottom: GAP },
  title: { flex: 1, paddingLeft: GAP },
});
