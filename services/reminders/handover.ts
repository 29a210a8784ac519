// The record is written before each step on the phone, so a kill leaves no alarm that the next sync
// does not know.
import { HANDOVER_MS } from '@/constants/reminders';
import { deleteAlarms, putAlarms } from '@/data/alarms';
import type { Alarm, AlarmRecord, AlarmState } from '@/domain/reminders/alarm';
import type { SyncSteps } from '@/domain/reminders/syncSteps';
import type { Moment } from '@/domain/time/moment';
import type { Ports } from '@/services/core';

export interface Handover extends Pick<Ports, 'db' | 'clock' | 'scheduler'> {
  steps: SyncSteps;
  now: Moment;
  /** Gives false, and keeps the error, if the phone refused the call. */
  succeeds(call: Promise<void>): Promise<boolean>;
}

const recordOf = (alarm: Alarm, state: AlarmState, { zone }: Moment): AlarmRecord => ({
  ...alarm,
  state,
  zone,
  noticedAt: null,
});

const marked = (records: AlarmRecord[], state: AlarmState): AlarmRecord[] =>
  records.map((record) => ({ ...record, state }));

/** Takes away what is over, and records that with what has rung and what is about to change. */
export async function clearAndRecord(
  { db, scheduler, steps, now, succeeds }: Handover,
  newlySettled: AlarmRecord[],
): Promise<void> {
  const stuck = new Set<string>();
  for (const id of steps.dismiss) if (!(await succeeds(scheduler.dismiss(id)))) stuck.add(id);
  for (const id of steps.drop) if (!(await succeeds(scheduler.cancel(id)))) stuck.add(id);
  const cleared = steps.cleared.filter(({ phoneId }) => !stuck.has(phoneId));
  const fresh = steps.arm.filter(({ id }) => !steps.heldIds.has(id));
  await db.transaction(async (tx) => {
    await deleteAlarms(tx, steps.forget);
    await putAlarms(tx, [
      ...newlySettled,
      ...marked(cleared, 'cleared'),
      // Still marked as armed, one that was cancelled would be taken for one that rang.
      ...marked(steps.withdraw, 'arming'),
      ...fresh.map((alarm) => recordOf(alarm, 'arming', now)),
    ]);
  });
}

async function handOver({ scheduler, clock, steps }: Handover, alarm: Alarm): Promise<void> {
  const { id, phoneId, fireAt, style, period } = alarm;
  const soonest = (): number => clock.now().epochMs + HANDOVER_MS;
  if (period || fireAt >= soonest()) return scheduler.schedule(phoneId, fireAt, style, alarm);
  // It rang while this sync was under way.
  if (steps.heldIds.has(id) && !(await scheduler.pendingIds()).includes(phoneId)) return;
  return scheduler.schedule(phoneId, soonest(), style, { ...alarm, wallClock: null });
}

async function arm(handover: Handover, alarm: Alarm): Promise<AlarmRecord> {
  const { steps, succeeds, now } = handover;
  const isTaken = !steps.busyIds.has(alarm.phoneId) && (await succeeds(handOver(handover, alarm)));
  return recordOf(alarm, isTaken ? 'armed' : 'arming', now);
}

/**
 * Arms and withdraws by turns, soonest first. The phone is never more than one over its limit, and a
 * kill between a standing alarm and the single ones in its place leaves the next ring armed.
 */
export async function armWhatDiffers(handover: Handover): Promise<void> {
  const { db, scheduler, steps, succeeds } = handover;
  const turns = Math.max(steps.arm.length, steps.withdraw.length);
  if (turns === 0) return;
  const plannedIds = new Set([...steps.arm, ...steps.unchanged].map(({ phoneId }) => phoneId));
  const withdraws = async ({ phoneId }: AlarmRecord): Promise<boolean> =>
    plannedIds.has(phoneId) || (!steps.busyIds.has(phoneId) && succeeds(scheduler.cancel(phoneId)));

  const records: AlarmRecord[] = [];
  const withdrawnIds: string[] = [];
  for (let turn = 0; turn < turns; turn++) {
    const [alarm, record] = [steps.arm[turn], steps.withdraw[turn]];
    if (alarm) records.push(await arm(handover, alarm));
    if (record && (await withdraws(record))) withdrawnIds.push(record.id);
  }
  await db.transaction(async (tx) => {
    await deleteAlarms(tx, withdrawnIds);
    await putAlarms(tx, records);
  });
}

export async function armTheRestAgain(handover: Handover): Promise<void> {
  const doubtful: AlarmRecord[] = [];
  for (const alarm of handover.steps.unchanged) {
    const record = await arm(handover, alarm);
    if (record.state !== 'armed') doubtful.push(record);
  }
  await putAlarms(handover.db, doubtful);
}
