// Carries a change of rule out on the model. Only a choice that is left open is read off the screens.

import { courseAfter, startsAfresh } from './courseChange';
import { dueText, inOrder, isAhead, isSame } from './days';
import type { Due, Now } from './days';
import type { Row } from './row';
import { inPlaceOf, slotsOn } from './rule';
import type { Rule } from './rule';
import { isShift, promisesOf } from './ruleChange';
import type { Prospect, RuleChange } from './ruleChange';
import {
  beginAt,
  isTouched,
  keepLapsed,
  layOut,
  newOccurrence,
  rubOutSpare,
  setDue,
  stateOf,
  writeAhead,
} from './series';
import type { Occurrence, Series } from './series';

const isInDoubt = ({ slots, mayGo, mayRoam }: Prospect) =>
  mayRoam || slots.length + Number(!!mayGo) > 1;

const isSlotOf = (rule: Rule | null, slot: Due) =>
  slotsOn(rule, slot.day).some((each) => isSame(each, slot));

/** Where an occurrence ends up, and the row that showed it there if that was in doubt. */
type Place = Pick<Row, 'slot' | 'due'> & Partial<Row>;

/** When it may be due in that slot. An answered one that has passed may still show its old time. */
function duesAt(slot: Due, occurrence: Occurrence, change: RuleChange, now: Now) {
  if (occurrence === change.edited && change.due) return [change.due];
  if (occurrence.isMoved) return [occurrence.due];
  return occurrence.answer && !isAhead(occurrence.due, now) ? [occurrence.due, slot] : [slot];
}

function findAmong(rows: Row[], prospect: Prospect, change: RuleChange, now: Now): Place {
  const { occurrence, slots, mayRoam } = prospect;
  const { answer, tick } = occurrence;
  const alike = rows.flatMap((row): Place | [] => {
    const { slot, state } = row;
    const dues = duesAt(slot, occurrence, change, now);
    // The Bin shows no more of it than its name.
    if (state === 'binned') return answer === state ? { slot, due: dues[0] } : [];
    const hasAnswer = answer ? state === answer : state === 'open' || state === 'missed';
    const isDue = dues.some((due) => isSame(due, row.due));
    return hasAnswer && isDue && row.tickedAt === (tick?.at ?? null) ? row : [];
  });
  const [named] = slots.flatMap((slot) => alike.filter((row) => isSame(row.slot, slot)));
  return named ?? alike.find((row) => mayRoam && isSlotOf(change.rule, row.slot));
}

function put({ occurrence, mayRoam }: Prospect, place: Place, change: RuleChange, now: Now) {
  const { edited, rule } = change;
  const { slot, due } = place;
  const isBeforeStart = isShift(change) && slot.day < change.slot.day;
  const isUnderNewRule = rule ? isSlotOf(rule, slot) && !isBeforeStart : occurrence === edited;
  if (isUnderNewRule && (isAhead(slot, now) || !occurrence.rule)) {
    Object.assign(occurrence, { rule, standing: 'given' });
  } else if (mayRoam && (isAhead(slot, now) || slot.day > rule?.until)) {
    occurrence.standing = 'extra';
  } else if (occurrence.standing !== 'extra') {
    occurrence.standing = 'kept';
    // One that has come due and fits both rules may count as of either. Its row says which.
    if (isUnderNewRule && place.id && place.freq === rule?.freq) occurrence.rule = rule;
  }
  occurrence.staysLapsed &&= isSame(occurrence.slot, slot);
  occurrence.slot = slot;
  const isOnlyCarried = isTouched(occurrence) && !(occurrence === edited && change.due);
  if (isOnlyCarried) occurrence.due = due;
  else setDue(occurrence, due);
}

/** Gives the series' rows in the list, History and the Bin, and on these days of the Calendar. */
type Look = (days: number[]) => Promise<Row[]>;

