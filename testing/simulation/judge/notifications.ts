// A notification is known by what it says, as the user knows it, and never by its id.
import type { Ring } from '@/testing/phone/FakePhone';
import { dueWords, dueWordsOn } from '@/testing/phone/ringText';
import { dueText } from '../model/days';
import type { Due } from '../model/days';
import type { Occurrence, Series } from '../model/series';
import type { Judge } from './Judge';

export interface Notification {
  ring: Ring;
  series: Series;
  /** Undefined if it cannot be told, as when one was moved onto another and both say the same. */
  occurrence: Occurrence | undefined;
  /** The occurrence's, when it rang. */
  slot: Due;
}

const knownWords = new WeakMap<Due, string>();

function wordsFor(due: Due) {
  if (!knownWords.has(due)) knownWords.set(due, dueWords(dueText(due)));
  return knownWords.get(due);
}

/** The unanswered occurrences of the series that are due when the notification says. */
export function namedBy(ring: Ring, { held, occurrences }: Series) {
  const words = dueWordsOn(ring);
  return held ? [] : occurrences.filter(({ due, answer }) => !answer && wordsFor(due) === words);
}

export function hasStyleOf({ sounds, vibrates }: Ring, series: Series, judge: Judge) {
  const style = series.style === 'default' ? judge.defaultStyle : series.style;
  const mustVibrate = style !== 'sound' || judge.phone.platform === 'ios';
  return sounds === (style !== 'vibration') && vibrates === mustVibrate;
}
