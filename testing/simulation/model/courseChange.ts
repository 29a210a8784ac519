// What a change of rule does to a course.
import { countedIn, isPastCourse, newCourse, passUnseen, stays } from './course';
import type { Course } from './course';
import { inOrder } from './days';
import { haveOnePace, inPlaceOf, namedDays } from './rule';
import type { Rule } from './rule';
import { movesDays } from './ruleChange';
import type { RuleChange } from './ruleChange';
import type { Occurrence, Series } from './series';

/** Whether it takes a time out or past another, or may do so to one of several days. */
export function reorders(old: Rule, change: RuleChange) {
  const times = old.times.map((time) => inPlaceOf(time, old.times, change.rule.times));
  const keepsOrder =
    String(times) === String(change.rule.times.filter((time) => times.includes(time)));
  return !keepsOrder || (namedDays(old).length > 1 && movesDays(old, change));
}

/** Until one is ticked or skipped, a new date for its first starts a course afresh. */
export const startsAfresh = (
  { rule: old, occurrences }: Series,
  { edited, rule, slot }: RuleChange,
) =>
  !!(old?.course && rule?.course && slot) &&
  edited === occurrences[0] &&
  slot.day !== edited.slot.day &&
  String(namedDays(old)) === String(namedDays(rule)) &&
  occurrences.every(({ answer }) => !answer);

/** A new course starts at the edited occurrence. One that is given another length keeps its start. */
export function courseAfter(series: Series, change: RuleChange): Course | null {
  const { edited, rule } = change;
  const { rule: old, chain, occurrences } = series;
  if (!rule?.course) return null;
  const isBefore = (each: Occurrence) =>
    each !== edited && (inOrder(each.slot, edited.slot) < 0 || chain.includes(each));
  const course = series.course ?? newCourse(edited, occurrences.filter(isBefore));
  const onlyMoves =
    rule.course === old?.course &&
    !rule.fromCompletion &&
    !old.fromCompletion &&
    haveOnePace(old, rule) &&
    namedDays(old).length === namedDays(rule).length &&
    old.times.length === rule.times.length;
  const counted = series.course ? countedIn(series) : occurrences.filter((each) => !isBefore(each));
  const recounted = {
    ...course,
    staying: counted.filter((each) => stays(each) && !each.rule?.fromCompletion),
    kept: undefined,
    hasDrifted: false,
  };
  if (!onlyMoves || rule.course.unit === 'time') return recounted;
  const hasDrifted =
    course.hasDrifted ||
    counted[0].dose === undefined ||
    course.unseen.includes(course.first.slot) ||
    movesDays(old, change) ||
    reorders(old, change);
  return { ...recounted, kept: counted.length + course.unseen.length, hasDrifted };
}

/** Whether the course would end before the edited one, with `added` coming before it. */
export function endsTooSoon(series: Series, change: RuleChange, added: Due[] = []) {
  const after = { ...series, rule: change.rule, course: courseAfter(series, change) };
  passUnseen(after, added);
  return isPastCourse(after, change.edited.slot);
}
