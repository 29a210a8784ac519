import { readBin } from '@/data/bin';
import { core } from '@/services/wiring';
import { createLiveStore } from './liveStore';

export const useBin = createLiveStore(['tasks', 'notes'], (limit: number) =>
  readBin(core.db, limit),
);
