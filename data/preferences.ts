import type { Sql } from '@/domain/ports/database';
import type { LastOpen } from '@/domain/reminders/whileAway';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Settings } from '@/domain/settings';
import type { TaskEdit } from '@/domain/tasks/edit';
import { upsertRows } from './rows';

/** Belongs to this installation, and never goes into a backup. */
export interface DeviceState {
  lastTab: string | null;
  lastOpen: LastOpen | null;
  /** Android reports a question never asked and one refused once in the same way. */
  hasAskedToNotify: boolean;
  /** How many background starts in a row have died before their sync ended. */
  unfinishedStarts: number;
  /** Absent after a reinstall, which is how a PIN left in the iOS Keychain is recognised. */
  installMarker: string | null;
  /** A migration that changes what a task holds has to convert this too. */
  interruptedEdit: TaskEdit | null;
}

const FRESH_DEVICE: DeviceState = {
  lastTab: null,
  lastOpen: null,
  hasAskedToNotify: false,
  unfinishedStarts: 0,
  installMarker: null,
  interruptedEdit: null,
};

async function readValues<Values>(sql: Sql, table: string, defaults: Values): Promise<Values> {
  const rows = await sql.all<{ key: string; value: string }>(`SELECT key, value FROM ${table}`);
  return {
    ...defaults,
    ...Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
  };
}

function writeValues(sql: Sql, table: string, values: object): Promise<void> {
  const rows = Object.entries(values).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  return upsertRows(sql, table, ['key', 'value'], rows);
}

export const readSettings = (sql: Sql): Promise<Settings> =>
  readValues(sql, 'settings', DEFAULT_SETTINGS);

export const writeSettings = (sql: Sql, changes: Partial<Settings>): Promise<void> =>
  writeValues(sql, 'settings', changes);

export const readDeviceState = (sql: Sql): Promise<DeviceState> =>
  readValues(sql, 'device_state', FRESH_DEVICE);

export const writeDeviceState = (sql: Sql, changes: Partial<DeviceState>): Promise<void> =>
  writeValues(sql, 'device_state', changes);