async function rewrite(
  series: Series,
  change: RuleChange,
  course: Series['course'],
  now: Now,
  look: Look,
) {
  const { edited, rule } = change;
  const { slot: from, rule: old } = edited;
  if (from.day < Infinity) writeAhead(series, from.day);
  rubOutSpare(series, Math.max(from.day, now.today));
  if (rule || series.rule) keepLapsed(series, now);
  if (rule && series.rule)
    for (const each of series.occurrences)
      each.dose = inPlaceOf(each.dose, series.rule.times, rule.times);
  const { prospects, spokenFor } = promisesOf(series, change, now);
  const isEditedOpen = stateOf(series, edited, now) === 'open';
  const doubtful = prospects.filter(
    (each) => isInDoubt(each) || (each.occurrence === edited && isEditedOpen),
  );
  const rows = await look([from, ...doubtful.flatMap(({ slots }) => slots)].map(({ day }) => day));

  const places = new Map<Occurrence, Place>(
    series.occurrences.map((each) => [each, { slot: each.slot, due: each.due }]),
  );
  for (const prospect of prospects) {
    const {
      occurrence,
      slots: [slot],
    } = prospect;
    if (!slot || doubtful.includes(prospect)) places.delete(occurrence);
    else places.set(occurrence, { slot, due: duesAt(slot, occurrence, change, now)[0] });
  }
  // Skips look alike, so one that may be gone is looked for last.
  const isSpare = ({ mayGo, occurrence }: Prospect) =>
    Number(!!mayGo && occurrence.answer === 'skipped');
  for (const prospect of doubtful.sort((a, b) => isSpare(a) - isSpare(b))) {
    const used = [...places.values()];
    const free = rows.filter((row) => !used.some(({ slot }) => isSame(slot, row.slot)));
    const place = findAmong(free, prospect, change, now);
    if (place) places.set(prospect.occurrence, place);
  }
  // The edited one goes last, since the change is read from where it was.
  const isEdited = ({ occurrence }: Prospect) => Number(occurrence === edited);
  for (const prospect of prospects.sort((a, b) => isEdited(a) - isEdited(b))) {
    const [before, place] = [prospect.occurrence.slot, places.get(prospect.occurrence)];
    const isLeftAlone = !place || (inOrder(before, from) < 0 && isSame(before, place.slot));
    if (!isLeftAlone) put(prospect, place, change, now);
  }

  // The new rule may begin ahead of the edited one, so one before it that fits both is of either.
  for (const each of series.occurrences) {
    const fitsBoth = each.rule !== rule && isSlotOf(rule, each.slot) && isAhead(each.slot, now);
    if (!fitsBoth || each.standing === 'extra' || each.rule?.fromCompletion) continue;
    each.standing = 'kept';
    if (rows.find(({ slot }) => isSame(slot, each.slot))?.freq === rule.freq) each.rule = rule;
  }

  series.occurrences = [...places.keys()];
  series.taken = new Set([...spokenFor, ...series.occurrences.map(({ slot }) => dueText(slot))]);
  Object.assign(series, { rule, course, chain: [] });
  series.writtenTo = Math.max((change.slot ?? from).day, now.today) - 1;
  if (!old) edited.dose = edited.slot.time;
  if (rule && !old) beginAt(series, edited.slot, now.today);
  writeAhead(series, now.today);

  return doubtful.flatMap(({ occurrence, mayGo }) =>
    mayGo || places.has(occurrence) ? [] : occurrence,
  );
}

/** Returns the occurrences that had to be somewhere and were not. */
export async function followChange(series: Series, change: RuleChange, now: Now, look: Look) {
  const { edited, rule, slot, due } = change;
  if (startsAfresh(series, change)) {
    layOut(series, Object.assign(edited, newOccurrence(slot, rule)), now.today);
    return [];
  }
  const course = courseAfter(series, change);
  const isChain = series.chain.includes(edited);
  if (!rule?.fromCompletion) {
    // A chain that is given fixed days is a repeat that starts.
    if (isChain) edited.rule = null;
    for (const link of series.chain)
      if (link.answer && link.slot.day > edited.slot.day) link.standing = 'extra';
    return rewrite(series, change, course, now, look);
  }
  // Counted from completion, the edited one is the only one to come, as if the repeat stopped there.
  const stop = { edited, rule: null, slot };
  const lost = isChain ? [] : await rewrite(series, stop, null, now, look);
  Object.assign(series, { rule, course, chain: isChain ? series.chain : [edited] });
  const { dose } = edited;
  for (const each of series.occurrences) each.dose = each.dose === dose ? rule.times[0] : undefined;
  Object.assign(edited, { rule, standing: 'given' });
  if (isAhead(slot, now)) edited.slot = slot;
  if (due || !edited.isMoved) setDue(edited, due ?? edited.slot);
  return lost;
}
