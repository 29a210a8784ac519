// The changes of rule that lives stay out of: the result is open, or the app has a known limit.
import { courseAfter, endsTooSoon, reorders, startsAfresh } from '../model/courseChange';
import { dueText, hasComeDue, inOrder, isAhead, isSame } from '../model/days';
import type { Now } from '../model/days';
import { earlySlots } from '../model/earlySlots';
import { hasReachedReminder } from '../model/reminders';
import { haveOnePace, isByMonth, shareAPeriod } from '../model/rule';
import { movesDays } from '../model/ruleChange';
import type { RuleChange } from '../model/ruleChange';
import { isTouched } from '../model/series';
import type { Series } from '../model/series';

type Case = (series: Series, change: RuleChange, now: Now) => boolean;

const IN_ANY_SERIES: Case[] = [
  // The editor refuses a rule that ends before it starts.
  (_, { edited, rule, slot }) =>
    rule.until < (slot?.day ?? edited.slot.day + (isByMonth(rule) ? 366 : 7) * rule.interval),
  // Whether a last date moves along with the days, to keep their number.
  ({ rule: old }, change) =>
    change.rule.until < Infinity &&
    !!old &&
    haveOnePace(old, change.rule) &&
    movesDays(old, change),
  // Whether a moved one follows a rule into the past.
  (_, { due }, now) => !!due && !isAhead(due, now),
  // Whether one is still moved once the rule has come to its time.
  (_, { edited }) => edited.isMoved && isSame(edited.due, edited.slot),
  // Which of several doses it is, when an earlier change left it at one of the new times or past the end.
  ({ occurrences }, { edited, rule: { times } }, { today }) =>
    (times.length > 1 ||
      occurrences.filter(({ slot }) => slot.day === edited.slot.day).length > 1) &&
    occurrences.some(
      ({ slot, dose, standing }) =>
        slot.day >= today &&
        slot.time !== dose &&
        (times.includes(slot.time) || (standing === 'extra' && dose !== undefined)),
    ),
  // Known limit: one that a change left at its old time can be taken for a time that is added nearer to it.
  ({ rule: old, occurrences }, { rule: { times } }, { today }) =>
    times.length > old?.times.length &&
    occurrences.some(
      ({ slot: { day, time }, dose }) =>
        day >= today &&
        times.some(
          (each) => !old.times.includes(each) && Math.abs(each - time) <= Math.abs(dose - time),
        ),
    ),
  // Which doses a day has, when they move from one that lacked some or pass one of an earlier rule.
  ({ rule: old, occurrences, taken }, change) => {
    const { day, time } = change.edited.slot;
    const later = occurrences.filter(
      (each) => inOrder(each.slot, { day, time }) > 0 && each.standing !== 'extra',
    );
    const isLeftOut = (dose: number) =>
      dose > time &&
      taken.has(dueText({ day, time: dose })) &&
      !later.some((each) => each.slot.day === day && each.dose === dose);
    return (
      !!old &&
      ((movesDays(old, change) && old.times.some(isLeftOut)) ||
        later.some(({ rule, slot }) => slot.day > day && rule?.times.length < old.times.length))
    );
  },
  // Whether the doses that a stopped repeat had that day count towards the one that starts.
  ({ occurrences }, { edited, rule }) =>
    !edited.rule && rule.times.length > 1 && occurrences.at(-2)?.slot.day === edited.slot.day,
  // Whether a tick past the end of a series counts towards a course that starts the series again.
  ({ course, occurrences }, { edited, rule }, now) =>
    !course &&
    !!rule.course &&
    occurrences.some(
      ({ slot, standing }) =>
        standing === 'extra' && inOrder(slot, edited.slot) > 0 && !isAhead(slot, now),
    ),
  // Known limit: from an overdue one of several days, a longer interval can leave the next in place.
  (_, { edited, rule }, now) =>
    isByMonth(edited.rule) &&
    edited.rule.monthDays.length > 1 &&
    rule.interval > edited.rule.interval &&
    !isAhead(edited.slot, now),
];

