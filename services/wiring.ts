import { createDatabase } from '@/data/database';
import { openExpoDriver } from '@/data/expoDriver';
import { clock } from '@/device/clock';
import { files } from '@/device/files/fileStore';
import { logFile } from '@/device/files/logFile';
import { nextTurn } from '@/device/nextTurn';
import { secrets } from '@/device/privacy/secrets';
import { scheduler } from '@/device/reminders/scheduler';
import { createCore } from './core';
import { createPinLock } from './lock/pinLock';

/** The real parts, shared by the screens and by the tasks that run with no screen. */
export const core = createCore({
  db: createDatabase(openExpoDriver, { firstSettings: () => ({ weekStart: clock.weekStart() }) }),
  clock,
  scheduler,
  files,
  logFile,
  nextTurn,
});

export const pinLock = createPinLock(core, secrets);

export { outbox } from '@/device/files/outbox';
export { picker } from '@/device/files/picker';
