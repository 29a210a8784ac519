// From the facts of a phrase to what a task holds.
import { WORKDAYS } from '@/domain/repeats/monthDays';
import { newDraft } from '@/domain/tasks/draft';
import { draftErrors } from '@/domain/tasks/draftErrors';
import { addDays } from '@/domain/time/localDate';
import { dailyTimesOf, dueAtMinute } from './dailyTimes';
import type { DailyTimes } from './dailyTimes';
import { Misfit, saysRepeat, saysTime } from './facts';
import type { DayPart, Facts, PhraseContext, PhraseSchedule } from './facts';
import { firstDayNamed, todayFor, wakingDayFor } from './firstDay';
import { repeatSchedule } from './repeatSchedule';

const REPEATS_ONLY = ['without', 'fromCompletion', 'course', 'isFromNow'] as const;

function oneOff(facts: Facts, { minutes }: DailyTimes, { now }: PhraseContext): PhraseSchedule {
  const days = facts.days ?? facts.start;
  const stray = REPEATS_ONLY.find((key) => facts[key]);
  if (stray) throw new Misfit(stray);
  if (facts.days && facts.start) throw new Misfit('days', 'start');
  if (facts.until && !days) throw new Misfit('until');
  if (minutes.length > 1) throw new Misfit('clocks', 'dayParts');
  const isTonight =
    days?.date === now.date && Object.keys(days).length === 1 && facts.dayParts?.[0] === 'night';
  const today = (days && !isTonight ? todayFor : wakingDayFor)(minutes, now);
  const soonest = minutes.length > 0 && addDays(today.date, Number(today.ahead.length === 0));
  const day = isTonight ? today.date : days ? firstDayNamed(days, today) : soonest;
  if (!day) throw new Misfit('days', 'start', 'reminders', 'keepRemindingMin');
  return { ...dueAtMinute(day, minutes[0]), repeat: null };
}

/** "Monday to Wednesday" is the days of a repeat beside a time or a pace, and else a range. */
function withRunSettled(facts: Facts): Facts {
  const { weekdays = [], ...others } = facts.days ?? {};
  const rest = Object.keys(others).length > 0 ? others : undefined;
  const isLong = weekdays.length >= WORKDAYS.length;
  const isHabit = saysRepeat(facts) || saysTime(facts) || !!(facts.course ?? facts.until);
  // "Monday to Friday" could be leave, and "Friday to Sunday 6pm" a trip.
  const readsAsRange = !isLong && facts.run === 'to';
  if (isHabit ? readsAsRange && facts.pace?.freq !== 'weekly' : !readsAsRange)
    throw new Misfit('run');
  return isHabit
    ? { ...facts, days: rest, eachDays: { weekdays } }
    : { ...facts, days: { ...rest, weekdays: weekdays.slice(0, 1) } };
}

/** With what is meant but not said. */
function completed(facts: Facts): Facts {
  const { course, until, clocks, dayParts, days, eachDays } = facts;
  if (facts.isUnclear) throw new Misfit('isUnclear');
  const isOpen = !(clocks ?? days ?? eachDays) && (facts.pace?.interval ?? 1) === 1;
  if (facts.mayBeEach && isOpen) throw new Misfit('course');
  if (facts.run) return withRunSettled(facts);
  // "Morning and night", "8am and 8pm for a week"
  const hasSeveral =
    (dayParts?.length ?? 0) > 1 ? !days : (clocks?.length ?? 0) > 1 && !!(course ?? until);
  const isDaily = hasSeveral && !saysRepeat(facts);
  return isDaily ? { ...facts, pace: { freq: 'daily', interval: 1 } } : facts;
}

/** Throws a `Misfit` unless every fact has its place. `hint` is a part of the day in the title. */
export function scheduleOf(said: Facts, context: PhraseContext, hint?: DayPart): PhraseSchedule {
  const facts = completed(said);
  const times = dailyTimesOf(facts, context.now, hint);
  const schedule = (saysRepeat(facts) ? repeatSchedule : oneOff)(facts, times, context);
  const { reminders, keepRemindingMin } = facts;
  const whole = {
    ...schedule,
    ...(reminders && { reminders }),
    ...(keepRemindingMin && { keepRemindingMin }),
  };
  const errors = draftErrors(newDraft(whole));
  if (errors.repeat) throw new Misfit('until');
  if (errors.reminders ?? errors.keepRemindingMin ?? (keepRemindingMin && reminders?.length === 0))
    throw new Misfit('reminders', 'keepRemindingMin');
  return whole;
}
