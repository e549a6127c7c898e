import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { CrisisContacts } from '@/features/crisis';
import { useAnnouncement, useAppNavigation } from '@/hooks';

export function CrisisHelp(): ReactElement {
  const { t } = useTranslation('rightNow');
  const navigation = useAppNavigation();
  useAnnouncement(t('crisis.heading'));
  return (
    <>
      <SectionHeader title={t('crisis.heading')} />
      <RowGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('crisis.plan')}
          subtitle={t('crisis.planHint')}
          onPress={() => navigation.navigate('SafetyPlan')}
        />
      </RowGroup>
      <CrisisContacts />
    </>
  );
}
