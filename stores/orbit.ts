import type { Place } from '@/domain/orbit/rings';
import type { LocalDate } from '@/domain/time/localDate';
import { loadOrbit, loadPlace } from '@/services/orbit';
import { core } from '@/services/wiring';
import { createLiveStore } from './liveStore';

// Today is part of each query, so that midnight loads it again.

export const useOrbit = createLiveStore(['tasks'], (_today: LocalDate) => loadOrbit(core));

export const usePlace = createLiveStore(
  ['tasks'],
  async ({ place, limit }: { place: Place; limit: number; today: LocalDate }) => ({
    place,
    tasks: await loadPlace(core, place, limit),
  }),
);
