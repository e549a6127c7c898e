import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';

export function MeditationsRow(): ReactElement {
  const { t } = useTranslation('meditations');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="headset-outline"
      title={t('row.title')}
      subtitle={t('row.subtitle')}
      onPress={() => navigation.navigate('Meditations')}
    />
  );
}
