import type { Sql } from '@/domain/ports/database';
import type { AlarmRecord } from '@/domain/reminders/alarm';
import { deleteRows, upsertRows } from './rows';
import { defineTable } from './table';
import type { Row } from './table';

const ALARMS = defineTable<AlarmRecord>('alarms', {
  id: 'plain',
  phoneId: 'plain',
  request: 'plain',
  state: 'plain',
  fireAt: 'plain',
  noticedAt: 'plain',
  zone: 'plain',
  wallClock: 'plain',
  period: 'plain',
  delivery: 'plain',
  style: 'plain',
  title: 'plain',
  body: 'plain',
  isNotice: 'flag',
  isInCrowd: 'flag',
});

export async function readAlarms(sql: Sql, phoneId?: string): Promise<AlarmRecord[]> {
  const rows = await sql.all<Row>(
    `SELECT ${ALARMS.columns} FROM alarms ${phoneId ? 'WHERE phoneId = ?' : 'ORDER BY fireAt'}`,
    phoneId ? [phoneId] : [],
  );
  return rows.map(ALARMS.fromRow);
}

export const putAlarms = (sql: Sql, records: AlarmRecord[]): Promise<void> =>
  upsertRows(sql, 'alarms', ALARMS.fields, records.map(ALARMS.toRow));

export const deleteAlarms = (sql: Sql, ids: string[]): Promise<void> =>
  deleteRows(sql, 'alarms', ids);
