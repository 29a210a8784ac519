import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { layout } from '@/components/common/layout';
import { useIsCurrentScreen } from '@/stores/liveStore';

const UNSEEN = { visibility: 'hidden' } as ViewStyle;

/** A phone detaches the screens that are not current; a browser stacks them, so they are hidden. */
export function Layer({
  style,
  children,
}: {
  style?: ViewStyle;
  children: ReactNode;
}): ReactElement {
  return <View style={[layout.fill, style, !useIsCurrentScreen() && UNSEEN]}>{children}</View>;
}
