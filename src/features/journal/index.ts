import type { ScreenDefinitions } from '@/hooks';
import type { FC } from 'react';

export type JournalRoutes = { ChainAnalysis: { date: string; behavior?: string } | undefined };

export const journalScreens = {} as ScreenDefinitions<JournalRoutes>;

export const JournalScreen: FC = () => null;
