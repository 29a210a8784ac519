import { ALARM_LIMITS, ARMED_AHEAD_PER_TASK } from '@/constants/reminders';
import type { FakePhone, Ring } from '@/testing/phone/FakePhone';
import { DAY, HOUR, MINUTE } from '@/testing/phone/zoneRules';
import { reminderFor, remindersBetween, snoozeOf } from './series';
import type { Reminder, Series } from './series';
import type { Excuse, Fault, Tally } from './tally';

/** No flight moves the clock by more. */
const WIDEST_JUMP = 26 * HOUR;

/** Sets what the phone rang against what the user expects. It never looks inside the app. */
export class Judge {
  series = new Map<string, Series>();
  defaultStyle = 'both';
  /** What became of each reminder. An `excused` one may still ring, once. */
  private fates = new Map<string, 'rung' | 'excused'>();
  private toBeListed: Reminder[] = [];
  /** The zones that the phone has been in since the app last ran, starting with that one. */
  private zones: string[];
  private firstFlightAt = 0;
  /** What has used up a place among the armed alarms since the app last ran. */
  private places = new Map<string, Reminder>();
  private isNoticeAccountedFor = false;

  constructor(
    private phone: FakePhone,
    private tally: Tally,
    private seed: string,
  ) {
    this.zones = [phone.zone];
  }

  fateOf = (reminder: Reminder | null) => reminder && this.fates.get(nameOf(reminder));

  fault(kind: Fault, about: string) {
    const { epochMs, zone } = this.phone;
    this.tally.faults[kind]++;
    this.tally.examples.push(
      `${this.seed} ${new Date(epochMs).toISOString()} ${zone}: ${kind} ${about}`,
    );
  }

  private excuse(reminder: Reminder, why: Excuse) {
    if (this.fateOf(reminder)) return;
    this.tally.excused[why]++;
    this.fates.set(nameOf(reminder), 'excused');
    this.toBeListed.push(reminder);
  }

  /** The reminder that a notification stands for, unless its task is done, binned or moved. */
  reminderOf({ id }: Ring) {
    const [seriesId, date, snooze] = id.split('_');
    const series = this.series.get(seriesId);
    if (!series) return null;
    return snooze ? snoozeOf(series) : reminderFor(series, Date.parse(date) / DAY, this.phone.zone);
  }

  private heard(ring: Ring) {
    const reminder = this.reminderOf(ring);
    if (!reminder) return this.fault('stray', ring.id);
    const fate = this.fateOf(reminder);
    if (fate === 'rung') return this.fault('doubled', describe(reminder));
    const isOnTime = ring.at >= reminder.at && ring.at < reminder.at + MINUTE;
    if (!isOnTime && this.zones.length > 1) this.excuse(reminder, 'zoneChange');
    else if (!isOnTime && !fate) this.fault('late', describe(reminder));
    else if (!fate) this.tally.onTime++;
    if (!this.looksRight(ring, reminder.series)) this.fault('wrongStyle', describe(reminder));
    this.fates.set(nameOf(reminder), 'rung');
    this.places.set(nameOf(reminder), { ...reminder, at: ring.at });
    this.isNoticeAccountedFor ||= ring.body.includes('Open the app');
  }

  private looksRight({ title, sounds, vibrates }: Ring, series: Series) {
    const style = series.style === 'default' ? this.defaultStyle : series.style;
    const mustVibrate = style !== 'sound' || this.phone.platform === 'ios';
    return title === series.title && sounds === (style !== 'vibration') && vibrates === mustVibrate;
  }

  /** A notice excuses only what could not have been armed. */
  private isPastNotice({ series, at }: Reminder) {
    const soFar = [...this.places.values()].filter((place) => place.at <= at);
    const hasRunOut =
      soFar.length >= ALARM_LIMITS[this.phone.platform] ||
      soFar.filter((place) => place.series === series).length > ARMED_AHEAD_PER_TASK;
    return this.isNoticeAccountedFor && hasRunOut;
  }

