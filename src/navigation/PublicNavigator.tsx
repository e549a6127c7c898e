import { NavigationContainer } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import type { AppRoutes } from '@/hooks';
import { publicScreens } from './routes';
import { StackNavigator, useNavigationTheme } from './StackNavigator';

interface PublicNavigatorProps extends ComponentProps<typeof NavigationContainer<AppRoutes>> {
  children: ReactElement;
}

/** A stack of its own around the crash or lock screen, so that Crisis opens without the main navigator. */
export function PublicNavigator({ children, ...props }: PublicNavigatorProps): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()} {...props}>
      <StackNavigator home={children} screens={publicScreens} />
    </NavigationContainer>
  );
}
