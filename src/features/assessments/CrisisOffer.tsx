import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui';
import { useAnnouncement, useAppNavigation } from '@/hooks';

export function CrisisOffer(): ReactElement {
  const { t } = useTranslation('assessments');
  const navigation = useAppNavigation();
  useAnnouncement(t('crisisOffer.title'));

  return (
    <RowGroup>
      <ListRow
        icon="help-buoy-outline"
        tone="danger"
        title={t('crisisOffer.title')}
        subtitle={t('crisisOffer.subtitle')}
        onPress={() => navigation.navigate('Crisis')}
      />
    </RowGroup>
  );
}
