import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Words } from '@/components/common/Words';
import type { Task } from '@/domain/tasks/task';
import { taskName } from '@/domain/tasks/taskWords';
import { useWording } from '@/stores/now';
import { skipOne } from '@/stores/taskActions';
import { EndCell, MAX_END_SCALE } from './TaskFrame';

interface SkipCellProps {
  task: Task;
  onPutBack: (task: Task) => void;
  actsOnce?: boolean;
}

/** Skips a row's occurrence, or takes that back. It has one width in every state. */
export function SkipCell({ task, onPutBack, actsOnce }: SkipCellProps): ReactElement {
  const isSkipped = task.status === 'skipped';
  const [label, act] = isSkipped ? ['Put back', onPutBack] : ['Skip', skipOne];
  return (
    <EndCell
      aria-label={`${label} ${taskName(task, useWording())}`}
      disabled={!canSkipOrPutBack(task)}
      actsOnce={actsOnce}
      onPress={() => act(task)}
    >
      <Words size="small" maxFontSizeMultiplier={MAX_END_SCALE} style={styles.label}>
        {label}
      </Words>
    </EndCell>
  );
}

export const canSkipOrPutBack = ({ status, isEarlierLink }: Task): boolean =>
  status !== 'done' && !(status === 'skipped' && isEarlierLink);

const styles = StyleSheet.create({ label: { width: 46, textAlign: 'center' } });
