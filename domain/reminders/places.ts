// Shares out the places that the phone has for alarms.
import { ARMED_AHEAD_PER_TASK, FOLLOW_UPS } from '@/constants/reminders';
import type { Abilities } from '@/domain/ports/reminderScheduler';
import { forEach } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { DAY_MS } from '@/domain/time/localDate';
import { firstRingsOf, followUpsAhead } from './candidates';
import type { Candidate, Situation } from './candidates';
import { owedRings } from './owed';

/** A first ring within this gives its place to nothing that rings later. */
const NEAR_MS = 3 * DAY_MS;
/** Where nothing tops up the places that were lent. */
const MOST_BORROWED = 2 * FOLLOW_UPS;
/** Keeps each sort short. */
const MOST_SPARE_CANDIDATES = 2000;

export interface Places {
  chosen: Candidate[];
  /** The first of the first rings that were left out. It has a place too. */
  notice: Candidate | undefined;
  /** When the first ring of any kind that has no place of its own is due. */
  runsOutAt: number;
}

type Order = (a: Candidate, b: Candidate) => number;

export const bySoonest: Order = (a, b) =>
  a.fireAt - b.fireAt || (a.reminder.id < b.reminder.id ? -1 : 1);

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

/**
 * The soonest follow-ups go ahead of the furthest first rings of tasks that have sooner ones armed. Two
 * long courses fill an iPhone, and would otherwise leave "keep reminding" silent.
 */
function withFollowUps(
  firsts: Candidate[],
  followUps: Candidate[],
  canWait: (candidate: Candidate) => boolean,
  { limit, canWake }: Abilities,
): Candidate[] {
  const lenders = firsts
    .slice(0, limit - 1)
    .filter(canWait)
    .reverse()
    .slice(0, canWake ? limit : MOST_BORROWED)
    .filter(({ fireAt }, index) => fireAt > (followUps[index]?.fireAt ?? Infinity));
  return [
    ...firsts.slice(0, limit - 1).filter((candidate) => !lenders.includes(candidate)),
    ...followUps.slice(0, lenders.length),
    ...[...lenders].reverse(),
    ...firsts.slice(limit - 1),
    ...followUps.slice(lenders.length),
  ];
}

/** In the order that they get places. What cannot get one may go to `leaveOut` instead. */
function* queueFor(
  situation: Situation,
  leaveOut: (candidate: Candidate) => void,
): Steps<Candidate[]> {
  const { timelines, now, abilities } = situation;
  const { limit, mostPerTask } = abilities;
  const near = now.epochMs + NEAR_MS;
  // A standing alarm never runs out, so it goes ahead of every single one that is not near.
  const turnOf = ({ cadence, fireAt }: Candidate): number =>
    cadence && fireAt > near ? near : fireAt;
  const firsts = shortlist(limit, (a, b) => turnOf(a) - turnOf(b) || bySoonest(a, b), leaveOut);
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
  const horizon = last ? turnOf(last) : Infinity;
  const further = new Set<Candidate>();
  yield* forEach(begun, (rings) => {
    let count = 1;
    for (const ring of rings) {
      if (ring.fireAt > horizon || ++count > mostPerTask) return leaveOut(ring);
      (count > ARMED_AHEAD_PER_TASK ? spare : firsts).add(ring);
      if (ring.fireAt > near) further.add(ring);
    }
  });
  yield* forEach(timelines, (timeline) => {
    if (timeline.series.keepRemindingMin === null) return;
    let count = 0;
    for (const ring of followUpsAhead(timeline, situation)) {
      if (ring.followsUp === 'next') nextFollowUps.add(ring);
      else if (ring.fireAt > horizon || ++count > mostPerTask) return leaveOut(ring);
      else spare.add(ring);
    }
  });
  const canWait = (ring: Candidate): boolean => further.has(ring);
  return withFollowUps(firsts.best(), nextFollowUps.best(), canWait, abilities).concat(
    spare.best(),
  );
}

export function* sharePlaces(situation: Situation): Steps<Places> {
  const { limit } = situation.abilities;
  let notice: Candidate | undefined;
  let runsOutAt = Infinity;
  function leaveOut(candidate: Candidate): void {
    runsOutAt = Math.min(runsOutAt, candidate.fireAt);
    if (!candidate.followsUp && (!notice || bySoonest(candidate, notice) < 0)) notice = candidate;
  }
  const chosen = yield* queueFor(situation, leaveOut);
  chosen.splice(limit).forEach(leaveOut);
  if (notice) chosen.splice(limit - 1).forEach(leaveOut);
  return { chosen, notice, runsOutAt };
}
