import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Words } from '@/components/common/Words';
import { Hexagon } from '@/components/icons/Hexagon';
import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/Icon';
import { GAP, PADDING, RADIUS, SWATCHES, TARGET } from '@/constants/theme';
import { isOverdue } from '@/domain/tasks/schedule';
import type { Task } from '@/domain/tasks/task';
import { scheduleInBrief } from '@/domain/tasks/taskWords';
import { useNow, useToday } from '@/stores/now';
import { useTheme } from '@/stores/settings';
import { sendTaskToBin, toggleTask } from '@/stores/taskActions';

interface TaskRowProps {
  task: Task;
  /** False where a heading already gives the date. */
  withDate?: boolean;
  /** A later occurrence of a repeat, which cannot be ticked yet. */
  isUpcoming?: boolean;
  /** Takes the place of the plain title, as when a search marks its matches. */
  title?: ReactNode;
  /** Goes under the title. */
  excerpt?: ReactNode;
  /** Goes at the end of the row. */
  handle?: ReactNode;
}

function marksOf(task: Task): { icon: IconName; words: string }[] {
  const isReminded = task.status === 'open' && task.reminderOffsetMin !== null;
  return [
    ...(isReminded ? [{ icon: 'bell', words: 'reminder' } as const] : []),
    ...(task.repeat ? [{ icon: 'repeat', words: 'repeats' } as const] : []),
    ...(task.attachmentIds.length > 0 ? [{ icon: 'clip', words: 'has files' } as const] : []),
  ];
}

function Tick({ task }: { task: Task }): ReactElement {
  const theme = useTheme();
  const isDone = task.status === 'done';
  return (
    <Tappable
      role="checkbox"
      aria-checked={isDone}
      aria-label={task.title}
      look="bare"
      onPress={() => toggleTask(task)}
      style={styles.tick}
    >
      <View
        style={[
          styles.box,
          { borderColor: theme.solid, backgroundColor: isDone ? theme.solid : theme.field },
        ]}
      >
        {isDone && <Icon name="check" size={18} color={theme.onSolid} />}
      </View>
    </Tappable>
  );
}

/** A task as every list shows it: tick it, or tap it to edit. */
export function TaskRow({
  task,
  withDate = true,
  isUpcoming,
  title,
  excerpt,
  handle,
}: TaskRowProps): ReactElement {
  const theme = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const isLate = useNow((now) => task.status === 'open' && isOverdue(task, now));
  const tone = isLate ? 'error' : 'secondText';
  const schedule = scheduleInBrief(task, today, withDate);
  const marks = marksOf(task);
  const spoken = [
    `Edit ${task.title}`,
    isLate && 'overdue',
    schedule,
    ...marks.map((mark) => mark.words),
    task.color,
  ];

  return (
    <View style={[styles.row, { borderColor: theme.solid }]}>
      {isUpcoming ? <View style={styles.tick} /> : <Tick task={task} />}
      <Tappable
        look="bare"
        aria-label={spoken.filter(Boolean).join(', ')}
        accessibilityActions={isUpcoming ? [] : [{ name: 'bin', label: 'Move to Bin' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'bin' && sendTaskToBin(task)
        }
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
        style={styles.body}
      >
        <View style={styles.lines}>
          <Words numberOfLines={2} style={task.status === 'done' && styles.struck}>
            {title ?? task.title}
          </Words>
          {excerpt}
          {(schedule !== '' || marks.length > 0) && (
            <View style={layout.centredRow}>
              <Words size="small" tone={tone} style={styles.schedule}>
                {schedule}
              </Words>
              {marks.map(({ icon }) => (
                <Icon key={icon} name={icon} size={14} color={theme[tone]} />
              ))}
            </View>
          )}
        </View>
        <Hexagon size={16} fill={SWATCHES[task.color]} />
      </Tappable>
      {handle}
    </View>
  );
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
  lines: { flex: 1, gap: 2 },
  schedule: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
