import {
  createNavigationContainerRef,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TimeZoneSync } from '@/features/account';
import { authScreens, WelcomeScreen } from '@/features/auth';
import { CrisisCopySync } from '@/features/crisis';
import { ExportCleanup } from '@/features/exports';
import { ImportResumer } from '@/features/import';
import { PlayerEffects } from '@/features/meditations';
import { CardSetupScreen } from '@/features/onboarding';
import { ReminderCleanup, ReminderSync } from '@/features/reminders';
import { DeletedAccountCleanup } from '@/features/session';
import { GrantConfirmation } from '@/features/sharing';
import { FirstSyncScreen, LoadingScreen, ReadFailedScreen } from '@/features/status';
import type { AppRoutes } from '@/hooks';
import { useAppSelector } from '@/store';
import { publicScreens, signedInScreens } from './routes';
import { selectAppPhase, type AppPhase } from './selectAppPhase';
import { StackNavigator, useNavigationTheme } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

export const navigationRef = createNavigationContainerRef<AppRoutes>();

/** `midpath://crisis` opens Crisis, for a home-screen shortcut. */
const LINKING: LinkingOptions<AppRoutes> = {
  prefixes: ['midpath://'],
  config: { initialRouteName: 'Home', screens: { Crisis: 'crisis' } },
};

// Every phase shares the Home route, so a Crisis screen above it stays open when the phase changes.
const HOME_SCREENS: Record<AppPhase, () => ReactElement> = {
  loading: () => <LoadingScreen />,
  readFailed: () => <ReadFailedScreen />,
  signedOut: () => <WelcomeScreen />,
  firstSync: () => <FirstSyncScreen />,
  onboarding: () => <CardSetupScreen />,
  ready: () => <TabNavigator />,
};

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const phase = useAppSelector(selectAppPhase);
  const hasAccount = phase === 'onboarding' || phase === 'ready';
  const screens = {
    ...publicScreens,
    ...(phase === 'signedOut' && authScreens),
    ...(hasAccount && signedInScreens),
  };

  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={LINKING}>
      <StackNavigator home={HOME_SCREENS[phase]()} screens={screens} />
      <CrisisCopySync />
      <DeletedAccountCleanup />
      <ExportCleanup />
      <PlayerEffects />
      <ReminderCleanup />
      {hasAccount && <GrantConfirmation />}
      {hasAccount && <TimeZoneSync />}
      {phase === 'ready' && <ReminderSync />}
      {phase === 'ready' && <ImportResumer />}
    </NavigationContainer>
  );
}
