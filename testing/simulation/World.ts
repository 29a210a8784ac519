import { FakePhone } from '@/testing/phone/FakePhone';
import { InstalledApp } from '@/testing/phone/InstalledApp';
import { DAY } from '@/testing/phone/zoneRules';
import { seededRandom } from '@/testing/seededRandom';
import type { Core, Ports } from './driver/doing';
import { readAndDismissAwayList } from './driver/reading';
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

export interface Life {
  platform: 'ios' | 'android';
  seed: number;
  days: number;
  /** How many the user starts with, unless the seed is to choose. */
  taskCount?: number;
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

  constructor(
    private life: Life,
    readonly tally: Tally,
  ) {
    const name = `${life.platform} ${life.seed}`;
    const random = (this.random = seededRandom(name));
    // The user acts half-way through a minute, so never at the very instant of a reminder.
    const start = Date.UTC(2027, 0, 1, 12, 0, 30) + random.between(0, 364) * DAY;
    this.phone = new FakePhone(life.platform, start, random.pick(ZONES));
    this.phone.ringsWhenJumpedOver = random.chance(0.5);
    this.app = new InstalledApp(this.phone, life.tamper);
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

  async wait(ms: number) {
    const { phone, app } = this;
    const end = phone.epochMs + ms;
    do {
      const from = phone.epochMs;
      const to = app.isInFront ? Math.max(from, Math.min(end, phone.nextRingAt())) : end;
      const rings = await phone.passTimeTo(to);
      for (const { title, body, at } of rings)
        this.trace(`rang ${title}, ${body}, at ${new Date(at).toISOString()}`);
      this.judge.writeAhead();
      this.rings.timePassed(from, rings);
      // In front, the app syncs after each ring.
      if (app.isInFront && rings.length > 0)
        await this.run(() => app.finish(app.core.reminders.sync()));
    } while (phone.epochMs < end);
  }

  /** Lets the app run. If it is killed on the way, the user starts it again within the minute. */
  async run(action: () => Promise<unknown>) {
    this.rings.appRan();
    await action();
    if (this.app.core) return;
    this.count('kill in mid-sync');
    await this.app.open();
  }

  /** Sometimes arranges for the app to die in the sync that follows its next change. */
  private maybeKillAfterCommit(core: Core) {
    if (!this.random.chance(KILL_CHANCE)) return () => {};
    const steps = this.random.between(0, this.random.pick([15, 80]));
    return core.changes.subscribe(['tasks', 'settings'], () => this.app.killAfter(steps));
  }

  /**
   * Has the app make a change, and gives its result unless the app died first. The caller then
   * changes what is expected.
   */
  async change<Result>(action: (core: Core) => Promise<Result>) {
    let result: Result | undefined;
    await this.run(async () => {
      const core = this.app.start();
      const spare = this.maybeKillAfterCommit(core);
      await this.app.finish(action(core).then((given) => (result = given)));
      spare();
    });
    return result;
  }

  async open() {
    const { app, random } = this;
    await this.run(() => {
      app.start();
      if (random.chance(KILL_CHANCE)) app.killAfter(random.between(0, 80));
      return app.open();
    });
    await this.readAwayList();
  }

  async readAwayList() {
    this.away.check(await readAndDismissAwayList(this.app.core));
  }
}
