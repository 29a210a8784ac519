import { dateInMonth, daysFrom, endsMonth, monthOf, weekdayOf } from './days';

/** The 10th day, the first Monday (1), the last working day. A negative `nth` counts from the end. */
export interface MonthDay {
  nth: number;
  of: 'day' | 'workday' | number;
}

const isOfKind = (of: MonthDay['of'], day: number) =>
  of === 'workday' ? weekdayOf(day) % 6 !== 0 : of === weekdayOf(day);

/** Which of its kind the day is, from the start of its month and from the end. */
function placesOf(of: MonthDay['of'], day: number) {
  if (!isOfKind(of, day)) return [];
  const count = (days: number[]) =>
    days.filter((each) => isOfKind(of, each) && monthOf(each) === monthOf(day)).length;
  return [count(daysFrom(day - 30, day)), -count(daysFrom(day, day + 30))];
}

export const fallsOn = ({ nth, of }: MonthDay, day: number) =>
  of === 'day'
    ? dateInMonth(day) === nth || (dateInMonth(day) < nth && endsMonth(day))
    : placesOf(of, day).includes(nth);

export const byDate = (day: number): MonthDay => ({ nth: dateInMonth(day), of: 'day' });

/** The day's names, other than its date, that every month has. */
export const namesOf = (day: number): MonthDay[] =>
  [weekdayOf(day), 'workday' as const]
    .flatMap((of) => placesOf(of, day).map((nth) => ({ nth, of })))
    .filter(({ nth, of }) => (of === 'workday' ? Math.abs(nth) <= 20 : nth >= -1 && nth <= 4));
