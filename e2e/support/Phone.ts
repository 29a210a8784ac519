import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { createTestCore } from '@/testing/testCore';
import { databaseIdleAfter, recordDatabaseWork } from './databaseWork';
import { installDatabase } from './installDatabase';

type Seed = (core: ReturnType<typeof createTestCore>) => Promise<unknown>;

/** What a user does with the app, in a browser page. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Starts the app at `at`, with a clock that runs on from there, over what `seed` stored. */
  async launch({ at = '2027-01-04T10:00:00Z', seed }: { at?: string; seed?: Seed } = {}) {
    await this.page.clock.install({ time: new Date(at) });
    await this.page.addInitScript(recordNotifications);
    await this.page.addInitScript(recordDatabaseWork);
    if (seed) {
      const core = createTestCore();
      core.clock.epochMs = Date.parse(at);
      await seed(core);
      await core.reminders.sync();
      await installDatabase(this.page, core.driver.raw.serialize());
    }
    await this.page.goto('/');
    await expect(this.tab('Tasks')).toBeVisible();
    await this.started();
  }

  private started = () => this.stored('FROM alarms');

  /** Waits until all is saved and armed, after a write that has `text` in it. */
  stored = (text = '') => databaseIdleAfter(this.page, text);

  async restart() {
    await this.stored();
    await this.page.reload();
    await this.started();
  }

  /** Closes the app, and opens it again at `time`. */
  async comeBackAt(time: string) {
    await this.stored();
    await this.page.goto('/metadata.json');
    await this.page.clock.setSystemTime(time);
    await this.page.goto('/');
    await this.started();
  }

  /** So that the next tap is not the second of a double tap. */
  pause = () => this.passTime(500);

  /** The Reminders page shows what is armed, so waiting for it waits for the sync. */
  async expectNextReminder(words: string) {
    await this.openSettings('Reminders');
    await expect(this.fact(`Next: ${words}`)).toBeVisible();
    await this.button('Back').click();
    await this.button('Back').click();
  }

  /** Jumps the clock on. Real time would not overtake a sync, so this waits for it. */
  async passTime(length: number | string) {
    await this.stored();
    await this.page.clock.fastForward(length);
  }

  /** From `time` on, the clock moves only when the test says so. */
  async stopClockAt(time: number | string) {
    await this.stored();
    await this.page.clock.pauseAt(time);
  }

  /** Jumps to `time`, ringing whatever comes due on the way, and runs on from there. */
  async liveUntil(time: string) {
    await this.stopClockAt(time);
    await this.page.clock.resume();
  }

  tab = (name: string) => this.page.getByRole('tab', { name });

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });

  option = (name: string | RegExp) => this.page.getByRole('radio', { name, exact: true });

  field = (name: string) => this.page.getByRole('textbox', { name, exact: true });

  checkbox = (title: string) => this.page.getByRole('checkbox', { name: title, exact: true });

  /** A label-and-value row or a figure, as "Missed: 2". */
  fact = (name: string | RegExp) => this.page.getByRole('group', { name, exact: true });

  /** Screens underneath stay in the page, so only what shows counts. */
  text = (text: string | RegExp) =>
    this.page.getByText(text, { exact: true }).filter({ visible: true });

  /** The part of a task's row that opens its editor. */
  taskRow = (title: string) => this.page.getByRole('button', { name: `Edit ${title},` });

  async quickAdd(phrase: string) {
    const field = this.field('Add a task');
    await field.fill(phrase);
    await field.press('Enter');
    await expect(field).toHaveValue('');
  }

  /** Opens Settings and then, if named, one of its pages. */
  async openSettings(pageName?: string) {
    await this.button('Settings').click();
    if (pageName) await this.button(pageName).click();
  }

  /** The system notifications shown since the page loaded. */
  notifications = () =>
    this.page.evaluate(() =>
      window.shownNotifications.map(({ title, body, silent }) => ({ title, body, silent })),
    );

  /** Waits until the screen has its data and has stopped fading. */
  async drawn() {
    await this.stored();
    await this.page.evaluate(async () => {
      // Reanimated starts a fade in the frame after its view is added.
      await new Promise(requestAnimationFrame);
      await Promise.allSettled(document.getAnimations().map(({ finished }) => finished));
    });
  }

  async expectAccessible() {
    await this.drawn();
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(
      grave.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join(' ')}`),
    ).toEqual([]);
  }
}

function recordNotifications() {
  window.shownNotifications = [];
  window.vibrations = [];
  navigator.vibrate = (pattern) => window.vibrations.push(pattern) > 0;
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.shownNotifications.push(this);
    }
  };
}
