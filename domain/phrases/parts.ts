import type { Cursor, Reader } from './cursor';
import { saysRepeat } from './facts';
import type { Facts, Reading } from './facts';
import {
  readCourse,
  readDayRange,
  readFromRun,
  readStart,
  readUntil,
  readVerbBound,
} from './grammar/bounds';
import { readLedDays, readWithin } from './grammar/days';
import { readPace } from './grammar/paces';
import { readReminders } from './grammar/reminders';
import { readCycle, readFromCompletion } from './grammar/rhythms';
import { readClocks, readDayParts, readPartOfToday } from './grammar/timesOfDay';
import { readExceptions } from './grammar/weekdays';
import { LABELS } from './wordClasses';

/** Whole words that could be part of a schedule: the tokens from `from`, up to but not `to`. */
export interface Part extends Reading {
  from: number;
  to: number;
}

const READERS: Reader<Reading>[] = [
  readPace,
  readLedDays,
  readWithin,
  readClocks,
  readPartOfToday,
  readDayParts,
  readCycle,
  readFromCompletion,
  readExceptions,
  readFromRun,
  readDayRange,
  readStart,
  readUntil,
  readCourse,
  readReminders,
];

/** "Room 4, 3pm" has one time, though "room 4pm" has one too. */
function isLabelled(cursor: Cursor): boolean {
  const label = cursor.peek(/^(?:to|of)$/.test(cursor.peek(-1).text) ? -2 : -1).text;
  const isNumber = cursor.peek().kind === 'digits' && LABELS.has(label);
  return (
    isNumber &&
    !/^\d+(?:[:.]\d\d)? ?[ap]m|^\d+(?:st|nd|rd|th)/.test(cursor.text.slice(cursor.peek().start))
  );
}

/** From left to right, the longest part at each word. */
function partsBy(readers: Reader<Reading>[], cursor: Cursor): Part[] {
  const parts: Part[] = [];
  for (cursor.at = 0; cursor.at < cursor.tokens.length;) {
    const from = cursor.at;
    const reading =
      cursor.isBetweenWords && !isLabelled(cursor) ? cursor.longest(readers) : undefined;
    if (reading && cursor.isBetweenWords) parts.push({ ...reading, from, to: cursor.at });
    else cursor.at = from + 1;
  }
  return parts;
}

export function findParts(cursor: Cursor): Part[] {
  const parts = partsBy([...READERS, readVerbBound], cursor);
  const says = (test: (facts: Facts) => unknown): boolean => parts.some(({ facts }) => test(facts));
  const isBounded = says(
    ({ start, startTime, isFromNow, until }) => start ?? startTime ?? isFromNow ?? until,
  );
  return isBounded && !says((facts) => saysRepeat(facts) || facts.isRun)
    ? partsBy(READERS, cursor)
    : parts;
}
