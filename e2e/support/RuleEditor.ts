import { expect } from '@playwright/test';
import type { Phone } from './Phone';

/** What a user does in the sheets behind the editor's Repeat row. */
export class RuleEditor {
  constructor(readonly phone: Phone) {}

  /** `entry` is a way into the full sheet, for a task with no repeat yet. */
  async open(entry?: string) {
    await this.phone.button(/^Repeat:/).click();
    if (entry) await this.phone.button(entry).click();
  }

  /** An option is named without its second line. */
  pick = (option: string) => this.phone.option(new RegExp(`^${option}(:|$)`)).click();

  async choose(row: string, option: string) {
    await this.phone.button(new RegExp(`^${row}:`)).click();
    await this.pick(option);
  }

  async toggleDays(kind: string, ...days: string[]) {
    await this.choose('On', kind);
    for (const day of days) await this.phone.checkbox(day).click();
    await this.set();
  }

  async typeTime(button: string, time: string) {
    await this.phone.button(button).click();
    await this.phone.field('Time').fill(time);
    await this.set();
  }

  async endAfter(count: number, units: string) {
    await this.choose('Ends', `After a number of ${units}`);
    await this.phone.field(`Number of ${units}`).fill(`${count}`);
  }

  set = () => this.phone.button('Set').click();

  expectSummary = (words: string, ...dates: string[]) =>
    expect(this.phone.fact('Summary')).toHaveText(words + dates.join(' '));

  async expectRefusal(message: string) {
    await expect(this.phone.page.getByRole('dialog').getByRole('alert')).toHaveText(message);
    await expect(this.phone.button('Set')).toBeDisabled();
  }
}
