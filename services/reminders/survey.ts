import { readAlarms } from '@/data/alarms';
import { readDeviceState, readSettings } from '@/data/preferences';
import { readRemindedSeries } from '@/data/remindedSeries';
import { answeredBetween } from '@/data/reminderHistory';
import type { AlarmRecord } from '@/domain/reminders/alarm';
import type { PlanInput } from '@/domain/reminders/plan';
import { ringLogOf } from '@/domain/reminders/ringLog';
import { isFromAnotherZone, REMEMBERED_MS, settle } from '@/domain/reminders/rung';
import type { Evidence, Presence } from '@/domain/reminders/rung';
import { firstDayAway } from '@/domain/reminders/whileAway';
import { nameIn } from '@/domain/series/slot';
import type { Now } from '@/domain/time/moment';
import type { Ports } from '@/services/core';

export interface SyncOptions {
  /** Trust nothing that is recorded as armed: a force-stop drops Android's alarms silently. */
  armAll: boolean;
  user: Presence;
}

export interface Survey extends PlanInput, Evidence {
  now: Now;
  records: AlarmRecord[];
  /** Those of `records` that differ from what is stored. */
  newlySettled: AlarmRecord[];
}

/** Finds out what is asked for, what is armed and what has rung. */
export async function survey(
  { db, scheduler }: Pick<Ports, 'db' | 'scheduler'>,
  { armAll, user }: SyncOptions,
  now: Now,
  errors: unknown[],
): Promise<Survey> {
  const { abilities } = scheduler;
  const [settings, stored, answered, device, onShow, allowsExact] = await Promise.all([
    readSettings(db),
    readAlarms(db),
    answeredBetween(db, now.epochMs - REMEMBERED_MS, now.epochMs),
    user === 'returning' ? readDeviceState(db) : null,
    // Alarms can be armed without it.
    scheduler.onShow().catch((error: unknown) => (errors.push(error), new Map<string, number>())),
    scheduler.allowsExact(),
  ]);
  const asksPhone =
    armAll || user === 'returning' || stored.some((record) => isFromAnotherZone(record, now));
  const pendingIds = asksPhone ? await scheduler.pendingIds() : null;
  const evidence = { now, abilities, pendingIds, onShow, answered, user };
  const records = settle(stored, evidence);
  const unchanged = new Set(stored);

  const names = records.flatMap(({ id }) => nameIn(id) ?? []).filter(({ slot }) => slot < now.date);
  const since = device?.lastOpen ? firstDayAway(device.lastOpen, now) : now.date;
  const timelines = await db.read((sql) =>
    readRemindedSeries(sql, { today: now.date, since, count: abilities.limit, names }),
  );
  return {
    ...evidence,
    timelines,
    log: ringLogOf(records, timelines, now),
    settings,
    allowsExact,
    records,
    newlySettled: records.filter((record) => !unchanged.has(record)),
  };
}
