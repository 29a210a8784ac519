import { anchorRule } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import { addDays, firstOn, firstOnMonthDay } from '@/domain/time/localDate';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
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

function dueDateOf({ date, weekday, time, repeat }: Meaning, now: Moment): LocalDate | null {
  if (date) return date;
  const todayCounts = time ? time > now.time : repeat !== undefined;
  const from = todayCounts ? now.date : addDays(now.date, 1);
  if (weekday !== undefined) return firstOn([weekday], from);
  if (repeat?.weekdays.length) return firstOn(repeat.weekdays, from);
  if (repeat?.monthDay) return firstOnMonthDay(repeat.monthDay, from);
  return time || repeat ? from : null;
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
  const dueDate = dueDateOf(meaning, context.now);
  const rule =
    meaning.repeat && dueDate ? anchorRule(meaning.repeat, dueDate, context.weekStart) : null;
  return {
    title:
      titleWithout(
        phrase,
        parts.filter((part) => !part.staysInTitle),
      ) || phrase.trim(),
    dueDate,
    dueTime: meaning.time ?? null,
    repeat: rule && {
      ...rule,
      monthDay: meaning.repeat?.monthDay ?? rule.monthDay,
      until: untilOf(meaning, rule.startDate),
    },
  };
}
