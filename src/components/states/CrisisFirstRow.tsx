import { hasCrisisWords } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement, useAppNavigation } from '@/hooks';
import { ListRow, RowGroup } from '../ui';

interface CrisisFirstRowProps {
  query: string;
  /** Called before Crisis opens, so that a sheet can close. */
  onOpen?: () => void;
}

/** Goes above search results. It links to Crisis if `query` mentions suicide or self-harm. */
export function CrisisFirstRow({ query, onOpen }: CrisisFirstRowProps): ReactElement | null {
  const { t } = useTranslation('common');
  const navigation = useAppNavigation();
  const isVisible = hasCrisisWords(query);
  useAnnouncement(isVisible ? t('crisisFirst.title') : undefined);
  if (!isVisible) return null;

  function openCrisis(): void {
    onOpen?.();
    navigation.navigate('Crisis');
  }

  return (
    <RowGroup>
      <ListRow
        icon="help-buoy-outline"
        tone="danger"
        title={t('crisisFirst.title')}
        subtitle={t('crisisFirst.subtitle')}
        onPress={openCrisis}
      />
    </RowGroup>
  );
}
