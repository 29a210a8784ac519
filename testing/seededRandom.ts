import { createHash } from 'node:crypto';

/** The same seed always gives the same draws. */
export function seededRandom(seed: number | string) {
  let block = Buffer.alloc(0);
  let position = 0;
  let blocks = 0;
  const fraction = () => {
    if (position >= block.length) {
      block = createHash('shake128', { outputLength: 4096 }).update(`${seed}/${blocks++}`).digest();
      position = 0;
    }
    position += 4;
    return block.readUInt32LE(position - 4) / 2 ** 32;
  };
  /** From `least` to `most`, both included. */
  const between = (least: number, most: number) =>
    least + Math.floor(fraction() * (most - least + 1));
  return {
    fraction,
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)],
  };
}
