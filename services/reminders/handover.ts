// The record is written before each step on the phone, so a kill leaves no alarm that the next sync
// does not know.
import { HANDOVER_MS } from '@/constants/reminders';
import { deleteAlarms, putAlarms } from '@/data/alarms';
import type { Alarm, AlarmRecord, AlarmState } from '@/domain/reminders/alarm';
import type { SyncSteps } from '@/domain/reminders/syncSteps';
import { nameIn } from '@/domain/series/slot';
import type { Moment } from '@/domain/time/moment';
import type { Ports } from '@/services/core';

export interface Handover extends Pick<Ports, 'db' | 'clock' | 'scheduler'> {
  steps: SyncSteps;
  now: Moment;
  /** Gives false, and keeps the error, if the phone refused the call. */
  succeeds(call: Promise<void>): Promise<boolean>;
}

/** Between the app's limit and the phone's, with one left for a test reminder. */
const SPARE_PLACES = 3;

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
      ...marked([...steps.unwanted, ...steps.replaced], 'arming'),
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

const seriesOf = ({ id }: Alarm): string | undefined => nameIn(id)?.seriesId;

/**
 * Arms soonest first. What that replaces goes last, or when its place is needed, so a kill or a refusal
 * leaves a ring armed twice rather than not at all.
 */
export async function armWhatDiffers(handover: Handover): Promise<void> {
  const { db, scheduler, steps, succeeds } = handover;
  const [unwanted, replaced] = [[...steps.unwanted], [...steps.replaced]];
  if (steps.arm.length + unwanted.length + replaced.length === 0) return;
  const plannedIds = new Set([...steps.arm, ...steps.unchanged].map(({ phoneId }) => phoneId));
  const onPhone = new Set(steps.waitingIds);
  const records: AlarmRecord[] = [];
  const withdrawnIds: string[] = [];

  async function withdraw({ id, phoneId }: AlarmRecord): Promise<void> {
    if (!plannedIds.has(phoneId)) {
      if (steps.busyIds.has(phoneId) || !(await succeeds(scheduler.cancel(phoneId)))) return;
      onPhone.delete(phoneId);
    }
    withdrawnIds.push(id);
  }

  for (const alarm of steps.arm) {
    const isFull = onPhone.add(alarm.phoneId).size > scheduler.abilities.limit + SPARE_PLACES;
    const leaving = unwanted.shift() ?? (isFull && replaced.shift());
    if (leaving) await withdraw(leaving);
    records.push(await arm(handover, alarm));
  }
  const unfinished = new Set(records.filter(({ state }) => state !== 'armed').map(seriesOf));
  const spare = replaced.filter((record) => !unfinished.has(seriesOf(record)));
  for (const record of [...unwanted, ...spare.reverse()]) await withdraw(record);
  await db.transaction(async (tx) => {
    await deleteAlarms(tx, withdrawnIds);
    await putAlarms(tx, records);
  });
}

/** False if it had to pass over a standing alarm whose ring may be on its way. */
export async function armTheRestAgain(handover: Handover): Promise<boolean> {
  const { db, clock, steps } = handover;
  const isRinging = ({ phoneId, period, fireAt }: Alarm): boolean =>
    steps.busyIds.has(phoneId) || (!!period && fireAt < clock.now().epochMs + HANDOVER_MS);
  const records: AlarmRecord[] = [];
  for (const alarm of steps.unchanged)
    if (!isRinging(alarm)) records.push(await arm(handover, alarm));
  await putAlarms(
    db,
    records.filter(({ state }) => state !== 'armed'),
  );
  return records.length === steps.unchanged.length;
}
