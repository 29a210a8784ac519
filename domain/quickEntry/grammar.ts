import { REPEAT_MAX_INTERVAL } from '@/constants/limits';
import { LAST_DAY_OF_MONTH, onDates, WORKDAYS } from '@/domain/repeats/monthDays';
import type { Frequency, RepeatPattern } from '@/domain/repeats/rule';
import { HOUR_STEPS } from '@/domain/repeats/times';
import {
  addDays,
  addUnits,
  daysIntoWeek,
  firstOnMonthDay,
  MINUTE_MS,
  startOfWeek,
  weekdayOf,
  weekdaysFrom,
} from '@/domain/time/localDate';
import type { LocalDate, LocalTime, Weekday } from '@/domain/time/localDate';
import { momentAt } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { readDate, readTime } from './fragments';

export interface PhraseContext {
  now: Moment;
  weekStart: Weekday;
}

export interface Meaning {
  date?: LocalDate;
  /** A weekday alone, whose date depends on the time typed with it. */
  weekday?: Weekday;
  time?: LocalTime;
  /** A repeat's further times of day. */
  otherTimes?: LocalTime[];
  repeat?: RepeatPattern;
  /** The N of "every N hours". */
  hourStep?: number;
  until?: Pick<Meaning, 'date' | 'weekday'>;
  /** Could be ordinary words, so it counts only at the end or beside another part. */
  isDoubtful?: boolean;
}

export interface Form {
  pattern: RegExp;
  /** Null leaves the words in the title. `lead` is the "on", "at", "by" or "due" before them. */
  read(
    groups: (string | undefined)[],
    lead: string,
    context: PhraseContext & { text: string },
  ): Meaning | null;
}

const DAY =
  '(?:sun(?:day)?|mon(?:day)?|tue(?:s|sday)?|wed(?:s|nesday)?|thu(?:r|rs|rsday)?|fri(?:day)?|sat(?:urday)?)';
const DAYS = `${DAY}(?:(?:\\s*[,&/]\\s*|,?\\s+and\\s+|\\s+)${DAY})*`;
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const NTH = '\\d{1,2}(?:st|nd|rd|th)?';
const YEAR = '(?:,?\\s+20\\d\\d)?';
const OTHER = '(?:other|second|2nd)';
const WORDS_TOO = /^(?:sun|sat|weds?)$/;
/** Beside these, "every 8 hours" alone would give doses that are not meant. */
const NARROWS_HOURS =
  /\bfor\s.*(?:day|week|fortnight|month)|\b(?:times|doses)\b|\bevery\b.*\bevery\b/;
const FREQUENCY_OF: Record<string, Frequency> = {
  day: 'daily',
  week: 'weekly',
  month: 'monthly',
  year: 'yearly',
};

const weekdayNamed = (name: string): Weekday =>
  ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'].indexOf(name.slice(0, 3));

const weekdaysIn = (list = ''): Weekday[] =>
  (list.match(/sun|mon|tue|wed|thu|fri|sat/g) ?? []).map(weekdayNamed);

function repeating(
  freq: Frequency,
  count: string | undefined,
  weekdays: Weekday[],
  monthDay?: number,
): Meaning | null {
  const interval = count === undefined ? 1 : Number(/^\d+$/.test(count) ? count : 2);
  const isPossible =
    interval >= 1 &&
    interval <= REPEAT_MAX_INTERVAL &&
    (monthDay ?? 1) >= 1 &&
    (monthDay ?? 1) <= 31;
  const monthDays = monthDay ? onDates(monthDay) : [];
  return isPossible ? { repeat: { freq, interval, weekdays, monthDays } } : null;
}

function inAWhile(count: number, unit: string, now: Moment): Meaning {
  if (unit === 'day' || unit === 'week' || unit === 'month')
    return { date: addUnits(now.date, count, unit) };
  const { date, time } = momentAt(
    now.epochMs + count * (unit.startsWith('h') ? 60 : 1) * MINUTE_MS,
    now.zone,
  );
  return { date, time };
}

