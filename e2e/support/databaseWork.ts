import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

/** Runs in the page before the app, and follows what expo-sqlite sends to its worker. */
export function recordDatabaseWork() {
  const work = (window.databaseWork = { sent: [], unanswered: new Set() });
  window.Worker = class extends Worker {
    postMessage(message, ...rest) {
      if (message.isSync === false) {
        work.sent.push(message.data);
        work.unanswered.add(message.id);
        this.onmessage = ({ data }) => work.unanswered.delete(data.id);
      }
      super.postMessage(message, ...rest);
    }
  };
}

/**
 * Waits until the database has been sent `text` and has nothing left to do. A reply leads to the
 * next statement in the same task, so a transaction and the sync after it have no idle moment.
 */
export const databaseIdleAfter = (page: Page, text: string) =>
  expect
    .poll(
      () =>
        page.evaluate((wanted) => {
          const { sent, unanswered } = window.databaseWork;
          return (
            unanswered.size === 0 && sent.some((data) => JSON.stringify(data).includes(wanted))
          );
        }, text),
      { intervals: [20], timeout: 30_000 },
    )
    .toBe(true);
