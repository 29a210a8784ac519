import { firstDateFrom } from '@/domain/repeats/dates';
import { anchorRule } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import { everyHours, nextFullHour } from '@/domain/repeats/times';
import { addDays, firstOn } from '@/domain/time/localDate';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';
import type { Meaning, PhraseContext } from './grammar';
import { findParts } from './parts';
import type { Span } from './parts';

export interface ParsedPhrase {
  title: string;
  dueDate: LocalDate | null;
  dueTime: LocalTime | null;
  repeat: RepeatRule | null;
}

/** No title is this long, so a longer paste is not searched. */
const LONGEST_PHRASE = 1000;

function dueDateOf(
  { date, weekday, repeat }: Meaning,
  times: LocalTime[],
  { now, weekStart }: PhraseContext,
): LocalDate | null {
  if (date) return date;
  const todayCounts = times.length > 0 ? times.at(-1)! > now.time : repeat !== undefined;
  const from = todayCounts ? now.date : addDays(now.date, 1);
  if (weekday !== undefined) return firstOn([weekday], from);
  if (repeat) return firstDateFrom(anchorRule(repeat, from, weekStart), from);
  return times.length > 0 ? from : null;
}

const untilOf = ({ until }: Meaning, startDate: LocalDate): LocalDate | null =>
  until?.date ?? (until?.weekday === undefined ? null : firstOn([until.weekday], startDate));

/** The phrase without its parts, nor the commas and brackets that set them apart. */
function titleWithout(phrase: string, spans: Span[]): string {
  let title = phrase.slice(0, spans[0]?.start);
  for (const [index, { end }] of spans.entries()) {
    let rest = phrase.slice(end, spans[index + 1]?.start).replace(/^[,.;:!?]+/, '');
    if (rest.startsWith(')') && /\(\s*$/.test(title))
      [title, rest] = [title.trimEnd().slice(0, -1), rest.slice(1)];
    title = `${title.replace(/[,;]?\s*$|\s[-–]\s*$/, '')} ${title.trim() ? rest.trimStart() : rest.replace(/^\s*[-–]\s/, '')}`;
  }
  return title.trim();
}

export function parsePhrase(phrase: string, context: PhraseContext): ParsedPhrase {
  const parts = phrase.length <= LONGEST_PHRASE ? findParts(phrase, context) : [];
  const meaning: Meaning = Object.assign({}, ...parts);
  const { now, weekStart } = context;
  const { hourStep, time = hourStep && nextFullHour(now.time), otherTimes = [], repeat } = meaning;
  const starts = time ? [...new Set([time, ...otherTimes])].sort() : [];
  const times = hourStep && starts.length === 1 ? everyHours(hourStep, starts[0]!) : starts;
  const dueDate = dueDateOf(meaning, starts, context);
  return {
    title:
      titleWithout(
        phrase,
        parts.filter((part) => !part.staysInTitle),
      ) || phrase.trim(),
    dueDate,
    dueTime:
      starts.find((each) => dueDate !== now.date || each > now.time) ?? starts.at(-1) ?? null,
    repeat:
      repeat && dueDate
        ? anchorRule({ ...repeat, times, until: untilOf(meaning, dueDate) }, dueDate, weekStart)
        : null,
  };
}
