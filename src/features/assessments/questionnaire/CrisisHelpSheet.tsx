import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '@/components/ui';
import { CrisisContacts } from '@/features/crisis';
import { useAppNavigation } from '@/hooks';

export function CrisisHelpSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('assessments');
  const navigation = useAppNavigation();

  function openCrisis(): void {
    onClose();
    navigation.navigate('Crisis');
  }

  return (
    <Sheet
      title={t('helpSheet.title')}
      onClose={onClose}
      footer={<Button label={t('helpSheet.openCrisis')} onPress={openCrisis} />}
    >
      <CrisisContacts />
      <Text tone="secondary">{t('helpSheet.message')}</Text>
      <Button variant="tinted" label={t('helpSheet.close')} onPress={onClose} />
    </Sheet>
  );
}
