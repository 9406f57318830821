import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from '@/components/errors/ErrorBoundary';
import { ConfirmProvider } from '@/components/ui/ConfirmProvider';
import { ICON_FONT_ASSETS } from '@/components/ui/Icon';
import { ToastHost } from '@/components/ui/ToastHost';
import { RuntimeContext } from '@/hooks/useRuntime';
import { RootNavigator } from '@/navigation/RootNavigator';
import { showToast } from '@/services/feedback/toast';
import type { PlatformServices } from '@/services/platform/types';
import { createRuntime } from '@/stores/runtime';
import { DARK_THEME, LIGHT_THEME } from '@/theme/colors';
import { FONT_ASSETS } from '@/theme/typography';
import { ThemeContext } from '@/theme/useTheme';

function reportRejection(): void {
  showToast("A change couldn't be synced. It is still on this phone, marked Not synced.", 'error');
}

interface AppProps {
  services: PlatformServices;
  /** Called when the first screen can be shown. */
  onReady?: () => void;
}

export function App({ services, onReady }: AppProps): ReactElement {
  const [runtime] = useState(() => createRuntime(services, reportRejection));
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isRestoring = useStore(runtime.sessionStore, (session) => session.status === 'restoring');
  const userId = useStore(runtime.sessionStore, (session) => session.account?.user.id);
  // After a font error the app starts with the system font.
  const isReady = (areFontsLoaded || fontError !== null) && !isRestoring;

  useEffect(() => {
    const { restoreSession, suspendSession } = runtime.sessionStore.getState();
    void restoreSession();
    // Android can mount the app again in the same process, and storage allows only one writer.
    return () => void suspendSession();
  }, [runtime]);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <ThemeContext value={theme}>
              <StatusBar style="auto" />
              {/* Keyed by user, so that no open confirmation or crash outlives a session. */}
              <ConfirmProvider key={userId}>
                <ErrorBoundary>{isReady && <RootNavigator />}</ErrorBoundary>
              </ConfirmProvider>
              <ToastHost />
            </ThemeContext>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
