import type { ScreenDefinitions } from '@/hooks';
import type { FC, ReactNode } from 'react';
import type { Services } from '@/services';

export type MeditationRoutes = { Meditations: undefined };

export const meditationScreens = {} as ScreenDefinitions<MeditationRoutes>;

export const MiniPlayer: FC = () => null;
export const MeditationsRow: FC = () => null;
export const PlayerProvider: FC<{ children: ReactNode }> = ({ children }) => children;
export const removeAllDownloads: (services: Services) => Promise<void> = async () => undefined;
