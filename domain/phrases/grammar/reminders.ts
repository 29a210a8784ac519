// "remind me 30 min before", "with a 1 day reminder", "no reminder", "keep reminding every 10 min"
import { keptIf, tableOf } from '@/domain/phrases/cursor';
import type { Cursor } from '@/domain/phrases/cursor';
import { unclear } from '@/domain/phrases/facts';
import type { Facts, Reading, Standing } from '@/domain/phrases/facts';
import { opening } from '@/domain/phrases/opening';
import { DAY_MINUTES } from '@/domain/time/localDate';
import { minutesIn, readDigits, readLength, readOneUnit } from './amounts';
import { AND, EVERY } from './names';
import type { Length } from './names';

const REMINDER = 'reminder|reminders|alert|alerts|alarm|notification|warning';
const REMIND = `remind me|remind|alert me|notify me|notify|warn me|ping me|set a reminder|set reminder|${REMINDER}`;
const BEFORE = 'before|b 4|earlier|early|ahead|prior|beforehand|in advance|ahead of time';
const NAMED = tableOf({
  'on time|at the time|at the due time|on the day|when due': 0,
  'the day before|day before': DAY_MINUTES,
  'the week before|week before': 7 * DAY_MINUTES,
});

/** Undefined stands for months, which a reminder cannot count in. */
type Offsets = (number | undefined)[];

/** "1 day and 1 hour". Here "and" lists reminders, and does not add up a length. */
function readLengths(cursor: Cursor): Offsets | undefined {
  const readOne = (): Length | undefined => readLength(cursor, '+');
  // "5, 15 and 60 min"
  const readBare = (): number | undefined => keptIf(readDigits(cursor), () => cursor.take(AND));
  const bare = cursor.list(readBare, readBare) ?? [];
  const lengths = cursor.list(readOne, () => cursor.after(AND, readOne));
  const offsets =
    lengths && [...bare.map((count) => ({ ...lengths[0]!, count })), ...lengths].map(minutesIn);
  // "1 hour and 30 minutes" is one reminder to some people, and two to others.
  const [hours = 0, minutes] = offsets?.length === 2 ? offsets : [];
  return minutes === 30 && hours % 60 === 0 && hours < DAY_MINUTES ? [undefined] : offsets;
}

function readBefore(cursor: Cursor): Offsets | undefined {
  const named = cursor.pick(NAMED);
  return named === undefined ? keptIf(readLengths(cursor), () => cursor.take(BEFORE)) : [named];
}

const readAllBefore = (cursor: Cursor): Offsets | undefined =>
  cursor.list(readBefore, () => cursor.after(AND, () => cursor.past('again', readBefore)))?.flat();

function readingOf(offsets: Offsets, standing: Standing): Reading {
  const reminders = offsets.filter((minutes) => minutes !== undefined);
  return reminders.length < offsets.length ? unclear(standing) : { facts: { reminders }, standing };
}

function readKeepReminding(cursor: Cursor): Facts | undefined {
  if (!cursor.take('keep reminding|keep reminding me|nag me|nag')) return undefined;
  const length = cursor.take(EVERY) ? readLength(cursor) : undefined;
  cursor.take("until done|until it's done");
  const keepRemindingMin = length && minutesIn(length);
  return keepRemindingMin ? { keepRemindingMin } : undefined;
}

export const readReminders = opening(
  ["keep|nag|no|without|with|don't", REMIND, readOneUnit],
  (cursor): Reading | undefined => {
    const insists = cursor.attempt(readKeepReminding);
    if (insists) return { facts: insists, standing: 'bound' };
    const isNone = cursor.after(
      'no|without|without a|with no',
      () => cursor.take(REMINDER) || undefined,
    );
    if (isNone || cursor.take("don't remind me"))
      return { facts: { reminders: [] }, standing: 'bound' };
    const isWith = cursor.take('with');
    const led = cursor.past('a|an', () =>
      cursor.after(REMIND, () => cursor.past(':', readAllBefore)),
    );
    if (led) return readingOf(led, 'bound');
    const trailed = cursor.past('a|an', () =>
      keptIf(readLength(cursor), () => cursor.take(REMINDER)),
    );
    // "Set 10 minute alarm"
    return trailed && readingOf([minutesIn(trailed)], isWith ? 'bound' : 'follower');
  },
);
