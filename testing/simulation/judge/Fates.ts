import type { Reminder } from '../model/reminders';
import type { Occurrence } from '../model/series';

export interface Fate {
  hasRung?: boolean;
  /** It need not ring, and still may, once. */
  isExcused?: boolean;
  /** The phone dropped it, so the app cannot tell it from one that rang. */
  wasDropped?: boolean;
  /** A flight put it in the past before it rang. It has to ring at this, its old instant. */
  owedAt?: number;
}

/** What became of each reminder. */
export class Fates {
  private all = new WeakMap<Occurrence, Record<string, Fate>>();
  private optional = new Set<string>();

  of({ series, occurrence, key }: Reminder): Fate {
    if (!this.all.has(occurrence)) this.all.set(occurrence, {});
    const fates = this.all.get(occurrence);
    const isOptional = () => this.optional.has(`${series.id} ${key}`);
    return (fates[key] ??= isOptional() ? { isExcused: true, wasDropped: true } : {});
  }

  /** It has rung, and may or may not ring again for whichever occurrence comes to have its time. */
  makeOptional({ series, occurrence, key, at }: Reminder, now: number) {
    this.optional.add(`${series.id} ${key}`);
    if (at > now) delete this.all.get(occurrence)[key];
  }
}
