// How a user reads a notification. It shares nothing with the code that writes one.
import type { Ring } from './FakePhone';
import { DAY, HOUR, MINUTE } from './zoneRules';

const NOTICE = '. Open the app to keep your reminders coming';
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const ENDINGS: Record<string, string> = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const UNITS: Record<string, number> = { min: MINUTE, hour: HOUR, day: DAY, week: 7 * DAY };
const ordinals = new Intl.PluralRules('en', { type: 'ordinal' });

const withTime = (day: string, time: string | undefined) =>
  `Due ${day}${time ? ` at ${time}` : ''}`;

/** "Due Tue 5 Jan at 08:00", from `2027-01-05T08:00`. */
export function dueWords(due: string) {
  const [date, time] = due.split('T');
  const [weekday, day, month] = new Date(date!).toUTCString().split(/,? /);
  return withTime(`${weekday} ${Number(day)} ${month}`, time);
}

/** What a standing alarm for it could say: "Due daily at 08:00", "Due Tuesday…", "Due on the 5th…". */
export function standingWords(due: string) {
  const [date, time] = due.split('T');
  const [weekday, day] = [new Date(date!).getUTCDay(), new Date(date!).getUTCDate()];
  const days = ['daily', WEEKDAYS[weekday]!, `on the ${day}${ENDINGS[ordinals.select(day)]}`];
  return days.map((each) => withTime(each, time));
}

export const isNotice = ({ body }: Ring) => body.endsWith(NOTICE);

export const dueWordsOn = (ring: Ring) =>
  (isNotice(ring) ? ring.body.slice(0, -NOTICE.length) : ring.body).split(' · ')[0]!;

/** How early a standing alarm says that it rings. */
export function leadOn({ body }: Ring) {
  const [, count = 0, unit = 'min'] = /(\d+) (min|hour|day|week)s? before/.exec(body) ?? [];
  return Number(count) * UNITS[unit]!;
}

/** A standing alarm gives no date, so the user goes by `heardAt`, the local time of the ring. */
export function isAbout(ring: Ring, heardAt: string, due: string) {
  const words = dueWordsOn(ring);
  if (!standingWords(due).includes(words)) return words === dueWords(due);
  const dueAt = Date.parse(`${due}${due.includes('T') ? '' : 'T09:00'}Z`);
  return Math.abs(Date.parse(`${heardAt}Z`) + leadOn(ring) - dueAt) < DAY / 2;
}

/** "dose 2 of 3, last one", from the words of a notification or a row. */
export const positionIn = (words: string) =>
  (words.match(/((dose|day|week|month|year) )?\d+ of \d+|last one/g) ?? []).join(', ');
