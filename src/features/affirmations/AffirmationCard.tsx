import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks';
import { AffirmationPanel } from './AffirmationPanel';
import { useDailyAffirmation } from './useDailyAffirmation';

export function AffirmationCard(): ReactElement {
  const { t } = useTranslation('affirmations');
  const navigation = useAppNavigation();
  const { text } = useDailyAffirmation();
  return (
    <AffirmationPanel
      overline={t('today')}
      text={text}
      onPress={() => navigation.navigate('Affirmations')}
    />
  );
}
