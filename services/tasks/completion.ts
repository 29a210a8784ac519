// Each takes the id of the occurrence that the user was shown, and gives null if it changed nothing.
import { reopen, skip, tick } from '@/domain/series/actions';
import type { Core } from '@/services/core';
import { act } from './acting';
import type { TaskChange } from './acting';

export const completeTask = (core: Core, id: string): Promise<TaskChange | null> =>
  act(core, id, tick);

export const skipTask = (core: Core, id: string): Promise<TaskChange | null> => act(core, id, skip);

/** Takes back a tick or a skip. */
export const reopenTask = (core: Core, id: string): Promise<TaskChange | null> =>
  act(core, id, reopen);
