import { isLocalTime } from './localDate';
import type { LocalTime } from './localDate';

/** Reads "7", "730", "7.30" or "19:30": a number pad has no colon. */
export function readTypedTime(text: string): LocalTime | null {
  const [, hour, minute = '00'] = /^(\d\d?)(?:[:.,]?(\d\d))?$/.exec(text.trim()) ?? [];
  const time = `${hour?.padStart(2, '0')}:${minute}`;
  return isLocalTime(time) ? time : null;
}
