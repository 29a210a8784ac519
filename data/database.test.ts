import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sqliteDriver } from '@/testing/sqliteDriver';
import { createDatabase } from './database';
import { readSettings, writeSettings } from './preferences';

let folder;
let path;
const open = () => createDatabase(async () => sqliteDriver(path));
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'database-'));
  path = join(folder, 'app.db');
});
afterEach(() => rmSync(folder, { recursive: true }));

test('opens in WAL mode with foreign keys, and keeps what was written', async () => {
  const db = open();
  await writeSettings(db, { theme: 'dark' });
  expect(await db.all('SELECT * FROM pragma_journal_mode, pragma_foreign_keys')).toEqual([
    { journal_mode: 'wal', foreign_keys: 1 },
  ]);
  expect(await readSettings(open())).toMatchObject({ theme: 'dark', weekStart: 1 });
});

test('a failed transaction takes only its own writes with it', async () => {
  const db = open();
  const failing = db.transaction(async (tx) => {
    await writeSettings(tx, { theme: 'dark' });
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('disk full');
  });
  const meanwhile = writeSettings(db, { weekStart: 0 });
  await expect(failing).rejects.toThrow('disk full');
  await meanwhile;
  expect(await readSettings(db)).toMatchObject({ theme: 'system', weekStart: 0 });
});

test('a damaged file is reported and left as it is', async () => {
  const damaged = 'not a database '.repeat(100);
  writeFileSync(path, damaged);
  await expect(readSettings(open())).rejects.toThrow('not a database');
  expect(readFileSync(path, 'utf8')).toBe(damaged);
});

test('a database from a newer release is refused, and a later try can succeed', async () => {
  const { raw } = sqliteDriver(path);
  raw.pragma('user_version = 99');
  const db = open();
  await expect(readSettings(db)).rejects.toThrow('newer version');
  raw.pragma('user_version = 0');
  expect(await readSettings(db)).toMatchObject({ theme: 'system' });
});
