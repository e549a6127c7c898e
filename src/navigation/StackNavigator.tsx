import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { OverlayHost } from '@/components/layout';
import { useTheme } from '@/theme';

const Stack = createNativeStackNavigator();

interface StackNavigatorProps {
  /** The content of the first route, `Home`. */
  home: ReactElement;
  screens: Record<string, { getComponent: () => unknown; options?: NativeStackNavigationOptions }>;
}

export function StackNavigator({ home, screens }: StackNavigatorProps): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
    >
      <Stack.Screen name="Home">{() => home}</Stack.Screen>
      {Object.entries(screens).map(([name, { getComponent, options }]) => (
        // ScreenDefinitions has already checked each component against its route's parameters.
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent as () => ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}

export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, scheme]);
}
