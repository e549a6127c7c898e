import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { publicScreens } from './routes';
import { StackNavigator, useNavigationTheme } from './StackNavigator';

/** A stack of its own around the crash or lock screen, so that Crisis opens without the main navigator. */
export function PublicNavigator({ children }: { children: ReactElement }): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <StackNavigator home={children} screens={publicScreens} />
    </NavigationContainer>
  );
}
