import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks';

export function CrisisOffer(): ReactElement {
  const { t } = useTranslation('assessments');
  const navigation = useAppNavigation();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('crisisOffer.title'));
  }, [t]);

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
