import type { Holiday } from '@/domain/holidays/holiday';
import type { Sql } from '@/domain/ports/database';
import type { DateRange } from '@/domain/calendar/period';
import { upsertRows } from './rows';

const COLUMNS = ['id', 'countryCode', 'date', 'name', 'type', 'regional', 'year'] as const;

/** On each day, those of the whole country come first. */
export async function holidaysIn(
  sql: Sql,
  country: string | null,
  { from, to }: DateRange,
): Promise<Holiday[]> {
  if (!country) return [];
  const rows = await sql.all<Holiday>(
    `SELECT ${COLUMNS.join()} FROM holidays WHERE countryCode = ? AND date BETWEEN ? AND ?
     ORDER BY date, regional, name`,
    [country, from, to],
  );
  return rows.map((row) => ({ ...row, regional: Boolean(row.regional) }));
}

export async function cachedYears(sql: Sql, country: string | null): Promise<number[]> {
  const rows = await sql.all<{ year: number }>(
    'SELECT DISTINCT year FROM holidays WHERE countryCode = ? ORDER BY year',
    [country],
  );
  return rows.map((row) => row.year);
}

/** Takes the place of that year's rows and of every other country's. Past years stay. */
export async function replaceYear(
  sql: Sql,
  country: string,
  year: number,
  holidays: Holiday[],
): Promise<void> {
  await sql.run('DELETE FROM holidays WHERE countryCode != ? OR year = ?', [country, year]);
  const rows = holidays.map((holiday) => ({ ...holiday, regional: Number(holiday.regional) }));
  await upsertRows(sql, 'holidays', COLUMNS, rows);
}

export const deleteHolidays = (sql: Sql): Promise<void> => sql.run('DELETE FROM holidays');
