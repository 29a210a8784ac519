import { readDeviceState, writeDeviceState } from '@/data/preferences';
import { clearAwayReminders, putAwayReminders, unansweredReminders } from '@/data/reminderHistory';
import type { Database } from '@/domain/ports/database';
import type { Situation } from '@/domain/reminders/candidates';
import type { Presence } from '@/domain/reminders/rung';
import { remindersSince } from '@/domain/reminders/whileAway';
import { stepThrough } from '@/domain/steps';
import type { Progress } from '@/domain/steps';

/** Notes when the user was last here, and on their return lists what came due since. */
export async function notePresence(
  db: Database,
  user: Presence,
  found: Situation,
  progress: Progress,
): Promise<void> {
  if (user === 'away') return;
  const { now } = found;
  const { lastOpen } = await readDeviceState(db);
  // A zone change can jump over reminders even with the app in front.
  const wasAway = lastOpen && (user === 'returning' || lastOpen.zone !== now.zone);
  const cameDue = wasAway ? await stepThrough(remindersSince(lastOpen, found), progress) : [];
  await db.transaction(async (tx) => {
    // Answered ones were kept until now, for Undo.
    if (wasAway) {
      const unanswered = await unansweredReminders(tx, now);
      await clearAwayReminders(tx);
      await putAwayReminders(tx, [...unanswered, ...cameDue]);
    }
    await writeDeviceState(tx, { lastOpen: { epochMs: now.epochMs, zone: now.zone } });
  });
}
