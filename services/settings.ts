import { writeDeviceState, writeSettings } from '@/data/preferences';
import type { Settings } from '@/domain/settings';
import { commit } from './core';
import type { Core } from './core';

export const changeSettings = (core: Core, changes: Partial<Settings>): Promise<void> =>
  commit(core, ['settings'], (tx) => writeSettings(tx, changes));

export const rememberTab = (core: Core, lastTab: string): Promise<void> =>
  writeDeviceState(core.db, { lastTab });
