import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Page } from '@/components/common/Page';
import { Card, EmptyState } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { RADIUS } from '@/constants/theme';
import { recogniser } from '@/device/scan/recogniser';
import { readPage } from '@/services/scan/readPage';
import { core } from '@/services/wiring';
import { useLock } from '@/stores/lock';
import { useTheme } from '@/stores/settings';

export function Viewfinder({ onText }: { onText: (text: string) => void }): ReactElement {
  const theme = useTheme();
  const isFocused = useIsFocused();
  const isLocked = useLock((lock) => lock.isLocked);
  const camera = useRef<CameraView>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'reading' | 'broken'>('starting');
  const [problem, setProblem] = useState<string>();

  async function capture(): Promise<void> {
    setStatus('reading');
    setProblem(undefined);
    try {
      const photo = await camera.current!.takePictureAsync({ quality: 0.9 });
      onText(await readPage(recogniser, photo.uri));
    } catch (error) {
      const words = core.failures.report("Couldn't read the page", error);
      setProblem(words);
      AccessibilityInfo.announceForAccessibility(words);
      setStatus('ready');
    }
  }

  if (status === 'broken') {
    return (
      <Page title="Scan">
        <EmptyState message="Couldn't start the camera. Another app may be using it.">
          <Button label="Try again" onPress={() => setStatus('starting')} />
        </EmptyState>
      </Page>
    );
  }

  const hint = status === 'reading' ? 'Reading the page…' : 'Fit the page in the frame.';
  return (
    <Page
      title="Scan"
      actions={
        <Button label="Capture" look="solid" disabled={status !== 'ready'} onPress={capture} />
      }
    >
      <View
        role="img"
        accessible
        aria-label="Viewfinder"
        style={[styles.frame, { borderColor: theme.solid, backgroundColor: theme.card }]}
      >
        {isFocused && !isLocked && (
          <CameraView
            ref={camera}
            facing="back"
            onCameraReady={() => setStatus((now) => (now === 'starting' ? 'ready' : now))}
            onMountError={(error) => {
              core.failures.report("Couldn't start the camera", error);
              setStatus('broken');
            }}
            style={layout.fill}
          />
        )}
      </View>
      <Card>
        <Words role="status" tone={problem ? 'error' : 'text'}>
          {problem ?? hint}
        </Words>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
});
