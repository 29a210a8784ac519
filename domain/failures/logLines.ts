import type { Moment } from '@/domain/time/moment';
import { knownCause, partsOf } from './cause';

const LINES_KEPT = 50;
const FRAMES_KEPT = 3;
const STAMP_LENGTH = 'YYYY-MM-DD HH:mm'.length;

/** Text that is written out in the source. The types refuse any that is built from a string. */
export type FixedWords<Text extends string> = object extends Record<Text, true> ? never : Text;

const ERROR_KIND = /^(?:\w*(?:Error|Exception)|(?:E|ERR|SQLITE)_[A-Z_]+)$/;
const FRAME = /^\s+at (?:async |new )?([\w$.]+) \(.*:(\d+:\d+)\)$/gm;

/** What kind of error it is and where it arose. Never its message, which can quote the user. */
function originOf(error: unknown): string {
  const { name, code, message, stack } = partsOf(error);
  const kinds = [name, code].filter((word) => ERROR_KIND.test(word));
  const frames = [...stack.replace(message, '').matchAll(FRAME)]
    .slice(0, FRAMES_KEPT)
    .map(([, caller, position]) => `at ${caller}:${position}`);
  return [...kinds, ...frames].join(' ');
}

export function logLine(failure: string, error: unknown, { date, time }: Moment): string {
  const parts = [failure, knownCause(error)?.cause, originOf(error)];
  return `${date} ${time} ${parts.filter(Boolean).join('. ')}`;
}

export const stampOf = (line: string): string => line.slice(0, STAMP_LENGTH);

export const eventOf = (line: string): string => line.slice(STAMP_LENGTH + 1);

/**
 * Newest first. A failure that keeps coming is there twice, for its first time and its latest, so
 * that a retry every minute does not push the others out.
 */
export function withLine(lines: string[], line: string): string[] {
  const repeats = lines.flatMap((other, index) => (eventOf(other) === eventOf(line) ? index : []));
  const superseded = repeats.slice(0, -1);
  return [line, ...lines.filter((_, index) => !superseded.includes(index))].slice(0, LINES_KEPT);
}
