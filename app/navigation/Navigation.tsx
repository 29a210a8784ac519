import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, useEffect, useState } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';
import { Backdrop } from '@/components/common/Backdrop';
import { dismissSheets } from '@/components/common/sheets';
import type { Routes } from '@/components/routes';
import { MOTION_MS } from '@/constants/theme';
import { takeScreenRequests, useScreenRequests } from '@/stores/screenRequests';
import { CrashBoundary } from './CrashBoundary';
import { Layer } from './Layer';
import { STACK_SCREENS } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const SEE_THROUGH = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'fade',
  animationDuration: MOTION_MS,
  // In a browser a card takes the screen below out of the layout. A list there would measure its
  // rows as flat, draw all of them and lose its place.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

const aroundEachScreen = ({ children }: { children: ReactElement }): ReactElement => (
  <Layer>
    <CrashBoundary>
      <Suspense fallback={<Backdrop>{null}</Backdrop>}>{children}</Suspense>
    </CrashBoundary>
  </Layer>
);

/** An editor or a History that is asked for opens over one of something else, not in its place. */
function subjectOf({ params = {} }: { params?: object }): string | undefined {
  const { taskId, resumed, seriesId }: Partial<Routes['TaskEditor'] & Routes['History']> = params;
  return resumed ? 'resumed' : (taskId ?? seriesId);
}

export function Navigation({ lastTab }: { lastTab: string | null }): ReactElement {
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  const hasRequests = useScreenRequests(({ waiting }) => waiting.length > 0);

  useEffect(() => {
    if (!isReady || !hasRequests) return;
    dismissSheets();
    for (const { name, params } of takeScreenRequests()) {
      navigation.dispatch(CommonActions.navigate(name, params));
    }
  }, [isReady, hasRequests, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={SEE_THROUGH}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={aroundEachScreen}>
        <Stack.Screen name="Tabs">{() => <Tabs lastTab={lastTab} />}</Stack.Screen>
        {Object.entries(STACK_SCREENS).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={screen as ComponentType}
            getId={subjectOf}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
