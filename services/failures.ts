import { Refusal } from '@/domain/errors';
import { causeInWords } from '@/domain/failures/cause';
import { logLine, withLine } from '@/domain/failures/logLines';
import type { FixedWords } from '@/domain/failures/logLines';
import type { Clock } from '@/domain/ports/clock';
import type { LogFile } from '@/domain/ports/logFile';

export interface Failures {
  /**
   * Logs a failure and gives what to tell the user: `failure` and its cause, or a refusal in its
   * own words. A refusal is not logged. Never throws.
   */
  report<Text extends string>(failure: FixedWords<Text>, error: unknown): string;
  /** Newest first. */
  log(): string[];
  clearLog(): void;
}

export function createFailures(file: LogFile, clock: Clock): Failures {
  let lines: string[] | undefined;

  function log(): string[] {
    try {
      return (lines ??= file.read().split('\n').filter(Boolean));
    } catch {
      return [];
    }
  }

  return {
    report(failure, error) {
      if (error instanceof Refusal) return error.message;
      try {
        lines = withLine(log(), logLine(failure, error, clock.now()));
        file.write(lines.join('\n'));
      } catch {
        // On a full disk the log goes on in memory.
      }
      return `${failure}. ${causeInWords(error)}`;
    },
    log,
    clearLog() {
      file.write('');
      lines = [];
    },
  };
}
