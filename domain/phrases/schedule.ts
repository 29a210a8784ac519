// From the facts of a phrase to what a task holds.
import { WORKDAYS } from '@/domain/repeats/monthDays';
import { newDraft } from '@/domain/tasks/draft';
import type { TaskDraft } from '@/domain/tasks/draft';
import { draftErrors } from '@/domain/tasks/draftErrors';
import { addDays, DAY_MINUTES, minuteOfDay, timeAtMinute } from '@/domain/time/localDate';
import { dailyTimesOf } from './dailyTimes';
import type { DailyTimes } from './dailyTimes';
import { Misfit, saysRepeat, saysTime } from './facts';
import type { DayPart, Facts, PhraseContext } from './facts';
import { firstDayNamed } from './firstDay';
import { repeatSchedule } from './repeatSchedule';

export type PhraseSchedule = Pick<TaskDraft, 'dueDate' | 'dueTime' | 'repeat'> &
  Partial<Pick<TaskDraft, 'reminders' | 'keepRemindingMin'>>;

const REPEATS_ONLY = ['without', 'fromCompletion', 'course', 'isFromNow'] as const;

function oneOff(facts: Facts, { minutes }: DailyTimes, { now }: PhraseContext): PhraseSchedule {
  const days = facts.days ?? facts.start;
  const stray = REPEATS_ONLY.find((key) => facts[key]);
  if (stray) throw new Misfit(stray);
  if (facts.days && facts.start) throw new Misfit('days', 'start');
  if (facts.until && !days) throw new Misfit('until');
  if (minutes.length > 1) throw new Misfit('clocks', 'dayParts');
  const [minute] = minutes;
  const isAhead = minute !== undefined && minute > minuteOfDay(now.time);
  const day = days
    ? firstDayNamed(days, isAhead, now.date)
    : minute !== undefined && addDays(now.date, Number(!isAhead));
  if (!day) throw new Misfit('days', 'start', 'reminders', 'keepRemindingMin');
  if (minute === undefined) return { dueDate: day, dueTime: null, repeat: null };
  const dueDate = addDays(day, Math.floor(minute / DAY_MINUTES));
  return { dueDate, dueTime: timeAtMinute(minute % DAY_MINUTES), repeat: null };
}

/** With what is meant but not said. */
function completed(facts: Facts): Facts {
  const { days, isRun, course, until, clocks, dayParts } = facts;
  if (isRun && days) {
    const { weekdays = [], ...others } = days;
    const rest = Object.keys(others).length > 0 ? others : undefined;
    if (saysRepeat(facts) || saysTime(facts) || course || until)
      return { ...facts, days: rest, eachDays: { weekdays } };
    // "Monday to Friday" could be leave or a habit.
    if (weekdays.length >= WORKDAYS.length) throw new Misfit('isRun');
    return { ...facts, days: { ...rest, weekdays: weekdays.slice(0, 1) } };
  }
  // "8am and 8pm for a week"
  const isDaily = (course || until) && !saysRepeat(facts) && (clocks ?? dayParts ?? []).length > 1;
  return isDaily ? { ...facts, pace: { freq: 'daily', interval: 1 } } : facts;
}

/** Throws a `Misfit` unless every fact has its place. `hint` is a part of the day in the title. */
export function scheduleOf(said: Facts, context: PhraseContext, hint?: DayPart): PhraseSchedule {
  if (said.isUnclear) throw new Misfit('isUnclear');
  const facts = completed(said);
  const times = dailyTimesOf(facts, context.now, hint);
  const schedule = (saysRepeat(facts) ? repeatSchedule : oneOff)(facts, times, context);
  const { reminders, keepRemindingMin } = facts;
  if (!reminders && !keepRemindingMin) return schedule;
  const alerts = { ...(reminders && { reminders }), ...(keepRemindingMin && { keepRemindingMin }) };
  const errors = draftErrors(newDraft(alerts));
  if (errors.reminders ?? errors.keepRemindingMin)
    throw new Misfit('reminders', 'keepRemindingMin');
  return { ...schedule, ...alerts };
}
