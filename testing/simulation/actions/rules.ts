// Changes to a rule, from any unanswered occurrence and at any time of day.
import { setDate, setRepeat } from '../driver/doing';
import { dateInMonth, dueText, isAhead, isSame, NO_DATE, weekdayOf } from '../model/days';
import { followChange } from '../model/followChange';
import { countingFrom, fits, haveOneRhythm, periodAround, ruleText } from '../model/rule';
import type { Rule } from '../model/rule';
import type { RuleChange } from '../model/ruleChange';
import { isSingle, isTouched, stateOf } from '../model/series';
import type { Occurrence, Series } from '../model/series';
import type { World } from '../World';
import { isUnanswered, perform, pickTarget } from './acting';
import type { Action, Suits, Target } from './acting';
import { anyDay, anyRule, anyTime, WEEKDAYS } from './choices';
import { lookAtDay, rowsOf } from './looking';

/** Made in the Repeat sheet, and leaving the edited one where it is, unless it says otherwise. */
type Wish = Pick<RuleChange, 'rule'> & Partial<RuleChange & Pick<Action, 'inApp'>>;

const DAYS_LOOKED_AT = 4;

async function expectChange(world: World, series: Series, change: RuleChange) {
  const { now, judge } = world;
  const { edited, slot } = change;
  const from = Math.max(now.today, Math.min(edited.slot.day, slot?.day ?? Infinity));
  const nextDays = () =>
    series.occurrences
      .flatMap(({ slot: { day } }) => (day < from ? [] : day))
      .slice(0, DAYS_LOOKED_AT);
  const daysBefore = nextDays();
  if (edited.due.day === Infinity && series.offsets.length === 0) series.offsets = [0];
  const lost = await followChange(series, change, now, (days) => rowsOf(world, series, days));
  for (const each of lost) judge.fault('lost', `${series.title} ${dueText(each.due)}`);
  for (const day of new Set([...daysBefore, ...nextDays()])) await lookAtDay(world, day);
}

function maybeAtAnotherTime(world: World, wish: Wish, edited: Occurrence): Wish {
  const { rule, slot = edited.slot, inApp } = wish;
  if (!rule || inApp || edited.isMoved || !edited.rule || !world.random.chance(0.25)) return wish;
  const time = anyTime(world);
  return { rule: { ...rule, time }, slot: slot && { ...slot, time }, inApp: setRepeat(rule, time) };
}

/** `wishFor` is given the rule as the editor states it: the occurrence's own, with the series' end. */
const changeOf =
  (
    name: string,
    suits: Suits,
    wishFor: (world: World, shown: Rule, target: Target) => Wish | false,
  ) =>
  async (world: World) => {
    const target = pickTarget(world, (each, series) => isUnanswered(each) && suits(each, series));
    if (!target) return undefined;
    const { series, occurrence: edited } = target;
    const wish = wishFor(world, { ...edited.rule, until: series.rule?.until }, target);
    if (!wish) return undefined;
    const {
      rule,
      slot = edited.slot,
      due,
      inApp = setRepeat(rule),
    } = maybeAtAnotherTime(world, wish, edited);
    // The editor refuses a rule that ends before it starts.
    if (rule?.until < (slot?.day ?? edited.slot.day + 7 * rule.interval)) return undefined;
    // Whether a moved one follows a rule into the past is open.
    if (rule && due && !isAhead(due, world.now)) return undefined;
    world.rings.rescheduling(series);
    return perform(world, {
      ...target,
      name,
      details: `to ${slot && dueText(slot)}, ${ruleText(rule)}`,
      inApp,
      expect: () => expectChange(world, series, { edited, rule, slot, due }),
      isSeriesWide: true,
    });
  };

/**
 * Which rule the editor states for one that a change left behind is open. So is which occurrence is
 * which, when a change from an earlier one overrides a later change of days.
 */
const repeats = ({ rule, standing }: Occurrence, series: Series) =>
  !!rule && !!series.rule && standing === 'given' && haveOneRhythm(rule, series.rule);

const repeatsEvery =
  (freq: Rule['freq']): Suits =>
  (each, series) =>
    repeats(each, series) && each.rule.freq === freq;

const hasNoRepeat: Suits = ({ rule, standing }, series) =>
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

export const changeDate = changeOf('date from now on', repeats, (world, shown, target) => {
  const { series, occurrence } = target;
  const was = occurrence.slot.day;
  const day = world.random.chance(0.6) ? was + world.random.between(-4, 4) : anyDay(world);
  const [slot, due] = [
    { ...occurrence.slot, day },
    { ...occurrence.due, day },
  ];
  const others =
    shown.freq === 'weekly' ? shown.weekdays.filter((each) => each !== weekdayOf(was)) : [];
  const earlier = series.occurrences.slice(0, series.occurrences.indexOf(occurrence));
  const isOpenCorner =
    others.includes(weekdayOf(day)) ||
    series.occurrences.some((each) => each.slot.day === day && isTouched(each)) ||
    (shown.monthDay > dateInMonth(day) && dateInMonth(day + 1) === 1) ||
    (periodAround(shown, was).includes(day)
      ? earlier.some((each) => each.slot.day >= day && !others.includes(weekdayOf(each.slot.day)))
      : others.length > 0 ||
        !isAhead(slot, world.now) ||
        earlier.some((each) => each.slot.day >= day));
  if (isOpenCorner || day === was || day === occurrence.due.day) return false;
  return {
    rule: { ...shown, ...countingFrom(day), weekdays: [...others, weekdayOf(day)] },
    slot,
    due: occurrence.isMoved ? due : undefined,
    inApp: setDate(due, true),
  };
});

/** Takes one weekday away, adds one, or both. */
export const changeWeekdays = changeOf(
  'weekdays',
  repeatsEvery('weekly'),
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

export const changeEnd = changeOf(
  'end',
  (each, series) => repeats(each, series) && each.rule === series.rule,
  ({ random }, shown, { occurrence }) => {
    const until =
      occurrence.slot.day + random.pick([Infinity, random.between(0, 5), random.between(0, 60)]);
    return until !== shown.until && { rule: { ...shown, until } };
  },
);

export const stopRepeat = changeOf('stop a repeat', repeats, () => ({ rule: null }));

export const takeDateOff = changeOf(
  'take the date off',
  (each, series) => repeats(each, series) || (isSingle(series) && each.due.day !== Infinity),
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
  (each, series) => hasNoRepeat(each, series) && each.due.day !== Infinity && !each.isMoved,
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
