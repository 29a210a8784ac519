// Dates and times as spreadsheets and other programs write them.
import { writtenDateAt } from '@/domain/phrases/writtenDate';
import type { WrittenDate } from '@/domain/phrases/writtenDate';
import { DAY_MINUTES, isLocalTime, MINUTE_MS, twoDigits } from '@/domain/time/localDate';
import type { LocalTime } from '@/domain/time/localDate';
import { toInstant } from '@/domain/time/moment';

export interface WrittenTime {
  time: LocalTime;
  /** Minutes ahead of UTC, when a zone is written. */
  offsetMin: number | null;
  /** Whatever follows. */
  rest: string;
}

export interface CellDate extends WrittenDate {
  clock: WrittenTime | null;
  rest: string;
}

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/i;
const TIME =
  /^(?:T|[ ,@]*(?:at )?)(\d\d?)(?:[:.h]?(\d\d)(?::?\d\d(?:[.,]\d+)?)?)?(?!\d)(?: ?([ap])\.?m\b\.?)?/i;
/** "10:00-11:00" is a range, so a minus after a time without seconds needs the ISO "T". */
const ZONE = /^ ?(?:(?:Z|UTC|GMT)\b|(?=[+-]))(?:([+-])(\d\d?)(?::?(\d\d))?(?!\d))?/i;

/** A date that lost its format in a spreadsheet is a count of days; these are 1982 to 2064. */
const DAY_COUNT = /^[345]\d{4}(?:[.,]\d+)?$/;
/** A time is then a fraction of a day. "0.30" is not one, since no zero is written at the end. */
const DAY_FRACTION = /^0[.,](?:\d|[27]5|\d{3,})$/;
const DAY_ZERO_MS = Date.UTC(1899, 11, 30);

function fromDayCount(cell: string): string {
  const minutes = Math.round(Number(cell.replace(',', '.')) * DAY_MINUTES);
  return toInstant(DAY_ZERO_MS + minutes * MINUTE_MS).slice(0, 16);
}

/** Without the narrow spaces, typographic dashes and day counts that spreadsheets write. */
function tidied(cell: string): string {
  if (DAY_COUNT.test(cell)) return fromDayCount(cell).replace('T00:00', '');
  if (DAY_FRACTION.test(cell)) return fromDayCount(cell).slice(-5);
  return cell.replace(/\s+/g, ' ').replace(/[‐-―−]/g, '-');
}

function readZone(text: string): { offsetMin: number | null; length: number } {
  const [written = '', sign, hours = 0, minutes = 0] = ZONE.exec(text) ?? [];
  if (!written.trim()) return { offsetMin: null, length: 0 };
  const offsetMin = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return { offsetMin, length: written.length };
}

/** Reads the time that a text starts with. A bare hour is not one, nor is the number in "1200 euros". */
export function readTime(cell: string): WrittenTime | null {
  const text = tidied(cell);
  const [written, hours, minutes, half] = TIME.exec(text) ?? [];
  if (!written || (!minutes && !half)) return null;
  if (/^ ?\d+$/.test(written) && written !== text) return null;
  let hour = Number(hours);
  if (half && hour <= 12) hour = (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
  const time = `${twoDigits(hour)}:${minutes ?? '00'}`;
  if (!isLocalTime(time)) return null;

  const after = text.slice(written.length);
  const isRange = /^ ?-/.test(after) && !/^T|:.*:/i.test(written);
  const zone = readZone(isRange ? '' : after);
  return { time, offsetMin: zone.offsetMin, rest: after.slice(zone.length).trim() };
}

/** Reads the date that a cell starts with, taking a numeric one as day first. */
export function readDate(cell: string): CellDate | null {
  const text = tidied(cell).replace(WEEKDAY, '');
  const date = writtenDateAt(text, 0);
  if (!date) return null;
  const after = text.slice(date.written.length);
  const clock = readTime(after);
  return { ...date, clock, rest: (clock?.rest ?? after).replace(/^[ ,.]+/, '') };
}
