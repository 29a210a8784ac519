// Which occurrences a change of rule is made from.
import { isAhead } from '../model/days';
import type { Now } from '../model/days';
import { haveOneRhythm, shareAPeriod } from '../model/rule';
import type { Rule } from '../model/rule';
import { nextAfter } from '../model/series';
import type { Occurrence, Series } from '../model/series';
import type { Suits } from './acting';

/** Which rule the editor states for one that a change left behind is open. */
export const isRunning = ({ rule, standing }: Occurrence, series: Series) =>
  !!rule && !!series.rule && standing === 'given';

/** Which is which is open too in a week or month where an earlier change of days began. */
export const isInSettledPeriod = ({ slot: { day } }: Occurrence, series: Series) =>
  series.occurrences.every(
    ({ rule, slot }) =>
      !rule ||
      rule === series.rule ||
      !shareAPeriod(series.rule, slot.day, day) ||
      haveOneRhythm(rule, series.rule),
  );

const isLeftAfter = ({ slot: own }: Occurrence, { slot, dose, standing }: Occurrence) =>
  slot.day === own.day && slot.time > own.time && slot.time !== dose && standing !== 'extra';

/** The editor of one from before the latest change states the rule ahead, and not its own. */
export const repeats = (occurrence: Occurrence, series: Series) =>
  isRunning(occurrence, series) &&
  occurrence.rule === series.rule &&
  isInSettledPeriod(occurrence, series) &&
  !series.occurrences.some((each) => isLeftAfter(occurrence, each));

export const hasNoRepeat = ({ rule, standing }: Occurrence, series: Series) =>
  !rule && !series.rule && standing !== 'extra';

export const hasFixedDays: Suits = (each, series) =>
  repeats(each, series) && !each.rule.fromCompletion;

/** It and the next are ahead under an earlier rule, which later changes gave another time or end. */
export function precedesAChange(occurrence: Occurrence, series: Series, now: Now) {
  const { rule, slot } = occurrence;
  if (
    !isRunning(occurrence, series) ||
    rule === series.rule ||
    series.course ||
    !isAhead(slot, now)
  )
    return false;
  const isAlike = (other: Rule | null) =>
    other?.times.length === 1 &&
    !other.fromCompletion &&
    other.countsFrom === rule.countsFrom &&
    haveOneRhythm(other, rule);
  const later = series.occurrences.slice(series.occurrences.indexOf(occurrence));
  return (
    nextAfter(series, occurrence)?.rule === rule &&
    [series.rule, ...new Set(later.map((each) => each.rule))].every(isAlike)
  );
}
