import type { Ring } from '@/testing/phone/FakePhone';
import { remindersBetween } from '../model/reminders';
import type { Series } from '../model/series';
import { Awaited } from './Awaited';
import type { Wait } from './Awaited';
import type { AwayList } from './AwayList';
import { Fates } from './Fates';
import { Hearing } from './Hearing';
import type { Judge } from './Judge';
import { namedBy } from './notifications';
import { Silences } from './Silences';
import { Travel, WIDEST_JUMP } from './Travel';

/** Sets what the phone rang against what the user expects. */
export class Rings {
  private fates: Fates;
  private awaited: Awaited;
  private travel: Travel;
  private silences: Silences;
  private hearing: Hearing;

  constructor(
    private judge: Judge,
    private away: AwayList,
  ) {
    this.fates = new Fates(judge.tally);
    this.awaited = new Awaited(judge, this.fates);
    this.travel = new Travel(judge, this.fates, this.awaited);
    this.silences = new Silences(judge, this.fates, this.travel);
    this.hearing = new Hearing(judge, this.fates, this.awaited, this.travel, this.silences);
  }

  get heard() {
    return this.hearing.heard;
  }

  get isSyncCut() {
    return this.silences.cutUntil !== undefined;
  }

  /** The phone's time has run on from `from`, and it gave these rings. */
  timePassed(from: number, rings: Ring[]) {
    const { judge, fates, awaited, silences, away } = this;
    const due = judge.remindersBetween(from, judge.phone.epochMs);
    silences.timePassed(from, due);
    awaited.dropUnwanted();
    for (const wait of awaited.all) wait.ifSilent ??= silences.outage;
    const fresh = due.flatMap((reminder) => awaited.add(reminder, reminder.at));
    for (const wait of fresh) if (wait.from <= silences.cutUntil) wait.until = silences.cutUntil;
    const firstTime = fresh.filter(({ reminder }) => !fates.of(reminder).isCounted);
    awaited.noteHolds();

    const rang = rings.flatMap((ring) => this.hearing.hear(ring) ?? []);
    const silent = firstTime.filter(({ reminder }) => !fates.of(reminder).hasRung);
    for (const wait of silent) wait.ifSilent = silences.reasonFor(wait.reminder);
    awaited.giveUpOnOverdue();

    this.expectListed(firstTime);
    const unseen = judge.phone.askApp
      ? due.filter((each) => !rang.includes(each))
      : [...due, ...rang];
    for (const reminder of unseen) away.allow(reminder);
  }

  private expectListed(waits: Wait[]) {
    if (this.judge.phone.askApp) return;
    for (const { reminder, ifSilent } of waits)
      if (ifSilent !== 'passedWhenSet' && !this.fates.of(reminder).wasSwallowed)
        this.away.expect(reminder);
  }

  /** Call before the zone changes. */
  flying(to: string) {
    const { fates, silences } = this;
    const jumped = this.travel.takeOff(to).filter(({ reminder }) => !fates.of(reminder).isCounted);
    for (const wait of jumped)
      if (!silences.places.holdsSingly(wait.reminder))
        wait.ifSilent = silences.reasonFor(wait.reminder);
    this.expectListed(jumped);
    this.away.flew();
  }

  /** A sync has run to its end, with a screen or without. */
  synced() {
    this.awaited.dropUnwanted();
    this.hearing.synced();
    this.travel.land(this.silences.places);
    this.judge.synced();
    this.silences.synced();
  }

  restarting = () => this.travel.appIsClosed();

  syncWasCut = () => this.silences.syncWasCut();

  swiping = () => this.hearing.swiping();

  /** The user is about to change when a series rings. A time that they come back to may ring again. */
  rescheduling(series: Series) {
    const { phone, zones } = this.judge;
    const [from, to] = [phone.epochMs - WIDEST_JUMP, phone.epochMs + WIDEST_JUMP];
    for (const reminder of remindersBetween(series, from, to, zones))
      if (this.fates.of(reminder).hasRung) this.fates.makeOptional(reminder, phone.epochMs);
  }

  /** Once the app has caught up, nothing may be on show for what is settled, binned or moved. */
  checkShown() {
    if (this.isSyncCut || this.travel.isUnnoticed) return;
    for (const ring of this.judge.phone.shown.values()) {
      const { series, words } = this.heard.get(ring) ?? {};
      if (series && namedBy(words, series).length === 0)
        this.judge.fault('stray', `${series.title}, ${ring.body} is on show`);
    }
  }
}
