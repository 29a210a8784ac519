// The changes of rule that a user makes, from any unanswered occurrence and at any time of day.
import { setDate } from '../driver/doing';
import { dateInMonth, endsMonth, isAhead, isSame, NO_DATE, weekdayOf } from '../model/days';
import type { Due, Now } from '../model/days';
import { countingFrom, fits, haveOneRhythm, periodAround, shareAPeriod } from '../model/rule';
import type { Rule } from '../model/rule';
import { isSingle, isTouched, stateOf } from '../model/series';
import type { Occurrence, Series } from '../model/series';
import type { Suits, Target } from './acting';
import { changeOf } from './changingRules';
import { anyDay, anyRule, anyTime, WEEKDAYS } from './choices';

/** Which rule the editor states for one that a change left behind is open. */
const isRunning = ({ rule, standing }: Occurrence, series: Series) =>
  !!rule && !!series.rule && standing === 'given';

/** Which is which is open too in a week or month where an earlier change of days began. */
const isInSettledPeriod = ({ slot: { day } }: Occurrence, series: Series) =>
  series.occurrences.every(
    ({ rule, slot }) =>
      !rule || !shareAPeriod(series.rule, slot.day, day) || haveOneRhythm(rule, series.rule),
  );

/** The editor of one from before the latest change states the rule ahead, and not its own. */
const repeats = (occurrence: Occurrence, series: Series) =>
  isRunning(occurrence, series) &&
  occurrence.rule === series.rule &&
  isInSettledPeriod(occurrence, series);

const repeatsEvery =
  (freq: Rule['freq']): Suits =>
  (each, series) =>
    repeats(each, series) && each.rule.freq === freq;

const hasNoRepeat = ({ rule, standing }: Occurrence, series: Series) =>
  !rule && !series.rule && standing !== 'extra';

export const changeTime = changeOf('time from now on', repeats, (world, shown, { occurrence }) => {
  const time = anyTime(world);
  const due = { ...occurrence.due, time };
  return (
    time !== occurrence.due.time &&
    time !== shown.time && {
      rule: { ...shown, time },
      slot: { ...occurrence.slot, time },
      due: occurrence.isMoved ? due : undefined,
      inApp: setDate(due, true),
    }
  );
});

const otherWeekdays = ({ rule, slot }: Occurrence) =>
  rule.freq === 'weekly' ? rule.weekdays.filter((each) => each !== weekdayOf(slot.day)) : [];

/** Whether it is settled what the rule becomes, and what else moves, when the occurrence goes there. */
function isPlainMove({ series: { occurrences }, occurrence }: Target, to: Due, now: Now) {
  const { rule, slot } = occurrence;
  const others = otherWeekdays(occurrence);
  const isOntoAnother =
    others.includes(weekdayOf(to.day)) ||
    occurrences.some((each) => each.slot.day === to.day && isTouched(each));
  const mayMeanLastDay = endsMonth(to.day) && dateInMonth(to.day) < rule.monthDay;
  const overtakes = occurrences.some(
    ({ slot: { day } }) => day >= to.day && day < slot.day && !others.includes(weekdayOf(day)),
  );
  if (isOntoAnother || mayMeanLastDay || overtakes) return false;
  return shareAPeriod(rule, slot.day, to.day) || (others.length === 0 && isAhead(to, now));
}

export const changeDate = changeOf('date from now on', repeats, (world, shown, target) => {
  const { slot, due, isMoved } = target.occurrence;
  const day = world.random.chance(0.6) ? slot.day + world.random.between(-4, 4) : anyDay(world);
  if (day === slot.day || day === due.day || !isPlainMove(target, { ...slot, day }, world.now))
    return false;
  const weekdays = [...otherWeekdays(target.occurrence), weekdayOf(day)];
  return {
    rule: { ...shown, ...countingFrom(day), weekdays },
    slot: { ...slot, day },
    due: isMoved ? { ...due, day } : undefined,
    inApp: setDate({ ...due, day }, true),
  };
});

/** Takes one weekday away, adds one, or both. */
export const changeWeekdays = changeOf(
  'weekdays',
  (each, series, now) =>
    repeatsEvery('weekly')(each, series, now) &&
    isInSettledPeriod(series.occurrences[series.occurrences.indexOf(each) - 1] ?? each, series),
  ({ random }, shown, { occurrence: { slot } }) => {
    const taken = random.chance(0.7) ? random.pick(shown.weekdays) : undefined;
    const free = WEEKDAYS.filter((each) => !shown.weekdays.includes(each));
    const added = random.chance(0.7) ? random.pick(free) : undefined;
    const weekdays = WEEKDAYS.filter(
      (each) => each === added || (each !== taken && !free.includes(each)),
    );
    if (weekdays.length === 0 || added === taken) return false;
    const rule = { ...shown, weekdays };
    if (taken !== weekdayOf(slot.day)) return { rule };
    const day = periodAround(rule, slot.day).find((each) => weekdayOf(each) === added);
    return { rule, slot: day ? { ...slot, day } : null };
  },
);

export const changeMonthDay = changeOf(
  'day of the month',
  repeatsEvery('monthly'),
  ({ random }, shown, { occurrence: { slot } }) => {
    const rule = {
      ...shown,
      monthDay: random.pick([31, random.between(1, 30), random.between(1, 30)]),
    };
    const day = periodAround(rule, slot.day).find((each) => fits(rule, each));
    return rule.monthDay !== shown.monthDay && { rule, slot: { ...slot, day } };
  },
);

export const changeInterval = changeOf('interval', repeats, ({ random }, shown, { occurrence }) => {
  const interval = random.pick([1, 2, 3].filter((each) => each !== shown.interval));
  return { rule: { ...shown, interval, countsFrom: occurrence.slot.day } };
});

export const changeFrequency = changeOf(
  'frequency',
  repeats,
  (world, shown, { occurrence: { slot } }) => {
    const { freq, weekdays } = anyRule(world, slot);
    return freq !== shown.freq && { rule: { ...shown, ...countingFrom(slot.day), freq, weekdays } };
  },
);

export const changeEnd = changeOf('end', repeats, ({ random }, shown, { occurrence }) => {
  const until =
    occurrence.slot.day + random.pick([Infinity, random.between(0, 5), random.between(0, 60)]);
  return until !== shown.until && { rule: { ...shown, until } };
});

export const stopRepeat = changeOf('stop a repeat', isRunning, () => ({ rule: null }));

export const takeDateOff = changeOf(
  'take the date off',
  (each, series) => isRunning(each, series) || (isSingle(series) && each.due.day !== Infinity),
  ({ now }, _, { series, occurrence }) =>
    stateOf(series, occurrence, now) === 'open' && {
      rule: null,
      slot: NO_DATE,
      due: NO_DATE,
      inApp: setDate(NO_DATE, true),
    },
);

export const startRepeat = changeOf(
  'start a repeat',
  (each, series) =>
    hasNoRepeat(each, series) &&
    each === series.occurrences.at(-1) &&
    each.due.day !== Infinity &&
    !each.isMoved,
  (world, _, { occurrence }) => ({ rule: anyRule(world, occurrence.due) }),
);

export const redate = changeOf(
  'date of a task with no repeat',
  hasNoRepeat,
  (world, _, { occurrence }) => {
    const due = { day: anyDay(world), time: anyTime(world) };
    return (
      !isSame(due, occurrence.due) && { rule: null, slot: due, due, inApp: setDate(due, true) }
    );
  },
);
