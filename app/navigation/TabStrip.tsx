import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Words } from '@/components/common/Words';
import { RADIUS } from '@/constants/theme';
import { counted } from '@/domain/words';
import { useAwayCount } from '@/stores/away';
import { useTheme } from '@/stores/settings';

const MOST_ON_BADGE = 999;

/** It lies over the tab's corner, so no tab moves when it comes or goes. */
function Badge({ count }: { count: number }): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: theme.solid }]}>
      <Words size="tiny" tone="onSolid" bold maxFontSizeMultiplier={1.15}>
        {count > MOST_ON_BADGE ? `${MOST_ON_BADGE}+` : count}
      </Words>
    </View>
  );
}

export function TabStrip({ state, navigation }: BottomTabBarProps): ReactElement {
  const theme = useTheme();
  const awayCount = useAwayCount();
  function open(name: string): void {
    Keyboard.dismiss();
    navigation.navigate(name);
  }
  return (
    <View role="tablist" style={[styles.strip, { backgroundColor: theme.card }]}>
      {state.routes.map(({ key, name }, index) => {
        const isCurrent = index === state.index;
        const count = name === 'Tasks' ? awayCount : 0;
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={isCurrent}
            aria-label={count > 0 ? `${name}, ${counted(count, 'unanswered reminder')}` : name}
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
            {count > 0 && <Badge count={count} />}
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
  badge: {
    position: 'absolute',
    top: 1,
    right: 0,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: RADIUS,
  },
  underline: { position: 'absolute', bottom: 0, width: '64%', height: 3, borderRadius: 2 },
});
