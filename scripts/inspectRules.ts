import { ABILITIES } from '@/constants/reminders';
import { parsePhrase } from '@/domain/quickEntry/parsePhrase';
import { planAlarms } from '@/domain/reminders/plan';
import { ringLogOf } from '@/domain/reminders/ringLog';
import { anchorRule } from '@/domain/repeats/rule';
import type { RepeatPattern, RepeatRule } from '@/domain/repeats/rule';
import { headOf } from '@/domain/series/chain';
import { endOf, slotAfter, slotBefore } from '@/domain/series/phases';
import type { Timeline } from '@/domain/series/series';
import { BEGINNING, dateOf, endOfDay, nameIn, slotAt } from '@/domain/series/slot';
import type { Due, Slot } from '@/domain/series/slot';
import { startPhases } from '@/domain/series/start';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { stepThrough } from '@/domain/steps';
import { newTimeline } from '@/domain/tasks/applyEdit';
import { newDraft } from '@/domain/tasks/draft';
import type { TaskDraft } from '@/domain/tasks/draft';
import type { DateOrder } from '@/domain/time/dateOrder';
import { momentOf, toInstant } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';

const OCCURRENCES_SHOWN = 8;

interface Input {
  text: string;
  now: string;
  zone?: string;
  weekStart?: number;
  dateOrder?: DateOrder;
  dueDate: string;
  repeat: RepeatPattern;
  count: number;
  limit: number;
  tasks: (Due & { id: string; reminderOffsetMin?: number | null; repeat?: RepeatPattern | null })[];
}

const ruleOf = (
  pattern: RepeatPattern,
  dueDate: string,
  weekStart = DEFAULT_SETTINGS.weekStart,
): RepeatRule => anchorRule(pattern, dueDate, weekStart);

/** Its id is its place in the input, whose own ids can be any text. */
const saved = (fields: Partial<TaskDraft>, now: Moment, place = 0): Timeline =>
  newTimeline(newDraft(fields), { id: String(place), attachmentIds: [], manualOrder: 0 }, now);

export function inspectPhrase(input: Input): unknown {
  const { text, dateOrder, zone = 'UTC', weekStart = DEFAULT_SETTINGS.weekStart } = input;
  const now = momentOf(input.now, zone);
  const { task: phrase, unread } = parsePhrase(text, { now, weekStart, dateOrder });
  const { phases, reminders: remind } = saved(phrase, now).series;
  const next: Slot[] = [];
  let slot = phrase.dueDate && slotAfter(phases, BEGINNING);
  for (; slot && next.length < OCCURRENCES_SHOWN; slot = slotAfter(phases, slot)) next.push(slot);
  // Where a chain ends depends on when it is ticked.
  const end = phrase.dueDate && !headOf(phases) ? endOf(phases.at(-1)!) : null;
  return { ...phrase, next, last: end && slotBefore(phases, endOfDay(end)), remind, unread };
}

export function inspectRepeat({ dueDate, repeat, weekStart, count }: Input): unknown {
  const rule = ruleOf(repeat, dueDate, weekStart);
  const phases = startPhases(slotAt(dueDate, rule.times[0]), rule, dueDate);
  const dates = [dueDate];
  for (let slot; dates.length <= count && (slot = slotAfter(phases, endOfDay(dates.at(-1)!)));)
    dates.push(dateOf(slot));
  return dates.slice(1);
}

export async function inspectReminders(input: Input): Promise<unknown> {
  const { zone = 'UTC', limit, tasks, weekStart } = input;
  const now = momentOf(input.now, zone);
  const timelines = tasks.map(({ dueDate, dueTime, reminderOffsetMin = 0, repeat }, place) => {
    const reminders = reminderOffsetMin === null ? [] : [reminderOffsetMin];
    const rule = repeat && dueDate ? ruleOf(repeat, dueDate, weekStart) : null;
    return saved({ dueDate, dueTime, reminders, repeat: rule }, now, place);
  });
  const log = ringLogOf([], timelines, now);
  const phone = { abilities: { ...ABILITIES.web, limit }, allowsExact: true };
  const { alarms } = await stepThrough(
    planAlarms({
      timelines,
      log,
      now: { ...now, timeStyle: '24-hour' },
      settings: DEFAULT_SETTINGS,
      ...phone,
    }),
  );
  return alarms.map(({ id, isNotice, fireAt }) => ({
    taskId: isNotice ? null : tasks[Number(nameIn(id)?.seriesId)]?.id,
    fireAt: toInstant(fireAt),
  }));
}
