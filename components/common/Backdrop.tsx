import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '@/constants/theme';
import { useTheme } from '@/stores/settings';
import { layout } from './layout';

/** Keeps its content inside the gutters and clear of the system bars. */
export function ClearArea({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingBottom: bottom + GAP,
    paddingLeft: left + GAP,
    paddingRight: right + GAP,
  };
  return <View style={[styles.passThrough, layout.stack, padding]}>{children}</View>;
}

/** The page's gradient, with a clear area on it. */
export function Backdrop({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  return (
    <LinearGradient
      colors={theme.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.4, y: 1 }}
      style={layout.fill}
    >
      <ClearArea>{children}</ClearArea>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ passThrough: { flex: 1, pointerEvents: 'box-none' } });
