import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { NativeComponentsContext, type NativeComponents } from '@/components/native-components';
import { AppearanceProvider } from '@/components/shell/AppearanceProvider';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { FONT_ASSETS } from '@/constants/fonts';
import { ServicesContext } from '@/hooks/use-services';
import { SessionManagerContext, useStartedSessionManager } from '@/hooks/use-session-manager';
import { SettingsContext, useStoredSettings } from '@/hooks/use-settings';
import type { Services } from '@/services';

import { SessionRouter } from './SessionRouter';

interface AppProps {
  services: Services;
  nativeComponents: NativeComponents;
}

export function App({ services, nativeComponents }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const settings = useStoredSettings(services.preferences);
  const sessionManager = useStartedSessionManager(services);

  // The splash screen stays until the first content is drawn.
  if (!settings || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <NativeComponentsContext value={nativeComponents}>
        <SettingsContext value={settings}>
          <SessionManagerContext value={sessionManager}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <AppearanceProvider>
                  <ErrorBoundary>
                    <SessionRouter />
                  </ErrorBoundary>
                </AppearanceProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </SessionManagerContext>
        </SettingsContext>
      </NativeComponentsContext>
    </ServicesContext>
  );
}
