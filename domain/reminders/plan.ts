import { ARMED_AHEAD_PER_TASK } from '@/constants/reminders';
import type { Occurrence } from '@/domain/series/occurrences';
import { positionOf } from '@/domain/series/position';
import { positionInWords } from '@/domain/series/positionWords';
import type { Timeline } from '@/domain/series/series';
import { forEach } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import type { RingStyle } from '@/domain/tasks/task';
import { shortDate } from '@/domain/time/dateWords';
import { epochMsAt, wallClockAt } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import type { Alarm, RemindedSeries } from './alarm';
import { WIDEST_ZONE_GAP_MS } from './rung';
import type { RingLog } from './rung';
import { remindersAfter } from './taskReminders';
import type { Reminder } from './taskReminders';

const NOTICE_TEXT = 'Open the app to keep your reminders coming';
/** Keeps each sort short. */
const MOST_SPARE_CANDIDATES = 2000;

export interface PlanInput {
  timelines: Timeline<RemindedSeries>[];
  log: RingLog;
  now: Moment;
  limit: number;
  defaultAlert: RingStyle;
}

interface Candidate {
  id: string;
  series: RemindedSeries;
  reminder: Reminder;
  fireAt: number;
}

const bySoonest = (a: Candidate, b: Candidate): number =>
  a.fireAt - b.fireAt || (a.reminder.id < b.reminder.id ? -1 : 1);

function* unrungReminders(
  timeline: Timeline<RemindedSeries>,
  { log, now }: PlanInput,
): Generator<Candidate> {
  const { series } = timeline;
  for (const reminder of remindersAfter(timeline, now.epochMs - WIDEST_ZONE_GAP_MS, now)) {
    if (log.rungAt(reminder) !== null) continue;
    const alarm = log.waitingAs(reminder) ?? reminder;
    // If a flight east put it in the past before it rang, it keeps the instant it was armed for.
    const { fireAt } = reminder.fireAt > now.epochMs ? reminder : alarm;
    if (fireAt > now.epochMs) yield { id: alarm.id, series, reminder, fireAt };
  }
}

/** Never "today": the notification may be read a day later. */
function dueInWords({ phases }: RemindedSeries, occurrence: Occurrence): string {
  const { dueDate, dueTime } = occurrence;
  const due = `Due ${shortDate(dueDate!)}${dueTime ? ` at ${dueTime}` : ''}`;
  return [due, ...positionInWords(positionOf(phases, occurrence), false)].join(' · ');
}

function toAlarm(candidate: Candidate, isNotice: boolean, { now, defaultAlert }: PlanInput): Alarm {
  const { id, series, reminder, fireAt } = candidate;
  const { occurrence, request } = reminder;
  const wallClock = wallClockAt(fireAt, now.zone);
  const isFixed = reminder.isSnooze || fireAt !== reminder.fireAt;
  // The second pass through a repeated hour has no wall-clock time of its own.
  const followsClock = !isFixed && epochMsAt(wallClock, now.zone) === fireAt;
  const due = dueInWords(series, occurrence);
  return {
    id,
    request,
    fireAt,
    wallClock: followsClock ? wallClock : null,
    style: series.alertStyle === 'default' ? defaultAlert : series.alertStyle,
    title: (occurrence.stored?.own ?? series).title,
    body: isNotice ? `${due}. ${NOTICE_TEXT}` : due,
    isNotice,
  };
}

/** The alarms that should be waiting on the phone, soonest first. */
export function* planAlarms(input: PlanInput): Steps<Alarm[]> {
  const { timelines, limit } = input;
  const candidates: Candidate[] = [];
  function consider(candidate: Candidate): void {
    // One past the limit is kept, to show that not all of them fit.
    if (candidates.push(candidate) > limit + MOST_SPARE_CANDIDATES) {
      candidates.sort(bySoonest).splice(limit + 1);
    }
  }

  const begun: Generator<Candidate>[] = [];
  yield* forEach(timelines, (timeline) => {
    const reminders = unrungReminders(timeline, input);
    const first = reminders.next();
    if (first.done) return;
    consider(first.value);
    begun.push(reminders);
  });

  // Nothing later than this can be armed, so no series is expanded past it.
  const horizon = candidates.sort(bySoonest)[limit]?.fireAt ?? Infinity;
  const leftOut: Candidate[] = [];
  yield* forEach(begun, (reminders) => {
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
