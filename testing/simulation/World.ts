import { FakePhone } from '@/testing/phone/FakePhone';
import { InstalledApp } from '@/testing/phone/InstalledApp';
import { DAY } from '@/testing/phone/zoneRules';
import { seededRandom } from '@/testing/seededRandom';
import type { Core, Ports } from './driver/doing';
import { AwayList } from './judge/AwayList';
import { Judge } from './judge/Judge';
import { Rings } from './judge/Rings';
import type { Tally } from './judge/tally';

/** Both hemispheres, both sides of the date line, and changes of half an hour and at midnight. */
export const ZONES = [
  'Europe/London',
  'Europe/Berlin',
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kolkata',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];

const KILL_CHANCE = 0.08;
const DOZE_CHANCE = 0.6;
const ALARM_CALLS = ['scheduleNotificationAsync', 'cancelScheduledNotificationAsync'];

export interface Life {
  platform: 'ios' | 'android';
  seed: number;
  days: number;
  /** How many the user starts with, unless the seed is to choose. */
  taskCount?: number;
  /** Each task starts with one time a day and one reminder, and no course or cycle. */
  isPlain?: boolean;
  /** Where and when a life with no mishaps but those of a script begins. */
  scripted?: { start: number; zone: string };
  tamper?: (ports: Ports) => Ports;
  /** Is told of each thing that happens. */
  trace?: (line: string) => void;
}

/** One user, their phone, the app on it, and the judge who watches. */
export class World {
  random: ReturnType<typeof seededRandom>;
  phone: FakePhone;
  app: InstalledApp;
  judge: Judge;
  rings: Rings;
  away: AwayList;
  /** A script sets this to have the next sync killed after so many steps. */
  nextKill = Infinity;
  /** How often the app has armed or cancelled an alarm. */
  alarmCalls = 0;
  private hasTaskFinished = false;
  private wasTaskKilled = false;

  constructor(
    readonly life: Life,
    readonly tally: Tally,
  ) {
    const name = `${life.platform} ${life.seed}${life.isPlain ? ' plain' : ''}`;
    const random = (this.random = seededRandom(name));
    // The user acts half-way through a minute, so never at the very instant of a reminder.
    const start = Date.UTC(2027, 0, 1, 12, 0, 30) + random.between(0, 364) * DAY;
    const { scripted = { start, zone: random.pick(ZONES) } } = life;
    this.phone = new FakePhone(life.platform, scripted.start, scripted.zone);
    this.phone.ringsWhenJumpedOver = random.chance(0.5);
    this.app = new InstalledApp(this.phone, life.tamper);
    this.app.onLibraryCall = (call) => void (this.alarmCalls += Number(ALARM_CALLS.includes(call)));
    this.phone.runTask = () => this.runTask();
    this.judge = new Judge(this.phone, tally, name);
    this.away = new AwayList(this.judge);
    this.rings = new Rings(this.judge, this.away);
  }

  get now() {
    return this.judge.now;
  }

  trace(line: string) {
    this.life.trace?.(`${this.judge.whereAndWhen}: ${line}`);
  }

  count(event: string, details = '') {
    this.tally.events[event] = (this.tally.events[event] ?? 0) + 1;
    this.trace(`${event} ${details}`);
  }

  happens(chance: number) {
    return !this.life.scripted && this.random.chance(chance);
  }

  private stepsToLive() {
    const { random, nextKill } = this;
    this.nextKill = Infinity;
    return this.happens(KILL_CHANCE) ? random.between(0, random.pick([15, 80])) : nextKill;
  }

  async wait(ms: number) {
    const { phone, app, rings } = this;
    const end = phone.epochMs + ms;
    phone.isDozing = ms > 0 && !app.isInFront && this.happens(DOZE_CHANCE);
    do {
      const from = phone.epochMs;
      const isWatchedClosely = (app.isInFront || rings.isSyncCut) && phone.isOn;
      const to = isWatchedClosely ? Math.max(from, Math.min(end, phone.nextRingAt())) : end;
      const heard = await phone.passTimeTo(to);
      for (const { title, body, at } of this.life.trace ? heard : [])
        this.trace(`rang ${title}, ${body}, at ${new Date(at).toISOString()}`);
      this.judge.writeAhead();
      rings.timePassed(from, heard);
      this.noteTask();
      // In front, the app syncs after each ring.
      if (app.isInFront && heard.length > 0) await this.sync(Infinity);
    } while (phone.epochMs < end);
  }

  /** That ends Doze, and the phone gives what it held back. */
  pickUpPhone() {
    return this.wait(0);
  }

  /** Android runs the app with no screen. A routine run may be killed too, but not twice in a row. */
  private async runTask() {
    const { app, judge, rings } = this;
    const isRoutine = !app.isInFront && !rings.isSyncCut && judge.zones.home === judge.zones.here;
    const wasRunning = app.core !== null;
    const { reminders } = app.start();
    // A sync has begun once it has made its first call.
    if ((isRoutine && !this.wasTaskKilled) || this.life.scripted)
      app.killAfter(1 + this.stepsToLive());
    await app.finish(reminders.sync());
    this.wasTaskKilled = app.core === null;
    this.hasTaskFinished ||= !this.wasTaskKilled;
    this.count(app.core ? 'sync with no screen' : 'kill in a sync with no screen');
    if (!app.core && !isRoutine) rings.syncWasCut();
    if (!wasRunning) app.kill();
  }

  /** The judge learns of a sync with no screen once it has heard what rang before that. */
  private noteTask() {
    if (this.hasTaskFinished) this.rings.synced();
    this.hasTaskFinished = false;
  }

  async flyTo(zone: string) {
    const { phone, app } = this;
    await this.pickUpPhone();
    this.rings.flying(zone);
    await phone.flyTo(zone);
    this.noteTask();
    if (phone.platform === 'ios' && app.isInFront) await this.sync();
  }

  async switchOn() {
    await this.phone.switchOn();
    this.noteTask();
  }

  /**
   * Lets the app run. If it is killed on the way, the user starts it again within the minute, but not
   * on Android once the sync has begun.
   */
  private async run(action: () => Promise<unknown>) {
    const { app, rings, phone, alarmCalls } = this;
    await action();
    if (app.core) return rings.synced();
    if (phone.platform === 'android' && this.alarmCalls > alarmCalls) {
      this.count('kill in mid-sync, left to the wake');
      // It does not sync. The judge reads the screens through it.
      app.start();
      return rings.syncWasCut();
    }
    this.count('kill in mid-sync');
    rings.restarting();
    await app.open();
    rings.synced();
  }

  sync(steps = this.stepsToLive()) {
    const { app } = this;
    app.killAfter(steps);
    return this.run(() => app.finish(app.start().reminders.sync()));
  }

  /**
   * Has the app make a change, and gives its result unless the app died first. The caller then
   * changes what is expected. The app may die in the sync that follows.
   */
  async change<Result>(action: (core: Core) => Promise<Result>) {
    let result: Result | undefined;
    await this.run(async () => {
      const core = this.app.start();
      const steps = this.stepsToLive();
      const spare = core.changes.subscribe(['tasks', 'settings'], () => this.app.killAfter(steps));
      await this.app.finish(action(core).then((given) => (result = given)));
      spare();
    });
    return result;
  }

  async open() {
    const { app } = this;
    await this.pickUpPhone();
    this.away.opened();
    return this.run(() => {
      app.start();
      app.killAfter(this.stepsToLive());
      return app.open();
    });
  }
}
