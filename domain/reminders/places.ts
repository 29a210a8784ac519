// Shares out the places that the phone has for alarms.
import { FOLLOW_UPS } from '@/constants/reminders';
import type { Steps } from '@/domain/steps';
import { DAY_MS } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import type { Candidate, Situation } from './candidates';
import { bySoonest, claimsIn, inTurn } from './claims';
import type { Claims } from './claims';

/** A ring beyond this gives its place to anything sooner, unless it is its task's first. */
const FAR_MS = 366 * DAY_MS;
/** Of the places of nearer ones. */
const MOST_BORROWED = 2 * FOLLOW_UPS;

export interface Places {
  chosen: Candidate[];
  /** The first of the first rings that were left out. It has a place too. */
  notice: Candidate | undefined;
  /** When the first ring of any kind that has no place of its own is due. */
  runsOutAt: number;
}

/** Of `further`, furthest first, those that give their places to the first of `waiting`. */
function lendersAmong(further: Candidate[], waiting: Candidate[], now: Moment): Candidate[] {
  const farCount = further.filter(({ fireAt }) => fireAt > now.epochMs + FAR_MS).length;
  const keepsPlace = ({ fireAt }: Candidate, index: number): boolean => {
    const borrower = waiting[index];
    if (!borrower || borrower.fireAt >= fireAt) return true;
    return index >= farCount + (borrower.followsUp === 'next' ? MOST_BORROWED : 0);
  };
  const count = further.findIndex(keepsPlace);
  return count < 0 ? further : further.slice(0, count);
}

/** Two courses or two birthdays fill an iPhone, and would otherwise leave "keep reminding" silent. */
function firstRingsFirst(
  { firsts, further, waiting }: Claims,
  { now, abilities }: Situation,
): Candidate[] {
  const placed = firsts.slice(0, abilities.limit - 1);
  const canWait = placed.filter((ring) => further.has(ring)).reverse();
  const lenders = new Set(lendersAmong(canWait, waiting, now).reverse());
  return [
    ...placed.filter((ring) => !lenders.has(ring)),
    ...waiting.slice(0, lenders.size),
    ...lenders,
    ...firsts.slice(placed.length),
    ...waiting.slice(lenders.size),
  ];
}

export function* sharePlaces(situation: Situation): Steps<Places> {
  const { limit, canWake } = situation.abilities;
  let notice: Candidate | undefined;
  let runsOutAt = Infinity;
  function leaveOut(candidate: Candidate): void {
    runsOutAt = Math.min(runsOutAt, candidate.fireAt);
    if (!candidate.followsUp && (!notice || bySoonest(candidate, notice) < 0)) notice = candidate;
  }
  const claims = yield* claimsIn(situation, leaveOut);
  // Where the app is woken to arm the rest, only the time matters.
  const chosen = canWake
    ? [...claims.firsts, ...claims.waiting].sort(inTurn(situation.now))
    : firstRingsFirst(claims, situation);
  chosen.splice(limit).forEach(leaveOut);
  if (notice) chosen.splice(limit - 1).forEach(leaveOut);
  return { chosen, notice, runsOutAt };
}
