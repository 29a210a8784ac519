import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Backdrop } from '@/components/common/Backdrop';
import { IconButton } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Words } from '@/components/common/Words';
import type { TabRoutes } from '@/components/routes';
import { GAP, PADDING, ROW_HEIGHT } from '@/constants/theme';
import { shortDate } from '@/domain/time/dateWords';
import { rememberTab } from '@/services/settings';
import { core } from '@/services/wiring';
import { useToday } from '@/stores/now';
import { CrashBoundary } from './CrashBoundary';
import { Layer } from './Layer';
import { TAB_SCREENS } from './screens';
import { TabStrip } from './TabStrip';

const Tab = createBottomTabNavigator<TabRoutes>();
const NAMES = Object.keys(TAB_SCREENS) as (keyof TabRoutes)[];

function Header(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Words role="heading" size="large" style={layout.fill}>
        {shortDate(useToday())}
      </Words>
      <IconButton
        icon="search"
        label="Search"
        look="bare"
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon="settings"
        label="Settings"
        look="bare"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

export function Tabs({ lastTab }: { lastTab: string | null }): ReactElement {
  return (
    <Backdrop>
      <Header />
      <Tab.Navigator
        initialRouteName={NAMES.find((name) => name === lastTab) ?? 'Tasks'}
        backBehavior="none"
        tabBar={(props) => <TabStrip {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        screenLayout={({ children }) => (
          <Layer style={styles.scene}>
            <CrashBoundary frame={Fragment}>{children}</CrashBoundary>
          </Layer>
        )}
        // Forgetting the tab is not worth a message.
        screenListeners={({ route }) => ({
          focus: () => rememberTab(core, route.name).catch(() => undefined),
        })}
      >
        {NAMES.map((name) => (
          <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
        ))}
      </Tab.Navigator>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: ROW_HEIGHT,
    paddingLeft: PADDING,
    marginBottom: -GAP,
  },
  scene: { paddingTop: GAP, gap: GAP },
});
