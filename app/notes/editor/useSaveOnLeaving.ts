import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { confirmLoss } from '@/components/common/dialogs';
import type { Autosave } from '@/services/notes/autosave';

/**
 * Saves before the screen closes and when the app leaves the front. `blur` puts away the web
 * view's keyboard, which would otherwise stay up over a sheet or the lock.
 */
export function useSaveOnLeaving(autosave: Autosave, isUnsaved: boolean, blur: () => void): void {
  const navigation = useNavigation();
  const isLeaving = useRef(false);

  usePreventRemove(isUnsaved, async ({ data }) => {
    if (isLeaving.current) return;
    isLeaving.current = true;
    blur();
    const mayLeave =
      (await autosave.save()) ||
      (await confirmLoss('Not saved', 'Your latest changes will be lost if you leave.', 'Leave'));
    isLeaving.current = false;
    if (mayLeave) navigation.dispatch(data.action);
  });

  const onAppState = useEffectEvent((state: string) => {
    if (state === 'background') blur();
    void autosave.save();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => onAppState(state));
    return () => subscription.remove();
  }, []);
}
