import { useNavigation, type RouteProp } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Every stack route and its parameters. `src/navigation/routes.ts` declares the global list. */
export type AppRoutes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export interface ScreenProps<Name extends keyof AppRoutes> {
  route: RouteProp<AppRoutes, Name>;
}

/** A feature's stack screens, by route name. */
export type ScreenDefinitions<Routes> = {
  [Name in keyof Routes & keyof AppRoutes]: {
    /** A function, so that inline requires evaluate the screen's module only when it first opens. */
    getComponent: () => ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

/** Looks like a modal but stays in the stack's own view, where toasts and the app lock can cover it. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};

export function useAppNavigation(): NativeStackNavigationProp<AppRoutes> {
  return useNavigation<NativeStackNavigationProp<AppRoutes>>();
}
