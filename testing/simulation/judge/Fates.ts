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

  of({ occurrence, key }: Reminder): Fate {
    if (!this.all.has(occurrence)) this.all.set(occurrence, {});
    return (this.all.get(occurrence)[key] ??= {});
  }
}
