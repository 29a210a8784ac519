import type { Delivery } from '@/domain/ports/reminderScheduler';
import type { AlarmSettings } from '@/domain/settings';
import type { Steps } from '@/domain/steps';
import { DAY_MINUTES } from '@/domain/time/localDate';
import { epochMsAt, wallClockAt } from '@/domain/time/moment';
import type { Now } from '@/domain/time/moment';
import type { Alarm } from './alarm';
import { dueInWords, noticeInWords, standingInWords } from './alarmWords';
import { ringId, standingId } from './cadence';
import type { Candidate, Situation } from './candidates';
import { bySoonest } from './claims';
import { sharePlaces } from './places';

/** A phone folds more than this many away. */
const MOST_IN_SIGHT = 3;

export interface PlanInput extends Situation {
  now: Now;
  settings: AlarmSettings;
  allowsExact: boolean;
}

export interface Plan {
  /** Those that should be waiting on the phone, soonest first. */
  alarms: Alarm[];
  /** When the first ring that they leave out is due. */
  runsOutAt: number;
}

/** The ordinary ones all ring at one time of day, so in Doze none of them holds another back. */
function deliveryOf({ reminder }: Candidate, { allowsExact, settings }: PlanInput): Delivery {
  if (!allowsExact) return 'inexact';
  const { occurrence, offsetMin } = reminder;
  const isAllDay = !occurrence.dueTime && offsetMin !== null && offsetMin % DAY_MINUTES === 0;
  return settings.usesAlarmClock && !isAllDay ? 'alarmClock' : 'exact';
}

function toAlarm(candidate: Candidate, input: PlanInput): Alarm {
  const { series, reminder, fireAt, cadence } = candidate;
  const { occurrence, request } = reminder;
  const { zone, timeStyle } = input.now;
  const wallClock = wallClockAt(fireAt, zone);
  const isFixed = reminder.offsetMin === null || fireAt !== reminder.fireAt;
  // The second pass through a repeated hour has no wall-clock time of its own.
  const followsClock = !isFixed && epochMsAt(wallClock, zone) === fireAt;
  return {
    id: cadence ? ringId(cadence) : reminder.id,
    phoneId: cadence ? standingId(cadence) : reminder.id,
    request,
    fireAt,
    wallClock: followsClock ? wallClock : null,
    period: cadence?.period ?? null,
    delivery: deliveryOf(candidate, input),
    style: series.alertStyle === 'default' ? input.settings.defaultAlert : series.alertStyle,
    title: (occurrence.stored?.own ?? series).title,
    body: cadence
      ? standingInWords(series, occurrence, cadence, timeStyle)
      : dueInWords(series, occurrence, timeStyle),
    isNotice: false,
    isInCrowd: false,
  };
}

export function* planAlarms(input: PlanInput): Steps<Plan> {
  const { chosen, notice, runsOutAt } = yield* sharePlaces(input);
  const beside = chosen.filter(({ fireAt }) => fireAt === notice?.fireAt);
  const isCrowded = beside.length >= MOST_IN_SIGHT;
  const alarms = chosen
    .concat(notice ?? [])
    .sort(bySoonest)
    .map((candidate): Alarm => {
      const isNotice = candidate === notice;
      const alarm = toAlarm(isNotice ? { ...candidate, cadence: undefined } : candidate, input);
      if (alarm.fireAt !== notice?.fireAt || alarm.period) return alarm;
      const body = isNotice ? noticeInWords(alarm.body) : alarm.body;
      return { ...alarm, body, isNotice, isInCrowd: isCrowded };
    });
  return { alarms, runsOutAt };
}
