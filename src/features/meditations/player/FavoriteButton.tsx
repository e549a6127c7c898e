import { buildCreateEdit, buildDeleteEdit, isLiveRow } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useSaveEdits } from '@/hooks';
import { useRow } from '@/store';

export function FavoriteButton({ meditationId }: { meditationId: string }): ReactElement {
  const { t } = useTranslation('meditations');
  const saveEdits = useSaveEdits();
  const favorite = useRow('meditationFavorites', meditationId);
  return favorite && isLiveRow(favorite) ? (
    <IconButton
      icon="heart"
      label={t('player.removeFavorite')}
      onPress={() => saveEdits([buildDeleteEdit('meditationFavorites', favorite)])}
    />
  ) : (
    <IconButton
      icon="heart-outline"
      label={t('player.addFavorite')}
      onPress={() =>
        saveEdits([buildCreateEdit('meditationFavorites', meditationId, { meditationId })])
      }
    />
  );
}
