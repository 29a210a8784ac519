// Shows what the app's own rules make of an input. See docs/development.md.
import { createInterface } from 'node:readline';
import { parsePhrase } from '@/domain/quickEntry/parsePhrase';
import { alarmTarget } from '@/domain/reminders/alarm';
import { planAlarms } from '@/domain/reminders/plan';
import { nextDates } from '@/domain/repeats/dates';
import { anchorRule } from '@/domain/repeats/rule';
import type { RepeatPattern, RepeatRule } from '@/domain/repeats/rule';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { stepThrough } from '@/domain/steps';
import { newDraft } from '@/domain/tasks/draft';
import type { TaskSchedule } from '@/domain/tasks/task';
import { momentOf, toInstant } from '@/domain/time/moment';
import { inspectImport } from './inspectImport';

type Pattern = Pick<RepeatPattern, 'freq'> & Partial<RepeatPattern>;

interface Input {
  text: string;
  now: string;
  zone?: string;
  weekStart?: number;
  dueDate: string;
  repeat: Pattern;
  count: number;
  limit: number;
  tasks: (Omit<TaskSchedule, 'repeat'> & { id: string; repeat?: Pattern | null })[];
}

const ruleOf = (
  pattern: Pattern,
  dueDate: string,
  weekStart = DEFAULT_SETTINGS.weekStart,
): RepeatRule =>
  anchorRule({ interval: 1, weekdays: [], until: null, ...pattern }, dueDate, weekStart);

const LINE_KINDS: Record<string, (input: Input) => unknown> = {
  phrase: ({ text, now, zone = 'UTC', weekStart = DEFAULT_SETTINGS.weekStart }) =>
    parsePhrase(text, { now: momentOf(now, zone), weekStart }),

  repeat: ({ dueDate, repeat, weekStart, count }) =>
    nextDates(ruleOf(repeat, dueDate, weekStart), dueDate, count),

  reminders: async ({ now, zone = 'UTC', limit, tasks, weekStart }) => {
    const planning = planAlarms({
      tasks: tasks.map(({ id, repeat, ...task }) => ({
        ...newDraft({
          ...task,
          repeat: repeat && task.dueDate ? ruleOf(repeat, task.dueDate, weekStart) : null,
        }),
        id,
        seriesId: id,
        snoozedUntil: null,
      })),
      records: [],
      now: momentOf(now, zone),
      limit,
      defaultAlert: DEFAULT_SETTINGS.defaultAlert,
    });
    return (await stepThrough(planning)).map(({ id, isNotice, fireAt }) => ({
      taskId: isNotice ? null : alarmTarget(id)?.seriesId,
      fireAt: toInstant(fireAt),
    }));
  },
};

async function main([kind = '', path]: string[]): Promise<void> {
  if (kind === 'import' && path) return console.log(JSON.stringify(await inspectImport(path)));
  const answer = LINE_KINDS[kind];
  if (!answer)
    throw new Error('Usage: npm run -s inspect -- phrase | repeat | reminders | import FILE');
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify(await answer(JSON.parse(line))));
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
