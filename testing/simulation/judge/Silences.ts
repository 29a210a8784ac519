import { MINUTE } from '@/testing/phone/zoneRules';
import { timeIn } from '../model/reminders';
import type { Reminder } from '../model/reminders';
import { LONGEST_HOLD } from './Awaited';
import { beyondAnyApp } from './beyondAnyApp';
import type { Fates } from './Fates';
import type { Judge } from './Judge';
import type { Outcome } from './outcomes';
import { Places } from './Places';
import { AT_ONCE } from './Travel';
import type { Travel } from './Travel';

/** The reasons that a reminder may have for not ringing. */
export class Silences {
  places: Places;
  /** While a sync on Android is cut short: by when the wake has to have finished it. */
  cutUntil: number | undefined;
  private dueSinceSync: Reminder[] = [];

  constructor(
    private judge: Judge,
    private fates: Fates,
    private travel: Travel,
  ) {
    this.places = new Places(judge);
  }

  synced() {
    this.judge.tally.beyondAnyApp += beyondAnyApp(this.dueSinceSync.splice(0));
    this.places = new Places(this.judge);
    this.cutUntil = undefined;
  }

  syncWasCut() {
    this.cutUntil = this.judge.phone.epochMs + MINUTE + LONGEST_HOLD.doze + AT_ONCE;
  }

  get outage(): Outcome | undefined {
    const { isOn, isForceStopped } = this.judge.phone;
    if (!isOn) return 'phoneOff';
    return isForceStopped ? 'forceStopped' : undefined;
  }

  timePassed(from: number, due: Reminder[]) {
    const { judge, fates } = this;
    const { platform, isOn, isForceStopped, epochMs } = judge.phone;
    const { home, here } = judge.zones;
    if (platform === 'ios' && isOn) {
      const owed = due.filter((each) => !each.after && !this.hadPassed(each));
      this.dueSinceSync.push(...owed.filter((each) => !fates.of(each).isCounted));
    }
    if (isForceStopped && home !== here)
      for (const each of judge.remindersBetween(from, epochMs, home))
        fates.of(each).wasSwallowed = true;
  }

  private hadPassed = (reminder: Reminder) =>
    this.travel.isUnnoticed && timeIn(reminder, this.judge.zones.home) <= this.judge.syncedAt;

  /** Ask in the order that they came due. */
  reasonFor(reminder: Reminder): Outcome | undefined {
    if (this.outage) return this.outage;
    if (this.fates.of(reminder).wasSwallowed) return 'forceStopped';
    if (reminder.at <= this.cutUntil) return 'cutSync';
    if (this.hadPassed(reminder)) return 'passedWhenSet';
    const isDisplaced = () => this.travel.displaced(reminder).length > 0;
    return this.places.whyLeftOut(reminder) ?? (isDisplaced() ? 'clockChange' : undefined);
  }
}
