import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Page } from '@/components/common/Page';
import { EmptyState } from '@/components/common/states';
import type { ScreenProps } from '@/components/routes';
import { openCameraSettings } from '@/device/scan/cameraSettings';
import { newNoteDraft } from '@/domain/notes/draft';
import { saveNote } from '@/services/notes/editing';
import { core } from '@/services/wiring';
import { attempt } from '@/stores/toasts';
import { ScanPreview } from './ScanPreview';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

export default function ScanScreen({ navigation, route }: ScreenProps<'Scan'>): ReactElement {
  const access = useCameraAccess();
  const [recognised, setRecognised] = useState<string>();

  const insert = (text: string): Promise<boolean> =>
    attempt("Couldn't save the note", async () => {
      if (route.params.into === 'openNote') {
        return navigation.popTo('NoteEditor', { scanned: text }, { merge: true });
      }
      const draft = newNoteDraft(text);
      await saveNote(core, draft, true);
      navigation.replace('NoteEditor', { noteId: draft.id });
    });

  if (recognised !== undefined) {
    const retake = (): void => setRecognised(undefined);
    return <ScanPreview recognised={recognised} onInsert={insert} onRetake={retake} />;
  }
  if (access === 'granted') return <Viewfinder onText={setRecognised} />;
  return (
    <Page title="Scan">
      {access === 'denied' && (
        <EmptyState message="Scanning needs the camera. The page is read on this device, and the photo is not kept.">
          <Button
            label="Open settings"
            onPress={() => attempt("Couldn't open the settings", openCameraSettings)}
          />
        </EmptyState>
      )}
    </Page>
  );
}
