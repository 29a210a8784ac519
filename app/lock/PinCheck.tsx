import { useCallback, useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { Words } from '@/components/common/Words';
import { secondsLeft, waitWords } from '@/domain/lock/pin';
import { core } from '@/services/wiring';
import { checkPin, useLock } from '@/stores/lock';
import { PinPrompt } from './PinPrompt';
import type { PinPromptProps } from './PinPrompt';

const TICK_MS = 250;

function useWaitSeconds(): number {
  const lockUntil = useLock((lock) => lock.lockUntil);
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = lockUntil === null ? undefined : setInterval(onTick, TICK_MS);
      return () => clearInterval(timer);
    },
    [lockUntil],
  );
  return useSyncExternalStore(subscribe, () => secondsLeft(lockUntil, core.clock.now().epochMs));
}

interface PinCheckProps extends Pick<PinPromptProps, 'label' | 'note' | 'action'> {
  onAccepted: () => Promise<void> | void;
}

/** Asks for the PIN that is set. Wrong entries count towards one lockout, wherever they are made. */
export function PinCheck({ onAccepted, ...words }: PinCheckProps): ReactElement {
  const seconds = useWaitSeconds();
  return (
    <PinPrompt
      {...words}
      onSubmit={async (pin) => ((await checkPin(pin)) ? onAccepted() : 'Wrong PIN.')}
      obstacle={
        seconds > 0 && (
          <Words role="timer" size="small" tone="error">
            {`Too many wrong PINs. Try again in ${waitWords(seconds)}.`}
          </Words>
        )
      }
    />
  );
}
