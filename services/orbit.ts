import { countCompletedOn } from '@/data/completions';
import { openTasksDue } from '@/data/orbit';
import { datesOnRing, PLACES } from '@/domain/orbit/rings';
import type { Crowd, Place } from '@/domain/orbit/rings';
import type { Core } from './core';

/** More than any place has seats, so that a newcomer does not push a seated task out. */
const LOADED_PER_PLACE = 16;

export interface Orbit {
  crowds: Record<Place, Crowd>;
  doneToday: number;
}

export const loadCrowd = ({ db, clock }: Core, place: Place, limit: number): Promise<Crowd> =>
  openTasksDue(db, place === 'tray' ? null : datesOnRing(place, clock.now().date), limit);

export async function loadOrbit(core: Core): Promise<Orbit> {
  const crowds = await Promise.all(
    PLACES.map(async (place) => [place, await loadCrowd(core, place, LOADED_PER_PLACE)]),
  );
  const doneToday = await countCompletedOn(core.db, core.clock.now().date);
  return { crowds: Object.fromEntries(crowds), doneToday };
}
