import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import { EmptyState } from '@/components/common/states';
import type { ScreenProps } from '@/components/routes';
import { newDraft } from '@/domain/tasks/draft';
import { loadTask } from '@/services/tasks/editing';
import { core } from '@/services/wiring';
import { explain } from '@/stores/toasts';
import { TaskForm } from './TaskForm';
import type { TaskFormProps } from './TaskForm';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactElement {
  const { taskId, dueDate = null } = route.params;
  const [loaded, setLoaded] = useState<TaskFormProps | null>(
    taskId ? null : { task: null, draft: newDraft({ dueDate }) },
  );
  const [failure, setFailure] = useState<string>();

  useEffect(() => {
    if (!taskId) return;
    loadTask(core, taskId).then(setLoaded, (error) =>
      setFailure(explain("Couldn't open the task", error)),
    );
  }, [taskId]);

  if (loaded) return <TaskForm {...loaded} />;
  return <Page title="Edit task">{failure ? <EmptyState message={failure} /> : null}</Page>;
}
