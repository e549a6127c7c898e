import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';

export function ExportDataRow(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="download-outline"
      title={t('exportData')}
      subtitle={t('exportDataHint')}
      onPress={() => navigation.navigate('ExportData')}
    />
  );
}
