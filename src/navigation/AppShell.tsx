import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastProvider } from '@/components/ui';
import { AppLock } from '@/features/appLock';
import { CrashScreen } from '@/features/status';
import { useServices } from '@/services';
import { useAppSelector } from '@/store';
import { ThemeContext, type Themes } from '@/theme';
import { fontSources } from '@/theme/fontSources';
import { LockNavigator } from './LockNavigator';
import { PublicNavigator } from './PublicNavigator';
import { RootNavigator } from './RootNavigator';
import { useCrisisLinkCount } from './useCrisisLinkCount';

/** The layers around the navigator: theme, error boundary, app lock and toasts. */
export function AppShell({ themes }: { themes: Themes }): ReactElement | null {
  const { crashReporter } = useServices();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  const crisisLinkCount = useCrisisLinkCount();
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  // The system font is better than no app.
  const canRender = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (canRender) hideSplashScreen();
  }, [canRender]);

  if (!canRender) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <AppLock lockScreen={<LockNavigator crisisLinkCount={crisisLinkCount} />}>
        <ToastProvider>
          <ErrorBoundary
            onError={crashReporter.reportError}
            renderFallback={(retry) => (
              <PublicNavigator>
                <CrashScreen onRetry={retry} />
              </PublicNavigator>
            )}
          >
            <RootNavigator />
          </ErrorBoundary>
        </ToastProvider>
      </AppLock>
    </ThemeContext>
  );
}
