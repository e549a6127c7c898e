import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useVoiceLink } from './useVoiceLink';

export function VoiceAssistantRow(): ReactElement {
  const { t } = useTranslation('voice');
  const navigation = useAppNavigation();
  const { isLinked } = useVoiceLink();
  return (
    <ListRow
      icon="mic-outline"
      title={t('title')}
      subtitle={isLinked ? t('linked') : t('notLinked')}
      onPress={() => navigation.navigate('VoiceAssistant')}
    />
  );
}
