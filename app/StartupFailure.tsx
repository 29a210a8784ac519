import type { ReactElement } from 'react';
import { Backdrop } from '@/components/common/Backdrop';
import { Button } from '@/components/common/Button';
import { FailureState } from '@/components/common/states';
import { startUp } from '@/stores/startup';

export function StartupFailure({ reason }: { reason: string }): ReactElement {
  return (
    <Backdrop>
      <FailureState
        message="Your data couldn't be opened. Nothing has been changed or deleted."
        cause={reason}
      >
        <Button label="Try again" look="solid" onPress={startUp} />
      </FailureState>
    </Backdrop>
  );
}
