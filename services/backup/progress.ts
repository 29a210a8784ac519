/** Is told how much is done, from 0 to 1. Throwing from it cancels the work and changes nothing. */
export type OnProgress = (fraction: number) => void;

/** Gives a function that adds to the amount done. */
export function countTowards(total: number, onProgress: OnProgress): (amount: number) => void {
  let done = 0;
  return (amount) => {
    done += amount;
    onProgress(total > 0 ? Math.min(done / total, 1) : 0);
  };
}
