import type { ScreenDefinitions } from '@/hooks';
import type { FC } from 'react';

export type WeekRoutes = { WeekGrid: { date: string } | undefined };

export const weekScreens = {} as ScreenDefinitions<WeekRoutes>;

export const TherapyDayRow: FC = () => null;
