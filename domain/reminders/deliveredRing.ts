import { HOUR_MS, MINUTE_MS } from '@/domain/time/localDate';
import { offsetAt } from '@/domain/time/moment';
import { firstRingFrom, periodsOn, ringMinute } from './cadence';
import type { Cadence } from './cadence';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const PUNCTUAL_MS = 10_000;
/** One that seems later than this came in another zone. */
const LATEST_MS = 12 * HOUR_MS;
/** In a clock change, a phone can ring this much before the local time. */
const EARLIEST_MINUTES = 60;
/** The 24 hours of zones that end here, at the Chatham Islands, start at Hawaii. */
const EASTMOST_MINUTES = 13 * 60 + 45;

const lastRingBy = (cadence: Cadence, minute: number): Cadence =>
  periodsOn(firstRingFrom(cadence, Math.floor(minute) + 1), -1);

/**
 * Which of a standing alarm's rings a notification is. One that follows the clock may have come in a
 * zone that the app never saw, so it is read as late here only if nothing speaks of travel.
 */
export function ringDeliveredAt(
  cadence: Cadence,
  deliveredAt: number,
  zones: { armedIn: string; here: string },
): Cadence {
  const readings = [cadence.zone ?? zones.here, zones.here].map((zone) => {
    const localMs = deliveredAt + offsetAt(zone, deliveredAt);
    const ring = lastRingBy(cadence, localMs / MINUTE_MS + EARLIEST_MINUTES);
    return { ring, errorMs: Math.abs(localMs - ringMinute(ring) * MINUTE_MS) };
  });
  const { ring, errorMs } = readings.sort((a, b) => a.errorMs - b.errorMs)[0]!;
  if (cadence.zone || errorMs < PUNCTUAL_MS) return ring;
  const wasPunctualElsewhere = (errorMs + PUNCTUAL_MS) % QUARTER_HOUR_MS < 2 * PUNCTUAL_MS;
  const hasTravelled = zones.armedIn !== zones.here || wasPunctualElsewhere || errorMs > LATEST_MS;
  return hasTravelled ? lastRingBy(cadence, deliveredAt / MINUTE_MS + EASTMOST_MINUTES) : ring;
}
