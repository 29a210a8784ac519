import type { Ring } from '@/testing/phone/FakePhone';
import { isNotice, positionIn } from '@/testing/phone/ringText';
import { HOUR, instantOf, MINUTE, wallOf } from '@/testing/phone/zoneRules';
import { dueText } from '../model/days';
import { positionOf } from '../model/position';
import { remindersBetween, remindersOf, timeIn } from '../model/reminders';
import type { Reminder } from '../model/reminders';
import type { Series } from '../model/series';
import type { AwayList } from './AwayList';
import { Fates } from './Fates';
import { formsOf } from './forms';
import type { Judge } from './Judge';
import { hasStyleOf, namedBy } from './notifications';
import type { Notification } from './notifications';
import { Places } from './Places';
import type { Excuse } from './tally';

/** No flight moves the clock by more. */
const WIDEST_JUMP = 26 * HOUR;

const isSameMinute = (a: number, b: number) => Math.floor(a / MINUTE) === Math.floor(b / MINUTE);

const describe = ({ series, occurrence, offset }: Reminder) =>
  `${series.title} ${dueText(occurrence.due)} (${offset === null ? 'snooze' : `${offset} min before`})`;

/** Sets what the phone rang against what the user expects. */
export class Rings {
  readonly heard = new Map<Ring, Notification>();
  private fates = new Fates();
  private places: Places;
  /** The zone in which the app last ran, and the flights since. */
  private home: string;
  private flights: { zone: string; at: number }[] = [];
  /** What a flight put in the past, at its old instant. Those that were armed are owed a ring then. */
  private jumpedOver: Reminder[] = [];
  private owed: Reminder[] = [];

  constructor(
    private judge: Judge,
    private away: AwayList,
  ) {
    this.appRan();
  }

  private excuse(reminder: Reminder, why: Excuse) {
    const fate = this.fates.of(reminder);
    fate.wasDropped ||= why !== 'zoneChange';
    if (fate.hasRung || fate.isExcused) return;
    fate.isExcused = true;
    this.judge.tally.excused[why]++;
    this.away.expect(reminder);
  }

  /** Where a flight may have put it: at its old instant or clock time, or at the jump over that. */
  private isDisplacedTo(at: number, reminder: Reminder) {
    const armedFor = timeIn(reminder, this.home);
    const abroad = this.flights.map((flight) =>
      Math.max(flight.at, instantOf(wallOf(armedFor, this.home), flight.zone)),
    );
    return [this.fates.of(reminder).owedAt, armedFor, ...abroad].some((time) =>
      isSameMinute(time, at),
    );
  }

  private reminderBehind(ring: Ring) {
    const { series: all, phone } = this.judge;
    const series = all.find(({ title }) => title === ring.title);
    const nearestFirst = (series ? namedBy(ring, series) : [])
      .flatMap((occurrence) => remindersOf(series, occurrence, phone.zone, ring.at))
      .sort((a, b) => Math.abs(a.at - ring.at) - Math.abs(b.at - ring.at));
    const isAwaited = (each: Reminder) =>
      !this.fates.of(each).hasRung &&
      (isSameMinute(each.at, ring.at) || this.isDisplacedTo(ring.at, each));
    return nearestFirst.find(isAwaited) ?? nearestFirst[0];
  }

  private hear(ring: Ring, reminder: Reminder) {
    const { judge } = this;
    const { series, occurrence } = reminder;
    const fate = this.fates.of(reminder);
    if (fate.hasRung) return judge.fault('doubled', describe(reminder));
    if (isSameMinute(ring.at, reminder.at)) judge.tally.onTime += Number(!fate.isExcused);
    else if (this.isDisplacedTo(ring.at, reminder)) this.excuse(reminder, 'zoneChange');
    else judge.fault('late', `${describe(reminder)} at ${new Date(ring.at).toISOString()}`);
    if (!hasStyleOf(ring, series, judge)) judge.fault('wrongStyle', describe(reminder));
    const positions = namedBy(ring, series).map((each) => positionOf(series, each));
    if (!positions.includes(undefined) && !positions.includes(positionIn(ring.body)))
      judge.fault('wrongPosition', `${series.title}, ${ring.body} is not "${positions}"`);
    const { rings } = judge.tally;
    if (!fate.isExcused) for (const form of formsOf(reminder)) rings[form] = (rings[form] ?? 0) + 1;
    fate.hasRung = true;
    if (!judge.phone.askApp) this.away.expect(reminder);
    this.places.use(fate, { ...reminder, at: ring.at });
    this.places.isNoticeAccountedFor ||= isNotice(ring);
    const hasTwin = namedBy(ring, series).some(
      (each) => each !== occurrence && each.due.day === occurrence.due.day,
    );
    const { slot } = occurrence;
    this.heard.set(ring, { ring, series, slot, occurrence: hasTwin ? undefined : occurrence });
  }

  private whyImpossible(reminder: Reminder): Excuse | null {
    const { isOn, isForceStopped } = this.judge.phone;
    if (!isOn) return 'phoneOff';
    if (isForceStopped) return 'forceStopped';
    if (this.flights.length > 0) return 'zoneChange';
    return this.places.isPastNotice(reminder) ? 'pastNotice' : null;
  }

