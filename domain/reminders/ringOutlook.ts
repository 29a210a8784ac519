// What the editor says of when an occurrence will ring.
import type { Located } from '@/domain/series/occurrences';
import { onDayAt } from '@/domain/time/dateWords';
import { momentAt } from '@/domain/time/moment';
import type { Now } from '@/domain/time/moment';
import { followUpsOf } from './followUps';
import { untilInWords } from './reminderWords';
import { nextReminder, remindersOf } from './taskReminders';
import type { Reminder } from './taskReminders';

export interface RingOutlook {
  /** "Rings tomorrow at 06:50", or why it will not. */
  words: string;
  promisesRing: boolean;
}

const silent = (words: string): RingOutlook => ({ words, promisesRing: false });
const ringing = (words: string): RingOutlook => ({ words, promisesRing: true });

export function ringOutlook({ timeline, occurrence }: Located, now: Now): RingOutlook {
  const { series } = timeline;
  if (occurrence.status === 'done') return silent('Done, so it will not ring');
  if (occurrence.status === 'skipped') return silent('Skipped, so it will not ring');
  const ahead = (rings: Reminder[]): number[] =>
    rings.map(({ fireAt }) => fireAt).filter((fireAt) => fireAt > now.epochMs);
  const followUps = ahead(followUpsOf(occurrence, series, now.zone));
  const rings = ahead(remindersOf(occurrence, series.reminders, now)).concat(followUps);
  if (rings.length > 0) {
    const first = { ...now, ...momentAt(Math.min(...rings), now.zone) };
    const last = Math.max(first.epochMs, ...followUps);
    const more = last > first.epochMs ? `, and keeps reminding ${untilInWords(last, first)}` : '';
    return ringing(`Rings ${onDayAt(first, now)}${more}`);
  }
  if (!occurrence.dueDate || series.reminders.length === 0) return silent('No reminder');
  const next = nextReminder(timeline, now);
  if (!next) return silent('The time for this reminder has passed');
  return ringing(`The next one rings ${onDayAt(momentAt(next.fireAt, now.zone), now)}`);
}
