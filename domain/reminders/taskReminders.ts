import { openLink } from '@/domain/series/chain';
import { occurrencesOf, storedOccurrences } from '@/domain/series/occurrences';
import type { Occurrence } from '@/domain/series/occurrences';
import type { Timeline, Timing } from '@/domain/series/series';
import { BEGINNING, dateOf, later, occurrenceId, UNDATED } from '@/domain/series/slot';
import type { Due, Slot } from '@/domain/series/slot';
import { isUnsettled } from '@/domain/tasks/task';
import {
  addDays,
  DAY_MINUTES,
  DAY_MS,
  fromDayNumber,
  MINUTE_MS,
  toDayNumber,
} from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { reminderEpochMs } from './ringTime';

/** More than travel can move a ring, and than the wait for a daily one. */
const NEAR_MS = 2 * DAY_MS;

/** One ring that an occurrence asks for. */
export interface Reminder {
  /** Starts with the occurrence's name, which is all that a response needs. */
  id: string;
  occurrence: Occurrence;
  /** What the user asked for. Only a change to this lets it ring again. */
  request: string;
  fireAt: number;
  /** Minutes before the due time. Null if it counts from a snooze, and so holds to its instant. */
  offsetMin: number | null;
}

/** The slots that are wanted of one offset, none of them after `lastDay`. */
export interface Remainder {
  offsetMin: number;
  lastDay: LocalDate;
  has(slot: Slot): boolean;
}

export const requestOf = ({ dueDate, dueTime }: Due, offsetMin: number): string =>
  `${dueDate} ${dueTime ?? 'all-day'} -${offsetMin}`;

export const reminderBefore = (
  occurrence: Occurrence,
  offsetMin: number,
  zone: string,
): Reminder => ({
  id: `${occurrenceId(occurrence)}_${offsetMin}`,
  occurrence,
  request: requestOf(occurrence, offsetMin),
  fireAt: reminderEpochMs(occurrence, offsetMin, zone),
  offsetMin,
});

export function snoozeOf(occurrence: Occurrence): Reminder | null {
  const request = occurrence.stored?.snoozedUntil;
  if (!request) return null;
  const id = `${occurrenceId(occurrence)}_snooze`;
  return { id, occurrence, request, fireAt: Date.parse(request), offsetMin: null };
}

export function wasSnoozedAfter(epochMs: number, { stored }: Occurrence): boolean {
  if (!stored?.snoozedUntil) return false;
  return Date.parse(stored.updatedAt) >= epochMs && Date.parse(stored.snoozedUntil) > epochMs;
}

/**
 * One that counts from completion rings at its due time on each later day, once any snooze is over.
 * Endless, if it rings.
 */
function* overdueReminders(
  occurrence: Occurrence,
  offsets: number[],
  afterMs: number,
  zone: string,
): Generator<Reminder> {
  if (!occurrence.dueDate || offsets.length === 0 || !isUnsettled(occurrence)) return;
  const fromMs = Math.max(afterMs, snoozeOf(occurrence)?.fireAt ?? afterMs);
  const daysLate = Math.floor(fromMs / DAY_MS) - toDayNumber(occurrence.dueDate);
  for (let days = Math.max(daysLate - 1, 1); ; days++) {
    const reminder = reminderBefore(occurrence, -days * DAY_MINUTES, zone);
    if (reminder.fireAt > fromMs) yield reminder;
  }
}

/** Those that the user chose, and a snooze. None once it is done or skipped. */
function chosenReminders(occurrence: Occurrence, offsets: number[], zone: string): Reminder[] {
  if (!occurrence.dueDate || !isUnsettled(occurrence)) return [];
  const reminders = offsets.map((offsetMin) => reminderBefore(occurrence, offsetMin, zone));
  const snooze = snoozeOf(occurrence);
  return snooze ? [...reminders, snooze] : reminders;
}

/** All of an occurrence's reminders, but of its daily ones only those near `around`. */
export function remindersOf(
  occurrence: Occurrence,
  offsets: number[],
  around: Pick<Moment, 'epochMs' | 'zone'>,
): Reminder[] {
  const { epochMs, zone } = around;
  const reminders = chosenReminders(occurrence, offsets, zone);
  if (!occurrence.repeat?.fromCompletion) return reminders;
  for (const reminder of overdueReminders(occurrence, offsets, epochMs - NEAR_MS, zone)) {
    if (reminder.fireAt > epochMs + NEAR_MS) break;
    reminders.push(reminder);
  }
  return reminders;
}

function* remindersByRule(
  timeline: Timeline<Timing>,
  offsetMin: number,
  afterMs: number,
  now: Moment,
  only: Remainder | undefined,
): Generator<Reminder> {
  const firstDue = fromDayNumber(Math.floor((afterMs + offsetMin * MINUTE_MS) / DAY_MS) - 1);
  const range = { from: later(firstDue, timeline.from), to: only?.lastDay ?? UNDATED };
  if (range.from > range.to) return;
  for (const occurrence of occurrencesOf(timeline, range, now)) {
    if (occurrence.stored || !occurrence.dueDate || only?.has(occurrence.slot) === false) continue;
    const reminder = reminderBefore(occurrence, offsetMin, now.zone);
    if (reminder.fireAt > afterMs) yield reminder;
  }
}

function* inTurn(one: Iterator<Reminder>, other: Iterator<Reminder>): Generator<Reminder> {
  let [a, b] = [one.next(), other.next()];
  while (!a.done || !b.done) {
    if (b.done || (!a.done && a.value.fireAt <= b.value.fireAt)) {
      yield a.value;
      a = one.next();
    } else {
      yield b.value;
      b = other.next();
    }
  }
}

/** A series' reminders that fall after `afterMs`, soonest first. Endless unless the series ends. */
export function remindersAfter(
  timeline: Timeline<Timing>,
  afterMs: number,
  now: Moment,
  remainders: Remainder[] = [],
): IterableIterator<Reminder> {
  const offsets = timeline.series.reminders;
  const remainderAt = (offset: number | null): Remainder | undefined =>
    remainders.find(({ offsetMin }) => offsetMin === offset);
  const streams = offsets.map((offset) =>
    remindersByRule(timeline, offset, afterMs, now, remainderAt(offset)),
  );
  const open = openLink(timeline, now);
  if (open) streams.push(overdueReminders(open, offsets, afterMs, now.zone));
  if (timeline.stored.length === 0 && streams.length > 0) return streams.reduce(inTurn);
  const ofStored = storedOccurrences(timeline, now)
    .flatMap((occurrence) => chosenReminders(occurrence, offsets, now.zone))
    .filter(({ fireAt }) => fireAt > afterMs)
    .filter(({ offsetMin, occurrence }) => remainderAt(offsetMin)?.has(occurrence.slot) ?? true)
    .sort((a, b) => a.fireAt - b.fireAt);
  return streams.reduce<IterableIterator<Reminder>>(inTurn, ofStored.values());
}

export const nextReminder = (timeline: Timeline<Timing>, now: Moment): Reminder | undefined =>
  remindersAfter(timeline, now.epochMs, now).next().value;

/** Nothing of the series rings before this day, or at all if it is null. */
export function firstRingDay(
  { series, stored }: Timeline<Timing>,
  openFrom: Slot | null,
): LocalDate | null {
  if (openFrom === null || openFrom === UNDATED) return null;
  if (stored.some(({ snoozedUntil }) => snoozedUntil)) return BEGINNING;
  if (series.reminders.length === 0) return null;
  return addDays(dateOf(openFrom), -Math.ceil(Math.max(...series.reminders) / DAY_MINUTES));
}
