import { loadHistory } from '@/services/tasks/lists';
import { core } from '@/services/wiring';
import { createLiveQuery } from './liveStore';

export const useHistory = createLiveQuery(
  ['tasks'],
  ({ seriesId, limit }: { seriesId: string; limit: number }) => loadHistory(core, seriesId, limit),
);
