import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from './layout';

/**
 * Shrinks the whole app to the room above the keyboard, on both platforms: Android draws edge to
 * edge and no longer resizes the window. There is one, at the root, because one that mounts while
 * the keyboard is up never learns of it.
 */
export function KeyboardRoom({ children }: { children: ReactNode }): ReactElement {
  // The offset gives back the home bar's room, which the keyboard covers.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={layout.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}
