import { DAY_MINUTES, minuteOfDay, timeAtMinute } from '@/domain/time/localDate';
import type { LocalTime } from '@/domain/time/localDate';

/** Those that give the same times every day. */
export const HOUR_STEPS = [2, 3, 4, 6, 8, 12];

/** Those of twice, three times and four times a day. */
export const USUAL_TIMES = [
  ['08:00', '20:00'],
  ['08:00', '14:00', '20:00'],
  ['08:00', '12:00', '16:00', '20:00'],
];

/** The times of "every `hours` hours", one of which is `from`. In order. */
export const everyHours = (hours: number, from: LocalTime): LocalTime[] =>
  Array.from({ length: 24 / hours }, (_, step) =>
    timeAtMinute((minuteOfDay(from) + step * hours * 60) % DAY_MINUTES),
  ).sort();

/** The N for which these are the times of "every N hours". */
export const hourStepOf = (times: LocalTime[]): number | undefined =>
  HOUR_STEPS.find(
    (hours) => hours * times.length === 24 && everyHours(hours, times[0]!).join() === times.join(),
  );

export const nextFullHour = (time: LocalTime): LocalTime =>
  timeAtMinute(((Math.floor(minuteOfDay(time) / 60) + 1) * 60) % DAY_MINUTES);
