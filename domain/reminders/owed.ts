// A ring whose time has passed without it, as after a flight east, is given at once.
import { HANDOVER_MS } from '@/constants/reminders';
import type { Timeline } from '@/domain/series/series';
import { byDue } from '@/domain/series/slot';
import { forEach } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { offsetAt } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import type { RemindedSeries } from './alarm';
import type { Candidate, Situation } from './candidates';
import { followUpsOf, occurrencesToFollow } from './followUps';
import { remindersAfter } from './taskReminders';
import type { Reminder } from './taskReminders';

/**
 * An early reminder of a later occurrence does not speak for one that is due. Nor does a snooze, which
 * a flight does not move, and so may have rung before it.
 */
const overtakes = (other: Reminder, reminder: Reminder): boolean =>
  other.offsetMin !== null &&
  other.fireAt > reminder.fireAt &&
  byDue(other.occurrence, reminder.occurrence) >= 0 &&
  other.offsetMin <= Math.max(reminder.offsetMin ?? 0, 0);

/** How far a change of zone has put the clock forward since the alarms were armed. */
function jumpMs({ log, now }: Situation): number {
  const armedIn = log.rings.find(({ record }) => record.state === 'armed')?.record.zone ?? now.zone;
  return offsetAt(now.zone, now.epochMs) - offsetAt(armedIn, now.epochMs);
}

/** Those that go by the local clock, whether or not they had a place on the phone. */
function ringsSince(timeline: Timeline<RemindedSeries>, sinceMs: number, now: Moment): Reminder[] {
  const rings: Reminder[] = [];
  for (const reminder of remindersAfter(timeline, sinceMs, now)) {
    if (reminder.fireAt > now.epochMs) break;
    rings.push(reminder);
  }
  for (const occurrence of occurrencesToFollow(timeline, now)) {
    if (occurrence.dueDate! > now.date) break;
    rings.push(...followUpsOf(occurrence, timeline.series, now.zone));
  }
  return rings.filter(
    ({ fireAt, offsetMin }) => offsetMin !== null && fireAt > sinceMs && fireAt <= now.epochMs,
  );
}

export function* owedRings(situation: Situation): Steps<Candidate[]> {
  const { timelines, log, now } = situation;
  const passed = new Map<RemindedSeries, Map<string, Reminder>>();
  const add = (series: RemindedSeries, reminder: Reminder): unknown =>
    passed.set(series, (passed.get(series) ?? new Map()).set(reminder.id, reminder));
  for (const { series, reminder } of log.rings)
    if (reminder.fireAt <= now.epochMs) add(series, reminder);
  const sinceMs = now.epochMs - jumpMs(situation);
  yield* forEach(sinceMs < now.epochMs ? timelines : [], (timeline) => {
    for (const reminder of ringsSince(timeline, sinceMs, now)) add(timeline.series, reminder);
  });

  function soonestFor(reminder: Reminder): number {
    const armedFor = log.recordOf(reminder)?.fireAt ?? 0;
    return Math.min(armedFor > now.epochMs ? armedFor : Infinity, now.epochMs + HANDOVER_MS);
  }
  return [...passed].flatMap(([series, byId]) => {
    const reminders = [...byId.values()];
    return reminders
      .filter((reminder) => log.rungAt(reminder) === null)
      .filter((reminder) => !reminders.some((other) => overtakes(other, reminder)))
      .map((reminder) => ({ series, reminder, fireAt: soonestFor(reminder) }));
  });
}
