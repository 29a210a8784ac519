// Parts that count each by itself, and may not beside the others.
import { isPeriodAlone } from '@/domain/phrases/dateNamed';
import { saysDay, saysRepeat, saysTime } from '@/domain/phrases/facts';
import { wordSet } from '@/domain/phrases/wordClasses';
import { unsureBesideRepeat } from './besideRepeat';
import { chainsOf, follows, has, those } from './chains';
import type { Chain, Test } from './chains';
import type { Verdict, Verdicts } from './chooseParts';
import type { Item } from './items';
import { TOPICS } from './qualifierWords';

const OTHER_CLAUSE = wordSet('that is are was closes opens expires');
const SPOKEN_OF = new Set([...TOPICS, ...OTHER_CLAUSE]);

const namesDate: Test = ({ days }) => days && !isPeriodAlone(days);

/** "A cake for Saturday", "notes from Friday" */
const isTopic = ([first]: Chain): boolean =>
  (first!.previous?.text === 'for' || first!.text.startsWith('from ')) &&
  !saysRepeat(first!.part!.facts);

/** What a task is for gives way to when it is to be done. */
function outdoneTopics(chains: Chain[]): Item[] {
  const repeats = chains.some((chain) => has(chain, saysRepeat));
  const main = chains.filter((chain) => !isTopic(chain)).flat();
  return chains.filter(isTopic).flatMap((chain) => {
    const [first, ...rest] = chain;
    if (first!.part!.facts.days && (repeats || has(rest, ({ days }) => days?.date))) return first!;
    return !repeats && has(main, has(chain, saysDay) ? saysDay : saysTime) ? chain : [];
  });
}

/** "Remind me Friday about the party on Saturday" */
function outdoneByRequest(chains: Chain[], asked: Item[]): Item[] {
  const isOutdone = (chain: Chain): boolean =>
    isTopic(chain) || (has(asked, saysDay) && has(chain, namesDate));
  return chains.filter((chain) => !asked.includes(chain[0]!) && isOutdone(chain)).flat();
}

/** Of two dates the later in the phrase counts, unless the earlier has the time. */
function settleDates(dated: Chain[]): [Item[], Verdict] {
  const earlier = dated.slice(0, -1).flat();
  const [later] = dated.at(-1)!;
  // "Tomorrow take tablets 1/2"
  const isAside = later!.part!.standing === 'doubtful' || follows(later!, SPOKEN_OF);
  return [earlier, has(earlier, saysTime) || isAside ? 'unsure' : 'title'];
}

/** "Every day take pill, review in 2 weeks", "tomorrow tell Sam the party is at 7pm" */
function isInOtherClause([first]: Chain, items: Item[]): boolean {
  let opener = first!;
  while (opener.previous && !opener.previous.part) opener = opener.previous;
  const before = items[items.indexOf(opener) - 1];
  const followsWords = opener !== first && !!before && !before.part && !opener.previous;
  return followsWords || follows(first!, OTHER_CLAUSE);
}

/** Gives rivals that lose to the title, and marks those that nothing decides. `asked` follows "remind me". */
export function settleRivals(items: Item[], verdicts: Verdicts, asked: Item[]): void {
  let chains = chainsOf(items, verdicts);
  function set(some: Item[], verdict: Verdict): void {
    some.forEach((item) => verdicts.set(item, verdict));
    if (some.length > 0) chains = chainsOf(items, verdicts);
  }
  const repeats = has(chains.flat(), saysRepeat);
  if (asked.length > 0 && !repeats) set(outdoneByRequest(chains, asked), 'title');
  set(outdoneTopics(chains), 'loose');

  const dated = chains.filter((chain) => has(chain, namesDate));
  if (repeats) set(unsureBesideRepeat(chains), 'unsure');
  else if (dated.length > 1) set(...settleDates(dated));

  const timed = chains.filter((chain) => has(chain, ({ clocks }) => clocks));
  if (timed.length > 1) set(those(timed.at(-1)!, saysTime), 'unsure');
  const isAside = (chain: Chain): boolean =>
    !has(chain, saysRepeat) && isInOtherClause(chain, items);
  set(chains.slice(1).filter(isAside).flat(), 'unsure');
}
