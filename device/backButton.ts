import { BackHandler } from 'react-native';

/** Takes over Android's back button until the returned function is called. */
export function captureBack(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
