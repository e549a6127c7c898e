import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/ui';
import { PlanAndContacts } from '@/features/crisis';
import { useAnnouncement } from '@/hooks';

export function CrisisHelp(): ReactElement {
  const { t } = useTranslation('rightNow');
  useAnnouncement(t('crisis.heading'));
  return (
    <>
      <SectionHeader title={t('crisis.heading')} />
      <PlanAndContacts />
    </>
  );
}
