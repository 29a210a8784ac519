// "friday", "tuesdays and thursdays", "mon thru wed", "weekends"
import { tableOf } from '@/domain/phrases/cursor';
import type { Cursor } from '@/domain/phrases/cursor';
import { unclear } from '@/domain/phrases/facts';
import type { Facts, Reading } from '@/domain/phrases/facts';
import { opening } from '@/domain/phrases/opening';
import { WORKDAYS } from '@/domain/repeats/monthDays';
import { weekdaysFrom } from '@/domain/time/localDate';
import type { Weekday } from '@/domain/time/localDate';
import { AND, DAY_PARTS, THROUGH, WEEKDAY, WEEKDAYS, WORKING_DAY, WORKING_DAYS } from './names';

export interface NamedDays {
  weekdays: Weekday[];
  /** A `kind` is "weekday" or "weekend", which repeats only after "every". */
  form: 'one' | 'run' | 'kind' | 'plural';
  joiner?: Facts['run'];
}

export const WEEKEND: Weekday[] = [6, 0];

const KINDS = tableOf({ [WORKING_DAY]: WORKDAYS, 'weekend|weekend day|wknd': WEEKEND });
const PLURALS = tableOf({
  [`${WORKING_DAYS}|m - f|mo - fr`]: WORKDAYS,
  'weekends|wknds|the weekends': WEEKEND,
  'mwf|m w f|m / w / f': [1, 3, 5],
  'tth|tu th|t / th|tu / th': [2, 4],
});
const ALSO_WORDS = /^(?:sun|sat|weds?)$/;
const COMPOUNDS =
  'sun cream|sun screen|sun block|sun lotion|sun hat|sun hats|sun glasses|sun lounger|sun salutation|sun salutations|sat nav|sat prep|sat practice|sat test|sat exam';

export function readWeekday(cursor: Cursor): Weekday | undefined {
  if (cursor.sees(COMPOUNDS)) return undefined;
  const isShort = !cursor.peek().text.endsWith('day');
  const weekday = cursor.pick(WEEKDAY);
  if (weekday !== undefined && isShort) cursor.takeGlued('.');
  return weekday;
}

function readItem(cursor: Cursor): NamedDays | undefined {
  const several = cursor.pick(PLURALS);
  if (several) return { weekdays: several, form: 'plural' };
  const kind = cursor.pick(KINDS);
  if (kind) return { weekdays: kind, form: 'kind' };
  const plural = cursor.pick(WEEKDAYS);
  const first = plural ?? readWeekday(cursor);
  if (first === undefined) return undefined;
  const isDashed = cursor.sees('-');
  const isClipped = cursor.sees('thru|through') && !cursor.peek(-1).text.endsWith('day');
  const joiner = cursor.sees('to') ? 'to' : 'through';
  const last = cursor.after(THROUGH, () => cursor.pick(WEEKDAYS) ?? readWeekday(cursor));
  const week = weekdaysFrom(first);
  const weekdays = week.slice(0, week.indexOf(last ?? first) + 1);
  // "Mon-Fri" and "mon thru wed" are how timetables are written.
  const isTimetable = isDashed
    ? weekdays.length >= WORKDAYS.length
    : isClipped && last !== undefined;
  const isHabit = plural !== undefined || isTimetable;
  return { weekdays, form: isHabit ? 'plural' : last === undefined ? 'one' : 'run', joiner };
}

export const readNamedDays = opening(
  [PLURALS, KINDS, WEEKDAYS, WEEKDAY],
  (cursor): NamedDays | undefined => {
    // "Plan weekend Friday" has one day.
    const readNext = (): NamedDays | undefined =>
      cursor.after(AND, readItem) ??
      (KINDS.has(cursor.peek(-1).text) || KINDS.has(cursor.peek().text)
        ? undefined
        : readItem(cursor));
    const items = cursor.list(readItem, readNext);
    if (!items || items.length === 1) return items?.[0];
    const weekdays = [...new Set(items.flatMap((item) => item.weekdays))];
    return { weekdays, form: weekdays.length > 1 ? 'plural' : items[0]!.form };
  },
);

export const readWeekdays = opening([readNamedDays], (cursor): Reading | undefined => {
  const isAlsoWord = ALSO_WORDS.test(cursor.peek().text);
  const { weekdays, form, joiner } = readNamedDays(cursor) ?? {};
  if (!weekdays) return undefined;
  if (form === 'one')
    return { facts: { days: { weekdays } }, standing: isAlsoWord ? 'doubtful' : 'noun' };
  if (form === 'run') return { facts: { days: { weekdays }, run: joiner }, standing: 'noun' };
  if (form === 'kind' && !DAY_PARTS.has(cursor.peek().text)) return undefined;
  cursor.take('only');
  return { facts: { eachDays: { weekdays } }, standing: 'noun' };
});

const EXCEPT =
  'except|except for|excluding|excl|excl .|but|but not|not|apart from|other than|bar|save|minus|w / o|besides|aside from|omit|skip|skipping';

/** "except sundays", "not at the weekend", "weekends off" */
export const readExceptions = opening([EXCEPT, readNamedDays], (cursor): Reading | undefined => {
  const isSkip = cursor.sees('skip|skipping');
  const isLed = cursor.take(EXCEPT);
  const named = isLed
    ? cursor.past('on|at|the|on the|at the', readNamedDays)
    : readNamedDays(cursor);
  const isExcepted = isLed || (named?.form === 'plural' && cursor.take('off|excluded|excepted'));
  if (!named || !isExcepted) return undefined;
  // "Except Fridays in March", "skip Friday"
  const isNarrowed = cursor.sees('in|during') || (isSkip && named.form === 'one');
  return isNarrowed ? unclear('bound') : { facts: { without: named.weekdays }, standing: 'bound' };
});
