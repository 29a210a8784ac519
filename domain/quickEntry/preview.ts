// What quick entry says of a phrase before it is saved.
import { followUpsOf, insists } from '@/domain/reminders/followUps';
import { intervalInWords, offsetInWords } from '@/domain/reminders/reminderWords';
import { ringOutlook } from '@/domain/reminders/ringOutlook';
import { reminderEpochMs } from '@/domain/reminders/ringTime';
import { nextReminder } from '@/domain/reminders/taskReminders';
import { repeatInWords } from '@/domain/repeats/repeatWords';
import type { RepeatRule } from '@/domain/repeats/rule';
import type { Located } from '@/domain/series/occurrences';
import { isOverdue } from '@/domain/series/slot';
import type { Due } from '@/domain/series/slot';
import { previewEdit } from '@/domain/tasks/applyEdit';
import { newDraft } from '@/domain/tasks/draft';
import { titleError } from '@/domain/tasks/draftErrors';
import { lastInWords } from '@/domain/tasks/previewWords';
import { isOneOfSeveral } from '@/domain/tasks/taskWords';
import { dayAndMonth, onDay, onDayAt, shortDate, shortWeekdayName } from '@/domain/time/dateWords';
import { daysBetween, weekdayOf } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { momentAt } from '@/domain/time/moment';
import type { Now } from '@/domain/time/moment';
import { timeInWords } from '@/domain/time/timeWords';
import { listed, uncapitalised } from '@/domain/words';
import type { ParsedPhrase } from './parsePhrase';

/** About a line on the narrowest phone. The field above has the whole text. */
const MOST_CHARACTERS_QUOTED = 36;

export interface PhrasePreview {
  /** "gym · Tue 19:00" */
  words: string;
  hasPassed: boolean;
  willRing: boolean;
}

type Part = string | false | null | undefined;

const joined = (parts: Part[]): string => parts.filter(Boolean).join(' · ');

function shortened(text: string): string {
  const characters = [...text];
  if (characters.length <= MOST_CHARACTERS_QUOTED) return text;
  const kept = characters.slice(0, MOST_CHARACTERS_QUOTED - 1).join('');
  return `${kept.trimEnd()}…`;
}

function dayInBrief(date: LocalDate, today: LocalDate): string {
  const days = daysBetween(today, date);
  if (days === 0) return 'Today';
  return days > 0 && days < 7 ? shortWeekdayName(weekdayOf(date)) : shortDate(date, today);
}

/** "Tue 19:00" */
function dueInBrief({ dueDate, dueTime }: Due, now: Now): string {
  const day = dayInBrief(dueDate!, now.date);
  return dueTime ? `${day} ${timeInWords(dueTime, now.timeStyle)}` : day;
}

/** "5 days after completion" alone would not say that it repeats. */
function ruleInWords(rule: RepeatRule, now: Now): string {
  const words = repeatInWords(rule, now, { withSingleTime: true });
  return rule.fromCompletion || rule.cycle ? `Repeats ${words}` : words;
}

function startInWords({ occurrence }: Located, now: Now): string {
  const [date, time] = [occurrence.dueDate!, occurrence.dueTime!];
  return `starts ${isOneOfSeveral(occurrence) ? onDayAt({ date, time }, now) : onDay(date, now.date)}`;
}

function courseEndInWords(located: Located, now: Now): Part {
  const last = lastInWords(located, now);
  return last && uncapitalised(last);
}

/** "1 day before and at due time" */
const offsetsInWords = (offsets: number[]): string =>
  listed([...offsets].sort((a, b) => b - a).map((offset) => uncapitalised(offsetInWords(offset))));

/** The default, one at the due time, goes without saying while it can ring. */
function remindersInWords({ timeline, occurrence }: Located, now: Now): Part[] {
  const { series } = timeline;
  if (series.reminders.length === 0) return ['no reminder'];
  const isDefault = series.reminders.every((offset) => offset === 0);
  const ahead = series.reminders.filter((offset) =>
    nextReminder({ ...timeline, series: { ...series, reminders: [offset] } }, now),
  );
  const passed = series.reminders.filter((offset) => !ahead.includes(offset));
  if (ahead.length === 0 && isOverdue(occurrence, now)) return [];
  if (ahead.length === 0 && isDefault && !occurrence.dueTime) return ['add a time to be reminded'];
  return [
    ahead.length > 0 && !isDefault && `reminds ${offsetsInWords(ahead)}`,
    passed.length > 0 && `too late to remind ${offsetsInWords(passed)}`,
  ];
}

/** For a repeat that is too late for a reminder of its first occurrence. */
function firstRingInWords({ timeline, occurrence }: Located, now: Now): Part {
  const startsLate = timeline.series.reminders.some(
    (offset) => reminderEpochMs(occurrence, offset, now.zone) <= now.epochMs,
  );
  const first = startsLate && nextReminder(timeline, now);
  return first && `first rings ${onDayAt(momentAt(first.fireAt, now.zone), now)}`;
}

function keepRemindingInWords({ timeline, occurrence }: Located, now: Now): Part {
  const { series } = timeline;
  if (!insists(series)) return null;
  const isAhead =
    (occurrence.repeat && nextReminder(timeline, now)) ||
    followUpsOf(occurrence, series, now.zone).some(({ fireAt }) => fireAt > now.epochMs);
  return isAhead && `keeps reminding ${uncapitalised(intervalInWords(series.keepRemindingMin))}`;
}

function undatedInWords({ task, unread }: ParsedPhrase): string {
  if (unread.length === 0) return joined([shortened(task.title), 'no date']);
  const quoted = listed(unread.map((words) => `“${shortened(words)}”`));
  return `No date set: can't read ${quoted}. Enter saves it as text.`;
}

export function previewOf(phrase: ParsedPhrase, now: Now): PhrasePreview {
  const draft = newDraft(phrase.task);
  if (!draft.dueDate) return { words: undatedInWords(phrase), hasPassed: false, willRing: false };
  const { repeat } = draft;
  const located = previewEdit(null, draft, now);
  const hasPassed = isOverdue(draft, now);
  const words = joined([
    shortened(draft.title),
    repeat && ruleInWords(repeat, now),
    repeat ? startInWords(located, now) : dueInBrief(draft, now),
    hasPassed && 'already passed',
    repeat?.course && courseEndInWords(located, now),
    ...remindersInWords(located, now),
    repeat && firstRingInWords(located, now),
    keepRemindingInWords(located, now),
    titleError(draft.title),
  ]);
  return { words, hasPassed, willRing: ringOutlook(located, now).promisesRing };
}

/** "4 Mar instead". Nothing if the other order of day and month sets nothing, or the same. */
export function otherReadingInWords(
  { task: shown }: ParsedPhrase,
  { task: other }: ParsedPhrase,
  today: LocalDate,
): string | undefined {
  if (!other.dueDate) return undefined;
  if (other.dueDate !== shown.dueDate)
    return `${other.repeat ? 'From ' : ''}${dayAndMonth(other.dueDate, today)} instead`;
  const until = other.repeat?.until;
  if (!until || until === shown.repeat?.until) return undefined;
  return `Until ${dayAndMonth(until, today)} instead`;
}