  /** Those that a flight put in the past, at their old instants, if they are still wanted. */
  private stillOwed() {
    const isWanted = ({ series, occurrence, key, at }: Reminder) =>
      series.occurrences.includes(occurrence) &&
      remindersOf(series, occurrence, this.home, at).some((each) => each.key === key);
    return (this.owed = this.owed.filter((each) => isWanted(each) && !this.fates.of(each).hasRung));
  }

  /** The phone's time has run on from `from`, and it gave these rings. */
  timePassed(from: number, rings: Ring[]) {
    const { judge, fates, places } = this;
    const { epochMs } = judge.phone;
    const due = judge.remindersBetween(from, epochMs);
    const nameless = rings.filter((ring) => {
      const reminder = this.reminderBehind(ring);
      if (reminder) this.hear(ring, reminder);
      return !reminder;
    });
    const owed = this.stillOwed().filter(({ at }) => at > from && at <= epochMs);
    const silent = [...due, ...owed].filter((reminder) => !fates.of(reminder).hasRung);
    const reached = this.jumpedOver.filter(({ at }) => at > from && at <= epochMs);
    this.jumpedOver = this.jumpedOver.filter(({ at }) => at > epochMs);
    if (!judge.phone.askApp) for (const reminder of [...due, ...reached]) this.away.allow(reminder);
    for (const { at, title, body } of nameless) {
      const isInPlaceOfOne = silent.some((reminder) => isSameMinute(reminder.at, at));
      judge.fault(isInPlaceOfOne ? 'wrongText' : 'stray', `${title}, ${body}`);
    }
    for (const reminder of silent) places.use(fates.of(reminder), reminder);
    for (const reminder of silent) {
      const why = this.whyImpossible(reminder);
      // The notice itself may be what a phone that was off failed to ring.
      places.isNoticeAccountedFor ||= why === 'phoneOff';
      if (why) this.excuse(reminder, why);
      else if (!fates.of(reminder).isExcused || owed.includes(reminder))
        judge.fault('missed', describe(reminder));
    }
    this.excuseDroppedAbroad(from);
  }

  /** Android keeps an alarm at its old instant after a flight, and drops it if the phone is off then. */
  private excuseDroppedAbroad(from: number) {
    const { platform, isOn, epochMs } = this.judge.phone;
    if (platform !== 'android' || isOn) return;
    for (const reminder of this.judge.remindersBetween(from, epochMs, this.home))
      this.excuse(reminder, 'phoneOff');
  }

  flew() {
    const { zone, epochMs: at } = this.judge.phone;
    this.flights.push({ zone, at });
    this.away.flew();
  }

  /** Call before the app does anything else in a run, with a screen or without. */
  appRan() {
    const { platform, zone, epochMs } = this.judge.phone;
    if (this.flights.length > 0) this.land();
    this.home = zone;
    this.flights = [];
    this.places = new Places(platform);
    this.owed = this.stillOwed().filter(
      (each) => each.at > epochMs && timeIn(each, zone) <= epochMs,
    );
    for (const reminder of this.judge.remindersBetween(epochMs - WIDEST_JUMP, epochMs)) {
      const fate = this.fates.of(reminder);
      if (!fate.hasRung && fate.owedAt > epochMs) this.places.use(fate, reminder);
    }
  }

  /** The app runs for the first time since take-off. */
  private land() {
    const { judge, fates, places, flights } = this;
    const { epochMs } = judge.phone;
    const unrung = judge
      .remindersBetween(flights[0].at, epochMs + WIDEST_JUMP, this.home)
      .filter((reminder) => !fates.of(reminder).hasRung);
    for (const reminder of unrung) places.use(fates.of(reminder), reminder);
    for (const reminder of unrung) {
      if (!flights.some(({ zone }) => timeIn(reminder, zone) <= epochMs)) continue;
      const fate = fates.of(reminder);
      const wasArmed = !fate.wasDropped && !places.hasRunOutBy(reminder);
      this.jumpedOver.push(reminder);
      if (wasArmed) this.owed.push(reminder);
      fate.owedAt = reminder.at;
      this.excuse(reminder, 'zoneChange');
    }
    // After a flight west its time here is still to come, so it has to ring after all.
    for (const reminder of judge.remindersBetween(epochMs, epochMs + WIDEST_JUMP)) {
      const fate = fates.of(reminder);
      fate.isExcused &&= fate.wasDropped || timeIn(reminder, this.home) <= epochMs;
    }
  }

  /** The user is about to change when a series rings. A time that they come back to may ring again. */
  rescheduling(series: Series) {
    const { epochMs, zone } = this.judge.phone;
    for (const reminder of remindersBetween(
      series,
      epochMs - WIDEST_JUMP,
      epochMs + WIDEST_JUMP,
      zone,
    )) {
      if (this.fates.of(reminder).hasRung) this.fates.makeOptional(reminder, epochMs);
    }
  }

  /** Nothing may stay on show for an occurrence that is settled, binned or moved. */
  checkShown() {
    for (const ring of this.judge.phone.shown.values()) {
      const series = this.heard.get(ring)?.series;
      if (series && namedBy(ring, series).length === 0)
        this.judge.fault('stray', `${series.title}, ${ring.body} is on show`);
    }
  }
}
