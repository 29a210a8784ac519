// All of the schedule or none: finds the words left in a title that could change what was read.
import { isNumber, LARGEST_DOSE } from '@/domain/phrases/grammar/amounts';
import { isPeriodAlone } from '@/domain/phrases/dateNamed';
import { saysDay, saysRepeat, saysTime } from '@/domain/phrases/facts';
import type { Facts } from '@/domain/phrases/facts';
import { FUNCTION_WORDS, LABELS } from '@/domain/phrases/wordClasses';
import { LAST_DAY_OF_MONTH } from '@/domain/repeats/monthDays';
import { isCalendarWord } from './calendarWords';
import type { Verdicts } from './chooseParts';
import type { Doubt } from './doubt';
import { isContentWord, isPrecededBy } from './items';
import type { Item, Span } from './items';
import { partDoubts } from './partDoubts';
import {
  LEADING_QUALIFIERS,
  PERIOD_QUALIFIERS,
  PLACES,
  REPEAT_QUALIFIERS,
  SORTS_OF_DAY,
} from './qualifierWords';
import { isQualifyingTail, opensWithPreposition, opensWithQualifier } from './tails';
import { wordDoubts } from './wordDoubts';

/** The stretches of the title, which the schedule's parts divide. */
function runsOf(items: Item[], read: Set<Item>): Item[][] {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (read.has(item)) runs.push([]);
    else runs.at(-1)!.push(item);
  }
  return runs;
}

function doubtsThatMatter(facts: Facts): Record<Doubt, boolean> {
  const repeat = saysRepeat(facts);
  const isDaily = repeat && (facts.pace?.freq ?? 'daily') === 'daily';
  const hasDay = repeat ? isDaily || !!(facts.days ?? facts.eachDays) : saysDay(facts);
  return { any: true, repeat, day: !hasDay, time: !saysTime(facts) };
}

/** "Dinner 7 tonight", "3 nights", "rent 15 each month" */
function numberQualifies(item: Item, part: Item, all: Facts): boolean {
  const { facts } = part.part!;
  const number = Number(item.text);
  if (LABELS.has(item.previous?.text ?? '')) return false;
  if (isContentWord(part) && (facts.eachDays ?? facts.recurs)) return true;
  if (isPrecededBy(item, 'for take of x')) return false;
  if (facts.dayParts) return number > LARGEST_DOSE && number <= 12;
  return facts.pace?.freq === 'monthly' && !saysDay(all) && number <= LAST_DAY_OF_MONTH;
}

/** "Not Friday", "most Mondays", "mid March", "up to twice a day" */
function qualifiesNext(item: Item, all: Facts): boolean {
  const { text, previous, next } = item;
  const facts = next?.part?.facts;
  if (!facts) return false;
  if (LEADING_QUALIFIERS.has(text)) return !(text === 'after' && isPrecededBy(item, 'look'));
  if (REPEAT_QUALIFIERS.has(text) && saysRepeat(facts)) return item.typed !== 'Max';
  // "School nights", "bank holiday Mondays"
  if (SORTS_OF_DAY.has(text) && (facts.recurs ?? facts.eachDays) && isContentWord(next))
    return !!facts.recurs || !PLACES.has(text);
  if (PERIOD_QUALIFIERS.has(text)) return !!facts.days && isPeriodAlone(facts.days);
  // "Quarter to midnight"
  if (text === 'to')
    return !!facts.clocks && (isPrecededBy(item, 'quarter') || isNumber(previous?.text ?? ''));
  if (text === 'of') return !!previous && isCalendarWord(previous.text);
  return isNumber(text) && numberQualifies(item, next, all);
}

/** A small word at the end takes in what it leads: "except in August". */
function spanOf(items: Item[]): Span {
  const last = items.at(-1)!;
  const led = FUNCTION_WORDS.has(last.text) ? last.next : undefined;
  return { start: items[0]!.start, end: (led ?? last).end };
}

/** `facts` is what was read, and `read` the items that say it. */
export function unreadIn(items: Item[], read: Set<Item>, verdicts: Verdicts, facts: Facts): Span[] {
  const matters = doubtsThatMatter(facts);
  const raisesDoubt = (item: Item): boolean => {
    const { part, next } = item;
    const verdict = verdicts.get(item);
    if (verdict === 'title' || verdict === 'unsure') return verdict === 'unsure';
    const describes =
      !!next && isContentWord(next) && !read.has(next) && !isCalendarWord(next.text);
    return (part ? partDoubts(item, describes) : wordDoubts(item, describes)).some(
      (doubt) => matters[doubt],
    );
  };

  const runs = runsOf(items, read);
  const head = runs.find((run) => run.length > 0);
  return runs.flatMap((run, index) => {
    const last = run.at(-1);
    if (!last) return [];
    const isEnclosed = index < runs.length - 1;
    // No title starts with "in" or "over".
    const isTail = run !== head || (matters.repeat && opensWithPreposition(run));
    if (
      isTail
        ? isQualifyingTail(run, matters.repeat || matters.day, isEnclosed)
        : index > 0 && opensWithQualifier(run)
    )
      return spanOf(run);
    const from = run.findIndex(raisesDoubt);
    if (from >= 0) return spanOf(run.slice(from));
    return isEnclosed && qualifiesNext(last, facts) ? spanOf([last]) : [];
  });
}
