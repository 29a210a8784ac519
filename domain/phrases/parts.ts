import type { Cursor, Reader } from './cursor';
import { saysRepeat } from './facts';
import type { Facts, Reading } from './facts';
import { readDayRange, readFromRun, readStart, readUntil, readVerbBound } from './grammar/bounds';
import { readBareSpan, readRounds, readSpan } from './grammar/courses';
import { readLedDays, readWithin } from './grammar/days';
import { readPace } from './grammar/paces';
import { readReminders } from './grammar/reminders';
import { readCycle, readFromCompletion } from './grammar/rhythms';
import { readDayParts, readPartOfToday, readTimes } from './grammar/timesOfDay';
import { readExceptions } from './grammar/weekdays';
import { longestOf } from './opening';
import { LABELS } from './wordClasses';

/** Whole words that could be part of a schedule: the tokens from `from`, up to but not `to`. */
export interface Part extends Reading {
  from: number;
  to: number;
}

const READERS = [
  readPace,
  readLedDays,
  readWithin,
  readTimes,
  readPartOfToday,
  readDayParts,
  readCycle,
  readFromCompletion,
  readExceptions,
  readFromRun,
  readDayRange,
  readStart,
  readUntil,
  readSpan,
  readRounds,
  readReminders,
];

const readPart = longestOf(READERS);
const readPartOfRepeat = longestOf([...READERS, readVerbBound, readBareSpan]);

/** A text with more parts or numbers than this is no task, and is not searched further. */
const MOST_PARTS = 24;
const TIME_OR_DAY = /^\d+(?:(?:[:.]\d\d)? ?[ap]m|st|nd|rd|th| ?x| times)/;

/** "Room 4, 3pm" has one time, though "room 4pm" has one too. */
function isLabelled(cursor: Cursor): boolean {
  const { kind, start } = cursor.peek();
  const before = cursor.peek(-1).text;
  const label = before === 'to' || before === 'of' ? cursor.peek(-2).text : before;
  return kind === 'digits' && LABELS.has(label) && !TIME_OR_DAY.test(cursor.text.slice(start));
}

/** From left to right, the longest part at each word. */
function partsBy(read: Reader<Reading>, cursor: Cursor): Part[] {
  const parts: Part[] = [];
  let numbers = 0;
  for (cursor.at = 0; cursor.at < cursor.tokens.length;) {
    const from = cursor.at;
    const isWord = cursor.isBetweenWords;
    if (isWord && cursor.peek().kind === 'digits') numbers++;
    if (Math.max(parts.length, numbers) > MOST_PARTS) return [];
    const reading = isWord && !isLabelled(cursor) ? read(cursor) : undefined;
    if (reading && cursor.isBetweenWords) parts.push({ ...reading, from, to: cursor.at });
    else cursor.at = from + 1;
  }
  return parts;
}

export function findParts(cursor: Cursor): Part[] {
  const parts = partsBy(readPartOfRepeat, cursor);
  const says = (test: (facts: Facts) => unknown): boolean => parts.some(({ facts }) => test(facts));
  const isBounded = says(
    (facts) => facts.start ?? facts.startTime ?? facts.isFromNow ?? facts.until ?? facts.course,
  );
  const repeats = says((facts) => saysRepeat(facts) || facts.run);
  return isBounded && !repeats ? partsBy(readPart, cursor) : parts;
}
