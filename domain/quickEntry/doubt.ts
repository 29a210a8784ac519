import type { Item } from './items';

/** Which schedules some words could change: any, one that repeats, or one that names no day or no time. */
export type Doubt = 'any' | 'repeat' | 'day' | 'time';

/** `describes` is whether a word of the title follows that this one could describe. */
export type Rule = (item: Item, describes: boolean) => Doubt[];

export const doubtIf = (isSo: unknown, ...doubts: Doubt[]): Doubt[] => (isSo ? doubts : []);
