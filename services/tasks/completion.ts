// Each takes the id of the occurrence that the user was shown, and gives nothing if it changed nothing.
import { reopen, skip, tick } from '@/domain/series/actions';
import type { Revision } from '@/domain/series/undo';
import type { Core } from '@/services/core';
import { act, actOnAll } from './acting';
import type { TaskChange } from './acting';

export const completeTask = (core: Core, id: string): Promise<TaskChange | null> =>
  act(core, id, tick);

export const skipTask = (core: Core, id: string): Promise<TaskChange | null> => act(core, id, skip);

export const completeAll = (core: Core, ids: string[]): Promise<Revision[]> =>
  actOnAll(core, ids, tick);

export const skipAll = (core: Core, ids: string[]): Promise<Revision[]> =>
  actOnAll(core, ids, skip);

/** Takes back a tick or a skip. */
export const reopenTask = (core: Core, id: string): Promise<TaskChange | null> =>
  act(core, id, reopen);
