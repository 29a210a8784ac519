import { Oxanium_400Regular } from '@expo-google-fonts/oxanium/400Regular';
import { Oxanium_600SemiBold } from '@expo-google-fonts/oxanium/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardRoom } from '@/components/common/KeyboardRoom';
import { layout } from '@/components/common/layout';
import { SheetHost } from '@/components/common/SheetHost';
import { RingCards } from '@/components/reminders/RingCards';
import { applyAppearance } from '@/device/appearance';
import { runLifecycle } from '@/stores/lifecycle';
import { useSettings, useTheme } from '@/stores/settings';
import { startUp, useStartup } from '@/stores/startup';
import { LockGate } from './lock/LockGate';
import { CrashBoundary } from './navigation/CrashBoundary';
import { Navigation } from './navigation/Navigation';
import { StartupFailure } from './StartupFailure';

void SplashScreen.preventAutoHideAsync();

function RunningApp({ lastTab }: { lastTab: string | null }): ReactElement {
  useEffect(() => runLifecycle(), []);
  return (
    <KeyboardRoom>
      <LockGate>
        {/* Inside the lock, since an error's words can quote the user's. */}
        <CrashBoundary>
          <SheetHost>
            <RingCards />
            <Navigation lastTab={lastTab} />
          </SheetHost>
        </CrashBoundary>
      </LockGate>
    </KeyboardRoom>
  );
}

export function App(): ReactElement | null {
  const [hasFonts, fontError] = useFonts({ Oxanium_400Regular, Oxanium_600SemiBold });
  const startup = useStartup();
  const theme = useTheme();
  const themeChoice = useSettings((settings) => settings.theme);
  const canDraw = (hasFonts || fontError !== null) && startup.status !== 'loading';

  useEffect(() => void startUp(), []);
  useEffect(() => {
    if (!canDraw) return;
    applyAppearance(themeChoice, theme.gradient[1]);
    SplashScreen.hide();
  }, [canDraw, themeChoice, theme]);

  if (!canDraw) return null;
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        {startup.status === 'ready' ? (
          <RunningApp lastTab={startup.lastTab} />
        ) : (
          <StartupFailure reason={startup.reason} />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
