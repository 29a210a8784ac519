import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { DraggableFlatListProps, RenderItemParams } from 'react-native-draggable-flatlist';
import { layout } from '@/components/common/layout';
import type { Task } from '@/domain/tasks/task';
import { reorderSeries } from '@/services/tasks/ordering';
import { core } from '@/services/wiring';
import { holdTime, releaseTime } from '@/stores/now';
import { attempt } from '@/stores/toasts';
import { MovableTask } from './MovableTask';
import { blocksOf, moveSeriesPast, seriesBeside } from './seriesBlocks';
import type { Block } from './seriesBlocks';
import type { TaskListProps } from './SortedTasks';

type DragState = Parameters<NonNullable<DraggableFlatListProps<Block>['onAnimValInit']>>[0];

export function ManualTasks({ page, header, empty, onEndReached }: TaskListProps): ReactElement {
  // A dropped row stays where it was put while the database catches up.
  const [dropped, setDropped] = useState<{ of: Task[]; tasks: Task[] }>();
  const tasks = dropped?.of === page.tasks ? dropped.tasks : page.tasks;
  const blocks = useMemo(() => blocksOf(tasks), [tasks]);
  const dragState = useRef<DragState>(null);

  async function move(seriesId: string, pastId: string): Promise<void> {
    const moved = moveSeriesPast(tasks, seriesId, pastId);
    setDropped({ of: page.tasks, tasks: moved.tasks });
    const save = (): Promise<void> => reorderSeries(core, seriesId, moved.neighbours);
    if (!(await attempt("Couldn't move the task", save))) setDropped(undefined);
  }

  // The library forgets a drag only when the order changes; otherwise it goes on auto-scrolling.
  function forgetDrag(): void {
    dragState.current?.activeIndexAnim.set(-1);
    dragState.current?.spacerIndexAnim.set(-1);
    dragState.current?.touchTranslate.set(0);
  }

  async function drop(seriesId: string | undefined, pastId: string | undefined): Promise<void> {
    if (seriesId && pastId && seriesId !== pastId) await move(seriesId, pastId);
    else forgetDrag();
    releaseTime();
  }

  // Behind a ref, so that a change to one row does not draw the others again.
  const latestStep = useRef<(seriesId: string, steps: number) => void>(null);
  useEffect(() => {
    latestStep.current = (seriesId, steps) => drop(seriesId, seriesBeside(tasks, seriesId, steps));
  });
  const step = useCallback((id: string, steps: number) => latestStep.current?.(id, steps), []);
  const renderItem = useCallback(
    ({ item, drag }: RenderItemParams<Block>) =>
      item.map((task) => <MovableTask key={task.id} task={task} onLift={drag} onStep={step} />),
    [step],
  );

  return (
    <DraggableFlatList
      data={blocks}
      renderItem={renderItem}
      keyExtractor={([first]) => (first.status === 'open' ? first.seriesId : first.id)}
      onAnimValInit={(state) => (dragState.current = state)}
      onDragBegin={holdTime}
      onDragEnd={({ from, to }) => drop(blocks[from]?.[0].seriesId, blocks[to]?.[0].seriesId)}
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
