import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';

export function OrientationRow(): ReactElement {
  const { t } = useTranslation('skillGuides');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="map-outline"
      title={t('orientation.title')}
      subtitle={t('orientation.summary')}
      onPress={() => navigation.navigate('Orientation')}
    />
  );
}

export function EmotionGuideRow(): ReactElement {
  const { t } = useTranslation('skillGuides');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="heart-outline"
      tone="emotion"
      title={t('emotions.title')}
      subtitle={t('emotions.summary')}
      onPress={() => navigation.navigate('EmotionGuide')}
    />
  );
}
