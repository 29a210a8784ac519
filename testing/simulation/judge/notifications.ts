// A notification is known by what it says and when it came, as the user knows it, and never by its id.
import type { Ring } from '@/testing/phone/FakePhone';
import { dueWords, dueWordsOn, leadOn, standingWords } from '@/testing/phone/ringText';
import { DAY, HOUR, MINUTE, wallOf } from '@/testing/phone/zoneRules';
import { dueText } from '../model/days';
import type { Due } from '../model/days';
import { dueWall } from '../model/reminders';
import type { Reminder } from '../model/reminders';
import type { Occurrence, Series } from '../model/series';

export interface Notification {
  ring: Ring;
  series: Series;
  /** When the user took it to be due: "Due Tue 5 Jan at 08:00". */
  words: string;
  zone: string;
  /** Undefined if it cannot be told, as when one was moved onto another and both say the same. */
  occurrence: Occurrence | undefined;
  /** The occurrence's, when it rang. */
  slot: Due | undefined;
}

const knownWords = new WeakMap<Due, string>();

export function wordsFor(due: Due) {
  if (!knownWords.has(due)) knownWords.set(due, dueWords(dueText(due)));
  return knownWords.get(due);
}

export const minuteOf = (epochMs: number) => Math.floor(epochMs / MINUTE);

/** It gives no date. */
export const isStanding = ({ body }: Ring) => /^Due (daily|\w+day|on the)\b/.test(body);

/** A standing ring is for the latest time that it names and the local clock has reached, or nearly. */
export function datedWordsOn(ring: Ring, zone: string) {
  const words = dueWordsOn(ring);
  if (!isStanding(ring)) return words;
  const [, hour, minute] = / at (\d\d):(\d\d)/.exec(words) ?? [];
  const time = hour ? Number(hour) * 60 + Number(minute) : null;
  const latest = wallOf(ring.at, zone) + leadOn(ring) + HOUR;
  const due = { day: Math.floor((latest - dueWall({ day: 0, time })) / DAY), time };
  return standingWords(dueText(due)).includes(words) ? wordsFor(due) : words;
}

/** By its words alone. */
export function couldBeFor(ring: Ring, { occurrence: { due }, offset, after }: Reminder) {
  if (!isStanding(ring)) return dueWordsOn(ring) === wordsFor(due);
  const isAsEarly = offset !== null && !after && leadOn(ring) === offset * MINUTE;
  return isAsEarly && standingWords(dueText(due)).includes(dueWordsOn(ring));
}

/** The unanswered occurrences of the series that are due when the dated words say. */
export const namedBy = (words: string, { held, occurrences }: Series) =>
  held ? [] : occurrences.filter(({ due, answer }) => !answer && wordsFor(due) === words);

export function hasStyle({ sounds, vibrates }: Ring, style: string, platform: string) {
  const mustVibrate = style !== 'sound' || platform === 'ios';
  return sounds === (style !== 'vibration') && vibrates === mustVibrate;
}

export function describe({ series, occurrence, offset, after }: Reminder) {
  const which = offset === null ? 'snooze' : `${offset} min before`;
  return `${series.title} ${dueText(occurrence.due)} (${which}${after ? `, +${after} min` : ''})`;
}
