import type { Facts } from '@/domain/phrases/facts';
import { partBeside } from './chooseParts';
import type { Verdicts } from './chooseParts';
import type { Item } from './items';

/** Parts in a row, with no word of the title between them. */
export type Chain = Item[];
export type Test = (facts: Facts) => unknown;

export function chainsOf(items: Item[], verdicts: Verdicts): Chain[] {
  const chains: Chain[] = [];
  items.forEach((item, index) => {
    if (verdicts.get(item) !== 'read') return;
    const chain = chains.at(-1);
    if (chain && chain.at(-1) === partBeside(items, index, -1)) chain.push(item);
    else chains.push([item]);
  });
  return chains;
}

export const those = (chain: Chain, says: Test): Item[] =>
  chain.filter(({ part }) => says(part!.facts));

export const has = (chain: Chain, says: Test): boolean =>
  chain.some(({ part }) => says(part!.facts));

/** Whether one of `words` is in the clause that leads up to the item. */
export const follows = ({ previous }: Item, words: Set<string>): boolean =>
  !!previous && !previous.part && (words.has(previous.text) || follows(previous, words));
