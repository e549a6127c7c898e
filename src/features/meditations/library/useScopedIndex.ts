import { buildMeditationIndex, type Meditation, type MeditationIndexEntry } from '@midpath/core';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useRows } from '@/store';
import { useMeditationStores } from '../state/hooks';

export const LIBRARY_SCOPES = ['all', 'favorites', 'downloads'] as const;

export type LibraryScope = (typeof LIBRARY_SCOPES)[number];

/** Returns the search index of the meditations within `scope`. */
export function useScopedIndex(
  meditations: readonly Meditation[],
  scope: LibraryScope,
): MeditationIndexEntry[] {
  const { t } = useTranslation('meditations');
  const { downloads } = useMeditationStores();
  const favorites = useRows('meditationFavorites');
  // Download progress renders the whole list only in its own scope.
  const downloadsById = useSyncExternalStore(downloads.subscribe, () =>
    scope === 'downloads' ? downloads.getState() : null,
  );
  const index = useMemo(
    () => buildMeditationIndex(meditations, t('themes', { returnObjects: true })),
    [meditations, t],
  );

  return useMemo(() => {
    if (scope === 'all') return index;
    const ids = downloadsById ?? new Set(favorites.map(({ meditationId }) => meditationId));
    return index.filter(({ meditation }) => ids.has(meditation.id));
  }, [downloadsById, favorites, index, scope]);
}
