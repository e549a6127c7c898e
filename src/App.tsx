import '@/i18n/i18n';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { applyLocale } from '@/i18n';
import { AppShell } from '@/navigation/AppShell';
import { ServicesContext, type Services } from '@/services';
import { createAppStore, SessionContext, SessionManager } from '@/store';
import { defaultThemes, type Themes } from '@/theme';

export function App({
  services,
  themes = defaultThemes,
}: {
  services: Services;
  themes?: Themes;
}): ReactElement {
  // A state initializer runs before any child formats a date.
  useState(() => applyLocale(services.locale));
  const [store] = useState(() => createAppStore(services.plainStorage));
  const [sessionManager] = useState(() => new SessionManager(services, store));

  useEffect(() => {
    void sessionManager.start();
    return () => sessionManager.stop();
  }, [sessionManager]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <SessionContext value={sessionManager}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <AppShell themes={themes} />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </SessionContext>
      </StoreProvider>
    </ServicesContext>
  );
}
