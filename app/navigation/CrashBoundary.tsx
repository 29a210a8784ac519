import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { Backdrop } from '@/components/common/Backdrop';
import { Button } from '@/components/common/Button';
import { Form } from '@/components/common/Page';
import { dismissSheets } from '@/components/common/sheets';
import { FailureState } from '@/components/common/states';
import { ROW_HEIGHT } from '@/constants/theme';
import { causeInWords } from '@/domain/failures/cause';
import { core } from '@/services/wiring';
import { requestScreen } from '@/stores/screenRequests';

function Crash({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  // Undefined when the crash took the navigation with it.
  const navigation = use(NavigationContext);

  function openBackup(): void {
    requestScreen({ name: 'Backup', params: undefined });
    if (!navigation) resetErrorBoundary();
  }

  return (
    <Form>
      <FailureState
        message="This screen couldn't be shown. What you saved is still on the phone."
        cause={causeInWords(error)}
      />
      {navigation?.canGoBack() && (
        <Button label="Back" onPress={() => navigation.goBack()} style={styles.button} />
      )}
      <Button label="Go to Backup" onPress={openBackup} style={styles.button} />
      <Button
        label="Try again"
        look="solid"
        onPress={() => resetErrorBoundary()}
        style={styles.button}
      />
    </Form>
  );
}

function onCrash(error: unknown): void {
  core.failures.report("Couldn't show a screen", error);
  // A sheet either caused the crash or belongs to what has gone.
  dismissSheets();
}

interface CrashBoundaryProps {
  /** What the message is drawn on. */
  frame?: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

/** Keeps an error while drawing to its children, and offers a way on. */
export function CrashBoundary({
  frame: Frame = Backdrop,
  children,
}: CrashBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      onError={onCrash}
      fallbackRender={(props) => (
        <Frame>
          <Crash {...props} />
        </Frame>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ button: { minHeight: ROW_HEIGHT } });
