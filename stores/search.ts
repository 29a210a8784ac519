import { search } from '@/services/search/search';
import type { SearchQuery } from '@/services/search/search';
import { core } from '@/services/wiring';
import { createLiveStore } from './liveStore';

export const useSearch = createLiveStore(['tasks', 'notes'], (query: SearchQuery) =>
  search(core, query),
);
