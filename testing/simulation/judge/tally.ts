import { noOutcomes } from './outcomes';

export const newTally = () => ({
  reminders: noOutcomes(),
  followUps: noOutcomes(),
  /** How many of the reminders no app could have armed on an iPhone, at the least. */
  beyondAnyApp: 0,
  /** How many rings each form of rule and reminder had. */
  rings: {} as Record<string, number>,
  screensChecked: 0,
  faults: {
    missed: 0,
    late: 0,
    doubled: 0,
    /** Rang, or stayed on show, for an occurrence that was settled, binned or moved. */
    stray: 0,
    wrongStyle: 0,
    wrongText: 0,
    /** "Dose 2 of 3" and its like, on a row or a notification. */
    wrongPosition: 0,
    /** The list of what came due while the app was closed. */
    wrongAwayList: 0,
    wrongList: 0,
    wrongOrbit: 0,
    wrongCalendar: 0,
    wrongHistory: 0,
    /** A change of rule lost an occurrence, or its tick or move. */
    lost: 0,
    /** The app refused what it should allow, or the reverse. */
    wrongRefusal: 0,
  },
  /** How often each kind of event happened. */
  events: {} as Record<string, number>,
  examples: [] as string[],
});

export type Tally = ReturnType<typeof newTally>;
export type Fault = keyof Tally['faults'];
