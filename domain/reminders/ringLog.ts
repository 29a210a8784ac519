import { findOccurrence } from '@/domain/series/occurrences';
import type { Occurrence } from '@/domain/series/occurrences';
import type { Timeline, Timing } from '@/domain/series/series';
import { dateOf, nameIn } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import type { Moment } from '@/domain/time/moment';
import { hasRung } from './alarm';
import type { AlarmRecord, RemindedSeries } from './alarm';
import { ringsOf } from './followUps';
import { wasSnoozedAfter } from './taskReminders';
import type { Reminder } from './taskReminders';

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

export interface LoggedRing {
  series: RemindedSeries;
  reminder: Reminder;
  record: AlarmRecord;
}

/** Settled records, matched with the reminders that they stand for. */
export interface RingLog {
  /** One for each reminder that has a record. */
  rings: LoggedRing[];
  recordOf(reminder: Reminder): AlarmRecord | undefined;
  /** When the phone rang it, or null if it has not. */
  rungAt(reminder: Reminder): number | null;
  /** False once the record's occurrence was settled, moved, deleted, or snoozed after its time. */
  isWanted(record: AlarmRecord): boolean;
}

export function ringLogOf(
  records: AlarmRecord[],
  timelines: Timeline<RemindedSeries>[],
  now: Moment,
): RingLog {
  const names = records.map(({ id }) => nameIn(id));
  const named = new Set(names.map((name) => name?.seriesId));
  const bySeries = new Map(
    timelines.filter(({ series }) => named.has(series.id)).map((each) => [each.series.id, each]),
  );
  const byReminder = new Map<string, LoggedRing>();
  const wanted = new Set<AlarmRecord>();
  for (const [index, record] of records.entries()) {
    const name = names[index];
    const timeline = name && bySeries.get(name.seriesId);
    const occurrence = timeline && occurrenceOfAlarm(timeline, name.slot, record, now);
    if (!occurrence) continue;
    const { series } = timeline;
    const reminders = ringsOf(occurrence, series, { epochMs: record.fireAt, zone: now.zone });
    const reminder = reminders.find(({ request }) => request === record.request);
    if (!reminder) continue;
    if (!wasSnoozedAfter(record.fireAt, occurrence)) wanted.add(record);
    // In the change between standing and single, a reminder can have a record of each kind.
    if (hasRung(record) || !byReminder.has(reminder.id))
      byReminder.set(reminder.id, { series, reminder, record });
  }
  const recordOf = ({ id }: Reminder): AlarmRecord | undefined => byReminder.get(id)?.record;
  return {
    rings: [...byReminder.values()],
    recordOf,
    rungAt(reminder) {
      const record = recordOf(reminder);
      return record && hasRung(record) ? record.fireAt : null;
    },
    isWanted: (record) => wanted.has(record),
  };
}
