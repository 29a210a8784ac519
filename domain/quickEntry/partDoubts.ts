import { isPeriodAlone } from '@/domain/phrases/dateNamed';
import { isOrdinal, saysDay, saysRepeat, saysTime } from '@/domain/phrases/facts';
import { FUNCTION_WORDS, TASK_VERBS } from '@/domain/phrases/wordClasses';
import { isGoverned } from './calendarWords';
import type { Doubt } from './doubt';
import { isPrecededBy } from './items';
import type { Item } from './items';
import { ARTICLES } from './qualifierWords';

/** Up to this, an ordinal more often counts a thing than a day: "2nd dose". */
const USUAL_NTH = 3;

/** What a part that stays in the title says about the schedule that was read without it. */
export function partDoubts(item: Item, describes: boolean): Doubt[] {
  const { facts, standing } = item.part!;
  const isLed = FUNCTION_WORDS.has(item.firstWord) && !item.text.startsWith('the ');
  const isAdjective = !isLed && describes;
  // The preview offers it instead. In "gym daily rest Sundays" it was the repeat.
  if (standing === 'adverb')
    return facts.pace?.freq === 'daily' &&
      item.previous &&
      !TASK_VERBS.has(item.previous.text) &&
      !ARTICLES.has(item.previous.text)
      ? ['repeat']
      : [];
  // "Send the figures to April"
  if (facts.until && standing === 'follower' && isPeriodAlone(facts.until.days)) return [];
  // "Posters x 10"
  if ((facts.course ?? facts.isUnclear) && standing === 'follower')
    return isAdjective && !item.text.endsWith('times') ? [] : ['repeat'];
  if (facts.isUnclear ?? facts.course ?? saysRepeat(facts))
    return isAdjective && !facts.eachDays ? [] : ['any'];
  if (isOrdinal(facts)) {
    const [day, other] = facts.days!.monthDays!;
    if (isAdjective && !other) return day!.nth <= USUAL_NTH ? [] : ['day'];
  }
  if (saysDay(facts)) return facts.start || isOrdinal(facts) ? ['repeat', 'day'] : ['day'];
  if (!saysTime(facts)) return ['any'];
  if (/^[ap]m$/.test(item.text)) return isAdjective || isPrecededBy(item, 'i') ? [] : ['time'];
  if (facts.dayParts) return isLed || (isGoverned(item) && !describes) ? ['time'] : [];
  if (standing === 'noun' || isAdjective) return [];
  return standing === 'firm' ? ['time'] : ['any'];
}