const AROUND_A_CHAIN: Case[] = [
  // Only one is to be open. Which, if it is set from any but the present occurrence.
  ({ chain, occurrences }, { edited, rule }, now) =>
    rule.fromCompletion &&
    chain.length === 0 &&
    occurrences.some(({ slot }) =>
      inOrder(slot, edited.slot) < 0
        ? slot.day > now.today
        : slot !== edited.slot && hasComeDue(slot, now),
    ),
  // Which link is which day of the new rule, if the open one was moved to or before a settled one.
  ({ chain }, { edited, rule, slot }) =>
    !rule.fromCompletion &&
    edited.isMoved &&
    chain.some((link) => link.answer && link.slot.day >= slot.day),
  // Known limit: given fixed days again, an overdue first link is missed if it was ticked and unticked.
  ({ chain, occurrences }, { edited, rule }, { today }) =>
    !rule.fromCompletion &&
    edited === chain[0] &&
    edited !== occurrences[0] &&
    edited.slot.day < today,
  // Known limit: given fixed days, the open one goes to its new time even if that has passed.
  ({ chain }, { edited, rule, slot }, now) =>
    chain.length > 0 && !rule.fromCompletion && !isSame(slot, edited.slot) && !isAhead(slot, now),
];

const lastOf = ({ occurrences }: Series) =>
  occurrences.findLast((each) => each.standing !== 'extra');

const IN_A_COURSE: Case[] = [
  // Which is which when it starts afresh, if one was moved or has rung.
  (series, change, now) =>
    startsAfresh(series, change) &&
    series.occurrences.some(
      (each, index) => each.isMoved || (index > 0 && hasReachedReminder(series, each, now)),
    ),
  // When its days begin, if it lost its time and is given one again.
  ({ rule: old, course }, { rule }) =>
    course.first.slot.time !== null && old.times[0] === null && rule.times[0] !== null,
  // Where a course of days ends, once they have moved.
  (series, change) => series.course.hasDrifted && !courseAfter(series, change).kept,
  // Whether an added time or day counts if it starts before the course, or uses it up before the edited one.
  (series, change, now) => {
    const added = earlySlots(series, change, now).flatMap((each) =>
      each.isOptional ? each.slot : [],
    );
    const { first, before } = series.course;
    if (before.length > 0 && added.some((slot) => inOrder(slot, first.slot) < 0)) return true;
    return endsTooSoon(series, change, added) && !endsTooSoon(series, change);
  },
  // Where it starts, if its first is taken out or put before one that is no part of it.
  ({ course: { first, before } }, { edited, slot }) =>
    slot
      ? before.some((each) => each.slot.day === slot.day && inOrder(slot, each.slot) < 0)
      : edited === first,
  // To or from a chain, whether what was settled or moved further ahead counts.
  ({ rule: old, occurrences }, { edited, rule }) =>
    rule.fromCompletion !== old.fromCompletion &&
    occurrences.slice(occurrences.indexOf(edited) + 1).some(isTouched),
  // Which day a tick goes to, if the days change places in a last week or month that is cut short.
  (series, change) =>
    movesDays(series.rule, change) && reorders(series.rule, change) && isTouched(lastOf(series)),
  // Known limit: refused if it takes the edited one out of a last day, week or month that is cut short.
  (series, change) =>
    reorders(series.rule, change) &&
    shareAPeriod(series.rule, lastOf(series).slot.day, change.edited.slot.day),
  // Known limit: it cannot be shortened to end in a time when it was not running.
  (series, { edited, rule }) =>
    rule.course.count < series.rule.course.count &&
    series.course.unseen.some((slot) => inOrder(slot, edited.slot) > 0),
];

export function isOpenCase(series: Series, change: RuleChange, now: Now) {
  // Known limit: stopped from before a chain, the chain's open one stays.
  if (!change.rule) return series.chain.length > 0 && !series.chain.includes(change.edited);
  const inCourse = series.course && change.rule.course ? IN_A_COURSE : [];
  return [...IN_ANY_SERIES, ...AROUND_A_CHAIN, ...inCourse].some((is) => is(series, change, now));
}
