import { REMINDER_MAX_OFFSET_DAYS } from '@/constants/limits';
import { Refusal } from '@/domain/errors';
import { snoozeUntil } from '@/domain/series/actions';
import { DAY_MS } from '@/domain/time/localDate';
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
  const waitMs = untilMs - core.clock.now().epochMs;
  if (!(waitMs > 0)) throw new Refusal('That time has passed.');
  if (waitMs > REMINDER_MAX_OFFSET_DAYS * DAY_MS)
    throw new Refusal(`A snooze can last up to ${REMINDER_MAX_OFFSET_DAYS} days.`);
  const change = await act(core, id, snoozeUntil(untilMs));
  void core.reminders.askPermissionOnce();
  return change;
}
