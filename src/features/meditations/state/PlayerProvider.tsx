import { createContext, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useServices } from '@/services';
import { useAppSelector, useOptionalAccount } from '@/store';
import { Catalogue } from './Catalogue';
import { Downloads } from './Downloads';
import { Player } from './Player';
import { speakCaptions } from './speakCaptions';

export interface MeditationStores {
  catalogue: Catalogue;
  downloads: Downloads;
  player: Player;
}

export const MeditationStoresContext = createContext<MeditationStores | null>(null);

/** Keeps playback and downloads running across screens, until the account changes. */
export function PlayerProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const account = useOptionalAccount();
  const readsCaptionsAloud = useAppSelector((state) => state.preferences.readsCaptionsAloud);

  const stores = useMemo(() => {
    if (!account) return null;
    const downloads = new Downloads(services, account.uid);
    return {
      catalogue: new Catalogue(services),
      downloads,
      player: new Player(services, account, downloads),
    };
  }, [account, services]);

  useEffect(
    () => () => {
      stores?.player.discardPlayback();
      stores?.downloads.cancelAllDownloads();
    },
    [stores],
  );

  useEffect(() => {
    if (stores && readsCaptionsAloud) return speakCaptions(stores.player, services.speech);
  }, [readsCaptionsAloud, services, stores]);

  return <MeditationStoresContext value={stores}>{children}</MeditationStoresContext>;
}
