import { placeInCourse } from './course';
import { dayOfCycle } from './rule';
import { nextAfter } from './series';
import type { Occurrence, Series } from './series';

const MOST_IN_A_DAY = 24;

function sharingItsDay({ occurrences }: Series, occurrence: Occurrence) {
  const index = occurrences.indexOf(occurrence);
  return occurrences
    .slice(Math.max(0, index - MOST_IN_A_DAY), index + MOST_IN_A_DAY)
    .filter(({ slot }) => slot.day === occurrence.slot.day);
}

/** "dose 2 of 3, day 7 of 7, last one". Undefined where a change of rule has left that open. */
export function positionOf(series: Series, occurrence: Occurrence) {
  const { rule, slot, due, standing } = occurrence;
  if (!rule || rule !== series.rule || standing !== 'given' || series.course?.hasDrifted)
    return undefined;
  if (rule.fromCompletion && occurrence.answer) return undefined;
  if (series.course?.staying.some((each) => each.standing === 'extra')) return undefined;
  const { cycle, course } = rule;
  const doses = sharingItsDay(series, occurrence).filter((each) => each.standing !== 'extra');
  const place = course && placeInCourse(series, slot);
  const isLast = rule.fromCompletion
    ? course?.unit === 'time' && place === course.count
    : series.writtenTo >= rule.until && !nextAfter(series, occurrence);
  return [
    doses.length > 1 &&
      due.day === slot.day &&
      `dose ${doses.indexOf(occurrence) + 1} of ${doses.length}`,
    cycle && course?.unit !== 'day' && `day ${dayOfCycle(rule, slot.day)} of ${cycle.on}`,
    place > 0 &&
      place <= course.count &&
      `${course.unit === 'time' ? '' : `${course.unit} `}${place} of ${course.count}`,
    isLast && 'last one',
  ]
    .filter(Boolean)
    .join(', ');
}
