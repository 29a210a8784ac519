import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewStyle } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { DraggableFlatListProps, RenderItemParams } from 'react-native-draggable-flatlist';
import { IconButton } from '@/components/common/Button';
import { ask } from '@/components/common/dialogs';
import { layout } from '@/components/common/layout';
import { TARGET } from '@/constants/theme';
import type { Task } from '@/domain/tasks/task';
import { moveTask } from '@/services/tasks/ordering';
import { core } from '@/services/wiring';
import { attempt } from '@/stores/toasts';
import type { TaskListProps } from './SortedTasks';
import { SwipeableTask } from './SwipeableTask';

type DragState = Parameters<NonNullable<DraggableFlatListProps<Task>['onAnimValInit']>>[0];

const STEPS = [
  { name: 'up', label: 'Move up', value: -1 },
  { name: 'down', label: 'Move down', value: 1 },
];

export function ManualTasks({ page, header, empty, onEndReached }: TaskListProps): ReactElement {
  // A dropped row stays where it was put while the database catches up.
  const [dropped, setDropped] = useState<{ of: Task[]; tasks: Task[] }>();
  const tasks = dropped?.of === page.tasks ? dropped.tasks : page.tasks;

  const dragState = useRef<DragState>(null);

  async function move(from: number, to: number): Promise<void> {
    const task = tasks[from];
    if (!task || !tasks[to] || from === to) return;
    const others = tasks.filter((other) => other !== task);
    const neighbours = { aboveId: others[to - 1]?.id ?? null, belowId: others[to]?.id ?? null };
    setDropped({ of: page.tasks, tasks: [...others.slice(0, to), task, ...others.slice(to)] });
    if (!(await attempt("Couldn't move the task", () => moveTask(core, task.id, neighbours))))
      setDropped(undefined);
  }

  // The library forgets a drag only when the order changes; otherwise it goes on auto-scrolling.
  function forgetDrag(): void {
    dragState.current?.activeIndexAnim.set(-1);
    dragState.current?.spacerIndexAnim.set(-1);
    dragState.current?.touchTranslate.set(0);
  }

  function renderItem({ item, drag }: RenderItemParams<Task>): ReactElement {
    const step = (by = 0): Promise<void> => move(tasks.indexOf(item), tasks.indexOf(item) + by);
    const handle = (
      <IconButton
        icon="grip"
        look="bare"
        label={`Move ${item.title}`}
        onPressIn={drag}
        accessibilityActions={STEPS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          step(STEPS.find(({ name }) => name === nativeEvent.actionName)?.value)
        }
        onPress={async () => step(await ask({ title: 'Move task', answers: STEPS }))}
        style={styles.handle}
      />
    );
    return <SwipeableTask task={item} handle={handle} />;
  }

  return (
    <DraggableFlatList
      data={tasks}
      renderItem={renderItem}
      keyExtractor={(task) => task.id}
      onAnimValInit={(state) => (dragState.current = state)}
      onDragEnd={({ from, to }) => (from === to ? forgetDrag() : move(from, to))}
      // Leaves sideways movement to the rows' swipes.
      activationDistance={10}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      containerStyle={layout.fill}
      style={layout.fill}
    />
  );
}

// Without `touchAction` a browser scrolls the list instead of dragging the row.
const styles = StyleSheet.create({ handle: { width: TARGET, touchAction: 'none' } as ViewStyle });
