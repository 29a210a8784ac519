import {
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
import { useReminders } from '@/stores/reminders';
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

const whileLoading = ({ children }: { children: ReactElement }): ReactElement => (
  <Layer>
    <Suspense fallback={<Backdrop>{null}</Backdrop>}>{children}</Suspense>
  </Layer>
);

export function Navigation({ lastTab }: { lastTab: string | null }): ReactElement {
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  const taskId = useReminders((state) => state.taskToOpen);

  useEffect(() => {
    if (!isReady || !taskId) return;
    dismissSheets();
    navigation.navigate('TaskEditor', { taskId });
    useReminders.setState({ taskToOpen: null });
  }, [isReady, taskId, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={SEE_THROUGH}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={whileLoading}>
        <Stack.Screen name="Tabs">{() => <Tabs lastTab={lastTab} />}</Stack.Screen>
        {Object.entries(STACK_SCREENS).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={screen as ComponentType}
            // A notification's task opens over the one being edited, not in its place.
            getId={({ params }) => (params && 'taskId' in params ? params.taskId : undefined)}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
