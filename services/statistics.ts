import { countAllMissed, tallyCompletions } from '@/data/completions';
import { summarise } from '@/domain/statistics/statistics';
import type { Statistics } from '@/domain/statistics/statistics';
import type { Weekday } from '@/domain/time/localDate';
import { query } from './core';
import type { Core } from './core';

export const loadStatistics = (core: Core, weekStart: Weekday): Promise<Statistics> =>
  query(core, async (sql, now) => ({
    ...summarise(await tallyCompletions(sql), now.date, weekStart),
    missed: await countAllMissed(sql, now),
  }));
