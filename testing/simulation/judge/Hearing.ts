import type { Ring } from '@/testing/phone/FakePhone';
import { positionIn } from '@/testing/phone/ringText';
import { positionOf } from '../model/position';
import { remindersOf } from '../model/reminders';
import type { Reminder } from '../model/reminders';
import type { Series } from '../model/series';
import type { Awaited, Wait } from './Awaited';
import type { Fate, Fates } from './Fates';
import type { Judge } from './Judge';
import {
  couldBeFor,
  datedWordsOn,
  describe,
  hasStyle,
  isStanding,
  minuteOf,
  namedBy,
  wordsFor,
} from './notifications';
import type { Notification } from './notifications';
import type { Excuse, Outcome } from './outcomes';
import type { Silences } from './Silences';
import type { Travel } from './Travel';

/** Works out what each ring was for, and whether it should have come. */
export class Hearing {
  readonly heard = new Map<Ring, Notification>();
  /** An iPhone's standing rings since the app last ran. Only their notifications show that they came. */
  private unreported = new Map<Ring, Fate>();
  private traceless = new Set<Fate>();

  constructor(
    private judge: Judge,
    private fates: Fates,
    private awaited: Awaited,
    private travel: Travel,
    private silences: Silences,
  ) {}

  /** Gives the reminder that it was for, if any. */
  hear(ring: Ring): Reminder | undefined {
    const wait = this.awaited.behind(ring);
    if (!wait) return this.hearUnawaited(ring);
    const flaw = this.flawIn(ring, wait);
    const isCut = ring.at <= this.silences.cutUntil;
    if (flaw && !isCut) this.judge.fault(flaw, `${describe(wait.reminder)}: ${ring.body}`);
    this.accept(ring, wait.reminder, flaw ? 'cutSync' : this.timingOf(ring, wait));
    return wait.reminder;
  }

  private timingOf({ at }: Ring, { from, until, flight, heldBy }: Wait): Outcome {
    if (flight) return minuteOf(at) <= minuteOf(until) ? 'afterFlight' : heldBy;
    return minuteOf(at) === minuteOf(from) ? 'onTime' : (heldBy ?? 'cutSync');
  }

  private flawIn(ring: Ring, { reminder: { series, occurrence }, style, from }: Wait) {
    const { judge } = this;
    const wasUntouchable = from < judge.syncedAt;
    const styles = [style, judge.looksOf(series).style];
    if (!styles.some((each) => hasStyle(ring, each, judge.phone.platform))) return 'wrongStyle';
    const said = positionIn(ring.body);
    // A standing alarm leaves out what is not true of every ring.
    if (wasUntouchable || (!said && isStanding(ring))) return undefined;
    const isRight = (each: typeof occurrence) => (positionOf(series, each) ?? said) === said;
    const fits = isRight(occurrence) || namedBy(wordsFor(occurrence.due), series).some(isRight);
    return fits ? undefined : 'wrongPosition';
  }

  private accept(ring: Ring, reminder: Reminder, outcome: Outcome) {
    const fate = this.fates.of(reminder);
    fate.hasRung = true;
    this.fates.count(reminder, outcome);
    this.awaited.remove(reminder);
    this.note(ring, reminder.series, wordsFor(reminder.occurrence.due), reminder);
    if (!isStanding(ring)) return;
    const { rings } = this.judge.tally;
    rings['standing alarm'] = (rings['standing alarm'] ?? 0) + 1;
    this.unreported.set(ring, fate);
  }

  private note(ring: Ring, series: Series, words: string, reminder: Reminder | undefined) {
    const { occurrence } = reminder ?? {};
    const hasTwin = series.occurrences.some(
      (each) =>
        each.due.day === occurrence?.due.day &&
        each.due.time === occurrence.due.time &&
        each !== occurrence &&
        !each.answer,
    );
    const slot = occurrence?.slot;
    this.heard.set(ring, {
      ring,
      series,
      words,
      zone: this.judge.phone.zone,
      slot,
      occurrence: hasTwin ? undefined : occurrence,
    });
  }

  private excuseForExtra(ring: Ring, reminder: Reminder | undefined): Excuse | undefined {
    const fate = reminder && this.fates.of(reminder);
    if (this.travel.hasComeRound(ring)) return 'cameRound';
    const isInItsMinute = minuteOf(ring.at) === minuteOf(reminder?.at);
    if (isInItsMinute && this.traceless.delete(fate)) return 'leftNoTrace';
    return ring.at <= this.silences.cutUntil && !fate?.hasRung ? 'cutSync' : undefined;
  }

  private hearUnawaited(ring: Ring) {
    const { judge, fates } = this;
    const series = judge.titled(ring.title);
    const words = datedWordsOn(ring, judge.phone.zone);
    const isNow = (at: number) => minuteOf(at) === minuteOf(ring.at);
    const meant = (series ? namedBy(words, series) : [])
      .flatMap((occurrence) => remindersOf(series, occurrence, judge.zones, ring.at))
      .filter((each) => couldBeFor(ring, each))
      .sort((a, b) => Math.abs(a.at - ring.at) - Math.abs(b.at - ring.at));
    const displaced = meant.find(
      (each) => !fates.of(each).hasRung && this.travel.displaced(each).some(isNow),
    );
    if (displaced) {
      this.accept(ring, displaced, 'clockChange');
      return displaced;
    }

    const [nearest] = meant;
    const excuse = this.excuseForExtra(ring, nearest);
    const about = `${ring.title}, ${ring.body}, at ${new Date(ring.at).toISOString()}`;
    if (excuse) judge.tally.reminders[excuse]++;
    else if (nearest) judge.fault(fates.of(nearest).hasRung ? 'doubled' : 'late', about);
    else
      judge.fault(this.awaited.all.some(({ from }) => isNow(from)) ? 'wrongText' : 'stray', about);
    if (series) this.note(ring, series, words, nearest);
    return nearest;
  }

  /** The user is about to swipe every notification away. */
  swiping() {
    for (const ring of this.judge.phone.shown.values())
      if (this.unreported.has(ring)) this.traceless.add(this.unreported.get(ring));
  }

  /** With no flight behind its back, the time tells the app what has rung. */
  synced() {
    if (!this.travel.isUnnoticed)
      for (const fate of this.unreported.values()) this.traceless.delete(fate);
    this.unreported.clear();
  }
}
