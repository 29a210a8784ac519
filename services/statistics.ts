import { tallyCompletions } from '@/data/completions';
import { summarise } from '@/domain/statistics/statistics';
import type { Statistics } from '@/domain/statistics/statistics';
import type { Weekday } from '@/domain/time/localDate';
import type { Core } from './core';

export const loadStatistics = async (core: Core, weekStart: Weekday): Promise<Statistics> =>
  summarise(await tallyCompletions(core.db), core.clock.now().date, weekStart);
