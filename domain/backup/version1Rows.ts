// What a task row of version 1 says, in today's terms.
import isEqual from 'fast-deep-equal';
import { onDates } from '@/domain/repeats/monthDays';
import { anchorRule } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import { slotAt, slotOf } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import { toInstant } from '@/domain/time/moment';
import type { Instant } from '@/domain/time/moment';
import type { Records } from './version1';

export type Version1Task = Records['tasks'][number];

type Stamps = Pick<Version1Task, 'updatedAt' | 'deletedAt' | 'completedAt'>;

export const slotOfRow = (row: Version1Task): Slot =>
  row.occurrenceDate ? slotAt(row.occurrenceDate, row.occurrenceTime) : slotOf(row);

export function ruleOfRow({ repeat, occurrenceTime }: Version1Task): RepeatRule | null {
  if (!repeat) return null;
  const { monthDay, startDate, weekStart } = repeat;
  const times = occurrenceTime ? [occurrenceTime] : [];
  return anchorRule({ ...repeat, monthDays: onDates(monthDay), times }, startDate, weekStart);
}

export const remindersOfRow = ({ reminderOffsetMin }: Version1Task): number[] =>
  reminderOffsetMin === null ? [] : [reminderOffsetMin];

/** Whether `updatedAt` is that of an edit, and not of a tick or a deletion. */
export function endsInEdit({ updatedAt, deletedAt, completedAt }: Stamps): boolean {
  const closedAt = deletedAt ?? completedAt;
  return !closedAt || Date.parse(updatedAt) > Date.parse(closedAt) + 1000;
}

/**
 * The earliest that some part of a series can have become what it is in `head`. A row has one stamp
 * for all, and taking that of a tick or a skip would let it put old text back in a merge.
 * `past` is the series' other rows, newest first.
 */
export function lastChange(
  head: Version1Task,
  past: Version1Task[],
  fields: (keyof Version1Task)[],
): Instant {
  let first = head;
  for (const row of past) {
    if (fields.every((field) => isEqual(row[field], head[field]))) first = row;
    // One that was edited after its tick no longer shows what the series said.
    else if (!endsInEdit(row)) break;
  }
  const { createdAt, updatedAt } = first;
  if (first !== head || head.pristine || !endsInEdit(head)) return createdAt;
  // One that was certainly never edited gives way to a copy that may have been.
  return updatedAt === createdAt ? toInstant(Math.max(Date.parse(createdAt) - 1, 0)) : updatedAt;
}
