import type { Meditation } from '@midpath/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '@/hooks';
import { useServices } from '@/services';
import { useIsOnline, useOptionalAccount } from '@/store';
import { BUILT_IN_PRACTICES } from '@content/meditations';
import type { CatalogueState } from './Catalogue';
import type { Download } from './Downloads';
import { getMeditationStores, type MeditationStores } from './meditationStores';
import type { Playback } from './Player';

/** Returns null when signed out. */
export function useOptionalMeditationStores(): MeditationStores | null {
  const services = useServices();
  const account = useOptionalAccount();
  return account && getMeditationStores(services, account);
}

export function useMeditationStores(): MeditationStores {
  const stores = useOptionalMeditationStores();
  if (!stores) throw new Error('useMeditationStores requires a signed-in session');
  return stores;
}

/** The position changes twice a second, so select only what the component shows. Undefined when nothing is open. */
export function usePlayback<Value>(selectValue: (playback: Playback) => Value): Value | undefined {
  const { player } = useMeditationStores();
  return useSyncExternalStore(player.subscribe, () => {
    const playback = player.getState();
    return playback ? selectValue(playback) : undefined;
  });
}

export function useDownload(meditationId: string): Download | undefined {
  const { downloads } = useMeditationStores();
  return useSyncExternalStore(downloads.subscribe, () => downloads.getState().get(meditationId));
}

/** Loads the cached catalogue, and refreshes it on mount and on reconnect. `meditations` includes the built-in practices. */
export function useCatalogue(): CatalogueState & { meditations: Meditation[] } {
  const { catalogue, downloads } = useMeditationStores();
  const { crashReporter } = useServices();
  const isOnline = useIsOnline();
  const state = useSyncExternalStore(catalogue.subscribe, catalogue.getState);
  const { recordings, isComplete } = state;

  useEffect(() => {
    void downloads.loadFiles();
    void (isOnline ? catalogue.refreshRecordings() : catalogue.loadCache());
  }, [catalogue, downloads, isOnline]);

  useEffect(() => {
    if (isComplete) downloads.removeUnlistedDownloads(recordings).catch(crashReporter.reportError);
  }, [crashReporter, downloads, isComplete, recordings]);

  return {
    ...state,
    meditations: useMemo(() => [...BUILT_IN_PRACTICES, ...recordings], [recordings]),
  };
}

/** Returns a function that starts a meditation and opens the player. */
export function useOpenMeditation(): (meditation: Meditation) => Promise<void> {
  const { player } = useMeditationStores();
  const navigation = useAppNavigation();
  return useCallback(
    async (meditation) => {
      Keyboard.dismiss();
      await player.startMeditation(meditation);
      navigation.navigate('MeditationPlayer');
    },
    [navigation, player],
  );
}

/** Returns a function that stops playback and leaves the player screen. */
export function useClosePlayer(): () => void {
  const { player } = useMeditationStores();
  const navigation = useAppNavigation();
  return () => {
    navigation.goBack();
    player.closePlayback();
  };
}

/** Pauses any meditation when the screen gains focus. It needs no account. */
export function usePauseMeditation(): void {
  const player = useOptionalMeditationStores()?.player;
  useFocusEffect(useCallback(() => player?.pause(), [player]));
}
