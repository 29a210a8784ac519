import { epochMsAt } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import type { AlarmRecord } from './alarm';
import { hasRung, WIDEST_ZONE_GAP_MS } from './records';

export const isFromAnotherZone = (record: AlarmRecord, now: Moment): boolean =>
  record.zone !== now.zone && !hasRung(record);

const isFarAhead = (record: AlarmRecord, now: Moment): boolean =>
  record.fireAt > now.epochMs + WIDEST_ZONE_GAP_MS;

/**
 * Marks the alarms that have rung by now, and returns the others as they are. After travel or a
 * clock set back the time alone cannot tell: iOS moves an alarm with the local time and Android
 * does not. The phone's pending list then decides, if it is given.
 */
export function settle(
  records: AlarmRecord[],
  now: Moment,
  pendingIds: string[] | null,
): AlarmRecord[] {
  const pending = new Set(pendingIds);
  const isGone = ({ id, state }: AlarmRecord): boolean =>
    pendingIds !== null && state === 'armed' && !pending.has(id);
  // A phone that lost its alarms has not rung them, and a second ring is better than none.
  const isListWhole =
    pending.size > 0 && !records.some((record) => isGone(record) && isFarAhead(record, now));

  function hasComeDue(record: AlarmRecord): boolean {
    const isDue = record.fireAt <= now.epochMs;
    const isDueHere =
      record.zone !== now.zone && record.wallClock
        ? epochMsAt(record.wallClock, now.zone) <= now.epochMs
        : isDue;
    if (pending.has(record.id)) return isDue && isDueHere;
    return isDue || (isGone(record) && (isDueHere || isListWhole));
  }

  return records.map((record): AlarmRecord => {
    // It rang by a clock that was days fast and has been put right: the real time is still to come.
    if (hasRung(record)) return isFarAhead(record, now) ? { ...record, state: 'arming' } : record;
    if (!hasComeDue(record)) return record;
    return { ...record, state: 'rung', fireAt: Math.min(record.fireAt, now.epochMs) };
  });
}
