import { expect } from '@playwright/test';
import type { Phone } from './Phone';

/** What a user does with one repeating task. A `due` is as its row gives it: "Tue 5 Jan 08:00". */
export class Series {
  constructor(
    readonly phone: Phone,
    readonly title: string,
  ) {}

  checkbox = (due: string) => this.phone.checkbox(`${this.title}, ${due}`);

  row = (due: string) => this.phone.button(new RegExp(`^Edit ${this.title}, (\\w+, )?${due}`));

  /** The rows on show, from the top, as a screen reader starts them. */
  expectRows = (rows: string[]) =>
    expect
      .poll(() =>
        this.phone
          .taskRow(this.title)
          .evaluateAll((all) =>
            all
              .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
              .map((one) => one.ariaLabel.replace(/^[^,]*, | · .*/g, '')),
          ),
      )
      .toEqual(rows);

  /** Takes "Tuesday 5 January". */
  async showDay(day: string) {
    await this.phone.tab('Calendar').click();
    await this.phone.button(new RegExp(`^${day}(,|$)`)).click();
    await expect(this.phone.page.getByRole('heading', { name: day })).toBeVisible();
  }

  async expectDays(days: Record<string, string[]>) {
    for (const [day, rows] of Object.entries(days)) {
      await this.showDay(day);
      await this.expectRows(rows);
    }
  }

  /** In the open editor. */
  async setDate(day: string, answer?: string) {
    await this.phone.button(/^Due date:/).click();
    await this.phone.button(new RegExp(`^${day}(,|$)`)).click();
    if (answer) await this.phone.button(answer).click();
  }

  async setTime(time: string, answer?: string) {
    await this.phone.button(/^Due time:/).click();
    await this.phone.field('Time').fill(time);
    await this.phone.button('Set').click();
    if (answer) await this.phone.button(answer).click();
  }
}

/** Types a repeat into a new app, early on Tuesday 5 January unless told otherwise. */
export async function startSeries(
  phone: Phone,
  title: string,
  rule: string,
  at = '2027-01-05T06:00:00Z',
) {
  await phone.launch({ at });
  await phone.quickAdd(`${title} ${rule}`);
  return new Series(phone, title);
}
