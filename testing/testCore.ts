import { setImmediate } from 'node:timers/promises';
import { createDatabase } from '@/data/database';
import { createMemoryScheduler } from '@/device/reminders/memoryScheduler';
import { epochMsAt, momentAt } from '@/domain/time/moment';
import type { TimeStyle } from '@/domain/time/timeWords';
import { createCore } from '@/services/core';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryLogFile } from './memoryLogFile';
import { sqliteDriver } from './sqliteDriver';

export function createTestClock(wallClock = '2027-01-04T10:00', zone = 'Europe/London') {
  const clock = {
    zone,
    epochMs: epochMsAt(wallClock, zone),
    timeStyle: '24-hour' as TimeStyle,
    now: () => ({ ...momentAt(clock.epochMs, clock.zone), timeStyle: clock.timeStyle }),
    weekStart: () => 1,
    dateOrder: () => 'dayFirst' as const,
    set(next: string) {
      clock.epochMs = epochMsAt(next, clock.zone);
    },
  };
  return clock;
}

/**
 * The real services over real SQLite, on Monday 4 January 2027 at 10:00 in London. Passing the
 * result's parts back in, `createTestCore(core)`, is a restart of the app on the same phone.
 */
export function createTestCore({
  driver = sqliteDriver(),
  clock = createTestClock(),
  scheduler = createMemoryScheduler(),
  files = createMemoryFiles(),
  logFile = createMemoryLogFile(),
  nextTurn = () => setImmediate(),
} = {}) {
  const db = createDatabase(async () => driver);
  return {
    ...createCore({ db, clock, scheduler, files, logFile, nextTurn }),
    driver,
    clock,
    scheduler,
    files,
  };
}
