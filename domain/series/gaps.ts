// A series lacks some slots of its rule: before its first, and where a change or the Bin left them out.
// A change of rule must not fill those in.
import { fallsOn } from '@/domain/repeats/dates';
import { pairTimes } from '@/domain/repeats/matching';
import { addDays } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import type { RuleChange } from './carry';
import { slotAcrossMidnight } from './midnight';
import type { Turn } from './overlap';
import { reachBetween } from './pairing';
import { gives, hasSlotOn, phaseAt, ruleAhead, slotAfter, slotsIn } from './phases';
import { dateOf, earlier, slotAt, timeOf } from './slot';
import type { Slot } from './slot';

/** Each slot of a gap is cut out by itself, so a mistyped year must not count in full. */
const LONGEST_KEPT_GAP_PERIODS = 366;

/** The new rule's slots that stand for ones which the series lacked. */
export function slotsInGaps(
  { before, after, renamed }: RuleChange,
  turn: Turn,
  now: Moment,
): Slot[] {
  const running = ruleAhead(before, turn.pivot, now);
  if (!running || slotAcrossMidnight(turn.pivot, running, turn.repeat) === turn.slot) return [];
  const formerTimes = pairTimes(turn.repeat.times, running.times);

  function wasLacking(slot: Slot): boolean {
    if (!hasSlotOn(before, dateOf(slot))) return true;
    const time = formerTimes.get(timeOf(slot) ?? '');
    const was = slotAt(dateOf(slot), time);
    const isOfRule = !!time && !!phaseAt(before, was)?.repeat?.times.includes(time);
    return isOfRule && !gives(before, was) && !gives(before, slot) && !!slotAfter(before, was);
  }

  const taken = new Set(renamed.values());
  // A series that is brought forward runs on the days that it gains.
  const isGained = (date: string): boolean =>
    date > dateOf(turn.slot) && date <= dateOf(turn.pivot);
  const limit = addDays(now.date, LONGEST_KEPT_GAP_PERIODS * reachBetween(running, turn.repeat));
  return slotsIn(after, now.date, earlier(dateOf(before.at(-1)!.from), limit)).filter((slot) => {
    const date = dateOf(slot);
    return !taken.has(slot) && !isGained(date) && fallsOn(running, date) && wasLacking(slot);
  });
}