  private whyImpossible(reminder: Reminder): Excuse | null {
    if (!this.phone.isOn) return 'phoneOff';
    if (this.phone.isForceStopped) return 'forceStopped';
    if (this.zones.length > 1) return 'zoneChange';
    return this.isPastNotice(reminder) ? 'pastNotice' : null;
  }

  private between = (from: number, to: number, zone: string) =>
    [...this.series.values()].flatMap((series) => remindersBetween(series, from, to, zone));

  /** The phone's time has run on from `from`, and it gave these rings. */
  timePassed(from: number, rings: Ring[]) {
    rings.forEach((ring) => this.heard(ring));
    const silent = this.between(from, this.phone.epochMs, this.phone.zone).filter(
      (reminder) => this.fateOf(reminder) !== 'rung',
    );
    for (const reminder of silent) this.places.set(nameOf(reminder), reminder);
    for (const reminder of silent) {
      const why = this.whyImpossible(reminder);
      // The notice itself may be what a phone that was off failed to ring.
      this.isNoticeAccountedFor ||= why === 'phoneOff';
      if (why) this.excuse(reminder, why);
      else if (!this.fateOf(reminder)) this.fault('missed', describe(reminder));
    }
  }

  flew() {
    if (this.zones.length === 1) this.firstFlightAt = this.phone.epochMs;
    this.zones.push(this.phone.zone);
  }

  /** Call before the app does anything else in a run, with a screen or without. */
  appRan() {
    const { epochMs, zone } = this.phone;
    if (this.zones.length > 1) this.excuseJumpedOver();
    this.zones = [zone];
    this.isNoticeAccountedFor = false;
    // One that a flight put in the past is armed for its old instant, and so takes a place.
    const mayStillRing = this.between(epochMs - WIDEST_JUMP, epochMs, zone).filter(
      (reminder) => this.fateOf(reminder) === 'excused',
    );
    this.places = new Map(mayStillRing.map((reminder) => [nameOf(reminder), reminder]));
  }

  /** Those that were still to come at take-off, and whose time has passed in a zone on the way. */
  private excuseJumpedOver() {
    const { epochMs } = this.phone;
    const [home] = this.zones;
    for (const reminder of this.between(this.firstFlightAt, epochMs + WIDEST_JUMP, home)) {
      const { series, slot, key } = reminder;
      const hasPassed = (zone: string) => reminderFor(series, slot, zone).at <= epochMs;
      if (!key.startsWith('snooze') && this.zones.some(hasPassed))
        this.excuse(reminder, 'zoneChange');
    }
  }

  /** The app opened and listed these series as having come due. */
  listed(seriesIds: Set<string>) {
    const { epochMs, zone } = this.phone;
    for (const { series, slot, key } of this.toBeListed.splice(0)) {
      const reminder = key.startsWith('snooze')
        ? snoozeOf(series)
        : reminderFor(series, slot, zone);
      if (reminder?.key !== key || seriesIds.has(series.id)) continue;
      const fate = this.fateOf(reminder);
      // After a flight west its time here is still to come, so it has to ring after all.
      if (fate === 'excused' && reminder.at > epochMs) this.fates.delete(nameOf(reminder));
      else this.fault('unlisted', describe(reminder));
    }
  }

  /** The user changed when a series rings. A time that they come back to may ring again. */
  rescheduled(series: Series) {
    const { epochMs, zone } = this.phone;
    remindersBetween(series, epochMs, epochMs + WIDEST_JUMP, zone)
      .filter((reminder) => this.fateOf(reminder) === 'rung')
      .forEach((reminder) => this.fates.set(nameOf(reminder), 'excused'));
  }

  /** Nothing may stay on show for a task that is done, binned or moved. */
  checkShown() {
    for (const ring of this.phone.shown.values()) {
      if (!this.reminderOf(ring)) this.fault('stray', `${ring.id} on show`);
    }
  }
}

const nameOf = ({ series, key }: Reminder) => `${series.id} ${key}`;

const describe = ({ series, key, at }: Reminder) =>
  `${series.title} (${key}) due ${new Date(at).toISOString()}`;
