import type { LocalDate, Weekday } from '@/domain/time/localDate';
import { loadStatistics } from '@/services/statistics';
import { core } from '@/services/wiring';
import { createLiveStore } from './liveStore';

/** Today is part of the query, so that midnight loads it again. */
export const useStatistics = createLiveStore(
  ['tasks'],
  ({ weekStart }: { weekStart: Weekday; today: LocalDate }) => loadStatistics(core, weekStart),
);
