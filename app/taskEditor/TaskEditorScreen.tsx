import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import { EmptyState } from '@/components/common/states';
import type { ScreenProps } from '@/components/routes';
import { newDraft } from '@/domain/tasks/draft';
import { beginEdit } from '@/domain/tasks/edit';
import { loadTask } from '@/services/tasks/editing';
import { core } from '@/services/wiring';
import { TaskForm } from './TaskForm';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactElement {
  const { taskId, dueDate = null, resumed } = route.params;
  const [edit, setEdit] = useState(
    taskId ? null : (resumed ?? beginEdit(null, newDraft({ dueDate }))),
  );
  const [failure, setFailure] = useState<string>();

  useEffect(() => {
    if (!taskId) return;
    loadTask(core, taskId).then(
      ({ task, draft }) => setEdit(beginEdit(task, draft)),
      (error) => setFailure(core.failures.report("Couldn't open the task", error)),
    );
  }, [taskId]);

  if (edit) return <TaskForm edit={edit} isResumed={!!resumed} />;
  return <Page title="Edit task">{failure ? <EmptyState message={failure} /> : null}</Page>;
}
