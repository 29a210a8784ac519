import type { Ring } from '@/testing/phone/FakePhone';
import { HOUR, MINUTE } from '@/testing/phone/zoneRules';
import { asItStands } from '../model/reminders';
import type { Reminder } from '../model/reminders';
import type { Fate, Fates } from './Fates';
import type { Judge } from './Judge';
import { couldBeFor, describe, minuteOf } from './notifications';
import type { Outcome } from './outcomes';

/** From Android's documents. An inexact alarm can meet Doze as well. */
export const LONGEST_HOLD = { doze: 9 * MINUTE, inexact: HOUR + 9 * MINUTE };

/** A reminder whose time has come. It has to ring from the minute of `from` to that of `until`. */
export interface Wait {
  reminder: Reminder;
  from: number;
  until: number;
  /** As they were when it came due, since no sync may touch it after that. */
  title: string;
  style: string;
  /** The platform may add to `until`. */
  heldBy?: keyof typeof LONGEST_HOLD;
  /** A flight put its time in the past. Until the next sync it is not given up. */
  flight?: 'awaitsSync' | 'isSynced';
  /** What it counts as if it stays silent. With none it is missed. */
  ifSilent?: Outcome;
}

const lastMinuteOf = ({ until, heldBy }: Wait) => minuteOf(until + (LONGEST_HOLD[heldBy] ?? 0));

/** What has come due and has not rung. */
export class Awaited {
  private waits = new Map<Fate, Wait>();

  constructor(
    private judge: Judge,
    private fates: Fates,
  ) {}

  get all() {
    return [...this.waits.values()];
  }

  /** Gives nothing if it has rung or is awaited already. */
  add(reminder: Reminder, from: number): Wait[] {
    const fate = this.fates.of(reminder);
    if (fate.hasRung || this.waits.has(fate)) return [];
    const wait = { reminder, from, until: from, ...this.judge.looksOf(reminder.series) };
    this.waits.set(fate, wait);
    return [wait];
  }

  remove(reminder: Reminder) {
    this.waits.delete(this.fates.of(reminder));
  }

  dropUnwanted() {
    for (const { reminder } of this.all)
      if (!asItStands(reminder, this.judge.zones)) this.remove(reminder);
  }

  /** Android holds back whatever is not an alarm clock, as an all-day task's 09:00 ring is not. */
  noteHolds() {
    const { judge } = this;
    for (const wait of this.waits.values()) {
      const { occurrence, offset, after } = wait.reminder;
      const isTimed =
        occurrence.due.time !== null || offset === null || (offset - after) % 1440 !== 0;
      wait.heldBy ??= judge.holdOn(isTimed && judge.usesAlarmClock);
    }
  }

  /** Of those that a ring could be for, the one that needs it most. */
  behind(ring: Ring): Wait | undefined {
    const minute = minuteOf(ring.at);
    const fitting: Wait[] = [];
    for (const wait of this.waits.values()) {
      const isOpen = minuteOf(wait.from) <= minute && minute <= lastMinuteOf(wait);
      if (!isOpen || ![wait.title, wait.reminder.series.title].includes(ring.title)) continue;
      if (couldBeFor(ring, wait.reminder)) fitting.push(wait);
    }
    const canDoWithout = ({ reminder, ifSilent }: Wait) =>
      Number(!!ifSilent || this.fates.of(reminder).isCounted);
    return fitting.sort(
      (a, b) =>
        canDoWithout(a) - canDoWithout(b) ||
        lastMinuteOf(a) - lastMinuteOf(b) ||
        a.from - b.from ||
        b.reminder.at - a.reminder.at ||
        a.reminder.after - b.reminder.after,
    )[0];
  }

  giveUpOnOverdue() {
    const { judge, fates } = this;
    for (const wait of this.all) {
      const { reminder, flight, ifSilent } = wait;
      if (flight === 'awaitsSync' || lastMinuteOf(wait) >= minuteOf(judge.phone.epochMs)) continue;
      this.remove(reminder);
      if (ifSilent) fates.count(reminder, ifSilent);
      else if (!fates.of(reminder).isCounted) judge.fault('missed', describe(reminder));
    }
  }
}
