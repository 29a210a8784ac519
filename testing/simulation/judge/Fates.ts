import type { Reminder } from '../model/reminders';
import type { Occurrence } from '../model/series';
import { formsOf } from './forms';
import type { Outcome } from './outcomes';
import type { Tally } from './tally';

export interface Fate {
  hasRung?: boolean;
  /** It is in the tally. If it has not rung it need not, and still may, once. */
  isCounted?: boolean;
  /** A force-stop swallowed it at its time in the old zone, which the app cannot tell from a ring. */
  wasSwallowed?: boolean;
}

/** What became of each reminder. */
export class Fates {
  private all = new WeakMap<Occurrence, Record<string, Fate>>();
  private optional = new Set<string>();

  constructor(private tally: Tally) {}

  of({ series, occurrence, key }: Reminder): Fate {
    if (!this.all.has(occurrence)) this.all.set(occurrence, {});
    const fates = this.all.get(occurrence);
    return (fates[key] ??= { isCounted: this.optional.has(`${series.id} ${key}`) });
  }

  count(reminder: Reminder, outcome: Outcome) {
    const fate = this.of(reminder);
    if (fate.isCounted) return;
    fate.isCounted = true;
    const { reminders, followUps, rings } = this.tally;
    (reminder.after ? followUps : reminders)[outcome]++;
    if (outcome === 'onTime')
      for (const form of formsOf(reminder)) rings[form] = (rings[form] ?? 0) + 1;
  }

  /** It has rung, and may or may not ring again for whichever occurrence comes to have its time. */
  makeOptional({ series, occurrence, key, at }: Reminder, now: number) {
    this.optional.add(`${series.id} ${key}`);
    if (at > now) delete this.all.get(occurrence)[key];
  }
}
