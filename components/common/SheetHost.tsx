import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, MOTION_MS } from '@/constants/theme';
import { captureBack } from '@/device/backButton';
import { useTheme } from '@/stores/settings';
import { ClearArea } from './Backdrop';
import { Concealed } from './Concealed';
import { isSpentTap } from './doubleTap';
import { layout } from './layout';
import { useSheets } from './sheets';

/**
 * Draws the open sheets over its children. They are plain views and not native modals, which
 * would show through the lock and which iOS cannot follow at once with a picker.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  const sheets = useSheets((state) => state.open);
  const top = sheets.at(-1);
  useEffect(() => top && captureBack(top.dismiss), [top]);
  return (
    <View style={layout.fill}>
      <Concealed when={top !== undefined}>{children}</Concealed>
      {sheets.map((sheet) => (
        <Animated.View
          key={sheet.id}
          entering={FadeIn.duration(MOTION_MS)}
          style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }]}
          onAccessibilityEscape={sheet.dismiss}
        >
          <Concealed when={sheet !== top}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={(event) => isSpentTap(event) || sheet.dismiss()}
              style={StyleSheet.absoluteFill}
            />
            <View
              style={[
                styles.foot,
                { height: bottom + GAP * 2, backgroundColor: theme.gradient[1] },
              ]}
            />
            <ClearArea>{sheet.content}</ClearArea>
          </Concealed>
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ foot: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
