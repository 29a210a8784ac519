// What the time picker holds. In 12-hour style, typed digits never inherit the am or pm of the time
// that they replace: "7" typed over 9:00 am could be either.
import { ALL_DAY_TIME } from '@/constants/reminders';
import type { LocalTime } from './localDate';
import { halfOf, timeInWords } from './timeWords';
import type { DayHalf, TimeStyle } from './timeWords';
import { readTypedTime } from './typedTime';

export interface TimeEntry {
  text: string;
  half: DayHalf | undefined;
  /** The user tapped am or pm, so it holds for what they type next. */
  isHalfChosen: boolean;
}

const digitsOf = (time: LocalTime, style: TimeStyle): string =>
  timeInWords(time, style).split(/\s/)[0]!;

export const entryOf = (time: LocalTime, style: TimeStyle): TimeEntry => ({
  text: digitsOf(time, style),
  half: halfOf(time),
  isHalfChosen: false,
});

/** Undefined while the text is no time, or could be two. */
export function timeOf({ text, half }: TimeEntry, style: TimeStyle): LocalTime | undefined {
  const times = readTypedTime(text, style);
  return times.length > 1 ? times.find((time) => halfOf(time) === half) : times[0];
}

/** Why `timeOf` gives none. */
export function entryError({ text }: TimeEntry, style: TimeStyle): string {
  if (readTypedTime(text, style).length > 1) return 'Choose am or pm.';
  return `Enter a time from ${timeInWords('00:00', style)} to ${timeInWords('23:59', style)}.`;
}

export const withText = (entry: TimeEntry, text: string): TimeEntry => ({
  ...entry,
  text,
  half: entry.isHalfChosen ? entry.half : undefined,
});

export function withHalf({ text }: TimeEntry, half: DayHalf): TimeEntry {
  const [time] = readTypedTime(text, '12-hour');
  return { text: time ? digitsOf(time, '12-hour') : text, half, isHalfChosen: true };
}

/** `hour` is that of the 24-hour clock. */
export function withHour({ text }: TimeEntry, hour: string, style: TimeStyle): TimeEntry {
  const [typed = ALL_DAY_TIME] = readTypedTime(text, style);
  return entryOf(`${hour}${typed.slice(2)}`, style);
}

/** Leaves am or pm open if it was. */
export function withMinute(entry: TimeEntry, minute: string, style: TimeStyle): TimeEntry {
  const time = timeOf(entry, style);
  const [typed = ALL_DAY_TIME] = readTypedTime(entry.text, style);
  const { text, half } = entryOf(`${(time ?? typed).slice(0, 2)}:${minute}`, style);
  return time ? { ...entry, text, half } : withText(entry, text);
}
