// One time of day: "7pm", "19:00", "9 o'clock", "half past three", "noon"
import { keptIf, tableOf } from '@/domain/phrases/cursor';
import type { Cursor } from '@/domain/phrases/cursor';
import type { Clock, DayPart } from '@/domain/phrases/facts';
import { STREETS, TASK_VERBS } from '@/domain/phrases/wordClasses';
import { isAmount, LARGEST_DOSE, readCount, readDigits } from './amounts';
import { MONTH } from './names';

/** How plainly the words are a time. A `figure` such as 9.30 could be a price; `bare` is "3". */
type ClockForm = 'sure' | 'word' | 'letter' | 'figure' | 'bare';

export interface ReadClock {
  /** It may not exist. */
  clock: Clock;
  form: ClockForm;
  written: string;
}

type Spoken = Omit<ReadClock, 'written'>;

const NAMED = tableOf({
  'noon|midday|mid - day|12 noon|12 midday|twelve noon': 12,
  'midnight|12 midnight': 24,
});
const HALF = tableOf({ 'am|a . m|a . m .': 0, 'pm|p . m|p . m .': 12 });
const HALF_LETTER = tableOf({ a: 0, p: 12 });
const OWN_DAY_PART = tableOf<DayPart>({
  'in the morning|in the mornings': 'morning',
  'in the afternoon|in the afternoons': 'afternoon',
  'in the evening|in the evenings': 'evening',
  'at night|in the night': 'night',
});
const PAST = tableOf({
  'half past|half': 30,
  'quarter past|a quarter past|quarter after': 15,
  'quarter to|a quarter to': -15,
  'five to': -5,
  'ten to': -10,
  'twenty to': -20,
  'twenty five to|twenty - five to': -25,
});
/** They end like plurals, and can follow an hour. */
const OF_SCHEDULES = /^(?:this|tues|weds|thurs|starts|repeats)$|(?:day|ing|night|end)s$/;
const O_CLOCK = "o'clock|oclock|o clock|o ' clock";

export const CLOCK_OPENERS = [NAMED, PAST, readCount];

export const exists = ({ hour, minute }: Clock): boolean =>
  minute < 60 && (hour < 24 || (hour === 24 && minute === 0));

function readTwoDigits(cursor: Cursor): number | undefined {
  return cursor.peek().text.length === 2 ? readDigits(cursor) : undefined;
}

function readInDigits(cursor: Cursor): Spoken | undefined {
  const { text } = cursor.peek();
  const number = readDigits(cursor);
  if (number === undefined || text.length > 4) return undefined;
  const isRunTogether = text.length > 2;
  // A phone number
  if (isRunTogether && /^(?:\d{3}|\d{5,})$/.test(cursor.peek().text)) return undefined;
  const hour = isRunTogether ? Math.floor(number / 100) : number;
  const style = text.startsWith('0') || hour > 12 ? '24-hour' : undefined;
  const read = (minute: number, form: ClockForm): Spoken => ({
    clock: { hour, minute, style },
    form,
  });
  if (isRunTogether) return read(number % 100, cursor.take('hrs|hours|h') ? 'sure' : 'figure');
  const mark = cursor.peek();
  const minute = mark.isGlued ? cursor.after(':|.|h', readTwoDigits) : undefined;
  if (minute !== undefined) {
    // "Ozempic 0.25"
    if (text === '0' && mark.text === '.') return undefined;
    if (style) cursor.take('hrs|h');
    return read(minute, mark.text === ':' || (mark.text === 'h' && style) ? 'sure' : 'figure');
  }
  // "7 30 pm", as dictation writes it.
  const apart = cursor.attempt(() => {
    const minutes = readTwoDigits(cursor);
    return minutes && minutes > 12 && HALF.has(cursor.peek().text) ? minutes : undefined;
  });
  return read(apart ?? 0, 'bare');
}

/** "half past 3", "ten to five", "20 past 4" */
function readAroundHour(cursor: Cursor): Spoken | undefined {
  const isIdiom = cursor.sees('half') && !cursor.sees('half past');
  const offset = cursor.pick(PAST) ?? keptIf(readCount(cursor), () => cursor.take('past'));
  const hour = offset && readCount(cursor);
  if (!offset || !hour || hour > 12 || offset > 30) return undefined;
  // "Half 8am" has half a tablet, and "quarter to 12 pm" is in the other half of the day.
  if ((isIdiom || (offset < 0 && hour === 12)) && HALF.has(cursor.peek().text)) return undefined;
  const clock =
    offset > 0 ? { hour, minute: offset } : { hour: hour - 1 || 12, minute: 60 + offset };
  return { clock, form: isIdiom || (offset < 0 && offset !== -15) ? 'figure' : 'word' };
}

/** "seven", "seven thirty" */
function readInWords(cursor: Cursor): Spoken | undefined {
  const hour = cursor.peek().kind === 'letters' ? readCount(cursor) : undefined;
  if (!hour || hour > 12) return undefined;
  const isSpelt = cursor.peek().kind !== 'digits';
  const minute = cursor.past('-', () =>
    keptIf(readCount(cursor), (count) => isSpelt && count >= 10),
  );
  return { clock: { hour, minute: minute ?? 0 }, form: minute ? 'figure' : 'bare' };
}

/** "At 3 flats", "at 10 Downing Street", "9am, 5 March" */
function isSomethingElse(cursor: Cursor): boolean {
  const { kind, text } = cursor.peek();
  if (TASK_VERBS.has(text)) return false;
  const isPlural = kind === 'letters' && /^.{2,}[^s']s$/.test(text) && !OF_SCHEDULES.test(text);
  const isAddress = kind === 'letters' && STREETS.has(cursor.peek(1).text);
  const isDate = MONTH.has(text) && cursor.peek(1).kind !== 'digits';
  return isPlural || isAddress || isDate || isAmount(cursor);
}

function readSpoken(cursor: Cursor, isLed: boolean): Spoken | undefined {
  const named = cursor.pick(NAMED);
  if (named) return { clock: { hour: named, minute: 0, style: '12-hour' }, form: 'word' };
  const read =
    cursor.attempt(readAroundHour) ?? cursor.attempt(readInDigits) ?? readInWords(cursor);
  if (!read) return undefined;
  const { clock } = read;
  let form = cursor.take(O_CLOCK) ? 'sure' : read.form;

  const spelt = cursor.pick(HALF);
  const half = spelt ?? (cursor.peek().isGlued ? cursor.pick(HALF_LETTER) : undefined);
  if (half !== undefined) {
    const { hour } = clock;
    // "19:00 pm" says one thing twice, and "13pm" is a slip.
    const agrees = hour > 12 ? half === 12 && form === 'sure' : hour > 0 || half === 0;
    clock.hour = agrees ? (hour % 12) + half : Infinity;
    clock.style = '12-hour';
    form = spelt !== undefined || form === 'sure' ? 'sure' : 'letter';
  }
  const mayBeDose = form === 'bare' && !isLed && clock.hour <= LARGEST_DOSE;
  const dayPart = mayBeDose ? undefined : cursor.pick(OWN_DAY_PART);
  if (dayPart) return { clock: { ...clock, dayPart }, form: 'sure' };
  const isNumber = form === 'bare' || form === 'figure';
  if (form !== 'sure' && (!exists(clock) || (isNumber && isSomethingElse(cursor))))
    return undefined;
  return { clock, form };
}

export function readClock(cursor: Cursor, isLed: boolean): ReadClock | undefined {
  const { start } = cursor.peek();
  const read = readSpoken(cursor, isLed);
  return read && { ...read, written: cursor.text.slice(start, cursor.peek(-1).end) };
}
