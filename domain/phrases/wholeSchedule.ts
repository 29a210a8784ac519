import { PHRASE_MAX_LENGTH } from '@/constants/limits';
import { combine } from './combine';
import { Cursor } from './cursor';
import { Misfit } from './facts';
import type { PhraseContext, PhraseSchedule } from './facts';
import { findParts } from './parts';
import { scheduleOf } from './schedule';

/** For a text that holds a schedule and nothing else, such as a cell of dates. */
export function wholeSchedule(text: string, context: PhraseContext): PhraseSchedule | undefined {
  if (text.length > PHRASE_MAX_LENGTH) return undefined;
  const cursor = new Cursor(text, context);
  const parts = findParts(cursor);
  const isLeftOver = cursor.tokens.some(
    ({ kind }, index) =>
      kind !== 'break' && !parts.some(({ from, to }) => index >= from && index < to),
  );
  if (isLeftOver || parts.length === 0) return undefined;
  try {
    return scheduleOf(combine(parts.map(({ facts }) => facts)), context);
  } catch (cause) {
    if (cause instanceof Misfit) return undefined;
    throw cause;
  }
}
