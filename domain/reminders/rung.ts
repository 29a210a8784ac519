// The one place that decides whether a reminder has rung.
import { findOccurrence } from '@/domain/series/occurrences';
import type { Occurrence } from '@/domain/series/occurrences';
import type { Timeline, Timing } from '@/domain/series/series';
import { dateOf, nameIn } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import { epochMsAt } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import type { AlarmRecord } from './alarm';
import { remindersOf } from './taskReminders';
import type { Reminder } from './taskReminders';

const HOUR_MS = 3_600_000;
/** No two zones' clocks are further apart than this. */
export const WIDEST_ZONE_GAP_MS = 26 * HOUR_MS;
/** A clock that goes back by more was wrong, and what it rang early has yet to ring. */
const CLOCK_ADJUSTMENT_MS = 3 * HOUR_MS;

export const hasRung = (record: AlarmRecord): boolean =>
  record.state === 'rung' || record.state === 'cleared';

export const isFromAnotherZone = (record: AlarmRecord, now: Moment): boolean =>
  record.zone !== now.zone && !hasRung(record);

const isFarAhead = (record: AlarmRecord, now: Moment): boolean =>
  record.fireAt > now.epochMs + WIDEST_ZONE_GAP_MS;

const rangByFastClock = ({ fireAt, noticedAt }: AlarmRecord, now: Moment): boolean =>
  fireAt > now.epochMs && (noticedAt ?? fireAt) > now.epochMs + CLOCK_ADJUSTMENT_MS;

/**
 * Marks the alarms that have rung by now, and returns the others as they are. After travel or a
 * clock set back the time alone cannot tell: iOS moves an alarm with the local time and Android
 * does not. The phone's pending list then decides, if it is given.
 */
export function settle(
  records: AlarmRecord[],
  now: Moment,
  pendingIds: string[] | null,
): AlarmRecord[] {
  const pending = new Set(pendingIds);
  const isGone = ({ id, state }: AlarmRecord): boolean =>
    pendingIds !== null && state === 'armed' && !pending.has(id);
  // A phone that lost its alarms has not rung them, and a second ring is better than none.
  const isListWhole =
    pending.size > 0 && !records.some((record) => isGone(record) && isFarAhead(record, now));

  function hasComeDue(record: AlarmRecord): boolean {
    const isDue = record.fireAt <= now.epochMs;
    const isDueHere =
      record.zone !== now.zone && record.wallClock
        ? epochMsAt(record.wallClock, now.zone) <= now.epochMs
        : isDue;
    if (pending.has(record.id)) return isDue && isDueHere;
    return isDue || (isGone(record) && (isDueHere || isListWhole));
  }

  return records.map((record): AlarmRecord => {
    if (hasRung(record))
      return rangByFastClock(record, now) ? { ...record, state: 'arming' } : record;
    if (!hasComeDue(record)) return record;
    const fireAt = Math.min(record.fireAt, now.epochMs);
    return { ...record, state: 'rung', fireAt, noticedAt: now.epochMs };
  });
}

/** The occurrence that an alarm is for. A snooze that is named by a date alone goes by who holds it. */
export function occurrenceOfAlarm(
  timeline: Timeline<Timing>,
  named: Slot,
  record: AlarmRecord | undefined,
  now: Moment,
): Occurrence | null {
  const holders = timeline.stored.filter(({ snoozedUntil }) => snoozedUntil === record?.request);
  const slot = holders.length === 1 && named === dateOf(named) ? holders[0]!.slot : named;
  return findOccurrence(timeline, slot, now);
}

/** Settled records, matched with the reminders that they stand for. */
export interface RingLog {
  /** When the phone rang it, or null if it has not. */
  rungAt(reminder: Reminder): number | null;
  /** Its alarm, if that is still to ring. */
  waitingAs(reminder: Reminder): AlarmRecord | undefined;
  /** False once the record's occurrence was settled, moved or deleted. */
  isWanted(record: AlarmRecord): boolean;
}

export function ringLogOf(
  records: AlarmRecord[],
  timelines: Timeline<Timing>[],
  now: Moment,
): RingLog {
  const names = records.map(({ id }) => nameIn(id));
  const named = new Set(names.map((name) => name?.seriesId));
  const bySeries = new Map(
    timelines.filter(({ series }) => named.has(series.id)).map((each) => [each.series.id, each]),
  );
  const byReminder = new Map<string, AlarmRecord>();
  for (const [index, record] of records.entries()) {
    const name = names[index];
    const timeline = name && bySeries.get(name.seriesId);
    const occurrence = timeline && occurrenceOfAlarm(timeline, name.slot, record, now);
    if (!occurrence) continue;
    const around = { epochMs: record.fireAt, zone: now.zone };
    const reminders = remindersOf(occurrence, timeline.series.reminders, around);
    const reminder = reminders.find(({ request }) => request === record.request);
    if (reminder) byReminder.set(reminder.id, record);
  }
  const wanted = new Set(byReminder.values());
  return {
    rungAt({ id }) {
      const record = byReminder.get(id);
      return record && hasRung(record) ? record.fireAt : null;
    },
    waitingAs({ id }) {
      const record = byReminder.get(id);
      return record && !hasRung(record) ? record : undefined;
    },
    isWanted: (record) => wanted.has(record),
  };
}
