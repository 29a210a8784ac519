import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { confirmLoss } from './dialogs';

/** Asks before unsaved changes are left by any route. Returns a way to leave without the question. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasChanges && !isLeaving, async ({ data }) => {
    if (await confirmLoss('Unsaved changes', 'Leave without saving your changes?', 'Discard')) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  return () => setIsLeaving(true);
}
