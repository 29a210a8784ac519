// "at 8am, 2pm and 8pm", "from 2 to 3pm", "tonight", "morning and evening"
import { tableOf } from '@/domain/phrases/cursor';
import type { Cursor } from '@/domain/phrases/cursor';
import { unclear } from '@/domain/phrases/facts';
import type { Clock, DayPart, Facts, Reading, Standing } from '@/domain/phrases/facts';
import { opening } from '@/domain/phrases/opening';
import { LARGEST_DOSE, seesOtherWord } from './amounts';
import { CLOCK_OPENERS, exists, readClock } from './clocks';
import type { ClockForm, ReadClock } from './clocks';
import { takeLead } from './days';
import { AND, DAY_PART, DAY_PARTS, MONTH, THROUGH, TONIGHT } from './names';

const CLOCK_LEADS = 'at|@|by|due|due at|due by|around|at around|at about';
const RANGE = `${THROUGH}|until|till|til`;
const QUARTER_HOUR = 15;
const BEFORE_VERSE = /\S [A-Z][a-z]+ $|\b(?:[Rr]ead|[Ss]tudy|[Ll]earn|[Mm]emori[sz]e) .*[a-z] $/;
const BEFORE_PRICE =
  /\b(?:pay|owes?|send|give|lend|transfer|save|rent|fees?|bill|costs?|refund|deposit)\b/i;
const REACH = 30;
const FORMS: ClockForm[] = ['sure', 'word', 'letter', 'figure', 'bare'];
const LED: Record<ClockForm, Standing> = {
  sure: 'firm',
  word: 'firm',
  letter: 'firm',
  figure: 'doubtful',
  bare: 'doubtful',
};
const UNLED: Record<ClockForm, Standing> = {
  sure: 'firm',
  word: 'noun',
  letter: 'doubtful',
  figure: 'dependent',
  bare: 'follower',
};

function readWholeClock(cursor: Cursor, isLed: boolean): ReadClock | undefined {
  const read = readClock(cursor, isLed);
  // Slashes and dashes join "8am/8pm" and "2-3pm", but also "3/4".
  const isJoined = cursor.sees(read?.form === 'bare' ? '-' : '-|/');
  return cursor.isBetweenWords || isJoined ? read : undefined;
}

function readLaterClock(cursor: Cursor, first: ReadClock): ReadClock | undefined {
  const isListed = cursor.take(AND);
  const isLed = isListed && cursor.take('at|@|again at');
  const read = readWholeClock(cursor, isLed);
  const isPlain = read?.form === 'sure' || read?.form === 'word';
  // "At 8am and 1 at bedtime"
  const mayBeDose =
    read?.form === 'bare' &&
    read.clock.hour <= LARGEST_DOSE &&
    !isLed &&
    first.form !== 'bare' &&
    !cursor.sees(AND);
  return isPlain || (isListed && cursor.isBetweenWords && !mayBeDose) ? read : undefined;
}

/** With no "at" before it, 7a may be a flat, 12.50 a price and 3:16 a verse. */
function readingAlone(
  { clock, form }: ReadClock,
  written: string,
  before: string,
): Standing | 'unclear' | undefined {
  const isRound = clock.minute % 5 === 0;
  if (form === 'bare') return undefined;
  if (form === 'letter' && clock.hour < 12) return 'follower';
  if (form === 'sure' && /^[1-9]\d?:\d\d$/.test(written) && !isRound && BEFORE_VERSE.test(before))
    return undefined;
  if (form !== 'figure' || written.startsWith('0')) return UNLED[form];
  if (!isRound || BEFORE_PRICE.test(before)) return undefined;
  const isQuarter = clock.minute > 0 && clock.minute % QUARTER_HOUR === 0;
  if (!/^\d+$/.test(written)) return isQuarter ? 'dependent' : 'unclear';
  // "Augmentin 625"
  if (!isQuarter) return undefined;
  return written.length === 4 ? 'dependent' : 'unclear';
}

