import { writeDeviceState, writeSettings } from '@/data/preferences';
import { Refusal } from '@/domain/errors';
import { ALARM_SETTINGS } from '@/domain/settings';
import type { Settings } from '@/domain/settings';
import { ringAgainError } from '@/domain/tasks/draftErrors';
import { commit, store } from './core';
import type { Core } from './core';

export function changeSettings(core: Core, changes: Partial<Settings>): Promise<void> {
  const save = ALARM_SETTINGS.some((name) => name in changes) ? commit : store;
  return save(core, ['settings'], async (tx) => {
    const error = changes.snoozeMinutes !== undefined && ringAgainError(changes.snoozeMinutes);
    if (error) throw new Refusal(error);
    await writeSettings(tx, changes);
  });
}

export const rememberTab = (core: Core, lastTab: string): Promise<void> =>
  writeDeviceState(core.db, { lastTab });
