// Which of a series' reminders the phone can repeat by itself. Its triggers have no start, end or
// interval, so one is used only if every firing from now on is wanted.
import { PERIODS } from '@/domain/ports/reminderScheduler';
import type { Abilities, Period } from '@/domain/ports/reminderScheduler';
import type { RepeatRule } from '@/domain/repeats/rule';
import { findOccurrence } from '@/domain/series/occurrences';
import { endOf, gives } from '@/domain/series/phases';
import { takesSlot } from '@/domain/series/series';
import type { StoredOccurrence, Timeline } from '@/domain/series/series';
import { dateOf, later, slotAt, slotOf, timeOf, UNDATED } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import {
  DAY_MINUTES,
  DAY_MS,
  dayOfMonth,
  daysBetween,
  daysFrom,
  firstOn,
  firstOnMonthDay,
  MINUTE_MS,
  weekdayOf,
} from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { clockChangesIn, offsetAt } from '@/domain/time/moment';
import type { ClockChange, Moment } from '@/domain/time/moment';
import type { RemindedSeries } from './alarm';
import { firstRingFrom, periodsOn, ringClock, ringMinute } from './cadence';
import type { Cadence } from './cadence';
import type { RingLog } from './ringLog';
import { reminderBefore } from './taskReminders';
import type { Reminder, Remainder } from './taskReminders';

/** The platforms differ on a day that a month lacks. */
const LAST_SURE_DAY = 28;
/** Takes in the last ring and the next of any cadence. */
const CLOCK_WATCH_MS = 32 * DAY_MS;
/** A trigger that is handed over just after its time skips that ring. */
const SYNC_MS = 10_000;
/** Bounds the walk up to a change of rule that is planned far ahead. */
const MOST_DAYS_TO_STEADY = 366;

export interface StandingRing {
  cadence: Cadence;
  reminder: Reminder;
}

/** The standing alarms of one of a series' reminders, and what they leave to single ones. */
export interface Standing extends Remainder {
  /** The next of each. */
  rings: StandingRing[];
}

export interface Circumstances {
  log: RingLog;
  now: Moment;
  abilities: Abilities;
}

/** A rule that runs for ever with no gaps, and alone gives every slot after the day `from`. */
interface Steady {
  rule: RepeatRule;
  period: Period;
  from: LocalDate;
}

function steadyRuleOf({ phases }: RemindedSeries, today: LocalDate): Steady | null {
  const last = phases.at(-1);
  const rule = last?.repeat;
  if (!rule || rule.interval > 1 || rule.cycle || endOf(last) !== null) return null;
  // A date can cover a working day in every month, and a search for the rest would never end.
  if (rule.monthDays.some(({ of }) => of !== 'day')) return null;
  const period = PERIODS.find((each) => each === rule.freq);
  const from = later(dateOf(last.from), rule.startDate);
  return period && daysBetween(today, from) <= MOST_DAYS_TO_STEADY ? { rule, period, from } : null;
}

/** A date for each of the rule's days, or null for one that no trigger can name. */
function sampleDates({ rule, period }: Steady, today: LocalDate): (LocalDate | null)[] {
  if (period === 'daily') return [today];
  if (period === 'weekly') return rule.weekdays.map((weekday) => firstOn([weekday], today));
  return rule.monthDays.map(({ nth }) =>
    nth <= LAST_SURE_DAY ? firstOnMonthDay(nth, today) : null,
  );
}

function sampleSlots(steady: Steady, today: LocalDate): (Slot | null)[] {
  const { times } = steady.rule;
  return sampleDates(steady, today).flatMap((date) =>
    date && times.length > 0 ? times.map((time) => slotAt(date, time)) : [date],
  );
}

function covers({ slot: first, period }: Cadence, slot: Slot): boolean {
  if (slot < first || timeOf(slot) !== timeOf(first)) return false;
  const dayOf = period === 'weekly' ? weekdayOf : dayOfMonth;
  return period === 'daily' || dayOf(dateOf(slot)) === dayOf(dateOf(first));
}

