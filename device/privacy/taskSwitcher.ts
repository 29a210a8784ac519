import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

// Android's only switch for this also stops screenshots.
const [hide, reveal] =
  Platform.OS === 'ios'
    ? [
        () => ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR),
        () => ScreenCapture.disableAppSwitcherProtectionAsync(),
      ]
    : [
        () => ScreenCapture.preventScreenCaptureAsync(),
        () => ScreenCapture.allowScreenCaptureAsync(),
      ];

/** Hides the app's picture in the task switcher until the returned function is called. */
export function hideInTaskSwitcher(): () => void {
  // Either call fails only when the window has gone, and then there is nothing to hide.
  hide().catch(() => undefined);
  return () => void reveal().catch(() => undefined);
}
