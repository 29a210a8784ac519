import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/common/Words';
import { canSkipOrPutBack, SkipCell } from '@/components/tasks/SkipCell';
import { SnoozedLine } from '@/components/tasks/SnoozedLine';
import { TaskFrame } from '@/components/tasks/TaskFrame';
import { GAP } from '@/constants/theme';
import type { Task } from '@/domain/tasks/task';
import { dueInWords, placeInSeries, statusInWords } from '@/domain/tasks/taskWords';
import { capitalised } from '@/domain/words';
import { useNow, useWording } from '@/stores/now';
import { toggleTask } from '@/stores/taskActions';

interface HistoryRowProps {
  task: Task;
  /** The row gives its own title only where that differs. */
  seriesTitle: string;
  onReopen: (task: Task) => void;
}

export const HistoryRow = memo(function HistoryRow({
  task,
  seriesTitle,
  onReopen,
}: HistoryRowProps): ReactElement {
  const wording = useWording();
  const state = useNow((now) => statusInWords(task, now));
  const due = dueInWords(task, wording);
  const place = placeInSeries(task, wording.date);
  const isDone = task.status === 'done';
  const end = canSkipOrPutBack(task) && <SkipCell task={task} onPutBack={onReopen} />;
  return (
    <View style={styles.slot}>
      <TaskFrame
        task={task}
        onToggle={isDone ? onReopen : toggleTask}
        spoken={[due, state, ...place]}
        end={end}
      >
        <View style={styles.lines}>
          <Words>{due}</Words>
          <Words size="small" tone={task.status === 'missed' ? 'error' : 'secondText'}>
            {state}
          </Words>
          <SnoozedLine task={task} />
          {place.length > 0 && (
            <Words size="small" tone="secondText">
              {capitalised(place.join(' · '))}
            </Words>
          )}
          {task.title !== seriesTitle && (
            <Words size="small" tone="secondText" numberOfLines={2}>
              {task.title}
            </Words>
          )}
        </View>
      </TaskFrame>
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { paddingBottom: GAP },
  lines: { flex: 1, gap: 2 },
});
