import { dueText, isSame } from '../model/days';
import { remindersOf } from '../model/reminders';
import type { Reminder } from '../model/reminders';
import type { Row } from '../model/row';
import { stateOf } from '../model/series';
import type { Occurrence, Series } from '../model/series';
import type { Judge } from './Judge';

/** Judges the list of what came due while the app was closed. */
export class AwayList {
  private cameDue: Reminder[] = [];
  private cameRoundAgain: Reminder[] = [];
  private expectedKeys = new Set<string>();
  private hasFlown = false;

  constructor(private judge: Judge) {}

  /** It is owed once, also if iOS passes it over in one flight and rings it after the next. */
  expect(reminder: Reminder) {
    const key = `${reminder.series.id} ${reminder.key}`;
    if (this.expectedKeys.has(key)) return this.allow(reminder);
    this.expectedKeys.add(key);
    this.cameDue.push(reminder);
  }

  /** It may be listed though it did not ring, as when a flight gave it a second time. */
  allow(reminder: Reminder) {
    this.cameRoundAgain.push(reminder);
  }

  flew() {
    this.hasFlown = true;
  }

  /** A missed one is in History instead, unless the user snoozed it. */
  private isUnanswered(series: Series, occurrence: Occurrence) {
    const state = stateOf(series, occurrence, this.judge.now);
    return !series.held && (state === 'open' || (state === 'missed' && !!occurrence.snoozeAt));
  }

  check(rows: Row[]) {
    const { judge } = this;
    const { epochMs, zone } = judge.phone;
    const isRowOf = (row: Row, { series, occurrence }: Pick<Reminder, 'series' | 'occurrence'>) =>
      row.seriesId === series.id && isSame(row.due, occurrence.due);
    const cameDue = this.cameDue.splice(0);
    for (const { series, occurrence, key, at } of cameDue) {
      const reminder = remindersOf(series, occurrence, zone, at).find((each) => each.key === key);
      const isOwed =
        reminder?.at <= epochMs &&
        series.occurrences.includes(occurrence) &&
        this.isUnanswered(series, occurrence);
      if (isOwed && !rows.some((row) => isRowOf(row, reminder)))
        judge.fault('wrongAwayList', `lacks ${series.title} ${dueText(occurrence.due)}`);
    }
    // The app does not know when the zone changed, so it may list what came due in either.
    const mayBeListed = this.hasFlown
      ? judge.series.flatMap((series) =>
          series.occurrences.map((occurrence) => ({ series, occurrence })),
        )
      : [...cameDue, ...this.cameRoundAgain];
    for (const row of rows) {
      if (
        !mayBeListed.some(
          (each) => isRowOf(row, each) && this.isUnanswered(each.series, each.occurrence),
        )
      )
        judge.fault('wrongAwayList', `shows ${row.title} ${dueText(row.due)}`);
    }
    this.hasFlown = false;
    this.cameRoundAgain = [];
  }
}
