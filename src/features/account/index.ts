import type { ScreenDefinitions } from '@/hooks';
import type { FC } from 'react';

export type AccountRoutes = { Settings: undefined };

export const accountScreens = {} as ScreenDefinitions<AccountRoutes>;

export const YouScreen: FC = () => null;
export const TimeZoneSync: FC = () => null;
