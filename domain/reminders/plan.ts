import { ARMED_AHEAD_PER_TASK } from '@/constants/reminders';
import { forEach } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import type { Occurrence } from '@/domain/tasks/schedule';
import { coveredOccurrence } from '@/domain/tasks/series';
import type { RingStyle } from '@/domain/tasks/task';
import { epochMsAt, momentAt, wallClockAt } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { alarmId, dueInWords, reminderRequest } from './alarm';
import type { Alarm, AlarmRecord, RemindedTask } from './alarm';
import { hasRung, WIDEST_ZONE_GAP_MS } from './records';
import { remindersAfter } from './taskReminders';

const NOTICE_TEXT = 'Open the app to keep your reminders coming';
/** Keeps each sort short. */
const MOST_SPARE_CANDIDATES = 2000;

export interface PlanInput {
  /** Open tasks outside the Bin. */
  tasks: RemindedTask[];
  /** What was armed for when, already settled against `now`. */
  records: AlarmRecord[];
  now: Moment;
  limit: number;
  defaultAlert: RingStyle;
}

interface Candidate {
  id: string;
  request: string;
  task: RemindedTask;
  due: Occurrence;
  fireAt: number;
  /** Held to its instant, wherever the phone goes. */
  isFixed: boolean;
}

const bySoonest = (a: Candidate, b: Candidate): number =>
  a.fireAt - b.fireAt || (a.id < b.id ? -1 : 1);

function* unrungReminders(
  task: RemindedTask,
  records: Map<string, AlarmRecord>,
  now: Moment,
): Generator<Candidate> {
  const lookBackTo = now.epochMs - WIDEST_ZONE_GAP_MS;
  for (const { due, offsetMin, fireAt } of remindersAfter(task, lookBackTo, now.zone)) {
    const { seriesId } = task;
    const id = alarmId({ seriesId, occurrenceDate: due.occurrenceDate, isSnooze: false });
    const request = reminderRequest(due, offsetMin);
    const stored = records.get(id);
    const record = stored?.request === request ? stored : undefined;
    if (record && hasRung(record)) continue;
    if (fireAt > now.epochMs) {
      yield { id, request, task, due, fireAt, isFixed: false };
    } else if (record && record.fireAt > now.epochMs) {
      // A flight east put it in the past before it rang.
      yield { id, request, task, due, fireAt: record.fireAt, isFixed: true };
    }
  }
}

function snoozeOf(task: RemindedTask, records: Map<string, AlarmRecord>, now: Moment): Candidate[] {
  const request = task.snoozedUntil;
  if (!request || !task.occurrenceDate) return [];
  const fireAt = Date.parse(request);
  const id = alarmId({
    seriesId: task.seriesId,
    occurrenceDate: task.occurrenceDate,
    isSnooze: true,
  });
  const record = records.get(id);
  if (fireAt <= now.epochMs || (record?.request === request && hasRung(record))) return [];
  const due = coveredOccurrence(task, momentAt(fireAt, now.zone));
  return due ? [{ id, request, task, due, fireAt, isFixed: true }] : [];
}

function toAlarm(candidate: Candidate, isNotice: boolean, { now, defaultAlert }: PlanInput): Alarm {
  const { id, request, task, due, fireAt, isFixed } = candidate;
  const wallClock = wallClockAt(fireAt, now.zone);
  // The second pass through a repeated hour has no wall-clock time of its own.
  const followsClock = !isFixed && epochMsAt(wallClock, now.zone) === fireAt;
  return {
    id,
    request,
    fireAt,
    wallClock: followsClock ? wallClock : null,
    style: task.alertStyle === 'default' ? defaultAlert : task.alertStyle,
    title: task.title,
    body: isNotice ? `${dueInWords(due)}. ${NOTICE_TEXT}` : dueInWords(due),
    isNotice,
  };
}

/** The alarms that should be waiting on the phone, soonest first. */
export function* planAlarms(input: PlanInput): Steps<Alarm[]> {
  const { tasks, now, limit } = input;
  const records = new Map(input.records.map((record) => [record.id, record]));

  const candidates: Candidate[] = [];
  function consider(candidate: Candidate): void {
    // One past the limit is kept, to show that not all of them fit.
    if (candidates.push(candidate) > limit + MOST_SPARE_CANDIDATES) {
      candidates.sort(bySoonest).splice(limit + 1);
    }
  }

  const repeating: Generator<Candidate>[] = [];
  yield* forEach(tasks, (task) => {
    const reminders = unrungReminders(task, records, now);
    const first = reminders.next();
    if (!first.done) consider(first.value);
    if (task.repeat) repeating.push(reminders);
    if (task.snoozedUntil) snoozeOf(task, records, now).forEach(consider);
  });

  // Nothing later than this can be armed, so no series is expanded past it.
  const horizon = candidates.sort(bySoonest)[limit]?.fireAt ?? Infinity;
  const leftOut: Candidate[] = [];
  yield* forEach(repeating, (reminders) => {
    let count = 1;
    for (const reminder of reminders) {
      if (reminder.fireAt > horizon) break;
      if (++count > ARMED_AHEAD_PER_TASK) {
        leftOut.push(reminder);
        break;
      }
      consider(reminder);
    }
  });

  candidates.sort(bySoonest);
  if (leftOut.length > 0 || candidates.length > limit) {
    leftOut.push(...candidates.splice(limit - 1).slice(0, 1));
  }
  const notice = leftOut.sort(bySoonest)[0];
  const chosen = notice ? [...candidates, notice].sort(bySoonest) : candidates;
  return chosen.map((candidate) => toAlarm(candidate, candidate === notice, input));
}
