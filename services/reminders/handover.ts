// The record is written before each step on the phone, so a kill leaves no alarm that the next sync
// does not know.
import { deleteAlarms, putAlarms } from '@/data/alarms';
import type { Sql } from '@/domain/ports/database';
import type { Alarm, AlarmRecord, AlarmState } from '@/domain/reminders/alarm';
import { hasRung } from '@/domain/reminders/rung';
import type { SyncSteps } from '@/domain/reminders/syncSteps';
import type { Moment } from '@/domain/time/moment';
import type { Ports } from '@/services/core';

type PhonePorts = Pick<Ports, 'db' | 'clock' | 'scheduler'>;

/** The error of each call that the phone refused, by the alarm's id. */
type Refusals = Map<string, unknown>;

/** Android deletes, and iOS refuses, an alarm whose time passes before it is handed over. */
const HANDOVER_MS = 2000;

async function callInTurn<Item extends Alarm>(
  alarms: Item[],
  call: (alarm: Item) => Promise<void>,
): Promise<Refusals> {
  const refused: Refusals = new Map();
  for (const alarm of alarms) await call(alarm).catch((error) => refused.set(alarm.id, error));
  return refused;
}

const recordOf = (alarm: Alarm, state: AlarmState, { zone }: Moment): AlarmRecord => ({
  ...alarm,
  state,
  zone,
  noticedAt: null,
});

export async function withdrawAlarms(
  { db, scheduler }: PhonePorts,
  records: AlarmRecord[],
): Promise<Refusals> {
  // Still marked as armed, one that was cancelled would be taken for one that rang.
  const cancelled = records.filter((record) => !hasRung(record));
  await putAlarms(
    db,
    cancelled.map((record) => ({ ...record, state: 'arming' })),
  );
  return callInTurn(records, async (record) => {
    await scheduler.cancel(record.id);
    if (hasRung(record)) await scheduler.dismiss(record.id);
  });
}

interface Intent {
  newlySettled: AlarmRecord[];
  steps: SyncSteps;
  /** What could not be withdrawn. */
  stuck: Refusals;
  now: Moment;
}

/** Records what has rung, what was withdrawn and what is about to be armed. */
export async function recordIntent(
  tx: Sql,
  { newlySettled, steps, stuck, now }: Intent,
): Promise<void> {
  const cleared = steps.withdraw.filter((record) => hasRung(record) && !stuck.has(record.id));
  const fresh = steps.arm.filter(({ id }) => !steps.heldIds.has(id));
  await putAlarms(tx, newlySettled);
  await putAlarms(
    tx,
    cleared.map((record) => ({ ...record, state: 'cleared' })),
  );
  await deleteAlarms(
    tx,
    steps.forget.filter((id) => !stuck.has(id)),
  );
  await putAlarms(
    tx,
    fresh.map((alarm) => recordOf(alarm, 'arming', now)),
  );
}

async function arm({ scheduler, clock }: PhonePorts, alarm: Alarm, isHeld: boolean): Promise<void> {
  const { id, fireAt, style, title, body, wallClock } = alarm;
  const soonest = (): number => clock.now().epochMs + HANDOVER_MS;
  if (fireAt >= soonest()) return scheduler.schedule(id, fireAt, style, { title, body, wallClock });
  // It rang while this sync was under way.
  if (isHeld && !(await scheduler.pendingIds()).includes(id)) return;
  return scheduler.schedule(id, soonest(), style, { title, body, wallClock: null });
}

export async function armAlarms(
  ports: PhonePorts,
  steps: SyncSteps,
  now: Moment,
): Promise<Refusals> {
  const refused = await callInTurn(steps.arm, (alarm) =>
    arm(ports, alarm, steps.heldIds.has(alarm.id)),
  );
  await putAlarms(
    ports.db,
    steps.arm.map((alarm) => recordOf(alarm, refused.has(alarm.id) ? 'arming' : 'armed', now)),
  );
  return refused;
}
