import { readFileSync } from 'node:fs';
import { sqliteDriver } from '@/testing/sqliteDriver';
import { createDatabase } from './database';
import { readSettings } from './preferences';

const open = (driver, weekStart) =>
  createDatabase(async () => driver, { firstSettings: () => ({ weekStart }) });

const weekStartIn = async (db) => (await readSettings(db)).weekStart;

test("a new install keeps the phone's week start, also after the phone changes", async () => {
  const driver = sqliteDriver();
  await open(driver, 6).all('SELECT * FROM alarms');
  expect(await weekStartIn(open(driver, 0))).toBe(6);
});

test('if storing it fails, the next start is still that of a new install', async () => {
  const driver = sqliteDriver();
  const full = { ...driver, run: () => Promise.reject(new Error('Full')), close: async () => {} };
  await expect(weekStartIn(open(full, 6))).rejects.toThrow('Full');
  expect(await weekStartIn(open(driver, 6))).toBe(6);
});

test('a version 1 install that never chose keeps Monday', async () => {
  const driver = sqliteDriver(readFileSync(require.resolve('@/testing/fixtures/version1.db')));
  driver.raw.exec('DELETE FROM settings');
  expect(await weekStartIn(open(driver, 0))).toBe(1);
});

test('so does one of version 2', async () => {
  const driver = sqliteDriver();
  expect(await createDatabase(async () => driver).all('SELECT * FROM settings')).toEqual([]);
  expect(await weekStartIn(open(driver, 0))).toBe(1);
});
