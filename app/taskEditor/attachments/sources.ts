import { ask } from '@/components/common/dialogs';
import { openCameraSettings } from '@/device/scan/cameraSettings';
import type { PickedFile } from '@/domain/ports/filePicker';
import { picker } from '@/services/wiring';

type Pick = () => Promise<PickedFile[]>;

async function takePhoto(): Promise<PickedFile[]> {
  const photos = await picker.takePhoto();
  if (photos !== 'denied') return photos;
  const wantsSettings = await ask({
    title: 'Camera is off',
    message:
      'To take a photo for a task, allow this app to use the camera. Photos stay on this phone.',
    answers: [{ value: true, label: 'Open settings' }],
  });
  if (wantsSettings) await openCameraSettings();
  return [];
}

/** Asks where to attach from, and gives the way to pick from there. Undefined if dismissed. */
export const askForSource = (): Promise<Pick | undefined> =>
  ask<Pick>({
    title: 'Attach',
    answers: [
      { label: 'Take a photo', value: takePhoto },
      { label: 'Choose photos', value: () => picker.pickPhotos() },
      { label: 'Choose files', value: () => picker.pickFiles({ multiple: true }) },
    ],
  });
