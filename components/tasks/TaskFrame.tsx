import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import type { TappableProps } from '@/components/common/Tappable';
import { Icon } from '@/components/icons/Icon';
import { askToSnooze } from '@/components/reminders/askToSnooze';
import { GAP, PADDING, RADIUS, TARGET } from '@/constants/theme';
import { canSnooze, snoozedInWords } from '@/domain/reminders/snoozing';
import type { Task } from '@/domain/tasks/task';
import { taskName } from '@/domain/tasks/taskWords';
import { useNow, useWording } from '@/stores/now';
import { useTheme } from '@/stores/settings';
import { askToDelete } from './askToDelete';

/** Any larger, and the words of an `EndCell` would leave the title no room. */
export const MAX_END_SCALE = 1.3;

const SNOOZE = { name: 'snooze', label: 'Snooze', act: askToSnooze };
const DELETE = { name: 'bin', label: 'Delete', act: askToDelete };

interface TickProps extends Pick<TappableProps, 'actsOnce'> {
  task: Task;
  onToggle: (task: Task) => void;
}

function Tick({ task, onToggle, actsOnce }: TickProps): ReactElement {
  const theme = useTheme();
  const isDone = task.status === 'done';
  return (
    <Tappable
      role="checkbox"
      aria-checked={isDone}
      aria-label={taskName(task, useWording())}
      look="bare"
      actsOnce={actsOnce}
      onPress={() => onToggle(task)}
      style={styles.tick}
    >
      <View
        style={[
          styles.box,
          { borderColor: theme.solid, backgroundColor: isDone ? theme.solid : theme.field },
        ]}
      >
        {isDone && <Icon name="check" size={18} color={theme.onSolid} />}
        {task.status === 'skipped' && <Icon name="dash" size={18} />}
      </View>
    </Tappable>
  );
}

interface TaskFrameProps extends TickProps {
  /** What a screen reader says after the title. */
  spoken: (string | false)[];
  children: ReactNode;
  /** Further controls, at the end of the row. */
  end?: ReactNode;
}

/** What every row of a task has: its checkbox, and a body that opens it. */
export function TaskFrame({ spoken, children, end, ...tick }: TaskFrameProps): ReactElement {
  const { task } = tick;
  const theme = useTheme();
  const navigation = useNavigation();
  const snoozed = useNow((now) => snoozedInWords(task, now));
  const actions = canSnooze(task) ? [SNOOZE, DELETE] : [DELETE];
  return (
    <View style={[styles.row, { borderColor: theme.solid }]}>
      <Tick {...tick} />
      <Tappable
        look="bare"
        aria-label={[`Edit ${task.title}`, ...spoken, snoozed].filter(Boolean).join(', ')}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.act(task)
        }
        actsOnce={tick.actsOnce}
        // Its editor may be the screen under this one.
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id }, { pop: true })}
        style={styles.body}
      >
        {children}
      </Tappable>
      {end}
    </View>
  );
}

/** A button at the end of a row, set off by a line. */
export function EndCell(props: Omit<TappableProps, 'look' | 'style'>): ReactElement {
  const theme = useTheme();
  return <Tappable {...props} look="bare" style={[styles.end, { borderColor: theme.solid }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 56, borderWidth: 1, borderRadius: RADIUS },
  tick: { width: TARGET + 2, alignItems: 'center' },
  box: {
    width: 24,
    height: 24,
    borderWidth: 1,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: GAP,
    paddingRight: PADDING,
  },
  end: {
    minWidth: 60,
    alignItems: 'center',
    paddingHorizontal: GAP,
    borderLeftWidth: 1,
    borderRadius: 0,
  },
});
