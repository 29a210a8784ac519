import { loadTask } from '@/services/tasks/editing';
import { core } from '@/services/wiring';
import { createLiveQuery } from './liveStore';

/** What is stored of the task in an editor. A notification or Undo can change it meanwhile. */
export const useSavedTask = createLiveQuery(['tasks'], (id: string) => loadTask(core, id));
