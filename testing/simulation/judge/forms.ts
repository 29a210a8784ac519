import type { Reminder } from '../model/reminders';
import { isByMonth } from '../model/rule';

/** The forms of rule and reminder that a ring is an example of. */
export function formsOf({ series, occurrence: { rule }, offset, after }: Reminder) {
  if (after) return [offset === null ? 'follow-up of a snooze' : 'follow-up'];
  const { freq, fromCompletion, cycle, course, times = [] } = rule ?? {};
  const days = isByMonth(rule) ? rule.monthDays : [];
  const forms = [
    fromCompletion ? 'from completion' : (freq ?? 'no repeat'),
    offset === null && 'snooze',
    offset < 0 && 'again while overdue',
    times.length > 1 && 'several times a day',
    times.length === 12 && 'twelve times a day',
    cycle && 'cycle',
    course && `for N ${course.unit}s`,
    days.length > 1 && 'several days of a month',
    ...days.map(
      ({ nth, of }) =>
        of !== 'day' &&
        `${of === 'workday' ? 'working day' : 'weekday'} from the ${nth > 0 ? 'start' : 'end'}`,
    ),
    series.offsets.length > 1 && 'several reminders',
    series.offsets.length === 5 && 'five reminders',
  ];
  return new Set(forms.filter(Boolean));
}
