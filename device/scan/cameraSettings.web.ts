import { Refusal } from '@/domain/errors';

export const openCameraSettings = (): Promise<void> =>
  Promise.reject(new Refusal("Allow the camera in the browser's settings for this site."));
