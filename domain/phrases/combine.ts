import isEqual from 'fast-deep-equal';
import { Misfit, saysDay, saysRepeat, saysTime } from './facts';
import type { Days, Facts } from './facts';

function joinedDays(a: Days, b: Days, key: keyof Facts): Days {
  const fields = Object.keys(b) as (keyof Days)[];
  if (fields.some((field) => a[field] && !isEqual(a[field], b[field]))) throw new Misfit(key);
  return { ...a, ...b };
}

/** "Every Monday and every Thursday" */
function listedDays(a: Days, b: Days): Days {
  const [field, other] = [...new Set([...Object.keys(a), ...Object.keys(b)])];
  if (!other && field === 'weekdays')
    return { weekdays: [...new Set([...a.weekdays!, ...b.weekdays!])] };
  if (!other && field === 'monthDays') return { monthDays: [...a.monthDays!, ...b.monthDays!] };
  return joinedDays(a, b, 'eachDays');
}

/** The facts of a phrase's parts as one. Two that say different things about one matter are a `Misfit`. */
export function combine(parts: Facts[]): Facts {
  const all: Facts = {};
  // "Every day 8am, Sundays 10am" is two schedules, which no list of times can hold.
  let hasDaysAfterTime = false;
  for (const facts of parts) {
    const { days, eachDays, clocks, dayParts, reminders, ...single } = facts;
    for (const key of Object.keys(single) as (keyof typeof single)[]) {
      if (all[key] !== undefined && !isEqual(all[key], single[key])) throw new Misfit(key);
    }
    const isSamePace = facts.pace && all.pace;
    hasDaysAfterTime ||= saysTime(all) && (saysDay(facts) || (saysRepeat(facts) && !isSamePace));
    const isSecondTime = (clocks && all.clocks) ?? (dayParts && all.dayParts);
    // A list of times is one part, unless parts of the day divide it: "morning at 8 and night at 9".
    const isAside = !!clocks && !all.dayParts;
    if (isSecondTime && (hasDaysAfterTime || isAside || all.lastClock || facts.lastClock))
      throw new Misfit(clocks ? 'clocks' : 'dayParts');
    if (eachDays && all.eachDays && (saysTime(all) || facts.pace || all.pace))
      throw new Misfit('eachDays');

    Object.assign(all, single);
    if (days) all.days = joinedDays(all.days ?? {}, days, 'days');
    if (eachDays) all.eachDays = all.eachDays ? listedDays(all.eachDays, eachDays) : eachDays;
    if (clocks) all.clocks = [...(all.clocks ?? []), ...clocks];
    if (dayParts) all.dayParts = [...(all.dayParts ?? []), ...dayParts];
    if (reminders) all.reminders = [...(all.reminders ?? []), ...reminders];
  }
  return all;
}
