import type { Due } from './days';
import type { Rule } from './rule';
import type { State } from './series';

/** An occurrence as a screen showed it. */
export interface Row {
  /** What the screen would hand to a service. */
  id: string;
  seriesId: string;
  slot: Due;
  due: Due;
  title: string;
  state: State;
  freq: Rule['freq'] | undefined;
  tickedAt: number | null;
  snoozeAt: number | null;
  missedCount: number;
  position: string;
}
