import { expect } from '@playwright/test';
import type { Phone } from './Phone';

/** What a user does with notes. */
export class NotesTab {
  constructor(readonly phone: Phone) {}

  get frame() {
    return this.phone.page.frameLocator('iframe[title="Note editor"]');
  }

  /** The text of the open note. It has this label only once the note is in it. */
  get text() {
    return this.frame.getByRole('textbox', { name: 'Note text' });
  }

  row = (heading: string) => this.phone.page.getByRole('button', { name: `Open ${heading},` });

  format = (name: string) => this.phone.page.getByRole('switch', { name, exact: true });

  async launch(options?: Parameters<Phone['launch']>[0]) {
    await this.phone.launch(options);
    await this.phone.tab('Notes').click();
  }

  async add(kind: 'New note' | 'Scan page') {
    await this.phone.button('Add a note').click();
    await this.phone.button(kind).click();
    if (kind === 'New note') await expect(this.text).toBeFocused();
  }

  async open(heading: string) {
    await this.row(heading).click();
    await expect(this.format('Bold')).toBeEnabled();
  }

  async fromMenu(action: string) {
    await this.phone.button('Menu').click();
    await this.phone.button(action).click();
  }

  async back() {
    await this.phone.button('Back').click();
    await expect(this.phone.tab('Notes')).toBeVisible();
  }
}
