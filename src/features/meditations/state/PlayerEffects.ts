import { useEffect } from 'react';
import { useServices } from '@/services';
import { useAppSelector } from '@/store';
import { useOptionalMeditationStores } from './hooks';
import { speakCaptions } from './speakCaptions';

/** Reads captions aloud, and stops playback and downloads when the account changes. */
export function PlayerEffects(): null {
  const { speech } = useServices();
  const stores = useOptionalMeditationStores();
  const readsCaptionsAloud = useAppSelector((state) => state.preferences.readsCaptionsAloud);

  useEffect(
    () => () => {
      stores?.player.discardPlayback();
      stores?.downloads.cancelAllDownloads();
    },
    [stores],
  );

  useEffect(() => {
    if (stores && readsCaptionsAloud) return speakCaptions(stores.player, speech);
  }, [readsCaptionsAloud, speech, stores]);

  return null;
}