/** `isStart` is for what follows "starting" or "from". */
export function readClocks(cursor: Cursor, isStart = false): Reading | undefined {
  const isBetween = cursor.take('between');
  const isFrom = isBetween || isStart || cursor.take('from');
  const isLed = takeLead(cursor, CLOCK_LEADS) || isFrom;
  const lead = cursor.peek(-1).text;
  const { start } = cursor.peek();
  const first = readWholeClock(cursor, isLed);
  // "Rent due 15"
  if (!first || (first.form === 'bare' && lead === 'due')) return undefined;
  const written = cursor.text.slice(start, cursor.peek(-1).end);
  const last = cursor.after(isBetween ? 'and|&' : RANGE, () =>
    [readClock(cursor, true)].find(() => cursor.isBetweenWords),
  );
  if (isFrom && !last && !isStart) return undefined;
  const all = last
    ? [first, last]
    : cursor.list(
        () => first,
        () => readLaterClock(cursor, first),
      )!;
  const form = FORMS.find((each) => all.some((read) => read.form === each))!;

  let standing: Standing | undefined = (isLed ? LED : UNLED)[form];
  if (!isLed && (all.length === 1 || form === 'figure')) {
    const alone = readingAlone(
      first,
      written,
      cursor.phrase.slice(Math.max(start - REACH, 0), start),
    );
    if (alone === 'unclear') return unclear('dependent');
    standing = alone;
  }
  // "Take 2, 8am"
  if (!isLed && !last && all.length > 1 && first.form === 'bare') standing = 'follower';
  if (isFrom && standing === 'doubtful') standing = 'dependent';
  if (!standing) return undefined;
  // "At 5 to 9" may be five minutes before.
  const mayBeBefore = !!last && lead === 'at' && form === 'bare';
  if (mayBeBefore || !all.every(({ clock }) => exists(clock))) return unclear(standing);
  cursor.take('sharp');
  const facts = last
    ? { clocks: [first.clock], lastClock: last.clock }
    : { clocks: all.map(({ clock }) => clock) };
  return { facts, standing };
}

export const readTimes = opening(['between|from', CLOCK_LEADS, ...CLOCK_OPENERS], (cursor) =>
  readClocks(cursor),
);

const NOON = tableOf<DayPart>({ 'noon|midday': 'noon' });
const HALF_DAY = tableOf<DayPart>({ am: 'morning', pm: 'afternoon' });
const LED_DAY_PART = 'in the|at|on the';

/** The "8" of "tonight 8". */
function readBareHour(cursor: Cursor): Clock | undefined {
  const read = readWholeClock(cursor, false);
  const isAlone =
    cursor.isBetweenWords &&
    !seesOtherWord(cursor) &&
    !cursor.sees(AND) &&
    !MONTH.has(cursor.peek().text);
  return read?.form === 'bare' && read.clock.hour > LARGEST_DOSE && isAlone
    ? read.clock
    : undefined;
}

export function readDayPartList(cursor: Cursor): Facts | undefined {
  let recurs: true | undefined;
  const readOne = (): DayPart | undefined => {
    const plural = cursor.pick(DAY_PARTS);
    if (plural) recurs = true;
    return plural ?? cursor.pick(DAY_PART);
  };
  const readLater = (): DayPart | undefined =>
    cursor.past(AND, () => [cursor.pick(NOON)].find(() => cursor.sees(AND))) ??
    cursor.after(AND, () => cursor.past(LED_DAY_PART, readOne));
  const dayParts = cursor.list(readOne, readLater);
  if (!dayParts) return undefined;
  const hour = dayParts.length === 1 ? cursor.attempt(readBareHour) : undefined;
  return { dayParts, ...(recurs && { recurs }), ...(hour && { clocks: [hour] }) };
}

/** "tonight", "this morning" */
export const readPartOfToday = opening(
  ['on|by|due|later|this', TONIGHT],
  (cursor): Reading | undefined => {
    const days = { date: cursor.context.now.date };
    takeLead(cursor, 'on|by|due|later');
    if (cursor.take(TONIGHT)) {
      const hour = cursor.attempt(readBareHour);
      return {
        facts: { days, dayParts: ['night'], ...(hour && { clocks: [hour] }) },
        standing: 'firm',
      };
    }
    const facts = cursor.after('this', readDayPartList);
    return facts && { facts: { ...facts, days }, standing: 'noun' };
  },
);

export const readDayParts = opening(
  [HALF_DAY, LED_DAY_PART, DAY_PART, DAY_PARTS],
  (cursor): Reading | undefined => {
    const half = cursor.pick(HALF_DAY);
    if (half) return { facts: { dayParts: [half] }, standing: 'follower' };
    const lead = cursor.peek().text;
    const isLed = cursor.take(LED_DAY_PART);
    const facts = readDayPartList(cursor);
    if (!facts) return undefined;
    // "Learn to drive at night" has no date.
    if (lead === 'at') return { facts, standing: 'bound' };
    if (isLed) return { facts, standing: cursor.take('of') ? 'dependent' : 'noun' };
    return {
      facts,
      standing: facts.recurs || facts.dayParts!.length > 1 ? 'dependent' : 'follower',
    };
  },
);
