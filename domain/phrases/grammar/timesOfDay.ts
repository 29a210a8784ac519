// "at 8am, 2pm and 8pm", "from 2 to 3pm"
import type { Cursor } from '@/domain/phrases/cursor';
import { unclear } from '@/domain/phrases/facts';
import type { Reading, Standing } from '@/domain/phrases/facts';
import { opening } from '@/domain/phrases/opening';
import { LARGEST_DOSE } from './amounts';
import { CLOCK_OPENERS, exists, readClock } from './clocks';
import type { ReadClock } from './clocks';
import { takeLead } from './days';
import { AND, THROUGH } from './names';

const LEADS = 'at|@|by|due|due at|due by|around|at around|at about';
const RANGE = `${THROUGH}|until|till|til`;
const QUARTER_HOUR = 15;
const BEFORE_VERSE = /\S [A-Z][a-z]+ $|\b(?:[Rr]ead|[Ss]tudy|[Ll]earn|[Mm]emori[sz]e) .*[a-z] $/;
/** A price, or the rest of a phone number. */
const BEFORE_FIGURE =
  /\b(?:pay|owes?|send|give|lend|transfer|save|rent|fees?|bill|costs?|refund|deposit)\b|\d{3} $/i;
const REACH = 30;

const isPlain = ({ form }: ReadClock): boolean => form === 'sure' || form === 'word';

function readWholeClock(cursor: Cursor, isLed: boolean): ReadClock | undefined {
  const read = readClock(cursor, isLed);
  // Slashes and dashes join "8am/8pm" and "2-3pm", but also "3/4".
  const isJoined = cursor.sees(read?.form === 'bare' ? '-' : '-|/');
  return cursor.isBetweenWords || isJoined ? read : undefined;
}

function readLaterClock(cursor: Cursor, first: ReadClock): ReadClock | undefined {
  const isAfterComma = cursor.sees(',') && !cursor.sees(', and');
  const isListed = cursor.take(AND);
  const isLed = isListed && cursor.take('at|@|again at');
  const read = readWholeClock(cursor, isLed);
  if (!read || isPlain(read)) return isListed || first.form !== 'bare' ? read : undefined;
  const isAlike = read.form === first.form || isLed;
  const isPadded =
    [first, read].every(({ written }) => written.length === 4) && first.written.startsWith('0');
  if (!cursor.isBetweenWords || !(isListed || isPadded)) return undefined;
  // "At 8am and 1 at bedtime", "at 8am, 500"
  const isLast = !cursor.sees(AND);
  const isSmall = read.form === 'bare' && read.clock.hour <= LARGEST_DOSE;
  const mayBeAmount =
    !isAlike && isLast && (isSmall || isAfterComma || /^\d{3}/.test(read.written));
  const leadsTime = read.form === 'bare' && !isLed && cursor.sees('at|with|before|after');
  return mayBeAmount || leadsTime ? undefined : read;
}

function readRangeEnd(cursor: Cursor): ReadClock | undefined {
  const read = readClock(cursor, true);
  // "At 9am until 2030"
  const isOtherNumber =
    !!read &&
    !isPlain(read) &&
    read.clock.hour > 12 &&
    cursor.peek(-2).text !== '-' &&
    /^\d+$/.test(read.written);
  return cursor.isBetweenWords && !isOtherNumber ? read : undefined;
}

/** With no "at" before it, 9.30 may be a time, 12.50 a price and 625 a strength. */
function standingOfFigure(
  { clock, written }: ReadClock,
  before: string,
): Standing | 'unclear' | undefined {
  if (BEFORE_FIGURE.test(before)) return undefined;
  if (/^0\d\.?\d\d$/.test(written)) return 'dependent';
  const isQuarter = clock.minute > 0 && clock.minute % QUARTER_HOUR === 0;
  if (!/^\d+$/.test(written))
    return isQuarter
      ? 'dependent'
      : clock.minute % 5 === 0 && clock.hour > 1
        ? 'unclear'
        : undefined;
  return isQuarter ? (written.length === 4 ? 'follower' : 'unclear') : undefined;
}

/** With no "at" before it, 7a may be a flat and 3:16 a verse. */
function standingUnled(
  first: ReadClock,
  isAlone: boolean,
  before: string,
): Standing | 'unclear' | undefined {
  const { clock, form, written } = first;
  if (form === 'figure') return standingOfFigure(first, before);
  // "Take 2, 8am"
  if (form === 'bare') return isAlone ? undefined : 'follower';
  if (form === 'letter') return clock.hour < 12 && isAlone ? 'follower' : 'doubtful';
  if (form === 'word') return isAlone ? 'noun' : 'firm';
  const mayBeVerse = isAlone && /^[1-9]\d?:\d[^05]$/.test(written) && BEFORE_VERSE.test(before);
  if (mayBeVerse) return undefined;
  // "1:24 scale"
  return isAlone && /^1:\d\d$/.test(written) ? 'noun' : 'firm';
}

function standingOf(
  all: ReadClock[],
  lead: string | undefined,
  isRange: boolean,
  before: string,
): Standing | 'unclear' | undefined {
  const hasPlain = all.some((read) => isPlain(read) || (!!lead && read.form === 'letter'));
  if (hasPlain && (lead ?? isRange)) return 'firm';
  const isBare = all.every(({ form }) => form === 'bare');
  // "1-1 with Sam", "rent due 15"
  if (isBare && (lead === 'due' || (isRange && !lead && all[1]!.clock.hour <= LARGEST_DOSE)))
    return undefined;
  // "At 5 to 9" may be five minutes before.
  if (isBare && isRange && lead === 'at') return 'unclear';
  if (lead) return lead === 'from' ? 'dependent' : 'doubtful';
  return standingUnled(all[0]!, all.length === 1, before);
}

/** `isStart` is for what follows "starting" or "from". */
export function readClocks(cursor: Cursor, isStart = false): Reading | undefined {
  const isBetween = cursor.take('between');
  const isFrom = isBetween || isStart || cursor.take('from');
  const lead = takeLead(cursor, LEADS) ? cursor.peek(-1).text : isFrom ? 'from' : undefined;
  const { start } = cursor.peek();
  const first = readWholeClock(cursor, !!lead);
  const last = first && cursor.after(isBetween ? 'and|&' : RANGE, readRangeEnd);
  if (!first || (isFrom && !last && !isStart)) return undefined;

  const all = last
    ? [first, last]
    : cursor.list(
        () => first,
        () => readLaterClock(cursor, first),
      )!;
  const standing = standingOf(
    all,
    lead,
    !!last,
    cursor.phrase.slice(Math.max(start - REACH, 0), start),
  );
  if (!standing) return undefined;
  if (standing === 'unclear') return unclear('dependent');
  if (!all.every(({ clock }) => exists(clock))) return unclear(standing);
  cursor.take('sharp');
  const clocks = (last ? [first] : all).map(({ clock }) => clock);
  return { facts: { clocks, ...(last && { lastClock: last.clock }) }, standing };
}

export const readTimes = opening(['between|from', LEADS, ...CLOCK_OPENERS], (cursor) =>
  readClocks(cursor),
);
