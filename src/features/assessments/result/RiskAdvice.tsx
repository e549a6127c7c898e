import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '@/components/ui';
import { CrisisContacts } from '@/features/crisis';
import { useAnnouncement, useAppNavigation } from '@/hooks';

/** Leads a result whose answers mention death or self-harm, whatever its total. */
export function RiskAdvice({ isFromToday }: { isFromToday: boolean }): ReactElement {
  const { t } = useTranslation('assessments');
  const navigation = useAppNavigation();
  useAnnouncement(t('risk.title'));
  return (
    <>
      <Card>
        <Text variant="subtitle" role="heading">
          {t('risk.title')}
        </Text>
        <Text>{isFromToday ? t('risk.message') : t('risk.earlierMessage')}</Text>
        <Button
          variant="tinted"
          icon="help-buoy-outline"
          label={t('helpSheet.openCrisis')}
          onPress={() => navigation.navigate('Crisis')}
        />
      </Card>
      <CrisisContacts />
    </>
  );
}
