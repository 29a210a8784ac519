import { copyFileSync, cpSync, mkdirSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createDatabase } from '@/data/database';
import { sqliteDriver } from '@/testing/sqliteDriver';
import { VERSION_1 } from './version1';
import { MIGRATIONS } from './versions';

const REBUILD_TASKS = `
  CREATE TABLE rebuilt (id TEXT PRIMARY KEY NOT NULL, title TEXT NOT NULL, padding BLOB);
  INSERT INTO rebuilt SELECT id, title, zeroblob(100000) FROM tasks ORDER BY rowid;
  DROP TABLE tasks;
  ALTER TABLE rebuilt RENAME TO tasks;`;

async function capitaliseTitles(tx) {
  for (const { id, title } of await tx.all('SELECT id, title FROM tasks')) {
    await tx.run('UPDATE tasks SET title = ? WHERE id = ?', [title.toUpperCase(), id]);
  }
}

const TO_VERSION_3 = [[VERSION_1], [REBUILD_TASKS], [capitaliseTitles]];

function contentsOf(file) {
  const { raw } = sqliteDriver(file);
  const schema = raw.prepare('SELECT type, name, sql FROM sqlite_schema').all();
  const tables = schema
    .filter(({ type }) => type === 'table')
    .map(({ name }) => [name, raw.prepare(`SELECT * FROM ${name}`).all()]);
  const version = raw.pragma('user_version', { simple: true });
  raw.close();
  return { version, schema, ...Object.fromEntries(tables) };
}

let folder, path, before;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'migrate-'));
  path = join(folder, 'phone/app.db');
  mkdirSync(dirname(path));
  copyFileSync(require.resolve('@/testing/fixtures/version1.db'), path);
  before = contentsOf(path);
});
afterEach(() => rmSync(folder, { recursive: true }));

const open = (migrations, driver = sqliteDriver(path)) =>
  createDatabase(async () => driver, { migrations });

function expectUpgraded(file) {
  const after = contentsOf(file);
  expect(after.version).toBe(3);
  expect(after.tasks.map(({ title }) => title)).toEqual(['RENT', 'RENT', 'OLD ERRAND']);
  expect(after.attachments).toHaveLength(2);
  expect(after.attachments).toEqual(before.attachments);
}

test('a rebuilt table keeps its attachments, which go with their task again afterwards', async () => {
  const db = open(TO_VERSION_3);
  await db.all('SELECT 1');
  expectUpgraded(path);
  await db.run('DELETE FROM tasks');
  expect(await db.all('SELECT * FROM attachments')).toEqual([]);
});

test.each([
  ['SQL that fails', 'DROP TABLE nothing_here', 'no such table'],
  ['code that fails', () => Promise.reject(new Error('No such rule')), 'No such rule'],
  ['a step that orphans attachments', 'DELETE FROM tasks', 'leave attachments without tasks'],
])('%s in the last migration leaves the first version whole', async (_, step, message) => {
  await expect(open([...TO_VERSION_3, [step]]).all('SELECT 1')).rejects.toThrow(message);
  expect(contentsOf(path)).toEqual(before);
});

test('a failure at the end of the real upgrade leaves version 1 whole', async () => {
  const failing = [...MIGRATIONS, ['DROP TABLE nothing_here']];
  await expect(open(failing).all('SELECT 1')).rejects.toThrow('no such table');
  expect(contentsOf(path)).toEqual(before);
});

test('a kill after any statement leaves one version whole, and the next start upgrades', async () => {
  const driver = sqliteDriver(path);
  const leftByKills = [];
  for (const call of ['script', 'run', 'all']) {
    const execute = driver[call];
    driver[call] = async (...args) => {
      // With no room in the cache, SQLite writes to the disk before the commit.
      driver.raw.pragma('cache_size = 1');
      const result = await execute(...args);
      const copy = join(folder, String(leftByKills.length));
      cpSync(dirname(path), copy, { recursive: true });
      leftByKills.push({ file: join(copy, 'app.db'), isMidway: driver.raw.inTransaction });
      return result;
    };
  }
  await open(TO_VERSION_3, driver).all('SELECT 1');

  const midway = leftByKills.filter(({ isMidway }) => isMidway);
  expect(statSync(`${midway.at(-1).file}-wal`).size).toBeGreaterThan(100_000);
  for (const { file } of midway) expect(contentsOf(file)).toEqual(before);
  for (const { file } of leftByKills) {
    await open(TO_VERSION_3, sqliteDriver(file)).all('SELECT 1');
    expectUpgraded(file);
  }
});
