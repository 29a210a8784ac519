// Any way to name a day or days.
import type { Cursor } from '@/domain/phrases/cursor';
import { isOrdinal } from '@/domain/phrases/facts';
import type { Reading } from '@/domain/phrases/facts';
import { longestOf, opening } from '@/domain/phrases/opening';
import { TASK_VERBS } from '@/domain/phrases/wordClasses';
import { seesOtherWord } from './amounts';
import { readCalendarDate } from './calendarDates';
import { readDayNumber, readEdge, readMonthDays, readMonthThenDays } from './monthDays';
import { EVERY, TODAY, TOMORROW, TONIGHT, WEEKDAY } from './names';
import { readMonth, readYear } from './periods';
import {
  readComingDay,
  readComingPeriod,
  readDelay,
  readNearDay,
  readWeekAfter,
  readWorkingDays,
} from './relativeDays';
import { readWeekday, readWeekdays } from './weekdays';

const readDate = longestOf([readCalendarDate, readMonthDays, readMonthThenDays]);

/** "Tue 12 Jan", "friday the 15th", "thursday next week" */
const readWeekdayAndDate = opening(['this|next', WEEKDAY], (cursor): Reading | undefined => {
  const weekday = cursor.past('this|next', readWeekday);
  if (weekday === undefined) return undefined;
  const rest = cursor.past(',', readDate) ?? cursor.past('of', readComingPeriod);
  const days = rest?.facts.days;
  // "Monday 3rd floor"
  const describes = !days?.month && seesOtherWord(cursor) && !TASK_VERBS.has(cursor.peek().text);
  if (!days || (days.monthDays && (describes || days.monthDays[0]!.of !== 'day'))) return undefined;
  return { facts: { ...rest.facts, days: { ...days, weekdays: [weekday] } }, standing: 'firm' };
});

/** "next week thursday" */
const readWeekAndWeekday = opening([readComingPeriod], (cursor): Reading | undefined => {
  const days = readComingPeriod(cursor)?.facts.days;
  const weekday = days && readWeekday(cursor);
  if (weekday === undefined) return undefined;
  return { facts: { days: { ...days, weekdays: [weekday] } }, standing: 'firm' };
});

const readOneWay = longestOf([
  readNearDay,
  readComingDay,
  readComingPeriod,
  readWeekdays,
  readDate,
  readEdge,
  readDelay,
  readWorkingDays,
  readWeekdayAndDate,
  readWeekAndWeekday,
]);

export const readDays = opening([readOneWay], (cursor): Reading | undefined => {
  const reading = readOneWay(cursor);
  const days = reading?.facts.days;
  return (days && !days.monthDays && cursor.attempt(() => readWeekAfter(cursor, days))) || reading;
});

const DAY_NUMBER = /^\d\d?(?:st|nd|rd|th)?(?:$|,| (?![ap]m|times|x))/;

/** "in March", "during 2028" */
export const readWithin = opening(['in|during|throughout'], (cursor): Reading | undefined => {
  if (!cursor.take('in|during|throughout')) return undefined;
  const year = cursor.attempt(readYear);
  const days = year ? { year } : readMonth(cursor);
  // "Move in March 1"
  const isDate =
    !!days?.month &&
    cursor.peek().kind === 'digits' &&
    DAY_NUMBER.test(cursor.text.slice(cursor.peek().start));
  return days && !isDate ? { facts: { days }, standing: 'bound' } : undefined;
});

const NEEDS_NO_LEAD = `${TODAY}|${TOMORROW}|${TONIGHT}|${EVERY}|in`;
const VERBS_WITH: Record<string, RegExp> = {
  on: /\b(?:turn|switch|put|try|log|sign|pass|carry|check|what\'s)\b/,
  by: /\b(?:stop|drop|swing|pop|come) $/,
  repeat: /\b(?:order|request|collect|get|up) $/,
};
const VERB_REACH = 30;

/** Takes the word that leads a part, unless it is a verb's own: "turn the heating on tomorrow". */
export function takeLead(cursor: Cursor, leads: string): boolean {
  const { at } = cursor;
  const { text, start } = cursor.peek();
  if (!cursor.take(leads)) return false;
  const before = cursor.text.slice(Math.max(start - VERB_REACH, 0), start);
  const isOwn = (text !== 'on' || cursor.sees(NEEDS_NO_LEAD)) && VERBS_WITH[text]?.test(before);
  if (isOwn) cursor.at = at;
  return !isOwn;
}

const DAY_LEADS = 'on|by|due|due :|due on|due by|only on|on a';

export const readLedDays = opening([DAY_LEADS, 'at|@', readDays], (cursor): Reading | undefined => {
  const isLed = takeLead(cursor, DAY_LEADS);
  if (!isLed) cursor.take('at|@');
  const reading = readDays(cursor);
  if (!reading && isLed) return readDayNumber(cursor);
  if (!reading || !isLed || reading.standing === 'bound') return reading;
  // "On the 3rd floor"
  const mayDescribe = isOrdinal(reading.facts) && reading.standing !== 'firm';
  return { ...reading, standing: mayDescribe ? 'noun' : 'firm' };
});
