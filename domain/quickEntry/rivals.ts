// Parts that stand apart in a phrase and speak of the same thing.
import { isPeriodAlone } from '@/domain/phrases/dateNamed';
import { saysDay, saysRepeat, saysTime } from '@/domain/phrases/facts';
import type { Facts } from '@/domain/phrases/facts';
import { partBeside } from './chooseParts';
import type { Verdict, Verdicts } from './chooseParts';
import type { Item } from './items';

/** Parts in a row, with no word of the title between them. */
type Chain = Item[];

const FRACTION = /^(?:1\/[234]|2\/3|3\/4)$/;

function chainsOf(items: Item[], verdicts: Verdicts): Chain[] {
  const chains: Chain[] = [];
  items.forEach((item, index) => {
    if (verdicts.get(item) !== 'read') return;
    const chain = chains.at(-1);
    if (chain && chain.at(-1) === partBeside(items, index, -1)) chain.push(item);
    else chains.push([item]);
  });
  return chains;
}

const those = (chain: Chain, says: (facts: Facts) => unknown): Item[] =>
  chain.filter(({ part }) => says(part!.facts));

const has = (chain: Chain, says: (facts: Facts) => unknown): boolean =>
  those(chain, says).length > 0;

/** "A cake for Saturday", "notes from Friday" */
const isTopic = ([first]: Chain): boolean =>
  (first!.previous?.text === 'for' || first!.text.startsWith('from ')) &&
  !saysRepeat(first!.part!.facts);

/** The date in "every day revise for the exam on 5 March" is the exam's. */
const isOfPurpose = ({ previous }: Item): boolean =>
  !!previous && !previous.part && (previous.text === 'for' || isOfPurpose(previous));

const namesDate = ({ days }: Facts): boolean => !!days && !isPeriodAlone(days);

/** Gives rivals that lose to the title, and marks those that nothing decides. */
export function settleRivals(items: Item[], verdicts: Verdicts): void {
  const set = (chain: Item[], verdict: Verdict): void =>
    chain.forEach((item) => verdicts.set(item, verdict));
  let chains = chainsOf(items, verdicts);
  const repeats = chains.some((chain) => has(chain, saysRepeat));
  const main = chains.filter((chain) => !isTopic(chain));
  const [hasDay, hasTime] = [saysDay, saysTime].map((says) =>
    main.some((chain) => has(chain, says)),
  );
  for (const chain of chains.filter(isTopic)) {
    const isOutdone = repeats ? false : has(chain, saysDay) ? hasDay : hasTime;
    if (isOutdone) set(chain, 'loose');
    else if (repeats && chain[0]!.part!.facts.days) set(chain.slice(0, 1), 'loose');
  }

  chains = chainsOf(items, verdicts);
  const timed = chains.filter((chain) => has(chain, ({ clocks }) => clocks));
  if (timed.length > 1) set(those(timed.at(-1)!, saysTime), 'unsure');
  const dated = chains.filter((chain) => has(chain, namesDate));
  if (repeats) {
    // "Warfarin 1/2 daily"
    const isYearly = chains.some((chain) => has(chain, ({ pace }) => pace?.freq === 'yearly'));
    if (!isYearly)
      set(
        dated.flat().filter(({ text }) => FRACTION.test(text)),
        'unsure',
      );
    for (const chain of dated.filter((each) => !has(each, saysRepeat) && isOfPurpose(each[0]!)))
      set(
        those(chain, ({ days }) => days?.month ?? days?.date),
        'unsure',
      );
    return;
  }
  // Of two dates the later in the phrase counts, unless the earlier has the time.
  for (const chain of dated.slice(0, -1)) set(chain, has(chain, saysTime) ? 'unsure' : 'title');
}