/**
 * The change skips or doubles a ring's time, or comes between it and a due time that it counts from. The
 * last ring matters too, since Android works the next one out from it.
 */
function isUpsetBy(cadence: Cadence, { start, end }: ClockChange): boolean {
  const elapsed = cadence.offsetMin % DAY_MINUTES === 0 ? 0 : cadence.offsetMin;
  const from = Math.max(start - elapsed, ringMinute(periodsOn(cadence, -1)));
  return ringMinute(firstRingFrom(cadence, from)) < end;
}

/** A ring in the month before is on another day of it each time. */
const keepsItsDay = (cadence: Cadence): boolean =>
  cadence.period !== 'monthly' || ringClock(cadence).startsWith(cadence.slot.slice(0, 7));

const isException = (record: StoredOccurrence, series: RemindedSeries): boolean =>
  takesSlot(record) &&
  (record.status !== 'open' ||
    slotOf(record) !== record.slot ||
    (record.own ?? series).title !== series.title);

function isAlwaysWanted(
  cadence: Cadence,
  { series, stored }: Timeline<RemindedSeries>,
  steady: Steady,
): boolean {
  if (stored.some((record) => covers(cadence, record.slot) && isException(record, series)))
    return false;
  for (let ring = cadence; dateOf(ring.slot) <= steady.from; ring = periodsOn(ring, 1))
    if (!gives(series.phases, ring.slot)) return false;
  return true;
}

function standingAt(
  offsetMin: number,
  timeline: Timeline<RemindedSeries>,
  steady: Steady,
  { log, now, abilities }: Circumstances,
): Standing {
  const { epochMs, zone } = now;
  const nextMinute = Math.floor((epochMs + offsetAt(zone, epochMs)) / MINUTE_MS) + 1;
  const watchedUntil = epochMs + CLOCK_WATCH_MS + offsetMin * MINUTE_MS;
  const changes = clockChangesIn(zone, epochMs - CLOCK_WATCH_MS, watchedUntil);

  function nextRing(slot: Slot, period: Period): StandingRing[] {
    const armedIn = abilities.followsClock ? null : zone;
    const sample = { seriesId: timeline.series.id, slot, offsetMin, period, zone: armedIn };
    const cadence = firstRingFrom(sample, nextMinute);
    const isRegular = keepsItsDay(cadence) && !changes.some((change) => isUpsetBy(cadence, change));
    if (!isRegular || !isAlwaysWanted(cadence, timeline, steady)) return [];
    const reminder = reminderBefore(findOccurrence(timeline, cadence.slot, now)!, offsetMin, zone);
    const isTooNear =
      reminder.fireAt < epochMs + SYNC_MS && log.recordOf(reminder)?.period !== period;
    return isTooNear || log.rungAt(reminder) !== null ? [] : [{ cadence, reminder }];
  }

  /** A dose that was ticked early leaves the other six days of the week as they were. */
  const byWeekday = (slot: Slot): StandingRing[] =>
    daysFrom(now.date, 7).flatMap((date) => nextRing(slotAt(date, timeOf(slot)), 'weekly'));

  let isWhole = true;
  const rings = sampleSlots(steady, now.date).flatMap((slot) => {
    const found = slot ? nextRing(slot, steady.period) : [];
    if (found.length > 0) return found;
    const weekly = slot && steady.period === 'daily' ? byWeekday(slot) : [];
    isWhole &&= weekly.length === 7;
    return weekly;
  });
  return {
    offsetMin,
    rings,
    lastDay: isWhole ? steady.from : UNDATED,
    has: (slot) => !rings.some(({ cadence }) => covers(cadence, slot)),
  };
}

export function standingOf(
  timeline: Timeline<RemindedSeries>,
  circumstances: Circumstances,
): Standing[] {
  const { series } = timeline;
  const steady = circumstances.abilities.canRepeat && steadyRuleOf(series, circumstances.now.date);
  if (!steady) return [];
  return series.reminders.map((offsetMin) =>
    standingAt(offsetMin, timeline, steady, circumstances),
  );
}
