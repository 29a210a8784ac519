// Changes to the days of a rule.
import { setDate } from '../driver/doing';
import { dateInMonth, endsMonth, inOrder, isAhead, monthOf, weekdayOf } from '../model/days';
import type { Due, Now } from '../model/days';
import { byDate, fallsOn } from '../model/monthDays';
import { fits, inPlaceOf, isByMonth, namedDays, periodAround, shareAPeriod } from '../model/rule';
import type { Rule } from '../model/rule';
import { isTouched } from '../model/series';
import type { Occurrence } from '../model/series';
import type { World } from '../World';
import type { Target } from './acting';
import { changeOf } from './changingRules';
import { anyDay, anyNameOf, WEEKDAYS } from './choices';
import { hasFixedDays, isInSettledPeriod } from './editable';

const LAST_DAY = { nth: 31, of: 'day' } as const;

/** The rule without the occurrence's own day of the week or month. */
const otherDays = ({ rule, slot: { day } }: Occurrence): Rule => ({
  ...rule,
  weekdays: rule.weekdays.filter((each) => each !== weekdayOf(day)),
  monthDays: rule.monthDays.filter((each) => !fallsOn(each, day)),
});

/** Whether it is settled what the rule becomes, and what else moves, when the occurrence goes there. */
function isPlainMove({ series: { occurrences }, occurrence }: Target, to: Due, now: Now) {
  const { rule, slot } = occurrence;
  const others = otherDays(occurrence);
  const isAnothers = (day: number) =>
    rule.freq !== 'daily' && fits({ ...others, interval: 1 }, day);
  const isOntoAnother =
    isAnothers(to.day) || occurrences.some((each) => each.slot.day === to.day && isTouched(each));
  const [own, ...alike] = isByMonth(rule)
    ? rule.monthDays.filter((each) => fallsOn(each, slot.day))
    : [];
  const hasSeveralNames =
    own &&
    (alike.length > 0 || own.of !== 'day' || (endsMonth(to.day) && dateInMonth(to.day) < own.nth));
  const overtakes = occurrences.some(
    (each) => each.slot.day >= to.day && inOrder(each.slot, slot) < 0 && !isAnothers(each.slot.day),
  );
  if (isOntoAnother || hasSeveralNames || overtakes) return false;
  if (namedDays(others).length === 0)
    return shareAPeriod(rule, slot.day, to.day) || isAhead(to, now);
  return isByMonth(rule)
    ? monthOf(slot.day) === monthOf(to.day)
    : shareAPeriod(rule, slot.day, to.day);
}

export const changeDate = changeOf('date from now on', hasFixedDays, (world, shown, target) => {
  const { slot, due, isMoved } = target.occurrence;
  const day = world.random.chance(0.6) ? slot.day + world.random.between(-4, 4) : anyDay(world);
  if (day === slot.day || day === due.day || !isPlainMove(target, { ...slot, day }, world.now))
    return false;
  const { weekdays, monthDays } = otherDays(target.occurrence);
  return {
    rule: {
      ...shown,
      // It is still the same day of its cycle.
      countsFrom: shown.cycle ? shown.countsFrom + day - slot.day : day,
      weekdays: [...weekdays, weekdayOf(day)],
      monthDays: [...monthDays, byDate(day)],
    },
    slot: { ...slot, day },
    due: isMoved ? { ...due, day } : undefined,
    inApp: setDate({ ...due, day }, true),
  };
});

/** Takes one day away, adds `added`, or both. The edited one goes to the day put in place of its own. */
function withOtherDays<Field extends 'weekdays' | 'monthDays'>(
  { random }: World,
  shown: Rule,
  { slot }: Occurrence,
  field: Field,
  added: Rule[Field][number] | undefined,
) {
  const days: Rule[Field][number][] = shown[field];
  const taken = random.chance(0.7) ? random.pick(days) : undefined;
  const kept = days.filter((each) => each !== taken);
  const adds = added !== undefined && (kept.length === 0 || random.chance(0.7));
  if (!adds && taken === undefined) return false;
  const rule = { ...shown, [field]: adds ? [...kept, added] : kept };
  const [before, after] = [shown, rule].map((one) =>
    periodAround(rule, slot.day).filter((each) => fits(one, each)),
  );
  // Where two of a rule's days fall together, which of them an occurrence is for is open.
  if (before.length < days.length || after.length < rule[field].length) return false;
  const day = inPlaceOf(slot.day, before, after);
  return { rule, slot: day ? { ...slot, day } : null };
}

export const changeWeekdays = changeOf(
  'weekdays',
  (each, series, now) =>
    each.rule?.freq === 'weekly' &&
    hasFixedDays(each, series, now) &&
    isInSettledPeriod(series.occurrences[series.occurrences.indexOf(each) - 1] ?? each, series),
  (world, shown, { occurrence }) => {
    const free = WEEKDAYS.filter((each) => !shown.weekdays.includes(each));
    return withOtherDays(world, shown, occurrence, 'weekdays', world.random.pick(free));
  },
);

export const changeMonthDay = changeOf(
  'day of the month',
  (each, series, now) => isByMonth(each.rule) && hasFixedDays(each, series, now),
  (world, shown, { occurrence }) => {
    const month = periodAround({ ...shown, freq: 'monthly' }, occurrence.slot.day);
    const day = world.random.pick(month.filter((each) => !fits(shown, each)));
    const added = world.random.chance(0.2) ? LAST_DAY : anyNameOf(world, day);
    return withOtherDays(world, shown, occurrence, 'monthDays', added);
  },
);
