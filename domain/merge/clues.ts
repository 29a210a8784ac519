import { gives, slotsIn } from '@/domain/series/phases';
import { NEVER, takesSlot } from '@/domain/series/series';
import type { Phase, StoredOccurrence, Timeline } from '@/domain/series/series';
import { dateOf, slotOf, UNDATED } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import { forEach } from '@/domain/steps';
import type { Steps } from '@/domain/steps';

/** The leader's slots that could be this occurrence of the follower's, the likeliest first. */
export type Clue = (record: StoredOccurrence) => Slot[];

/** Keeps a file in which thousands share a name from taking for ever. */
const MOST_PER_KEY = 20;

export const namesOf = ({ slot, formerSlots }: StoredOccurrence): Slot[] => [slot, ...formerSlots];

const slotsOf = (records: StoredOccurrence[]): Slot[] => records.map(({ slot }) => slot);

function ticksOf(record: StoredOccurrence): string[] {
  const at = record.completedAt ?? record.tickedAt;
  return at === NEVER ? [] : [...namesOf(record), slotOf(record)].map((name) => `${name} ${at}`);
}

const completionOf = ({ completedAt }: StoredOccurrence): string[] =>
  completedAt ? [completedAt] : [];

const dayKey = (slot: Slot): string => `day ${dateOf(slot)}`;

const formerDaysOf = ({ formerSlots }: StoredOccurrence): string[] => formerSlots.map(dayKey);

const isChangedSinceTick = ({ updatedAt, tickedAt }: StoredOccurrence): boolean =>
  Date.parse(updatedAt) > Date.parse(tickedAt) + 1000;

export const countOnDayOf = (phases: Phase[], slot: Slot): number =>
  slot === UNDATED ? 0 : slotsIn(phases, dateOf(slot), dateOf(slot)).length;

/** What the stored occurrences themselves tell of which is which, the surest first. */
export function* cluesBetween(follower: Timeline, leader: Timeline): Steps<Clue[]> {
  const [before, after] = [follower.series.phases, leader.series.phases];
  const stored = leader.stored.filter(takesSlot);
  const storedSlots = new Set(slotsOf(stored));
  const index = new Map<string, StoredOccurrence[]>();
  yield* forEach(stored, (record) => {
    for (const key of [namesOf, ticksOf, completionOf, formerDaysOf].flatMap((keysOf) =>
      keysOf(record),
    )) {
      const records = index.get(key) ?? [];
      if (records.length < MOST_PER_KEY) index.set(key, [...records, record]);
    }
  });
  const under = (keys: string[]): StoredOccurrence[] => keys.flatMap((key) => index.get(key) ?? []);

  const sameTick: Clue = (record) => {
    const slots = slotsOf(under(ticksOf(record)));
    return slots.includes(record.slot) ? [record.slot] : slots;
  };
  const sameSlot: Clue = ({ slot }) => (storedSlots.has(slot) || gives(after, slot) ? [slot] : []);
  // A day that both rules have is itself: Monday's tablet is not Tuesday's because the course
  // starts a day later on one phone.
  const sharedName: Clue = (record) =>
    [
      ...slotsOf(under(namesOf(record))),
      ...slotsOf(under([dayKey(record.slot)])).filter(
        () => countOnDayOf(before, record.slot) === 1,
      ),
      ...record.formerSlots.filter((slot) => gives(after, slot)),
    ].filter(
      (slot) =>
        dateOf(slot) === dateOf(record.slot) ||
        countOnDayOf(before, slot) + countOnDayOf(after, record.slot) === 0,
    );
  // Before the others that share a name, so that a second merge finds what the first matched.
  const formerName: Clue = (record) => {
    const renamed = slotsOf(under([record.slot]));
    return sharedName(record).filter((slot) => renamed.includes(slot));
  };
  // In version 1, giving a done row another date left it nothing else to be known by.
  const redated: Clue = (record) =>
    slotsOf(
      under(completionOf(record)).filter((other) => [record, other].some(isChangedSinceTick)),
    );
  return [sameTick, sameSlot, formerName, sharedName, redated];
}
