import type { Ring } from '@/testing/phone/FakePhone';
import { DAY, HOUR, instantOf, MINUTE, wallOf } from '@/testing/phone/zoneRules';
import { dueWall, remindersBetween, timeIn } from '../model/reminders';
import type { Reminder } from '../model/reminders';
import type { Awaited, Wait } from './Awaited';
import type { Fates } from './Fates';
import type { Judge } from './Judge';
import { isStanding } from './notifications';
import type { Places } from './Places';

/** No flight moves the clock by more. */
export const WIDEST_JUMP = 26 * HOUR;
/** What rings "at the next sync" has this long. */
export const AT_ONCE = 15_000;
const CLOCK_CHANGES_FORESEEN = 30 * DAY;

/** What the flights since the app last ran do to the reminders. */
export class Travel {
  /** iOS does not tell a closed app, and one that is killed before it has synced forgets. */
  isUnnoticed = false;
  private flights: { at: number; leftAtWall: number }[] = [];

  constructor(
    private judge: Judge,
    private fates: Fates,
    private awaited: Awaited,
  ) {}

  appIsClosed() {
    this.isUnnoticed = this.judge.phone.platform === 'ios' && this.flights.length > 0;
  }

  /** Call before the zone changes. Gives what the flight puts in the past. */
  takeOff(to: string): Wait[] {
    const { judge, awaited } = this;
    const { epochMs, zone, askApp } = judge.phone;
    this.flights.push({ at: epochMs, leftAtWall: wallOf(epochMs, zone) });
    if (!askApp) this.appIsClosed();
    for (const { reminder, flight, ifSilent } of awaited.all) {
      if (!flight || timeIn(reminder, to) <= epochMs) continue;
      // Its time is ahead again, so it has to ring, unless the app has taken it for rung.
      awaited.remove(reminder);
      if (flight === 'isSynced' && ifSilent === 'passedOver') this.fates.count(reminder, ifSilent);
    }
    return this.jumpedOver(zone, to);
  }

  private jumpedOver(from: string, to: string) {
    const { epochMs } = this.judge.phone;
    return this.judge
      .remindersBetween(epochMs, epochMs + WIDEST_JUMP, from)
      .filter((reminder) => timeIn(reminder, to) <= epochMs)
      .flatMap((reminder) => this.awaited.add(reminder, epochMs))
      .map((wait) => Object.assign(wait, { flight: 'awaitsSync' }));
  }

  /** The later ones of its series that have come due. A snooze that rang before take-off is not later. */
  private overtakers(reminder: Reminder) {
    const { zones, phone } = this.judge;
    const from = timeIn(reminder, zones.here);
    return remindersBetween(reminder.series, from, phone.epochMs, zones).filter(
      ({ offset, at }) => offset !== null || at > this.flights[0].at,
    );
  }

  /** The app has synced. `places` are still those from before. */
  land(places: Places) {
    if (this.flights.length === 0) return;
    const { judge, fates, awaited, isUnnoticed } = this;
    const { epochMs } = judge.phone;
    const { home, here } = judge.zones;
    for (const wait of this.jumpedOver(home, here)) wait.ifSilent = 'passedOver';
    for (const wait of awaited.all.filter(({ flight }) => flight === 'awaitsSync')) {
      const { reminder } = wait;
      const later = this.overtakers(reminder);
      // An iPhone still holds a single alarm that it passed over, which shows that it has not rung.
      const isKnownUnrung = places.holdsSingly(reminder) && timeIn(reminder, home) > epochMs;
      if (isUnnoticed && (later.length > 0 || !isKnownUnrung)) wait.ifSilent ??= 'passedOver';
      if (later.length > 0) wait.ifSilent ??= 'overtaken';
      Object.assign(wait, { flight: 'isSynced', from: epochMs, until: epochMs + AT_ONCE });
      if (later.some(({ offset, after }) => offset === reminder.offset && !after && !isUnnoticed)) {
        fates.count(reminder, wait.ifSilent);
        awaited.remove(reminder);
      }
    }
    this.flights = [];
    this.isUnnoticed = false;
  }

  /** The local clock had been here before, and the app has not run since. */
  hasComeRound = (ring: Ring) =>
    isStanding(ring) &&
    this.isUnnoticed &&
    this.flights.some(({ leftAtWall }) => wallOf(ring.at, this.judge.phone.zone) <= leftAtWall);

  /**
   * An iPhone keeps the local time that it was given. That is off by a clock change that only one of two
   * zones has, or that was too far ahead to foresee. Gives the times at which it may then ring.
   */
  displaced(reminder: Reminder): number[] {
    const { phone, zones, syncedAt } = this.judge;
    const { occurrence, offset, after } = reminder;
    const at = timeIn(reminder, zones.here);
    const isUnforeseen = this.isUnnoticed || at > syncedAt + CLOCK_CHANGES_FORESEEN;
    if (phone.platform !== 'ios' || offset === null || !isUnforeseen) return [];
    const single = wallOf(timeIn(reminder, zones.home), zones.home);
    const standing = dueWall(occurrence.due) + (after - offset) * MINUTE;
    return [single, standing]
      .map((wall) => instantOf(wall, zones.here))
      .filter((time) => time !== at);
  }
}
