import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { choose } from '@/components/common/dialogs';
import { ValueButton } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { Segments } from '@/components/common/Segments';
import type { Option } from '@/components/common/Segments';
import { EmptyState, LoadFailure } from '@/components/common/states';
import { Toasts } from '@/components/common/Toasts';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { TASK_SORTS } from '@/domain/tasks/task';
import type { TaskFilter, TaskSort } from '@/domain/tasks/task';
import { saveSettings, useSettings } from '@/stores/settings';
import { useTaskList } from '@/stores/taskList';
import { AwayLine } from './AwayLine';
import { ManualTasks } from './ManualTasks';
import { QuickEntry } from './QuickEntry';
import { SortedTasks } from './SortedTasks';

const PAGE_SIZE = 40;
const FILTERS: Option<TaskFilter>[] = [
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Done' },
  { value: 'all', label: 'All' },
];
const SORT_NAMES: Record<TaskSort, string> = {
  manual: 'Manual',
  due: 'Due date',
  color: 'Colour',
  created: 'Created',
};
const SORTS = TASK_SORTS.map((value) => ({ value, label: SORT_NAMES[value] }));

const HEADER = <ReminderBanner />;

export function TasksScreen(): ReactElement {
  const sort = useSettings((settings) => settings.taskSort);
  const [{ filter, limit }, setView] = useState({ filter: 'open' as TaskFilter, limit: PAGE_SIZE });
  const { data: page, failure, retry } = useTaskList({ filter, sort, limit });
  const show = (next: TaskFilter): void => setView({ filter: next, limit: PAGE_SIZE });

  async function pickSort(): Promise<void> {
    const taskSort = await choose('Sort by', SORTS, sort);
    if (taskSort && (await saveSettings({ taskSort }))) show(filter);
  }

  function list(): ReactElement | null {
    if (failure) return <LoadFailure what="your tasks" cause={failure} retry={retry} />;
    if (!page) return null;
    const List = page.sort === 'manual' ? ManualTasks : SortedTasks;
    return (
      <List
        key={`${page.filter} ${page.sort}`}
        page={page}
        header={HEADER}
        empty={
          <EmptyState
            message={page.filter === 'done' ? 'Nothing done yet' : 'No tasks yet — type one above'}
          />
        }
        onEndReached={() =>
          page.tasks.length >= limit && setView({ filter, limit: limit + PAGE_SIZE })
        }
      />
    );
  }

  return (
    <>
      <QuickEntry onAdded={() => filter === 'done' && show('open')} />
      <View style={layout.wrappingRow}>
        <Segments
          label="Show"
          options={FILTERS}
          value={filter}
          onChange={show}
          style={styles.filters}
          segmentStyle={styles.filter}
        />
        <ValueButton label="Sort" value={SORT_NAMES[sort]} size="small" onPress={pickSort} />
      </View>
      <View style={layout.fill}>{list()}</View>
      <AwayLine />
      <Toasts />
    </>
  );
}

const styles = StyleSheet.create({ filters: { flexGrow: 8 }, filter: { minWidth: 56 } });
