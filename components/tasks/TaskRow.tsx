import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/common/layout';
import { Words } from '@/components/common/Words';
import { Hexagon } from '@/components/icons/Hexagon';
import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/Icon';
import { GAP, SWATCHES } from '@/constants/theme';
import { isOverdue } from '@/domain/series/slot';
import type { Task } from '@/domain/tasks/task';
import { scheduleInBrief, seriesInBrief, whenInBrief } from '@/domain/tasks/taskWords';
import { capitalised } from '@/domain/words';
import { useNow, useWording } from '@/stores/now';
import { useTheme } from '@/stores/settings';
import { toggleTask } from '@/stores/taskActions';
import { SnoozedLine } from './SnoozedLine';
import { EndCell, MAX_END_SCALE, TaskFrame } from './TaskFrame';

export interface TaskRowProps {
  task: Task;
  /** False where a heading already gives the date. One of a repeat says which it is all the same. */
  withDate?: boolean;
  /** Takes the place of the plain title, as when a search marks its matches. */
  title?: ReactNode;
  /** Goes under the title. */
  excerpt?: ReactNode;
  /** Goes at the end of the row. */
  handle?: ReactNode;
}

function marksOf(task: Task): { icon: IconName; words: string }[] {
  const isReminded = task.status === 'open' && task.reminders.length > 0;
  return [
    ...(isReminded ? [{ icon: 'bell', words: 'reminder' } as const] : []),
    ...(task.repeat ? [{ icon: 'repeat', words: 'repeats' } as const] : []),
    ...(task.attachmentIds.length > 0 ? [{ icon: 'clip', words: 'has files' } as const] : []),
  ];
}

function MissedCount({ task: { seriesId, title, missedCount } }: { task: Task }): ReactElement {
  const navigation = useNavigation();
  return (
    <EndCell
      aria-label={`${missedCount} missed: History of ${title}`}
      onPress={() => navigation.navigate('History', { seriesId })}
    >
      <Words bold tone="error" maxFontSizeMultiplier={MAX_END_SCALE}>
        {missedCount}
      </Words>
      <Words size="small" tone="error" maxFontSizeMultiplier={MAX_END_SCALE}>
        missed
      </Words>
    </EndCell>
  );
}

/** A task as every list shows it: tick it, or tap it to edit. */
export const TaskRow = memo(function TaskRow({
  task,
  withDate = true,
  title,
  excerpt,
  handle,
}: TaskRowProps): ReactElement {
  const { status } = task;
  const theme = useTheme();
  const isLate = useNow((now) => status === 'open' && isOverdue(task, now));
  const tone = isLate || status === 'missed' ? 'error' : 'secondText';
  const wording = useWording();
  const isDated = withDate || !!task.repeat;
  const when = whenInBrief(task, wording, isDated);
  const series = seriesInBrief(task, wording.date);
  const marks = marksOf(task);
  const spoken = [
    status === 'open' ? isLate && 'overdue' : status,
    scheduleInBrief(task, wording, isDated),
    ...marks.map((mark) => mark.words),
    task.color,
  ];
  const end = (
    <>
      {task.missedCount > 0 && <MissedCount task={task} />}
      {handle}
    </>
  );

  return (
    <TaskFrame task={task} onToggle={toggleTask} spoken={spoken} end={end}>
      <View style={styles.lines}>
        <Words numberOfLines={2} style={status === 'done' && styles.struck}>
          {title ?? task.title}
        </Words>
        {excerpt}
        {(when !== '' || marks.length > 0) && (
          // In parts, so that a narrow row breaks between them.
          <View style={styles.details}>
            <Words size="small" tone={tone} style={styles.part}>
              {(status === 'skipped' || status === 'missed') && (
                <Words size="small" tone={tone} bold>{`${capitalised(status)} · `}</Words>
              )}
              {when}
              {task.repeat && ' · '}
            </Words>
            {series.slice(0, -1).map((words) => (
              <Words key={words} size="small" tone={tone} style={styles.part}>
                {`${words} · `}
              </Words>
            ))}
            <View style={[layout.centredRow, styles.part, !task.repeat && styles.spaced]}>
              {task.repeat && (
                <Words size="small" tone={tone} style={styles.part}>
                  {series.at(-1)}
                </Words>
              )}
              {marks.map(({ icon }) => (
                <Icon key={icon} name={icon} size={14} color={theme[tone]} />
              ))}
            </View>
          </View>
        )}
        <SnoozedLine task={task} />
      </View>
      <Hexagon size={16} fill={SWATCHES[task.color]} />
    </TaskFrame>
  );
});

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  part: { flexShrink: 1 },
  spaced: { marginLeft: GAP },
  struck: { textDecorationLine: 'line-through' },
});
