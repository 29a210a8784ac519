import type { Instant } from '@/domain/time/moment';

export interface BinItem {
  kind: 'task' | 'note';
  id: string;
  title: string;
  deletedAt: Instant;
}

export interface BinContents {
  /** The latest deleted, as many as were asked for. */
  items: BinItem[];
  total: number;
}
