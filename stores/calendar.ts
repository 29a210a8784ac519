import type { DateRange } from '@/domain/calendar/period';
import type { LocalDate } from '@/domain/time/localDate';
import { loadDay, loadMarks } from '@/services/calendar';
import { core } from '@/services/wiring';
import { createLiveStore } from './liveStore';

/** `range` is null in the day view, which has no grid. */
export const useCalendar = createLiveStore(
  ['tasks', 'notes', 'holidays'],
  async (query: { range: DateRange | null; date: LocalDate; country: string | null }) => {
    const { range, date, country } = query;
    const [marks, day] = await Promise.all([
      range && loadMarks(core, range, country),
      loadDay(core, date, country),
    ]);
    return { marks, day };
  },
);
