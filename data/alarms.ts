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

const TASKS_PER_READ = 2000;

/** Paged by series, so that a tick between two reads can neither double a series nor hide it. */
export async function readRemindedTasks(sql: Sql): Promise<RemindedTask[]> {
  const tasks: RemindedTask[] = [];
  for (;;) {
    const rows = await sql.all<Omit<RemindedTask, 'repeat'> & { repeat: string | null }>(
      `SELECT id, seriesId, title, alertStyle, snoozedUntil, dueDate, dueTime, occurrenceDate,
         occurrenceTime, reminderOffsetMin, repeat
       FROM tasks INDEXED BY tasks_open_series
       WHERE ${ACTIVE} AND seriesId > ?
         AND (reminderOffsetMin IS NOT NULL OR snoozedUntil IS NOT NULL)
       ORDER BY seriesId LIMIT ${TASKS_PER_READ}`,
      [tasks.at(-1)?.seriesId ?? ''],
    );
    for (const row of rows) tasks.push({ ...row, repeat: parseRepeat(row.repeat) });
    if (rows.length < TASKS_PER_READ) return tasks;
  }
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
