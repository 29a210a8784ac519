import type { Place } from '@/domain/orbit/rings';
import { loadOrbit, loadPlace } from '@/services/orbit';
import type { Orbit } from '@/services/orbit';
import { core } from '@/services/wiring';
import { createLiveStore } from './liveStore';

export const useOrbit = createLiveStore<void, Orbit>(['tasks'], () => loadOrbit(core));

export const usePlace = createLiveStore(
  ['tasks'],
  async ({ place, limit }: { place: Place; limit: number }) => ({
    place,
    tasks: await loadPlace(core, place, limit),
  }),
);
