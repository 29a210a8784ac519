import type { Weekday } from '@/domain/time/localDate';
import { loadStatistics } from '@/services/statistics';
import { core } from '@/services/wiring';
import { createLiveStore } from './liveStore';

export const useStatistics = createLiveStore(['tasks'], (weekStart: Weekday) =>
  loadStatistics(core, weekStart),
);
