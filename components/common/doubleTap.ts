import type { GestureResponderEvent } from 'react-native';

const LONGEST_GAP_MS = 400;
const WIDEST_GAP = 24;

interface Tap {
  x: number;
  y: number;
  at: number;
}

let spent: Tap | undefined;

/** Timed by the event, since what the first tap starts may keep the second one waiting. */
function tapOf(event?: GestureResponderEvent): Tap {
  const {
    pageX = NaN,
    pageY = NaN,
    timestamp = event?.timeStamp ?? NaN,
  } = event?.nativeEvent ?? {};
  return { x: pageX, y: pageY, at: timestamp };
}

/** Makes nothing of a second tap on this spot, whatever has come to lie there. */
export function spendSecondTap(event?: GestureResponderEvent): void {
  spent = tapOf(event);
}

/** A tap anywhere else ends the double tap. */
export function isSpentTap(event?: GestureResponderEvent): boolean {
  if (!spent) return false;
  const { x, y, at } = tapOf(event);
  const isSecond =
    Math.abs(at - spent.at) < LONGEST_GAP_MS && Math.hypot(x - spent.x, y - spent.y) < WIDEST_GAP;
  if (!isSecond) spent = undefined;
  return isSecond;
}
