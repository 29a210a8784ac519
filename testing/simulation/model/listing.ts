import { membersOf, passUnseen } from './course';
import { hasComeDue, inOrder, isAhead } from './days';
import type { Now } from './days';
import { hasReachedReminder } from './reminders';
import { isSingle, isTouched, stateOf } from './series';
import type { Occurrence, Series } from './series';

/** What the list and the Orbit show of a series. */
export function listed(series: Series, now: Now): Occurrence[] {
  if (series.held) return [];
  const open = series.occurrences.filter((each) => stateOf(series, each, now) === 'open');
  const pressing = open.filter(
    (each) => each.due.day <= now.today || each.isMoved || hasReachedReminder(series, each, now),
  );
  const firstLater = open.find((each) => !pressing.includes(each));
  const isNext = firstLater && !pressing.some(({ due }) => inOrder(due, firstLater.due) < 0);
  return isNext ? [...pressing, firstLater] : pressing;
}

/** In the Calendar or, with no date, in the list of open and done tasks. */
export const isOnShow = ({ answer, due }: Occurrence) =>
  answer !== 'binned' && !(answer === 'skipped' && due.day === Infinity);

export function sendToBin(series: Series, now: Now) {
  const { occurrences } = series;
  const last = listed(series, now)
    .filter(({ isMoved }) => !isMoved)
    .at(-1);
  series.held = occurrences.filter(
    (each, index) =>
      hasComeDue(each.slot, now) ||
      index <= occurrences.indexOf(last) ||
      series.chain.includes(each),
  );
}

/** It gave nothing while it was in the Bin, but what was ticked or moved beforehand stays. */
export function takeFromBin(series: Series, now: Now) {
  const { held, occurrences } = series;
  // One that ended in the Bin keeps its first, or it could not be opened.
  const hasEnded = !occurrences.some(({ slot }) => isAhead(slot, now));
  const inTheGap = occurrences
    .slice(Number(hasEnded))
    .filter((each) => !held.includes(each) && !isAhead(each.slot, now));
  const gone = inTheGap.filter(
    (each) => !isTouched(each) || (each.answer === 'skipped' && each.standing !== 'extra'),
  );
  if (series.course)
    passUnseen(
      series,
      membersOf(series).flatMap((each) => (inTheGap.includes(each) ? each.slot : [])),
    );
  for (const each of inTheGap) if (!isSingle(series)) each.standing = 'extra';
  series.occurrences = occurrences.filter((each) => !gone.includes(each));
  series.held = null;
}
