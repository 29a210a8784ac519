import isEqual from 'fast-deep-equal';
import { untouched } from '@/domain/series/series';
import type { StoredOccurrence, Timeline } from '@/domain/series/series';
import { filter, keyed } from '@/domain/steps';
import type { Steps } from '@/domain/steps';

const BOOKKEEPING = {
  createdAt: null,
  updatedAt: null,
  editedAt: null,
  styledAt: null,
  scheduledAt: null,
  tickedAt: null,
  movedAt: null,
  formerSlots: null,
  follows: null,
  formerPhases: null,
};

/** Whether the user could not tell two states of a record apart. */
export const looksAlike = (a: object, b: object): boolean =>
  isEqual({ ...a, ...BOOKKEEPING }, { ...b, ...BOOKKEEPING });

const asShown = (record: StoredOccurrence): object =>
  record.status === 'dropped'
    ? untouched(record)
    : { ...record, own: record.own && { ...record.own, ...BOOKKEEPING } };

/** What a merge did to a series. A change of its stamps alone is stored, but is not news. */
export function* differenceBetween(
  before: Timeline,
  after: Timeline,
): Steps<'none' | 'unseen' | 'seen'> {
  const unmatched = yield* keyed(before.stored, ({ slot }) => slot);
  let isSeen = !looksAlike(before.series, after.series);
  const changed = yield* filter(after.stored, (record) => {
    const old = unmatched.get(record.slot);
    unmatched.delete(record.slot);
    if (isEqual(old, record)) return false;
    isSeen ||= !looksAlike(asShown(old ?? untouched(record)), asShown(record));
    return true;
  });
  if (isSeen) return 'seen';
  const isSame = changed.length + unmatched.size === 0 && isEqual(before.series, after.series);
  return isSame ? 'none' : 'unseen';
}
