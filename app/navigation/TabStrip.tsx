import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Words } from '@/components/common/Words';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/stores/settings';

export function TabStrip({ state, navigation }: BottomTabBarProps): ReactElement {
  const theme = useTheme();
  function open(name: string): void {
    Keyboard.dismiss();
    navigation.navigate(name);
  }
  return (
    <View role="tablist" style={[styles.strip, { backgroundColor: theme.card }]}>
      {state.routes.map(({ key, name }, index) => {
        const isCurrent = index === state.index;
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={isCurrent}
            look="bare"
            onPress={() => open(name)}
            style={styles.tab}
          >
            <Words
              bold={isCurrent}
              tone={isCurrent ? 'text' : 'secondText'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Words>
            <View
              style={[styles.underline, { backgroundColor: isCurrent ? theme.solid : theme.field }]}
            />
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', borderRadius: RADIUS },
  tab: { flexGrow: 1, alignItems: 'center' },
  underline: { position: 'absolute', bottom: 0, width: '64%', height: 3, borderRadius: 2 },
});
