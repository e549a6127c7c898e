import type { ScreenDefinitions } from '@/hooks';

export type CustomizeRoutes = {
  CustomizeCard: { section: 'skills' | 'targets' | 'activities' } | undefined;
};

export const customizeScreens = {} as ScreenDefinitions<CustomizeRoutes>;
