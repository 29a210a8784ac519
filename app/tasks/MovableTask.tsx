import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewStyle } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { ask } from '@/components/common/dialogs';
import { TARGET } from '@/constants/theme';
import type { Task } from '@/domain/tasks/task';
import { taskName } from '@/domain/tasks/taskWords';
import { useWording } from '@/stores/now';
import { SwipeableTask } from './SwipeableTask';

const STEPS = [
  { name: 'up', label: 'Move up', value: -1 },
  { name: 'down', label: 'Move down', value: 1 },
];

interface MovableTaskProps {
  task: Task;
  onLift: () => void;
  onStep: (seriesId: string, steps: number) => void;
}

/** A row with a handle, which is dragged, or tapped for the same by buttons. */
export const MovableTask = memo(function MovableTask({
  task,
  onLift,
  onStep,
}: MovableTaskProps): ReactElement {
  const step = (steps = 0): void => onStep(task.seriesId, steps);
  const handle = (
    <IconButton
      icon="grip"
      look="bare"
      label={`Move ${taskName(task, useWording())}`}
      onPressIn={onLift}
      accessibilityActions={STEPS.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        step(STEPS.find(({ name }) => name === nativeEvent.actionName)?.value)
      }
      onPress={async () => step(await ask({ title: 'Move task', answers: STEPS }))}
      style={styles.handle}
    />
  );
  return <SwipeableTask task={task} handle={handle} />;
});

// Without `touchAction` a browser scrolls the list instead of dragging the row.
const styles = StyleSheet.create({ handle: { width: TARGET, touchAction: 'none' } as ViewStyle });
