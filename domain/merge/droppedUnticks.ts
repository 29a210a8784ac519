import { isSpareCopy } from '@/domain/series/ownContent';
import { NEVER, takesSlot } from '@/domain/series/series';
import type { StoredOccurrence, Timeline } from '@/domain/series/series';
import { dateOf, dueAt, later } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import { forEach, map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import type { Instant } from '@/domain/time/moment';
import { countOnDayOf, namesOf } from './clues';

const UNTICKED = { status: 'open', completedAt: null, completedOn: null, deletedAt: null } as const;

const droppedIn = ({ stored }: Timeline): StoredOccurrence[] =>
  stored.filter((record) => !takesSlot(record));

const untickOf = ({ slot, tickedAt }: StoredOccurrence): string => `${slot} ${tickedAt}`;

/** An untick on the other side holds, even where its rule has since dropped that occurrence. */
export function* withDroppedUnticks(side: Timeline, other: Timeline): Steps<Timeline> {
  // One that this side has too is of no other occurrence here.
  const known = new Set(droppedIn(side).map(untickOf));
  const dropped = droppedIn(other).filter((record) => !known.has(untickOf(record)));
  if (dropped.length === 0) return side;
  // The two sides may have the occurrence at different times of its day.
  const isAloneOnDay = (slot: Slot): boolean =>
    [side, other].every(({ series }) => countOnDayOf(series.phases, slot) <= 1);
  const keysOf = (record: StoredOccurrence): string[] =>
    namesOf(record).map((slot) => (isAloneOnDay(slot) ? dateOf(slot) : slot));
  const unticks = new Map<Slot, Instant>();
  yield* forEach(dropped, (record) => {
    for (const name of keysOf(record))
      unticks.set(name, later(record.tickedAt, unticks.get(name) ?? NEVER));
  });
  // One that lives on under any of its names speaks for itself.
  const living = new Set<string>();
  yield* forEach(other.stored.filter(takesSlot), (record) => {
    for (const key of keysOf(record)) living.add(key);
  });

  const stored = yield* map(side.stored, (record) => {
    const keys = keysOf(record);
    if (keys.some((key) => living.has(key))) return record;
    const tickedAt = keys.reduce((at, name) => later(at, unticks.get(name) ?? NEVER), NEVER);
    if (record.status !== 'done' || tickedAt <= record.tickedAt) return record;
    const own = record.own && !isSpareCopy(record.own, side.series) ? record.own : null;
    const due = record.isMoved ? {} : dueAt(record.slot);
    return {
      ...record,
      ...UNTICKED,
      ...due,
      own,
      tickedAt,
      updatedAt: later(record.updatedAt, tickedAt),
    };
  });
  return { ...side, stored };
}
