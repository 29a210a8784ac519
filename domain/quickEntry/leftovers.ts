// All of the schedule or none: finds the words left in a title that could change what was read.
import { isPeriodAlone } from '@/domain/phrases/dateNamed';
import { saysDay, saysRepeat, saysTime } from '@/domain/phrases/facts';
import type { Facts } from '@/domain/phrases/facts';
import { LABELS, wordSet } from '@/domain/phrases/wordClasses';
import type { Verdicts } from './chooseParts';
import { isContentWord } from './items';
import type { Item, Span } from './items';
import { isCalendarWord, partDoubts, wordDoubts } from './looseWords';
import type { Doubt } from './looseWords';
import { LEADING_QUALIFIERS, PERIOD_QUALIFIERS } from './qualifierWords';
import { isQualifyingTail, opensWithQualifier } from './tails';

const TAKES_A_NUMBER = wordSet('for take of x');
/** Up to this, "2 tonight" is a dose. */
const LARGEST_DOSE = 4;

/** The stretches of the title, which the schedule's parts divide. */
function runsOf(items: Item[], isRead: (item: Item) => boolean): Item[][] {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (isRead(item)) runs.push([]);
    else runs.at(-1)!.push(item);
  }
  return runs;
}

function doubtsThatMatter(facts: Facts): Set<Doubt> {
  const repeats = saysRepeat(facts);
  const isDaily = repeats && (facts.pace?.freq ?? 'daily') === 'daily';
  const doubts = {
    any: true,
    repeat: repeats,
    day: !saysDay(facts) && !isDaily,
    time: !saysTime(facts),
  };
  return new Set((Object.keys(doubts) as Doubt[]).filter((doubt) => doubts[doubt]));
}

/** "Not Friday", "most Mondays", "mid March", "dinner 7 tonight" */
function qualifiesNext({ text, previous, next }: Item): boolean {
  const facts = next?.part?.facts;
  if (!facts) return false;
  if (LEADING_QUALIFIERS.has(text)) return !(text === 'after' && previous?.text === 'look');
  if (PERIOD_QUALIFIERS.has(text)) return !!facts.days && isPeriodAlone(facts.days);
  if (text === 'of') return !!previous && isCalendarWord(previous.text);
  if (LABELS.has(previous?.text ?? '') || TAKES_A_NUMBER.has(previous?.text ?? '')) return false;
  const mayBeHour = /^\d\d?$/.test(text) && Number(text) > LARGEST_DOSE && Number(text) <= 12;
  return mayBeHour && !!facts.dayParts;
}

const spanOf = (items: Item[]): Span => ({ start: items[0]!.start, end: items.at(-1)!.end });

/** `facts` is what was read, and `read` the items that say it. */
export function unreadIn(items: Item[], read: Set<Item>, verdicts: Verdicts, facts: Facts): Span[] {
  const matter = doubtsThatMatter(facts);
  const raisesDoubt = (item: Item): boolean => {
    const verdict = verdicts.get(item);
    if (verdict === 'title' || verdict === 'unsure') return verdict === 'unsure';
    const describes =
      !!item.next &&
      isContentWord(item.next) &&
      !read.has(item.next) &&
      !isCalendarWord(item.next.text);
    return (item.part ? partDoubts(item) : wordDoubts(item, describes)).some((doubt) =>
      matter.has(doubt),
    );
  };

  const runs = runsOf(items, (item) => read.has(item));
  let hasTitleBegun = false;
  return runs.flatMap((run, index) => {
    const last = run.at(-1);
    if (!last) return [];
    const isEnclosed = index < runs.length - 1;
    const isQualifier = hasTitleBegun
      ? isQualifyingTail(run, saysRepeat(facts), isEnclosed)
      : index > 0 && opensWithQualifier(run);
    hasTitleBegun = true;
    if (isQualifier) return spanOf(run);
    const from = run.findIndex(raisesDoubt);
    if (from >= 0) return spanOf(run.slice(from));
    return isEnclosed && qualifiesNext(last) ? spanOf([last]) : [];
  });
}
