import type { Sql } from '@/domain/ports/database';
import type { AlarmRecord, RemindedTask } from '@/domain/reminders/alarm';
import { deleteRows, upsertRows } from './rows';
import { ACTIVE, parseRepeat } from './tasks';

const COLUMNS = [
  'id',
  'request',
  'state',
  'fireAt',
  'zone',
  'wallClock',
  'style',
  'title',
  'body',
  'isNotice',
] as const;

export async function readRemindedTasks(sql: Sql): Promise<RemindedTask[]> {
  const rows = await sql.all<Omit<RemindedTask, 'repeat'> & { repeat: string | null }>(
    `SELECT id, seriesId, title, alertStyle, snoozedUntil, dueDate, dueTime, occurrenceDate,
       occurrenceTime, reminderOffsetMin, repeat
     FROM tasks WHERE ${ACTIVE} AND (reminderOffsetMin IS NOT NULL OR snoozedUntil IS NOT NULL)`,
  );
  return rows.map((row) => ({ ...row, repeat: parseRepeat(row.repeat) }));
}

export async function readAlarms(sql: Sql, id?: string): Promise<AlarmRecord[]> {
  const rows = await sql.all<AlarmRecord>(
    `SELECT ${COLUMNS.join()} FROM alarms ${id ? 'WHERE id = ?' : 'ORDER BY fireAt'}`,
    id ? [id] : [],
  );
  return rows.map((row) => ({ ...row, isNotice: Boolean(row.isNotice) }));
}

export const putAlarms = (sql: Sql, records: AlarmRecord[]): Promise<void> =>
  upsertRows(
    sql,
    'alarms',
    COLUMNS,
    records.map((record) => ({ ...record, isNotice: Number(record.isNotice) })),
  );

export const deleteAlarms = (sql: Sql, ids: string[]): Promise<void> =>
  deleteRows(sql, 'alarms', ids);
