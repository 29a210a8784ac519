import { daysFrom, dueText, inOrder, isAhead } from './days';
import type { Due, Now } from './days';
import { fits, inPlaceOf, namedDays, slotsOn } from './rule';
import type { RuleChange } from './ruleChange';
import type { Series } from './series';

/**
 * The new rule's slots from today that have passed, or come before the edited one. It need give none
 * of them. A new day may start today though its time has passed, and a new day or time before the
 * edited one.
 */
export function earlySlots(
  { occurrences, taken }: Series,
  { edited, rule, slot }: RuleChange,
  now: Now,
) {
  const { rule: old } = edited;
  if (!rule || !old) return [];
  const start = slot ?? edited.slot;
  function isAddedTime({ day, time }: Due) {
    if (rule.times.length > old.times.length && !old.times.includes(time)) return true;
    // One that an earlier change added may not have started yet.
    if (day === start.day) return false;
    const times = occurrences.flatMap((each) =>
      each.slot.day === day && each.dose !== undefined ? each.slot.time : [],
    );
    return times.length > 0 && times.length < rule.times.length && !times.includes(time);
  }
  const namesNewDays =
    rule.freq === old.freq &&
    String(namedDays(rule)) !== String(namedDays(old)) &&
    (rule.freq === 'weekly' || namedDays(rule).length > 1);
  const doses = occurrences.flatMap((each) => (each.slot.day === edited.slot.day ? each.dose : []));
  const wasLeftOut = ({ day, time }: Due) =>
    day === start.day &&
    !doses.includes(time) &&
    taken.has(dueText({ ...edited.slot, time: inPlaceOf(time, rule.times, old.times) ?? null }));
  const isOptional = (each: Due) =>
    isAhead(each, now)
      ? isAddedTime(each) || (namesNewDays && !fits(old, each.day))
      : start.day <= now.today && !fits(old, each.day);
  return daysFrom(now.today, Math.max(now.today, start.day))
    .flatMap((day) => slotsOn(rule, day))
    .filter((each) => !isAhead(each, now) || inOrder(each, start) < 0 || wasLeftOut(each))
    .map((each) => ({ slot: each, isOptional: isOptional(each) }));
}
