// "remind me 30 min before", "with a 1 day reminder", "no reminder", "keep reminding every 10 min"
import { tableOf } from '@/domain/phrases/cursor';
import type { Cursor } from '@/domain/phrases/cursor';
import { unclear } from '@/domain/phrases/facts';
import type { Facts, Reading } from '@/domain/phrases/facts';
import { DAY_MINUTES } from '@/domain/time/localDate';
import { minutesIn, readLength } from './amounts';
import { AND, EVERY } from './names';

const REMINDER = 'reminder|reminders|alert|alerts|alarm|notification|warning';
const REMIND = `remind me|remind|alert me|notify me|notify|warn me|ping me|set a reminder|set reminder|${REMINDER}`;
const BEFORE = 'before|b 4|earlier|early|ahead|prior|beforehand|in advance|ahead of time';
const NAMED = tableOf({
  'on time|at the time|at the due time|on the day|when due': 0,
  'the day before|day before': DAY_MINUTES,
  'the week before|week before': 7 * DAY_MINUTES,
});

interface Offset {
  /** Undefined for months, which a reminder cannot count in. */
  minutes: number | undefined;
  saysBefore: boolean;
}

function readOffset(cursor: Cursor): Offset | undefined {
  const named = cursor.pick(NAMED);
  if (named !== undefined) return { minutes: named, saysBefore: true };
  // Here "and" lists reminders, and does not add up a length.
  const length = readLength(cursor, '+');
  return length && { minutes: minutesIn(length), saysBefore: cursor.take(BEFORE) };
}

/** "1 hour and 30 minutes before" is one reminder to some people, and two to others. */
const mayBeOneLength = ([first, second, third]: Offset[]): boolean =>
  !third &&
  !first!.saysBefore &&
  first!.minutes! < DAY_MINUTES &&
  first!.minutes! % 60 === 0 &&
  second?.minutes === 30;

function readOffsets(cursor: Cursor, needsBefore: boolean): Reading | undefined {
  const offsets = cursor.list(readOffset, () =>
    cursor.after(AND, () => cursor.past('again', readOffset)),
  );
  if (!offsets || (needsBefore && !offsets.at(-1)!.saysBefore)) return undefined;
  const reminders = offsets.flatMap(({ minutes }) => minutes ?? []);
  if (reminders.length < offsets.length || mayBeOneLength(offsets)) return unclear('bound');
  return { facts: { reminders }, standing: 'bound' };
}

function readKeepReminding(cursor: Cursor): Facts | undefined {
  if (!cursor.take('keep reminding|keep reminding me|nag me|nag')) return undefined;
  const length = cursor.take(EVERY) ? readLength(cursor) : undefined;
  cursor.take("until done|until it's done");
  const keepRemindingMin = length && minutesIn(length);
  return keepRemindingMin ? { keepRemindingMin } : undefined;
}

export function readReminders(cursor: Cursor): Reading | undefined {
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
    cursor.after(REMIND, () => cursor.past(':', () => readOffsets(cursor, true))),
  );
  if (led) return led;
  const reading =
    (isWith ? cursor.after('a|an', () => readOffsets(cursor, false)) : undefined) ??
    readOffsets(cursor, false);
  return reading && cursor.take(REMINDER) ? reading : undefined;
}
