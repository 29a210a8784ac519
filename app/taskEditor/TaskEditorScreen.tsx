import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import { LoadFailure } from '@/components/common/states';
import type { ScreenProps } from '@/components/routes';
import { newDraft } from '@/domain/tasks/draft';
import { beginEdit } from '@/domain/tasks/edit';
import type { TaskEdit } from '@/domain/tasks/edit';
import { useSavedTask } from '@/stores/savedTask';
import { TaskForm } from './TaskForm';

function SavedTaskEditor({ id, resumed }: { id: string; resumed?: TaskEdit }): ReactElement {
  const { data: saved, failure, retry } = useSavedTask(id);
  const opened = resumed ?? (saved && beginEdit(saved.task, saved.draft));
  // A resumed edit opens even if its task is gone, so that its text can be copied or discarded.
  if (opened && (saved || failure)) {
    return <TaskForm opened={opened} saved={saved ?? null} isResumed={!!resumed} />;
  }
  return (
    <Page title="Edit task">
      {failure ? <LoadFailure what="the task" cause={failure} retry={retry} /> : null}
    </Page>
  );
}

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactElement {
  const { taskId, dueDate = null, resumed } = route.params;
  const id = taskId ?? resumed?.task?.id;
  if (id) return <SavedTaskEditor id={id} resumed={resumed} />;
  const opened = resumed ?? beginEdit(null, newDraft({ dueDate }));
  return <TaskForm opened={opened} saved={null} isResumed={!!resumed} />;
}
