// Zone arithmetic that shares nothing with the app's, so that a fault there cannot hide itself.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const formats = new Map<string, Intl.DateTimeFormat>();
const offsets = new Map<string, Map<number, number>>();

function askIntl(zone: string, epochMs: number) {
  if (!formats.has(zone)) {
    formats.set(
      zone,
      new Intl.DateTimeFormat('en', { timeZone: zone, timeZoneName: 'longOffset' }),
    );
  }
  const [, sign, hours = 0, minutes = 0] = /GMT(?:(.)(\d\d):(\d\d))?/.exec(
    formats.get(zone)!.format(epochMs),
  )!;
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
}

/** Clocks change on the half hour at the finest, so one answer serves for thirty minutes. */
function offsetAt(zone: string, epochMs: number) {
  const halfHour = Math.floor(epochMs / (HOUR / 2));
  if (!offsets.has(zone)) offsets.set(zone, new Map());
  const known = offsets.get(zone)!;
  if (!known.has(halfHour)) known.set(halfHour, askIntl(zone, epochMs));
  return known.get(halfHour)!;
}

/** What the local clock shows, written as if it were UTC. */
export const wallOf = (epochMs: number, zone: string) => epochMs + offsetAt(zone, epochMs);

/** Days since 1970 on the local calendar. */
export const localDay = (epochMs: number, zone: string) => Math.floor(wallOf(epochMs, zone) / DAY);

/** When the local clock first shows `wall`, or would have but for a gap. */
export function instantOf(wall: number, zone: string) {
  const readings = [wall - DAY, wall + DAY].map((near) => wall - offsetAt(zone, near));
  return readings.find((epochMs) => wallOf(epochMs, zone) === wall) ?? readings[0]!;
}
