import { useEffect, useRef, useState } from 'react';
import { Refusal } from '@/domain/errors';
import type { FixedWords } from '@/domain/failures/logLines';
import type { OnProgress } from '@/services/progress';
import { core } from '@/services/wiring';

/** Starts showing a step of the work, and gives the way to report its progress. */
export type BeginStep = (label: string) => OnProgress;

export interface Job {
  isRunning: boolean;
  progress: { label: string; fraction: number } | null;
  /** How the last job ended. It stays until the next, unlike a toast. */
  outcome: { message: string; isError: boolean } | null;
  /** `work` gives what to tell the user, if anything. */
  run<Text extends string>(
    failure: FixedWords<Text>,
    work: (beginStep: BeginStep) => Promise<string | null>,
  ): Promise<void>;
  cancel(): void;
}

/** Runs one long job at a time. Leaving the screen cancels it. */
export function useJob(): Job {
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<Job['progress']>(null);
  const [outcome, setOutcome] = useState<Job['outcome']>(null);
  const isCancelled = useRef(false);

  useEffect(() => () => void (isCancelled.current = true), []);

  const beginStep: BeginStep = (label) => {
    let shownPercent = 0;
    setProgress({ label, fraction: 0 });
    return (fraction) => {
      if (isCancelled.current) throw new Refusal('Cancelled. Nothing was changed.');
      const percent = Math.floor(fraction * 100);
      if (percent !== shownPercent) setProgress({ label, fraction });
      shownPercent = percent;
    };
  };

  const run: Job['run'] = async (failure, work) => {
    isCancelled.current = false;
    setIsRunning(true);
    setOutcome(null);
    try {
      const message = await work(beginStep);
      if (message) setOutcome({ message, isError: false });
    } catch (error) {
      setOutcome({ message: core.failures.report(failure, error), isError: !isCancelled.current });
    }
    setProgress(null);
    setIsRunning(false);
  };

  return { isRunning, progress, outcome, run, cancel: () => void (isCancelled.current = true) };
}
