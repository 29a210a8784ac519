import { findActiveInSeries } from '@/data/tasks';
import { tasksWithMissedReminders } from '@/data/reminderHistory';
import type { Core, Ports } from '@/services/core';
import { dismissMissedReminders } from '@/services/reminders/overview';
import { FakePhone } from '@/testing/phone/FakePhone';
import { InstalledApp } from '@/testing/phone/InstalledApp';
import { DAY, localDay } from '@/testing/phone/zoneRules';
import { seededRandom } from '@/testing/seededRandom';
import { Judge } from './Judge';
import type { Series } from './series';
import type { Tally } from './tally';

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

/** One user, their phone, the app on it, and the judge who watches. */
export class World {
  random: ReturnType<typeof seededRandom>;
  phone: FakePhone;
  app: InstalledApp;
  judge: Judge;

  constructor(
    platform: 'ios' | 'android',
    seed: number,
    readonly tally: Tally,
    tamper?: (ports: Ports) => Ports,
  ) {
    const name = `${platform} ${seed}`;
    const random = (this.random = seededRandom(name));
    // The user acts half-way through a minute, so never at the very instant of a reminder.
    const start = Date.UTC(2027, 0, 1, 12, 0, 30) + random.between(0, 364) * DAY;
    this.phone = new FakePhone(platform, start, random.pick(ZONES));
    this.phone.ringsWhenJumpedOver = random.chance(0.5);
    this.app = new InstalledApp(this.phone, tamper);
    this.judge = new Judge(this.phone, tally, name);
  }

  get today() {
    return localDay(this.phone.epochMs, this.phone.zone);
  }

  count(event: string) {
    this.tally.events[event] = (this.tally.events[event] ?? 0) + 1;
  }

  pickSeries(state: Series['state']): Series | undefined {
    const matching = [...this.judge.series.values()].filter((series) => series.state === state);
    return this.random.pick(matching);
  }

  openTask = (series: Series) => findActiveInSeries(this.app.driver, series.id);

  async wait(ms: number) {
    const { phone, app, judge } = this;
    const end = phone.epochMs + ms;
    do {
      const from = phone.epochMs;
      const to = app.isInFront ? Math.max(from, Math.min(end, phone.nextRingAt())) : end;
      const rings = await phone.passTimeTo(to);
      judge.timePassed(from, rings);
      // In front, the app syncs after each ring.
      if (app.isInFront && rings.length > 0)
        await this.run(() => app.finish(app.core.reminders.sync()));
    } while (phone.epochMs < end);
  }

  /** Lets the app run. If it is killed on the way, the user starts it again within the minute. */
  async run(action: () => Promise<unknown>) {
    const { app, judge } = this;
    const wasInFront = app.isInFront;
    judge.appRan();
    await action();
    if (!app.core) {
      this.count('kill in mid-sync');
      await app.open();
    }
    return !wasInFront && app.isInFront;
  }

  /** Sometimes arranges for the app to die in the sync that follows its next change. */
  private maybeKillAfterCommit() {
    if (!this.random.chance(KILL_CHANCE)) return () => {};
    const steps = this.random.between(0, this.random.pick([15, 80]));
    return this.app.core.changes.subscribe(['tasks', 'settings'], () => this.app.killAfter(steps));
  }

  /** Has the app make a change. The caller then changes what is expected. */
  async change(action: (core: Core) => Promise<unknown>) {
    const { app } = this;
    return this.run(async () => {
      app.start();
      const spare = this.maybeKillAfterCommit();
      await app.finish(action(app.core));
      spare();
    });
  }

  async open() {
    const { app, random } = this;
    await this.run(() => {
      app.start();
      if (random.chance(KILL_CHANCE)) app.killAfter(random.between(0, 80));
      return app.open();
    });
    await this.readMissedList();
  }

  async readMissedList() {
    const tasks = await tasksWithMissedReminders(this.app.driver);
    this.judge.listed(new Set(tasks.map((task) => task.seriesId)));
    await dismissMissedReminders(this.app.core);
  }
}
