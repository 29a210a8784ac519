// How a user reads a notification. It shares nothing with the code that writes one.
import type { Ring } from './FakePhone';

const NOTICE = '. Open the app to keep your reminders coming';

/** "Due Tue 5 Jan at 08:00", from `2027-01-05T08:00`. */
export function dueWords(due: string) {
  const [date, time] = due.split('T');
  const [weekday, day, month] = new Date(date!).toUTCString().split(/,? /);
  return `Due ${weekday} ${Number(day)} ${month}${time ? ` at ${time}` : ''}`;
}

export const isNotice = ({ body }: Ring) => body.endsWith(NOTICE);

export const dueWordsOn = (ring: Ring) =>
  (isNotice(ring) ? ring.body.slice(0, -NOTICE.length) : ring.body).split(' · ')[0];

/** "dose 2 of 3, last one", from the words of a notification or a row. */
export const positionIn = (words: string) =>
  (words.match(/((dose|day|week|month|year) )?\d+ of \d+|last one/g) ?? []).join(', ');
