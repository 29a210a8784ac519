import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { SectionHeading } from '@/components/common/states';
import { dueGroupOf, withHeadings } from '@/domain/tasks/dueGroups';
import type { DueGroup } from '@/domain/tasks/dueGroups';
import type { Task } from '@/domain/tasks/task';
import { useToday } from '@/stores/now';
import type { TaskPage } from '@/stores/taskList';
import { SwipeableTask } from './SwipeableTask';

export interface TaskListProps {
  page: TaskPage;
  header: ReactElement;
  empty: ReactElement;
  onEndReached: () => void;
}

type Item = DueGroup | Task;

export function SortedTasks({ page, header, empty, onEndReached }: TaskListProps): ReactElement {
  const today = useToday();
  const hasHeadings = page.sort === 'due' && page.filter !== 'done';
  const items = useMemo(
    () => (hasHeadings ? withHeadings(page.tasks, today) : page.tasks),
    [hasHeadings, page.tasks, today],
  );

  function renderItem({ item }: { item: Item }): ReactElement {
    if (typeof item === 'string') return <SectionHeading>{item}</SectionHeading>;
    const headingGivesDate = hasHeadings && ['Today', 'Tomorrow'].includes(dueGroupOf(item, today));
    return <SwipeableTask task={item} withDate={!headingGivesDate} />;
  }

  return (
    <FlashList<Item>
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // Otherwise a task added at the top would land above what is in view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
