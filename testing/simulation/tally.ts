export const newTally = () => ({
  onTime: 0,
  faults: {
    missed: 0,
    late: 0,
    doubled: 0,
    /** Rang, or stayed on show, for a task that was done, binned or moved. */
    stray: 0,
    /** Also counts a wrong title. */
    wrongStyle: 0,
    /** Excused, and not listed at the next opening. */
    unlisted: 0,
    /** A tick or a skip left the series on a date other than the expected one. */
    wrongDate: 0,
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