const dated = (date: LocalDate | null, isDoubtful = false): Meaning | null =>
  date ? { date, isDoubtful } : null;

const timed = (time: LocalTime | null, isDoubtful = false): Meaning | null =>
  time ? { time, isDoubtful } : null;

/** A time with no am or pm. "Tonight" or "morning" elsewhere in the phrase settles which. */
function spokenTime(hour: string, minute: string, lead: string, text: string): LocalTime | null {
  const isEarly = /^[1-6]$/.test(hour);
  const saysMorning = (/^[1-3]$/.test(hour) ? /\bin the morning\b/ : /\bmorning\b/).test(text);
  const saysLate =
    /^(?:[1-9]|1[01])$/.test(hour) && /\b(?:afternoon|evening|(?:to)?night)\b/.test(text);
  // After "at", nobody means the small hours by 1 to 6.
  const isPm = !saysMorning && (saysLate || (isEarly && lead === 'at'));
  return readTime(`${hour}:${minute}${isPm ? 'pm' : ''}`);
}

/** Matches whole words only: nothing but closing punctuation may follow. */
const form = (source: string, read: Form['read']): Form => ({
  pattern: new RegExp(`(?:${source})(?=[,.;:!?)]*(?:\\s|$))`, 'y'),
  read,
});

/** Tried in this order, on lower-case text. */
export const FORMS: Form[] = [
  // "The first Monday of every month" is set in the editor.
  form(
    `(?:every\\s+)?(?:first|second|third|fourth|last|[1-4](?:st|nd|rd|th))\\s+${DAY}\\s+of\\s+(?:the|each|every)\\s+month`,
    () => null,
  ),
  form(
    '(?:the\\s+)?(?:last\\s+day|(\\d\\d?)(?:st|nd|rd|th))\\s+of\\s+(?:each|every)\\s+month',
    ([day]) => repeating('monthly', undefined, [], day ? Number(day) : LAST_DAY_OF_MONTH),
  ),
  form(`every\\s+day\\s+except\\s+(${DAYS})`, ([days]) =>
    repeating(
      'weekly',
      undefined,
      weekdaysFrom(0).filter((day) => !weekdaysIn(days).includes(day)),
    ),
  ),
  form(
    `every\\s+(${DAY})(?:\\s+(?:to|through)\\s+|\\s*[-–]\\s*)(${DAY})`,
    ([first = '', last = '']) => {
      const week = weekdaysFrom(weekdayNamed(first));
      return repeating('weekly', undefined, week.slice(0, week.indexOf(weekdayNamed(last)) + 1));
    },
  ),
  form(`every\\s+(?:(${OTHER}|\\d+)\\s+)?weeks?\\s+(?:on\\s+)?(${DAYS})`, ([count, days]) =>
    repeating('weekly', count, weekdaysIn(days)),
  ),
  form(
    `every\\s+(?:(${OTHER}|\\d+)\\s+)?months?\\s+on\\s+the\\s+(?:last\\s+day|(\\d\\d?)(?:st|nd|rd|th))`,
    ([count, day]) => repeating('monthly', count, [], day ? Number(day) : LAST_DAY_OF_MONTH),
  ),
  form(
    `every\\s+(?:(${OTHER}|\\d+)\\s+)?(day|week|month|year)s?\\s+(?:after|from)\\s+completion`,
    ([count, unit = '']) => {
      const repeat = repeating(FREQUENCY_OF[unit] ?? 'daily', count, [])?.repeat;
      return repeat ? { repeat: { ...repeat, fromCompletion: true } } : null;
    },
  ),
  form(`every\\s+(?:(${OTHER}|\\d+)\\s+)?(day|week|month|year)s?`, ([count, unit = '']) =>
    repeating(FREQUENCY_OF[unit] ?? 'daily', count, []),
  ),
  form('every\\s+(\\d+)\\s*(?:hours|hrs)', ([count], _, { text }) => {
    const hourStep = Number(count);
    const isWhole = HOUR_STEPS.includes(hourStep) && !NARROWS_HOURS.test(text);
    return isWhole ? { repeat: { freq: 'daily' }, hourStep } : null;
  }),
  form('every\\s+weekday', () => repeating('weekly', undefined, WORKDAYS)),
  form(`every\\s+(?:(${OTHER})\\s+)?(${DAYS})`, ([count, days]) =>
    repeating('weekly', count, weekdaysIn(days)),
  ),
  form(
    'in\\s+(\\d{1,4}|an?)\\s*(min|minute|hr|hour|day|week|month)s?',
    ([count, unit = ''], _, { now }) =>
      inAWhile(count?.startsWith('a') ? 1 : Number(count), unit, now),
  ),
  form('(?:the\\s+)?day\\s+after\\s+tomorrow', (_, __, { now }) => dated(addDays(now.date, 2))),
  form('(today|tomorrow)', ([word], _, { now }) =>
    dated(addDays(now.date, word === 'today' ? 0 : 1)),
  ),
  form(
    `(?:${DAY},?\\s+)?(?:the\\s+)?(${NTH}\\s+(?:of\\s+)?${MONTH}${YEAR}|${MONTH}\\s+${NTH}${YEAR}(?!\\s+(?:times|[ap]m)\\b)|20\\d\\d-\\d\\d-\\d\\d)`,
    ([fragment = ''], _, { now }) => dated(readDate(fragment.replace(/\s+/g, ' '), now.date)),
  ),
  form(
    `(${DAY},?\\s+)?(\\d\\d?/(?:0?[1-9]|1[0-2]))(/(?:20)?\\d\\d)?`,
    ([day, dayAndMonth, year], lead, { now }) => {
      const fragment = `${dayAndMonth}${year ? `/20${year.slice(-2)}` : ''}`;
      return dated(
        readDate(fragment, now.date),
        !day && year?.length !== 5 && (!lead || lead === 'at'),
      );
    },
  ),
  form(
    `next\\s+(?:week\\s+(?:on\\s+)?)?(${DAY})|(${DAY})\\s+next\\s+week`,
    ([after, day = after ?? ''], _, { now, weekStart }) =>
      dated(
        addDays(startOfWeek(now.date, weekStart), 7 + daysIntoWeek(weekdayNamed(day), weekStart)),
      ),
  ),
  form(`(${DAY})\\s+(?:the\\s+)?(\\d\\d?)(?:st|nd|rd|th)`, ([day = '', nth], _, { now }) => {
    const date = firstOnMonthDay(Number(nth) || 1, now.date);
    return dated(weekdayOf(date) === weekdayNamed(day) ? date : null);
  }),
  form(`(?:this\\s+)?(${DAY})`, ([day = ''], lead) => ({
    weekday: weekdayNamed(day),
    isDoubtful: WORDS_TOO.test(day) && (!lead || lead === 'at'),
  })),
  form('((?:0?[1-9]|1[0-2])(?:[:.]\\d\\d)?)\\s?([ap])(?:m|\\.m\\.?)', ([clock = '', half]) =>
    timed(readTime(`${clock.replace('.', ':')}${half}m`)),
  ),
  form('(?:12\\s+)?(noon|midday)', () => timed(readTime('noon'))),
  form('(\\d\\d?):(\\d\\d)', ([hour = '', minute = ''], lead, { text }) =>
    timed(spokenTime(hour, minute, lead, text)),
  ),
  form(
    "(\\d\\d?)(?:\\.(\\d\\d)|\\s+o['’]clock)?(?=(\\s+(?:tonight|at night|(?:in the|this) (?:morning|afternoon|evening))\\b)|)",
    ([hour = '', minute = '00', half], lead, { text }) =>
      lead === 'at' ? timed(spokenTime(hour, minute, lead, text), !half) : null,
  ),
];
