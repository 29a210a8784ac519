import type { Cursor, Reader } from './cursor';
import { saysRepeat } from './facts';
import type { Reading } from './facts';
import { readStart, readUntil, readVerbBound } from './grammar/bounds';
import { readBareSpan, readCountedDays, readRounds, readSpan } from './grammar/courses';
import { readDayParts, readPartOfToday } from './grammar/dayParts';
import { readDayRange, readFromRun } from './grammar/dayRanges';
import { readLedDays, readWithin } from './grammar/days';
import { MONTH } from './grammar/names';
import { readPace } from './grammar/paces';
import { readReminders } from './grammar/reminders';
import { readCycle, readFromCompletion } from './grammar/rhythms';
import { readTimes } from './grammar/timesOfDay';
import { readExceptions } from './grammar/weekdays';
import { longestOf } from './opening';
import { LABELS, wordSet } from './wordClasses';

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
  readFromRun,
  readDayRange,
  readStart,
  readUntil,
  readCountedDays,
  readSpan,
  readRounds,
  readReminders,
];

const readPart = longestOf(READERS);
const readPartOfRepeat = longestOf([...READERS, readVerbBound, readBareSpan, readExceptions]);

/** A text with more words and parts, or more numbers, than this is no task, and is not searched further. */
const MOST_ITEMS = 64;
const MOST_NUMBERS = 40;
const TIME_OR_DAY = /^\d+(?:(?:\.\d\d)? ?[ap]m|st|nd|rd|th| ?x| times|[:/]\d|-\d\d-)/;
const SCORES = wordSet('chapter psalm verse ratio score size');

/** "Room 4, 3pm" has one time, and so has "tidy room 18:00". "Psalm 23:10" has none. */
function isLabelled(cursor: Cursor): boolean {
  const { kind, start } = cursor.peek();
  if (kind !== 'digits') return false;
  const before = cursor.peek(-1).text;
  const label = before === 'to' || before === 'of' ? cursor.peek(-2).text : before;
  if (!LABELS.has(label)) return false;
  const rest = cursor.text.slice(start);
  if (SCORES.has(label) && /^\d+[:/]\d+(?!\d| ?[ap]m)/.test(rest)) return true;
  return !TIME_OR_DAY.test(rest) && !MONTH.has(cursor.peek(1).text);
}

/** From left to right, the longest part at each word. */
function partsBy(read: Reader<Reading>, cursor: Cursor): Part[] {
  const parts: Part[] = [];
  let items = 0;
  for (cursor.at = 0; cursor.at < cursor.tokens.length;) {
    const from = cursor.at;
    const startsWord = cursor.isBetweenWords;
    if (startsWord && cursor.peek().kind !== 'break' && ++items > MOST_ITEMS) return [];
    const reading = startsWord && !isLabelled(cursor) ? read(cursor) : undefined;
    if (reading && cursor.isBetweenWords) parts.push({ ...reading, from, to: cursor.at });
    else cursor.at = from + 1;
  }
  return parts;
}

const isOfRepeat = ({ facts }: Part): boolean => saysRepeat(facts) || !!facts.run;

/** Some words bound a repeat only if there is one, which is known only once all have been read. */
export function findParts(cursor: Cursor): Part[] {
  if (cursor.tokens.filter(({ kind }) => kind === 'digits').length > MOST_NUMBERS) return [];
  const parts = partsBy(readPartOfRepeat, cursor);
  const isBounded = parts.some(({ standing }) => standing === 'bound' || standing === 'follower');
  return isBounded && !parts.some(isOfRepeat) ? partsBy(readPart, cursor) : parts;
}
