import type { ScreenDefinitions } from '@/hooks';
import type { FC } from 'react';

export type AffirmationRoutes = { Affirmations: undefined };

export const affirmationScreens = {} as ScreenDefinitions<AffirmationRoutes>;

export const AffirmationCard: FC = () => null;
