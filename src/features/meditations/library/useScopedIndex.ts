import { buildMeditationIndex, type Meditation, type MeditationIndexEntry } from '@midpath/core';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useRows } from '@/store';
import { useMeditationStores } from '../state/hooks';

export const LIBRARY_SCOPES = ['all', 'favorites', 'downloads', 'hidden'] as const;

export type LibraryScope = (typeof LIBRARY_SCOPES)[number];

/** Returns the search index of the meditations within `scope`. A hidden one is in no other scope. */
export function useScopedIndex(
  meditations: readonly Meditation[],
  scope: LibraryScope,
): MeditationIndexEntry[] {
  const { t } = useTranslation('meditations');
  const { downloads } = useMeditationStores();
  const favorites = useRows('meditationFavorites');
  const hiddenRows = useRows('hiddenMeditations');
  // Download progress renders the whole list only in its own scope.
  const downloadsById = useSyncExternalStore(downloads.subscribe, () =>
    scope === 'downloads' ? downloads.getState() : null,
  );
  const index = useMemo(
    () => buildMeditationIndex(meditations, t('themes', { returnObjects: true })),
    [meditations, t],
  );

  return useMemo(() => {
    const hiddenIds = new Set(hiddenRows.map(({ meditationId }) => meditationId));
    if (scope === 'hidden') return index.filter(({ meditation }) => hiddenIds.has(meditation.id));
    const visibleIndex = index.filter(({ meditation }) => !hiddenIds.has(meditation.id));
    if (scope === 'all') return visibleIndex;
    const ids = downloadsById ?? new Set(favorites.map(({ meditationId }) => meditationId));
    return visibleIndex.filter(({ meditation }) => ids.has(meditation.id));
  }, [downloadsById, favorites, hiddenRows, index, scope]);
}
