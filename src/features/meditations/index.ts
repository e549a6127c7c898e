import { SLIDE_UP_OPTIONS, type ScreenDefinitions } from '@/hooks';
import type { Services } from '@/services';
import { HistoryScreen } from './HistoryScreen';
import { MeditationsScreen } from './library/MeditationsScreen';
import { PlayerScreen } from './player/PlayerScreen';

export { MeditationsRow } from './MeditationsRow';
export { MiniPlayer } from './player/MiniPlayer';
export { useOpenMeditation, usePauseMeditation } from './state/hooks';
export { PlayerEffects } from './state/PlayerEffects';

export type MeditationRoutes = {
  Meditations: undefined;
  MeditationHistory: undefined;
  MeditationPlayer: undefined;
};

export const meditationScreens: ScreenDefinitions<MeditationRoutes> = {
  Meditations: { getComponent: () => MeditationsScreen },
  MeditationHistory: { getComponent: () => HistoryScreen },
  MeditationPlayer: {
    getComponent: () => PlayerScreen,
    // iOS's full-screen back swipe would compete with the seek bar.
    options: { ...SLIDE_UP_OPTIONS, fullScreenGestureEnabled: false },
  },
};

export function removeAllDownloads({ audioFiles }: Services): Promise<void> {
  return audioFiles.removeAllFiles();
}
