import type { ReactElement } from 'react';
import { Backdrop } from '@/components/common/Backdrop';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { EmptyState } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { startUp } from '@/stores/startup';

export function StartupFailure({ reason }: { reason: string }): ReactElement {
  return (
    <Backdrop>
      <EmptyState message="Your data couldn't be opened. Nothing has been changed or deleted.">
        <Words size="small" tone="error" selectable style={layout.centredText}>
          {reason}
        </Words>
        <Button label="Try again" look="solid" onPress={startUp} />
      </EmptyState>
    </Backdrop>
  );
}
