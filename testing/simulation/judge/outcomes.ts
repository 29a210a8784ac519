// All that can become of a reminder, short of a fault.
export const RUNG = {
  onTime: 'Rang once, in its minute, style and words',
  afterFlight: 'Rang on landing or at the next sync, after a flight east',
};

/** The rules ask for no ring. */
export const NOT_OWED = {
  overtaken: 'A flight east passed a later one of its series too',
  passedWhenSet: 'Its time had passed when it was set, before a flight west',
  noPlace: 'A follow-up with no place on an iPhone',
};

const platforms = (words: string) => ({ words, whose: "platform's" });
const ours = (words: string) => ({ words, whose: 'ours' });

/** There are no others. */
export const EXCUSES = {
  phoneOff: platforms('The phone was off'),
  forceStopped: platforms('Android had force-stopped the app'),
  passedOver: platforms('iOS, app closed: a flight passed it over'),
  cameRound: platforms('iOS, app closed: a standing ring came round'),
  leftNoTrace: platforms('iOS: swiped away unknown to the app, came round'),
  doze: platforms('Doze held an ordinary alarm back'),
  inexact: platforms('Held back with exact alarms denied'),
  pastNotice: ours('iOS, all places in use: past the notice'),
  placeLent: ours('iOS: its place was lent to a follow-up'),
  clockChange: ours('iOS, app closed: moved by an unforeseen clock change'),
  cutSync: ours('Android: between a killed sync and its wake'),
};

export type Excuse = keyof typeof EXCUSES;
export type Outcome = keyof typeof RUNG | keyof typeof NOT_OWED | Excuse;
export type Outcomes = Record<Outcome, number>;

export const noOutcomes = () =>
  Object.fromEntries(
    Object.keys({ ...RUNG, ...NOT_OWED, ...EXCUSES }).map((name) => [name, 0]),
  ) as Outcomes;

const excusedIn = (outcomes: Outcomes) =>
  Object.keys(EXCUSES).reduce((sum, name) => sum + outcomes[name], 0) -
  outcomes.phoneOff -
  outcomes.forceStopped;

/** Of those that were owed while the phone was on and the app not force-stopped. */
export function percentExcused(outcomes: Outcomes, excused = excusedIn(outcomes)) {
  const { onTime, afterFlight, cameRound, leftNoTrace } = outcomes;
  const secondRings = cameRound + leftNoTrace;
  return (100 * excused) / (onTime + afterFlight + excusedIn(outcomes) - secondRings);
}
