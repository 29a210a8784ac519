import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Words } from '@/components/common/Words';
import { askToSnooze } from '@/components/reminders/askToSnooze';
import { SkipCell } from '@/components/tasks/SkipCell';
import { TaskFrame } from '@/components/tasks/TaskFrame';
import { GAP, PADDING, TARGET } from '@/constants/theme';
import { canSnooze, snoozedInWords } from '@/domain/reminders/snoozing';
import { isOverdue } from '@/domain/series/slot';
import { isUnsettled } from '@/domain/tasks/task';
import type { Task } from '@/domain/tasks/task';
import { dueInWords, taskName } from '@/domain/tasks/taskWords';
import { capitalised } from '@/domain/words';
import { useNow, useWording } from '@/stores/now';
import { putBack, toggleTask } from '@/stores/taskActions';

/** Its state has a line of its own, so that a tick or a skip does not change its height. */
export const AwayRow = memo(function AwayRow({ task }: { task: Task }): ReactElement {
  const wording = useWording();
  const isLate = useNow((now) => isUnsettled(task) && isOverdue(task, now));
  const snoozed = useNow((now) => snoozedInWords(task, now));
  const state = isLate && task.status === 'open' ? 'overdue' : task.status;
  const due = dueInWords(task, wording);
  const end = (
    <>
      <IconButton
        icon="snooze"
        look="bare"
        label={`Snooze ${taskName(task, wording)}`}
        disabled={!canSnooze(task)}
        actsOnce
        onPress={() => askToSnooze(task)}
        style={styles.snooze}
      />
      <SkipCell task={task} onPutBack={putBack} actsOnce />
    </>
  );
  return (
    <View style={styles.slot}>
      <TaskFrame task={task} onToggle={toggleTask} spoken={[state, due]} end={end} actsOnce>
        <View style={layout.fill}>
          <Words numberOfLines={2} style={task.status === 'done' && styles.struck}>
            {task.title}
          </Words>
          <Words size="small">{due}</Words>
          <Words size="small" tone={isLate && !snoozed ? 'error' : 'secondText'}>
            {snoozed || capitalised(state)}
          </Words>
        </View>
      </TaskFrame>
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { paddingBottom: GAP },
  snooze: { width: TARGET, marginLeft: -PADDING },
  struck: { textDecorationLine: 'line-through' },
});
