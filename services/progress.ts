import type { Progress } from '@/domain/steps';
import type { Ports } from './core';

/** With one more step after it, the thread is still held for well under 100 ms. */
const TURN_MS = 25;

/** Is told how much is done, from 0 to 1. Throwing from it cancels the work and changes nothing. */
export type OnProgress = (fraction: number) => void;

/** Gives a function that adds to the amount done. */
export function countTowards<Result>(
  total: number,
  report: (fraction: number) => Result,
): (amount: number) => Result {
  let done = 0;
  return (amount) => {
    done += amount;
    return report(total > 0 ? Math.min(done / total, 1) : 0);
  };
}

/** Reports to `onProgress`, and lets the screen have the thread whenever the work has had a turn. */
export function paced({ nextTurn }: Pick<Ports, 'nextTurn'>, onProgress?: OnProgress): Progress {
  let done = 0;
  let since = performance.now();
  return (fraction) => {
    const isTurnOver = performance.now() - since >= TURN_MS;
    if (fraction !== undefined || isTurnOver) onProgress?.((done = fraction ?? done));
    return isTurnOver ? nextTurn().then(() => void (since = performance.now())) : undefined;
  };
}
