// "tonight", "in the morning", "morning and evening"
import { keptIf, tableOf } from '@/domain/phrases/cursor';
import type { Cursor } from '@/domain/phrases/cursor';
import type { Clock, DayPart, Facts, Reading } from '@/domain/phrases/facts';
import { opening } from '@/domain/phrases/opening';
import { LARGEST_DOSE, seesOtherWord } from './amounts';
import { readClock } from './clocks';
import { takeLead } from './days';
import { AND, DAY_PART, DAY_PARTS, MONTH, TONIGHT } from './names';

const NOON = tableOf<DayPart>({ 'noon|midday': 'noon' });
const HALF_DAY = tableOf<DayPart>({ am: 'morning', pm: 'afternoon' });
const LED_DAY_PART = 'in the|at|on the|by|by the';

/** The "8" of "tonight 8". */
function readBareHour(cursor: Cursor): Clock | undefined {
  const read = readClock(cursor, false);
  const isAlone =
    cursor.isBetweenWords &&
    !seesOtherWord(cursor) &&
    !cursor.sees(AND) &&
    !MONTH.has(cursor.peek().text);
  return read?.form === 'bare' && read.clock.hour > LARGEST_DOSE && isAlone
    ? read.clock
    : undefined;
}

export function readDayPartList(cursor: Cursor): Facts | undefined {
  let recurs: true | undefined;
  const readOne = (): DayPart | undefined => {
    const plural = cursor.pick(DAY_PARTS);
    if (plural) recurs = true;
    return plural ?? cursor.pick(DAY_PART);
  };
  const readLater = (): DayPart | undefined =>
    cursor.past(AND, () => keptIf(cursor.pick(NOON), () => cursor.sees(AND))) ??
    cursor.after(AND, () => cursor.past(LED_DAY_PART, readOne));
  const dayParts = cursor.list(readOne, readLater);
  if (!dayParts) return undefined;
  const hour = dayParts.length === 1 ? cursor.attempt(readBareHour) : undefined;
  return { dayParts, ...(recurs && { recurs }), ...(hour && { clocks: [hour] }) };
}

/** "tonight", "this morning" */
export const readPartOfToday = opening(
  ['on|by|due|later|this', TONIGHT],
  (cursor): Reading | undefined => {
    const days = { date: cursor.context.now.date };
    takeLead(cursor, 'on|by|due|later');
    if (cursor.take(TONIGHT)) {
      const hour = cursor.attempt(readBareHour);
      return {
        facts: { days, dayParts: ['night'], ...(hour && { clocks: [hour] }) },
        standing: 'firm',
      };
    }
    const facts = cursor.after('this', readDayPartList);
    return facts && { facts: { ...facts, days }, standing: 'noun' };
  },
);

export const readDayParts = opening(
  [HALF_DAY, LED_DAY_PART, DAY_PART, DAY_PARTS],
  (cursor): Reading | undefined => {
    const half = cursor.pick(HALF_DAY);
    if (half) return { facts: { dayParts: [half] }, standing: 'follower' };
    const lead = cursor.peek().text;
    const isLed = cursor.take(LED_DAY_PART);
    const facts = readDayPartList(cursor);
    if (!facts) return undefined;
    // "Learn to drive at night" has no date.
    if (lead === 'at') return { facts, standing: 'bound' };
    if (isLed) return { facts, standing: cursor.take('of') ? 'dependent' : 'noun' };
    return {
      facts,
      standing: facts.dayParts!.length > 1 ? 'doubtful' : facts.recurs ? 'dependent' : 'follower',
    };
  },
);
