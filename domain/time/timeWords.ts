import type { LocalTime } from './localDate';

export type TimeStyle = '12-hour' | '24-hour';

export const DAY_HALVES = ['am', 'pm'] as const;
export type DayHalf = (typeof DAY_HALVES)[number];

export const halfOf = (time: LocalTime): DayHalf => (time < '12:00' ? 'am' : 'pm');

/** "19:00", or "7:00 pm" with a space that does not break. Every time that is shown comes from here. */
export function timeInWords(time: LocalTime, style: TimeStyle): string {
  if (style !== '12-hour') return time;
  return `${Number(time.slice(0, 2)) % 12 || 12}${time.slice(2)}\u00a0${halfOf(time)}`;
}

export const timesInWords = (times: LocalTime[], style: TimeStyle): string[] =>
  times.map((time) => timeInWords(time, style));
