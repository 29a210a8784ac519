import type { Ring } from '@/testing/phone/FakePhone';
import { dueWordsOn, isNotice } from '@/testing/phone/ringText';
import { inOrder } from '../model/days';
import { remindersOf, ringTime, timeIn } from '../model/reminders';
import type { Reminder } from '../model/reminders';
import type { Occurrence } from '../model/series';
import type { Judge } from './Judge';
import { couldBeFor, isStanding, minuteOf, namedBy } from './notifications';
import type { Outcome } from './outcomes';
import { AT_ONCE } from './Travel';

const IPHONE_PLACES = 60;
const SINGLES_PER_TASK = 30;

/** What an iPhone held when the app last ran, by the words and time of each. Android never runs out. */
export class Places {
  private armed: Ring[];
  private lent: number | undefined;
  private hasRoomToSpare: boolean | undefined;

  constructor(private judge: Judge) {
    const { platform, alarms } = judge.phone;
    this.armed = (platform === 'ios' ? alarms : [])
      .filter(({ at }) => at < Infinity)
      .map(({ content: { title, body }, at }) => ({ title, body, at }) as Ring);
  }

  holdsSingly = (reminder: Reminder) =>
    this.armed.some(
      (ring) =>
        ring.title === reminder.series.title &&
        !isStanding(ring) &&
        minuteOf(ring.at) === this.armedMinuteOf(reminder) &&
        couldBeFor(ring, reminder),
    );

  private armedMinuteOf = (reminder: Reminder) => minuteOf(timeIn(reminder, this.judge.zones.home));

  /** The places that can only be a follow-up's. */
  private followUps() {
    const { home } = this.judge.zones;
    return this.armed.flatMap((ring) => {
      const series = this.judge.titled(ring.title);
      if (!series?.keepReminding) return [];
      const meant = namedBy(dueWordsOn(ring), series)
        .flatMap((each) => remindersOf(series, each, { here: home, home }, ring.at))
        .filter(({ at }) => minuteOf(at) === minuteOf(ring.at));
      return meant.every(({ after }) => after > 0) ? meant.slice(0, 1) : [];
    });
  }

  /** Undefined where two that are due together, or on one day with and without a time, leave it open. */
  private isOfNextOccurrence({ series, occurrence }: Reminder) {
    const { zones, syncedAt } = this.judge;
    const timeOf = ({ due }: Occurrence) => ringTime(due, 0, zones.home);
    const leads = series.occurrences
      .filter((each) => each !== occurrence && !each.answer && timeOf(each) > syncedAt)
      .map((each) => [timeOf(each) - timeOf(occurrence), inOrder(each.due, occurrence.due)]);
    if (leads.some((pair) => Math.max(...pair) < 0)) return false;
    return leads.flat().every((lead) => lead > 0) || undefined;
  }

  /** Some place went to a later occurrence's follow-up, or to a single alarm past a task's share. */
  private findsRoomToSpare() {
    const followUps = this.followUps();
    const soonest = this.judge.syncedAt + AT_ONCE;
    const singles = this.armed.filter(
      (ring) => !isStanding(ring) && !isNotice(ring) && ring.at > soonest,
    );
    // A follow-up can have the very words and time of a first ring.
    const singlesOf = (title: string) =>
      new Set(singles.flatMap((ring) => (ring.title === title ? ring.at + ring.body : []))).size -
      followUps.filter(({ series }) => series.title === title).length;
    return (
      followUps.some((each) => this.isOfNextOccurrence(each) === false) ||
      this.armed.some(({ title }) => singlesOf(title) > SINGLES_PER_TASK)
    );
  }

  /** Ask in the order that they came due. */
  whyLeftOut(reminder: Reminder): Outcome | undefined {
    if (this.armed.length < IPHONE_PLACES) return undefined;
    if (reminder.after) {
      const isOwed =
        (this.hasRoomToSpare ??= this.findsRoomToSpare()) && this.isOfNextOccurrence(reminder);
      return isOwed ? undefined : 'noPlace';
    }
    const notice = this.armed.find(isNotice);
    if (!notice || this.armedMinuteOf(reminder) < minuteOf(notice.at)) return undefined;
    this.lent ??= this.followUps().length;
    return this.lent-- > 0 ? 'placeLent' : 'pastNotice';
  }
}
