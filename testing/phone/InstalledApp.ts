import { createDatabase } from '@/data/database';
import { toReminderResponse } from '@/device/reminders/buttons';
import { createPhoneScheduler } from '@/device/reminders/phoneScheduler';
import type { ReminderResponse } from '@/domain/ports/reminderScheduler';
import { remembered } from '@/domain/remembered';
import { momentAt } from '@/domain/time/moment';
import { createCore } from '@/services/core';
import type { Core, Ports } from '@/services/core';
import { respondToReminder } from '@/services/reminders/responses';
import type { ResponseOutcome } from '@/services/reminders/responses';
import { createMemoryFiles } from '@/testing/memoryFiles';
import { createMemoryLogFile } from '@/testing/memoryLogFile';
import { sqliteDriver } from '@/testing/sqliteDriver';
import { fakeNotifications, responseTo, TAP } from './fakeNotifications';
import type { FakePhone, Ring } from './FakePhone';

/** From left to right. */
const BUTTONS = ['done', 'snooze', 'snoozeAnHour'] as const;
export type Button = (typeof BUTTONS)[number] | typeof TAP;

const never = () => new Promise<never>(() => {});

/** The real services, SQLite and phone adapter on a fake phone, wired as the app wires them. */
export class InstalledApp {
  driver = sqliteDriver();
  logFile = createMemoryLogFile();
  /** Null while the app has no process. */
  core: Core | null = null;
  outcomes: ResponseOutcome[] = [];
  /** Runs ahead of each call to the library. Throwing fails the call. */
  onLibraryCall: (name: string, argument: unknown) => unknown = () => {};
  private notifications!: ReturnType<typeof fakeNotifications>;
  private isListening = false;
  private work: Promise<unknown>[] = [];
  private stepsToLive = Infinity;
  private died = Promise.resolve();
  private announceDeath = () => {};

  /** `tamper` replaces ports, to break the app on purpose. */
  constructor(
    readonly phone: FakePhone,
    private tamper = (ports: Ports) => ports,
  ) {
    // A simulated life runs the same few statements thousands of times.
    const { raw } = this.driver;
    raw.prepare = remembered(raw.prepare.bind(raw)) as typeof raw.prepare;
    phone.runTask = () => this.runTask();
  }

  get isInFront() {
    return this.phone.askApp !== null;
  }

  /** Starts a process with no screen, unless there is one. */
  start(): Core {
    if (this.core) return this.core;
    const { phone, driver } = this;
    // A dead process makes no more calls: each of them waits for ever.
    const step = (): Promise<never> | undefined => {
      if (this.core === core && this.stepsToLive-- <= 0) this.kill();
      return this.core === core ? undefined : never();
    };
    const mortal =
      <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
      (...args: Args) =>
        step() ?? call(...args);
    const connection = {
      ...driver,
      run: mortal(driver.run),
      all: mortal(driver.all),
      script: mortal(driver.script),
    };
    this.notifications = fakeNotifications(
      phone,
      (...call) => step() ?? this.onLibraryCall(...call),
    );
    const core: Core = createCore(
      this.tamper({
        db: createDatabase(async () => connection),
        clock: {
          now: () => ({ ...momentAt(phone.epochMs, phone.zone), timeStyle: phone.timeStyle }),
          weekStart: () => 1,
          dateOrder: () => 'dayFirst',
        },
        scheduler: createPhoneScheduler({
          platform: phone.platform,
          library: this.notifications.library,
        }),
        files: createMemoryFiles(),
        logFile: this.logFile,
        nextTurn: async () => {},
      }),
    );
    const { sync } = core.reminders;
    core.reminders.sync = () => (this.core === core ? this.track(sync()) : never());
    this.work = [];
    this.isListening = false;
    this.core = core;
    this.died = new Promise((resolve) => (this.announceDeath = resolve));
    phone.isForceStopped = false;
    return core;
  }

  kill() {
    if (this.driver.raw.inTransaction) this.driver.raw.exec('ROLLBACK');
    this.core = this.phone.askApp = null;
    this.stepsToLive = Infinity;
    this.announceDeath();
  }

  /** Kills the process after this many more calls to SQLite or the library. */
  killAfter(steps: number) {
    this.stepsToLive = steps;
  }

  private track<Result>(work: Promise<Result>) {
    this.work.push(work);
    return work;
  }

  /** Waits for `action` and all that the app does because of it, or for the app's death. */
  async finish(action?: Promise<unknown>) {
    if (action) this.track(action);
    while (this.core && this.work.length > 0) {
      await Promise.race([Promise.all(this.work.splice(0)), this.died]);
    }
    this.stepsToLive = Infinity;
  }

  async open() {
    const core = this.start();
    this.phone.askApp = this.notifications.ringInFront;
    this.track(core.reminders.cameToFront());
    if (this.core && !this.isListening) {
      this.isListening = true;
      core.scheduler.listen({
        onRing: () => {},
        onResponse: (response) => this.respond(response),
      });
    }
    await this.finish();
  }

  /** expo-task-manager ends an app that it started, once the task returns. */
  async runTask() {
    const wasRunning = this.core !== null;
    await this.finish(this.start().reminders.sync());
    if (!wasRunning) this.kill();
  }

  leave() {
    this.phone.askApp = null;
    this.core?.reminders.leftFront();
  }

  private respond(response: ReminderResponse) {
    this.track(
      respondToReminder(this.core!, response).then((outcome) => this.outcomes.push(outcome)),
    );
  }

  /** Delivers a press as ExpoHandlingDelegate.kt and EmitterModule.swift do. */
  async press(ring: Ring, button: Button) {
    const { phone } = this;
    const action = button !== TAP && phone.categories.get(ring.category)?.[BUTTONS.indexOf(button)];
    if (button !== TAP && !action) throw new Error(`The notification has no ${button} button`);
    if (button === TAP || phone.platform === 'ios') phone.shown.delete(ring.id);
    const response = responseTo(ring, action ? action.identifier : TAP);
    this.start();
    // Android runs the background task and tells the listeners, or the next ones to be added.
    if (phone.platform === 'android' && button !== TAP && !this.isInFront) {
      this.respond(toReminderResponse(response as never));
    }
    this.notifications.emitResponse(response);
    const opensApp = button === TAP || action.options.opensAppToForeground;
    await (opensApp && !this.isInFront ? this.open() : this.finish());
  }
}
