// The rings that stand a chance of a place on the phone, however many tasks there are.
import { ARMED_AHEAD_PER_TASK } from '@/constants/reminders';
import { forEach } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { DAY_MS } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { firstRingsOf, followUpsAhead } from './candidates';
import type { Candidate, Situation } from './candidates';
import { insists } from './followUps';
import { owedRings } from './owed';

/** A first ring within this gives its place to nothing that rings later. */
const NEAR_MS = 3 * DAY_MS;
/** Keeps each sort short. */
const MOST_SPARE_CANDIDATES = 2000;

export interface Claims {
  /** Standing alarms and each task's next 30 single ones, in turn. */
  firsts: Candidate[];
  /** Single ones that are neither near nor their task's first. */
  further: Set<Candidate>;
  /** The follow-ups of each task's next occurrence, and then whatever else there may be room for. */
  waiting: Candidate[];
}

type Order = (a: Candidate, b: Candidate) => number;

export const bySoonest: Order = (a, b) =>
  a.fireAt - b.fireAt || (a.reminder.id < b.reminder.id ? -1 : 1);

/** A standing alarm never runs out, so it goes ahead of every single one that is not near. */
const turnOf = ({ cadence, fireAt }: Candidate, now: Moment): number =>
  cadence ? Math.min(fireAt, now.epochMs + NEAR_MS) : fireAt;

export const inTurn =
  (now: Moment): Order =>
  (a, b) =>
    turnOf(a, now) - turnOf(b, now) || bySoonest(a, b);

/** Keeps the best `size` of however many it is given, and passes on the others. */
function shortlist(
  size: number,
  order: Order,
  leaveOut: (candidate: Candidate) => void,
): { add(candidate: Candidate): void; best(): Candidate[] } {
  const kept: Candidate[] = [];
  function best(): Candidate[] {
    kept.sort(order).splice(size).forEach(leaveOut);
    return kept;
  }
  return {
    add: (candidate) => void (kept.push(candidate) > size + MOST_SPARE_CANDIDATES && best()),
    best,
  };
}

/** What cannot get a place may go to `leaveOut` instead. */
export function* claimsIn(
  situation: Situation,
  leaveOut: (candidate: Candidate) => void,
): Steps<Claims> {
  const { timelines, now, abilities } = situation;
  const { limit, mostPerTask } = abilities;
  const firsts = shortlist(limit, inTurn(now), leaveOut);
  const nextFollowUps = shortlist(limit, bySoonest, leaveOut);
  const spare = shortlist(limit, bySoonest, leaveOut);

  (yield* owedRings(situation)).forEach(firsts.add);
  const begun: Generator<Candidate>[] = [];
  yield* forEach(timelines, (timeline) => {
    const { standing, single } = firstRingsOf(timeline, situation);
    standing.forEach(firsts.add);
    const first = single.next();
    if (first.done) return;
    firsts.add(first.value);
    begun.push(single);
  });

  // Nothing later than this can be armed, so no series is expanded past it.
  const last = firsts.best()[limit - 1];
  const horizon = last ? turnOf(last, now) : Infinity;
  const further = new Set<Candidate>();
  yield* forEach(begun, (rings) => {
    let count = 1;
    for (const ring of rings) {
      if (ring.fireAt > horizon || ++count > mostPerTask) return leaveOut(ring);
      (count > ARMED_AHEAD_PER_TASK ? spare : firsts).add(ring);
      if (ring.fireAt > now.epochMs + NEAR_MS) further.add(ring);
    }
  });
  yield* forEach(timelines, (timeline) => {
    if (!insists(timeline.series)) return;
    let count = 0;
    for (const ring of followUpsAhead(timeline, situation)) {
      if (ring.followsUp === 'next') nextFollowUps.add(ring);
      else if (ring.fireAt > horizon || ++count > mostPerTask) return leaveOut(ring);
      else spare.add(ring);
    }
  });
  return { firsts: firsts.best(), further, waiting: [...nextFollowUps.best(), ...spare.best()] };
}
