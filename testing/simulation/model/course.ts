// "10 times" and "for 7 days", counted off the occurrences as they are written out.
import { dayAfter, daysFrom, dueText, inOrder } from './days';
import type { Due, Unit } from './days';
import { slotsOn } from './rule';
import type { Occurrence, Series } from './series';

export interface Course {
  /** The occurrence that it was set from, and those that came before. */
  first: Occurrence;
  before: Occurrence[];
  /** Slots that went by while the series was not running. They count, so the end does not move. */
  unseen: Due[];
  /** Those that were ticked or moved at the latest change. They count even with no slot left. */
  staying: Occurrence[];
  /** How many it had when a change only moved them. It keeps that number. */
  kept?: number;
  /** That change moved days, or one time past another, so nothing says where its days begin now. */
  hasDrifted?: boolean;
}

export const newCourse = (first: Occurrence, before: Occurrence[] = []): Course => ({
  first,
  before,
  unseen: [],
  staying: [],
});

export const stays = ({ tick, isMoved, answer }: Occurrence) => !!tick || (isMoved && !answer);

const isLink = ({ rule }: Occurrence) => !!rule?.fromCompletion;

export const membersOf = ({ occurrences, course }: Series) =>
  occurrences.filter(
    (each) => (each.standing !== 'extra' || isLink(each)) && !course.before.includes(each),
  );

/** All that count towards it. */
export const countedIn = (series: Series) => [
  ...new Set([...membersOf(series), ...series.course.staying]),
];

/** Days begin at the time of the first dose, and still do when that dose is given another time. */
function nthUnit(series: Series, slot: Due, unit: Unit) {
  const { first, unseen } = series.course;
  const [earliest = first] = membersOf(series);
  const { slot: start, dose = start.time } =
    isLink(earliest) || unseen.includes(first.slot) ? first : earliest;
  const time = series.rule.fromCompletion || start.time === null ? null : dose;
  let nth = 0;
  while (inOrder({ day: dayAfter(start.day, nth, unit), time }, slot) <= 0) nth++;
  return nth;
}

/** Which time, day, week, month or year of the course the slot is in. 0 before the first. */
export function placeInCourse(series: Series, slot: Due, unit = series.rule.course.unit) {
  if (unit !== 'time') return nthUnit(series, slot, unit);
  const isBefore = (each: Due) => inOrder(each, slot) < 0;
  // A link that was settled early came before the next, whatever their dates.
  const earlier = membersOf(series).filter((each) =>
    isLink(each) ? each.answer && each.slot !== slot : isBefore(each.slot),
  );
  const unseen = series.course.unseen.filter(
    (each) => series.rule.fromCompletion || isBefore(each),
  );
  return earlier.length + unseen.length + 1;
}

export function isPastCourse(series: Series, slot: Due): boolean {
  const { rule, course } = series;
  if (!course) return false;
  const { count, unit } = rule.course;
  if (unit !== 'time' && !course.kept) return placeInCourse(series, slot) > count;
  const besides = course.staying.filter(
    (each) => each.standing === 'extra' || inOrder(each.slot, slot) > 0,
  );
  return placeInCourse(series, slot, 'time') + besides.length > (course.kept ?? count);
}

export function passUnseen(series: Series, slots: Due[]) {
  const { course } = series;
  series.course &&= {
    ...course,
    unseen: [...course.unseen, ...slots],
    staying: course.staying.filter(({ slot }) => !slots.includes(slot)),
  };
}

/** For a course that is added with a first date in the past. */
export function catchUp(series: Series, first: Due, today: number) {
  for (const slot of daysFrom(first.day, today - 1).flatMap((day) => slotsOn(series.rule, day)))
    if (inOrder(slot, first) > 0 && !isPastCourse(series, slot)) passUnseen(series, [slot]);
}

/** Past the end a tick or a move stays, and anything else goes. */
export function endCourseBy(series: Series, end: Due) {
  const beyond = membersOf(series).filter(
    (each) => !isLink(each) && (inOrder(each.slot, end) > 0 || isPastCourse(series, each.slot)),
  );
  for (const each of beyond) each.standing = 'extra';
  const gone = beyond.filter((each) => !stays(each));
  for (const { slot } of gone) series.taken.delete(dueText(slot));
  series.occurrences = series.occurrences.filter((each) => !gone.includes(each));
}
