// From a length of time to how often something repeats.
import type { Facts } from '@/domain/phrases/facts';
import { FREQUENCIES, FREQUENCY_UNITS } from '@/domain/repeats/rule';
import { minutesIn } from './amounts';
import type { Length } from './names';

export function paceOf(length: Length): Facts {
  const freq = FREQUENCIES.find((each) => FREQUENCY_UNITS[each] === length.unit);
  return freq ? { pace: { freq, interval: length.count } } : { everyMinutes: minutesIn(length) };
}

export const multiplied = ({ count, unit }: Length, factor: number): Length => ({
  count: count * factor,
  unit,
});
