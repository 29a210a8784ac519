import { isSpareCopy } from '@/domain/series/actions';
import { NEVER, takesSlot } from '@/domain/series/series';
import type { Timeline } from '@/domain/series/series';
import { dueAt, later } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import { forEach, map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import type { Instant } from '@/domain/time/moment';
import { namesOf } from './clues';

const UNTICKED = { status: 'open', completedAt: null, completedOn: null, deletedAt: null } as const;

/** An untick on the other side holds, even where its rule has since dropped that occurrence. */
export function* withDroppedUnticks(side: Timeline, other: Timeline): Steps<Timeline> {
  const dropped = other.stored.filter((record) => !takesSlot(record));
  if (dropped.length === 0) return side;
  const unticks = new Map<Slot, Instant>();
  yield* forEach(dropped, (record) => {
    for (const name of namesOf(record))
      unticks.set(name, later(record.tickedAt, unticks.get(name) ?? NEVER));
  });
  // One that lives on under any of those names speaks for itself.
  yield* forEach(other.stored.filter(takesSlot), (record) => {
    for (const name of namesOf(record)) unticks.delete(name);
  });

  const stored = yield* map(side.stored, (record) => {
    const tickedAt = namesOf(record).reduce(
      (at, name) => later(at, unticks.get(name) ?? NEVER),
      NEVER,
    );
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
