// Repeats that the calendar does not set: "21 days on 7 off", "5 days after completion"
import type { Cursor } from '@/domain/phrases/cursor';
import type { Reading } from '@/domain/phrases/facts';
import { opening } from '@/domain/phrases/opening';
import { DAY_MINUTES } from '@/domain/time/localDate';
import { minutesIn, readCount, readLength, readOneUnit, seesOtherWord } from './amounts';
import { paceOf } from './lengthPace';
import { UNIT } from './names';

const THEN = ',|and|then|, then|and then|/|-|followed by';
const AGAIN = 'repeat|repeats|repeating|again';
const SINCE = 'after|from|since|counted from|counting from';
const BREAK = 'off|break|rest';

interface Stretch {
  count: number;
  /** The days in its unit, if it names one. */
  days?: number;
}

function readStretch(cursor: Cursor): Stretch | undefined {
  const length =
    cursor.after('a', readOneUnit) ??
    cursor.attempt(readOneUnit) ??
    (cursor.sees('week') ? cursor.pick(UNIT) : undefined);
  const count = length?.count ?? readCount(cursor);
  if (!length) return count ? { count } : undefined;
  const minutes = minutesIn({ count: 1, unit: length.unit }) ?? 0;
  return minutes >= DAY_MINUTES ? { count: length.count, days: minutes / DAY_MINUTES } : undefined;
}

/** "21 days on", "on for 21 days", "for 21 days" */
function readStretchOf(cursor: Cursor, before: string, after: string): Stretch | undefined {
  const isLed = cursor.take(before);
  const stretch = readStretch(cursor);
  return stretch && (cursor.take(after) || isLed) ? stretch : undefined;
}

export const readCycle = opening(['on|for|week', readOneUnit], (cursor): Reading | undefined => {
  const on = readStretchOf(cursor, 'on for|for', 'on');
  const off =
    on && cursor.past(THEN, () => readStretchOf(cursor, 'off for|stop for|break for', BREAK));
  if (!on || !off) return undefined;
  const daysIn = ({ count, days }: Stretch, other: Stretch): number =>
    count * (days ?? other.days ?? 1);
  cursor.attempt(
    () =>
      (cursor.take('and repeat|, repeat|repeat|repeating|then repeat|cycle') &&
        !seesOtherWord(cursor)) ||
      undefined,
  );
  return { facts: { cycle: { on: daysIn(on, off), off: daysIn(off, on) } }, standing: 'firm' };
});

/** "after completion", "from when I last did it", "after each tick" */
function takeSinceDone(cursor: Cursor): boolean {
  if (!cursor.take(SINCE)) return false;
  cursor.take('when|the day|the date of|date of');
  cursor.take("i|i've|i have|it's|its|it is|it was|being|the|each|every");
  const isLast = cursor.take('last|previous');
  const isVerb = cursor.take(
    'do|did|done|doing|complete|completed|completing|finish|finished|finishing|tick|ticked|ticking',
  );
  if (isVerb) cursor.take('it|it off|off');
  if (!isVerb)
    return cursor.take('completion|completion date') || (isLast && cursor.take('one|time|dose'));
  return true;
}

export const readFromCompletion = opening(
  [AGAIN, SINCE, readOneUnit],
  (cursor): Reading | undefined => {
    cursor.take(AGAIN);
    const length = cursor.attempt(readLength);
    if (!takeSinceDone(cursor)) return undefined;
    if (!length) return { facts: { fromCompletion: true }, standing: 'bound' };
    return { facts: { ...paceOf(length), fromCompletion: true }, standing: 'firm' };
  },
);
