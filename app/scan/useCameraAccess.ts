import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

type Access = 'asking' | 'granted' | 'denied';

/** Asks once, and looks again when the user comes back from the system's settings. */
export function useCameraAccess(): Access {
  const [access, setAccess] = useState<Access>('asking');
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );
  }, []);

  useEffect(() => {
    if (access !== 'denied') return undefined;
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state !== 'active') return;
      if ((await Camera.getCameraPermissionsAsync()).granted) setAccess('granted');
    });
    return () => subscription.remove();
  }, [access]);
  return access;
}
