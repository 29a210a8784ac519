import { Refusal } from '@/domain/errors';
import { snoozeError } from '@/domain/reminders/snoozing';
import { snoozeUntil } from '@/domain/series/actions';
import type { Core } from '@/services/core';
import { act } from './acting';
import type { TaskChange } from './acting';

/** Rings the occurrence at `untilMs`, and leaves when it is due. Null ends the snooze. */
export async function snoozeTask(
  core: Core,
  id: string,
  untilMs: number | null,
): Promise<TaskChange | null> {
  if (untilMs === null) return act(core, id, snoozeUntil(null));
  const error = snoozeError(untilMs, core.clock.now().epochMs);
  if (error) throw new Refusal(error);
  const change = await act(core, id, snoozeUntil(untilMs));
  void core.reminders.askPermissionOnce();
  return change;
}
