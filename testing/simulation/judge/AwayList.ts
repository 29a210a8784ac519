import { dueText } from '../model/days';
import { asItStands, timeIn } from '../model/reminders';
import type { Reminder } from '../model/reminders';
import type { Row } from '../model/row';
import { stateOf } from '../model/series';
import type { Occurrence } from '../model/series';
import type { Judge } from './Judge';
import { WIDEST_JUMP } from './Travel';

const MISSED_LISTED_DAYS = 30;

const nameOf = ({ series, occurrence }: Reminder) => `${series.id} ${dueText(occurrence.due)}`;

/** Judges the list of what came due while the app was closed. */
export class AwayList {
  private cameDue: Reminder[] = [];
  private allowed: Reminder[] = [];
  private expectedKeys = new Set<string>();
  private hasFlown = false;
  private readAt: number;

  constructor(private judge: Judge) {
    this.readAt = judge.phone.epochMs;
  }

  /** It is owed once, also if iOS passes it over in one flight and rings it after the next. */
  expect(reminder: Reminder) {
    const key = `${reminder.series.id} ${reminder.key}`;
    if (this.expectedKeys.has(key)) return this.allow(reminder);
    this.expectedKeys.add(key);
    this.cameDue.push(reminder);
  }

  /** It may be listed though it did not ring, as when a flight gave it a second time. */
  allow(reminder: Reminder) {
    this.allowed.push(reminder);
  }

  /** A snooze answers what has rung so far. */
  snoozed(occurrence: Occurrence) {
    this.cameDue = this.cameDue.filter((each) => each.occurrence !== occurrence);
    this.allowed = this.allowed.filter((each) => each.occurrence !== occurrence);
  }

  /** What a flight west has put ahead again need not be listed, also if the app dies before it is read. */
  opened() {
    const { zones, phone } = this.judge;
    const isAhead = (each: Reminder) => timeIn(each, zones.here) > phone.epochMs;
    this.allowed.push(...this.cameDue.filter(isAhead));
    this.cameDue = this.cameDue.filter((each) => !isAhead(each));
  }

  flew() {
    this.hasFlown = true;
  }

  check(rows: Row[]) {
    const { judge } = this;
    const { now, zones } = judge;
    // A missed one that is older is in History instead, unless the user snoozed it.
    function isUnanswered({ series, occurrence }: Reminder) {
      const state = stateOf(series, occurrence, now);
      const isRecent = occurrence.due.day >= now.today - MISSED_LISTED_DAYS || occurrence.snoozeAt;
      return !series.held && (state === 'open' || (state === 'missed' && isRecent));
    }
    const listed = new Map(rows.map((row) => [`${row.seriesId} ${dueText(row.due)}`, row]));
    const cameDue = this.cameDue.splice(0);
    for (const each of cameDue.filter((reminder) => !listed.has(nameOf(reminder)))) {
      if (asItStands(each, zones)?.at <= now.epochMs && isUnanswered(each))
        judge.fault('wrongAwayList', `lacks ${each.series.title} ${dueText(each.occurrence.due)}`);
    }
    // The app does not know when the zone changed, so it may list what came due in either.
    const inAnyZone = this.hasFlown
      ? judge.remindersBetween(this.readAt - WIDEST_JUMP, now.epochMs + WIDEST_JUMP)
      : [];
    for (const each of [...cameDue, ...this.allowed.splice(0), ...inAnyZone])
      if (listed.has(nameOf(each)) && isUnanswered(each)) listed.delete(nameOf(each));
    for (const row of listed.values())
      judge.fault('wrongAwayList', `shows ${row.title} ${dueText(row.due)}`);
    this.hasFlown = false;
    this.readAt = now.epochMs;
  }
}
