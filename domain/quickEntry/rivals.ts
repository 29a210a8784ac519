// Parts that count each by itself, and may not beside the others.
import { isPeriodAlone } from '@/domain/phrases/dateNamed';
import { saysDay, saysRepeat, saysTime } from '@/domain/phrases/facts';
import type { Facts } from '@/domain/phrases/facts';
import { wordSet } from '@/domain/phrases/wordClasses';
import { WORKDAYS } from '@/domain/repeats/monthDays';
import { partBeside } from './chooseParts';
import type { Verdict, Verdicts } from './chooseParts';
import { isContentWord } from './items';
import type { Item } from './items';
import { TOPICS } from './qualifierWords';

/** Parts in a row, with no word of the title between them. */
type Chain = Item[];
type Test = (facts: Facts) => unknown;

const FRACTION = /^(?:1\/[1-4]|2\/3|3\/4)$/;
/** Beside a repeat, "2 weeks from Monday" and "this weekend" may be how long it lasts. */
const MAY_BE_SPAN = /^(?!on |in ).*(?:days?|weeks?|months?) from |weekend$/;
const PURPOSE = wordSet('for and');
const OTHER_CLAUSE = wordSet('that is are was closes opens expires');
const SPOKEN_OF = new Set([...TOPICS, ...OTHER_CLAUSE]);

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

const those = (chain: Chain, says: Test): Item[] => chain.filter(({ part }) => says(part!.facts));

const has = (chain: Chain, says: Test): boolean => chain.some(({ part }) => says(part!.facts));

const namesDate: Test = ({ days }) => days && !isPeriodAlone(days);

/** Whether one of `words` is in the clause that leads up to the item. */
const follows = ({ previous }: Item, words: Set<string>): boolean =>
  !!previous && !previous.part && (words.has(previous.text) || follows(previous, words));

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

/** What would set a repeat's start or time, and as likely means something else. */
function unsureBesideRepeat(chains: Chain[]): Item[] {
  const all = chains.flat();
  const freq = those(all, ({ pace }) => pace)[0]?.part!.facts.pace!.freq;
  const isDaily = (freq ?? 'daily') === 'daily' && !has(all, ({ eachDays }) => eachDays);
  const timed = those(all, saysTime);
  // "5mg daily, 3mg on Sundays", "for weekdays every Sunday"
  const isSecondRule = (item: Item, chain: Chain): boolean => {
    const earlier = those(
      all.slice(0, all.indexOf(item)),
      (facts) => facts.eachDays ?? (facts.pace?.freq === 'daily' || undefined),
    ).at(-1);
    const weekdays = item.part!.facts.eachDays!.weekdays;
    if (!earlier || !weekdays) return false;
    if (earlier.part!.facts.eachDays) return !chain.includes(earlier) || !!item.previous?.part;
    return weekdays.length < WORKDAYS.length && (!chain.includes(earlier) || !item.previous);
  };
  const isUnsure = (item: Item, chain: Chain): boolean => {
    const { text, previous, part } = item;
    const { days, eachDays, clocks, dayParts } = part!.facts;
    // "Netflix 10.45 monthly"
    if (clocks && /^[\d.]+$/.test(text) && (freq === 'monthly' || freq === 'yearly')) return true;
    // "Every morning until Friday night"
    if ((clocks ?? dayParts) && previous?.part?.facts.until)
      return timed.length > 1 || (!clocks && isContentWord(item));
    // "Inhaler daily am and pm"
    if (text === 'pm') return true;
    if (eachDays && isSecondRule(item, chain)) return true;
    if (!days || freq === 'yearly') return false;
    // "Warfarin 1/2 daily", "buy Sun daily"
    if (
      FRACTION.test(text) ||
      (isDaily && /^(?:\d+\/\d+|sun)$/.test(text)) ||
      MAY_BE_SPAN.test(text)
    )
      return true;
    // "Every day revise for the exam on 5 March"
    const isOwn = !isDaily && !days.month && !days.date && !days.period;
    return !isOwn && !has(chain, saysRepeat) && follows(chain[0]!, PURPOSE);
  };
  return chains.flatMap((chain) => chain.filter((item) => isUnsure(item, chain)));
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
  const chains = (): Chain[] => chainsOf(items, verdicts);
  const set = (some: Item[], verdict: Verdict): void =>
    some.forEach((item) => verdicts.set(item, verdict));
  const repeats = has(chains().flat(), saysRepeat);
  if (asked.length > 0 && !repeats) {
    const isOutdone = (chain: Chain): boolean =>
      isTopic(chain) || (has(asked, saysDay) && has(chain, namesDate));
    set(
      chains()
        .filter((chain) => !asked.includes(chain[0]!) && isOutdone(chain))
        .flat(),
      'title',
    );
  }
  set(outdoneTopics(chains()), 'loose');

  const dated = chains().filter((chain) => has(chain, namesDate));
  if (repeats) set(unsureBesideRepeat(chains()), 'unsure');
  else if (dated.length > 1) set(...settleDates(dated));

  const left = chains();
  const timed = left.filter((chain) => has(chain, ({ clocks }) => clocks));
  if (timed.length > 1) set(those(timed.at(-1)!, saysTime), 'unsure');
  const isAside = (chain: Chain): boolean =>
    !has(chain, saysRepeat) && isInOtherClause(chain, items);
  set(left.slice(1).filter(isAside).flat(), 'unsure');
}
