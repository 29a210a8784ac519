export const newTally = () => ({
  onTime: 0,
  /** How many of those each form of rule and reminder had. */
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
  /** Reminders that the platform made impossible. There are no other excuses. */
  excused: { phoneOff: 0, forceStopped: 0, zoneChange: 0, pastNotice: 0 },
  /** How often each kind of event happened. */
  events: {} as Record<string, number>,
  examples: [] as string[],
});

export type Tally = ReturnType<typeof newTally>;
export type Fault = keyof Tally['faults'];
export type Excuse = keyof Tally['excused'];
