// Parts that would set a repeat's days, start or time, and as likely mean something else.
import { saysRepeat, saysTime } from '@/domain/phrases/facts';
import { wordSet } from '@/domain/phrases/wordClasses';
import { WORKDAYS } from '@/domain/repeats/monthDays';
import type { Frequency } from '@/domain/repeats/rule';
import { follows, has, those } from './chains';
import type { Chain } from './chains';
import { isContentWord } from './items';
import type { Item } from './items';

const FRACTION = /^(?:1\/[1-4]|2\/3|3\/4)$/;
/** "2 weeks from Monday" and "this weekend" may be how long it lasts. */
const MAY_BE_SPAN = /^(?!on |in ).*(?:days?|weeks?|months?) from |weekend$/;
const PURPOSE = wordSet('for and');

interface Repeat {
  parts: Item[];
  freq: Frequency | undefined;
  isDaily: boolean;
}

function isUnsureTime(item: Item, { parts, freq }: Repeat): boolean {
  const { text, previous, part } = item;
  // "Netflix 10.45 monthly"
  if (/^[\d.]+$/.test(text) && (freq === 'monthly' || freq === 'yearly')) return true;
  // "Every morning until Friday night"
  if (previous?.part?.facts.until)
    return those(parts, saysTime).length > 1 || (!part!.facts.clocks && isContentWord(item));
  // "Inhaler daily am and pm"
  return text === 'pm';
}

/** "5mg daily, 3mg on Sundays", "for weekdays every Sunday" */
function isSecondRule(item: Item, chain: Chain, { parts }: Repeat): boolean {
  const { weekdays } = item.part!.facts.eachDays!;
  const earlier = those(
    parts.slice(0, parts.indexOf(item)),
    ({ eachDays, pace }) => eachDays ?? pace?.freq === 'daily',
  ).at(-1);
  if (!earlier || !weekdays) return false;
  if (earlier.part!.facts.eachDays) return !chain.includes(earlier) || !!item.previous?.part;
  return weekdays.length < WORKDAYS.length && (!chain.includes(earlier) || !item.previous);
}

function isUnsureStart({ text, part }: Item, chain: Chain, { freq, isDaily }: Repeat): boolean {
  const { month, date, period } = part!.facts.days!;
  if (freq === 'yearly') return false;
  // "Warfarin 1/2 daily", "buy Sun daily"
  if (FRACTION.test(text) || (isDaily && /^(?:\d+\/\d+|sun)$/.test(text))) return true;
  // "Every day revise for the exam on 5 March"
  const isOwn = !isDaily && !(month ?? date ?? period);
  return (
    MAY_BE_SPAN.test(text) || (!isOwn && !has(chain, saysRepeat) && follows(chain[0]!, PURPOSE))
  );
}

export function unsureBesideRepeat(chains: Chain[]): Item[] {
  const parts = chains.flat();
  const freq = those(parts, ({ pace }) => pace)[0]?.part!.facts.pace!.freq;
  const isDaily = (freq ?? 'daily') === 'daily' && !has(parts, ({ eachDays }) => eachDays);
  const repeat = { parts, freq, isDaily };
  const isUnsure = (item: Item, chain: Chain): unknown => {
    const { days, eachDays, clocks, dayParts } = item.part!.facts;
    return (
      ((clocks ?? dayParts) && isUnsureTime(item, repeat)) ||
      (eachDays && isSecondRule(item, chain, repeat)) ||
      (days && isUnsureStart(item, chain, repeat))
    );
  };
  return chains.flatMap((chain) => chain.filter((item) => isUnsure(item, chain)));
}
