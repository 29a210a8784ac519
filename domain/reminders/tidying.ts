// Which notifications a sync takes off show.
import { nameIn } from '@/domain/series/slot';
import type { Moment } from '@/domain/time/moment';
import { hasRung } from './alarm';
import type { AlarmRecord } from './alarm';
import { cadenceIn } from './cadence';
import type { Plan } from './plan';
import type { RingLog } from './ringLog';
import { isAmong, isByFastClock, REMEMBERED_MS } from './rung';
import type { Evidence } from './rung';
import { WAKE_AHEAD_MS } from './waking';

/** Past this many, a notification goes once its series has rung again. */
const MOST_REPEATS_ON_SHOW = 24;
/** For those that ring before the next sync, where the phone shows only so many. */
const LEAST_ROOM = 12;

export interface SyncInput extends Evidence {
  plan: Plan;
  records: AlarmRecord[];
  log: RingLog;
}

export interface Tidying {
  /** Rings that are over and done with. */
  cleared: AlarmRecord[];
  /** The phone's ids of the notifications to take away. */
  dismiss: string[];
  /** Those of `cleared` that are not on show, which the phone may still be holding. */
  unseen: AlarmRecord[];
  /** How many more the phone can show after that. */
  room: number;
}

export const isForgettable = (record: AlarmRecord, now: Moment): boolean =>
  record.fireAt < now.epochMs - REMEMBERED_MS;

/** Of rings in the order that they came. Without this, those of an unticked series would pile up. */
function worthShowing(rings: AlarmRecord[], most: number, now: Moment): AlarmRecord[] {
  const latest = new Set(new Map(rings.map((ring) => [nameIn(ring.id)?.seriesId, ring])).values());
  const repeats = rings
    .slice(-MOST_REPEATS_ON_SHOW)
    .filter((ring) => !latest.has(ring) && !isForgettable(ring, now));
  const worstFirst = [...repeats, ...rings.filter((ring) => latest.has(ring))];
  return worstFirst.slice(Math.max(worstFirst.length - most, 0));
}

/** There may be no other sync before the rings that are this near. */
function roomFor({ alarms }: Plan, now: Moment): number {
  const near = alarms.filter(({ fireAt }) => fireAt <= now.epochMs + 2 * WAKE_AHEAD_MS);
  return Math.max(near.length, LEAST_ROOM);
}

export function tidying(input: SyncInput): Tidying {
  const { records, log, plan, onShow, now, abilities } = input;
  const rung = records.filter(hasRung).sort((a, b) => a.fireAt - b.fireAt);
  const shown = rung.filter((ring) => isAmong(onShow, ring, now));
  const kept = new Set(
    worthShowing(shown.filter(log.isWanted), abilities.mostOnShow - roomFor(plan, now), now),
  );
  const takenOff = new Set(shown.filter((ring) => !kept.has(ring)));
  const isOver = (ring: AlarmRecord): boolean =>
    takenOff.has(ring) || !log.isWanted(ring) || (isForgettable(ring, now) && !kept.has(ring));
  const cleared = rung.filter((ring) => ring.state === 'rung' && isOver(ring));
  // A standing alarm can ring for no occurrence, when iOS brings a day's time round in the west.
  const isFalse = ([id, deliveredAt]: [string, number]): boolean =>
    isByFastClock(deliveredAt, now) ||
    (deliveredAt < now.epochMs && !shown.some(({ phoneId }) => phoneId === id) && !!cadenceIn(id));
  const dismiss = [
    ...[...takenOff].map(({ phoneId }) => phoneId),
    ...[...onShow].filter(isFalse).map(([id]) => id),
  ];
  return {
    cleared,
    dismiss,
    unseen: cleared.filter((ring) => !takenOff.has(ring)),
    room: abilities.mostOnShow - onShow.size + dismiss.length,
  };
}
