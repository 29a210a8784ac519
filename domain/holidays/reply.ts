import * as v from 'valibot';
import { isLocalDate, yearOf } from '@/domain/time/localDate';
import type { Holiday } from './holiday';

const Types = v.nullish(v.array(v.string()));

/** Version 3 of Nager.Date says `global` and `types`; version 4 has new names for both. */
const Reply = v.pipe(
  v.array(
    v.object({
      date: v.pipe(v.string(), v.check(isLocalDate)),
      name: v.pipe(v.string(), v.trim(), v.nonEmpty()),
      countryCode: v.string(),
      global: v.nullish(v.boolean()),
      nationalHoliday: v.nullish(v.boolean()),
      types: Types,
      holidayTypes: Types,
    }),
  ),
  v.nonEmpty(),
);

/** One holiday for each date and name. Throws unless the reply lists that country's year. */
export function readHolidayReply(reply: unknown, country: string, year: number): Holiday[] {
  const rows = v.parse(Reply, reply);
  // A day off in lieu can fall just outside its year, so one row in the year is enough.
  const isAsked =
    rows.every((row) => row.countryCode === country) &&
    rows.some((row) => yearOf(row.date) === year);
  if (!isAsked) throw new Error(`The reply is not for ${country} in ${year}`);

  const holidays = new Map<string, Holiday>();
  for (const { date, name, ...row } of rows) {
    const id = `${country}/${date}/${name}`;
    if (holidays.get(id)?.regional === false) continue;
    const type = (row.types ?? row.holidayTypes)?.[0] ?? 'Public';
    const regional = (row.global ?? row.nationalHoliday) === false;
    holidays.set(id, { id, countryCode: country, date, name, type, regional, year });
  }
  return [...holidays.values()];
}
