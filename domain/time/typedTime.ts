import { isLocalTime, twoDigits } from './localDate';
import type { LocalTime } from './localDate';
import type { TimeStyle } from './timeWords';

/**
 * The times that "7", "730", "7.30", "19:30" or "7pm" can mean: a number pad has no colon. In 12-hour
 * style an hour from 1 to 12 with no am or pm gives both, am first.
 */
export function readTypedTime(text: string, style: TimeStyle): LocalTime[] {
  const [, digits, minute = '00', letter] =
    /^(\d\d?)(?:[:.,]?(\d\d))?\s*(?:([ap])m?)?$/.exec(text.trim().toLowerCase()) ?? [];
  const hour = Number(digits);
  const halves = hour >= 1 && hour <= 12 ? [hour % 12, (hour % 12) + 12] : [];
  const unmarked = style === '12-hour' && halves.length > 0 ? halves : [hour];
  const hours = letter ? halves.filter((each) => each < 12 === (letter === 'a')) : unmarked;
  return hours.map((each) => `${twoDigits(each)}:${minute}`).filter(isLocalTime);
}
