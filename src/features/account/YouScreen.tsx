import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/layout';
import { ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { ImportRow } from '@/features/import';
import { RemindersRow } from '@/features/reminders';
import { SharingRow } from '@/features/sharing';
import { BackupStatusCard } from '@/features/status';
import { SubscriptionRow } from '@/features/subscription';
import { VoiceAssistantRow } from '@/features/voice';
import { useAppNavigation, useRefresh } from '@/hooks';
import { useAccount, useUser } from '@/store';
import { ExportDataRow } from './ExportDataRow';
import { SignOutButton } from './SignOutButton';

const COLLECTIONS = ['shareGrants', 'entitlements', 'reminders', 'voiceLinks'] as const;

export function YouScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const account = useAccount();
  const { displayName } = useUser();
  useRefresh(COLLECTIONS);
  return (
    <TabScreen
      overline={displayName ? t('you.greeting', { name: displayName }) : t('you.overline')}
      title={t('you.title')}
      onRefresh={() => account.syncNow()}
    >
      <BackupStatusCard />
      <RowGroup>
        <SharingRow />
        <RemindersRow />
        <VoiceAssistantRow />
      </RowGroup>
      <SectionHeader title={t('you.account')} />
      <RowGroup>
        <SubscriptionRow />
        <ExportDataRow />
        <ImportRow />
        <ListRow
          icon="settings-outline"
          tone="neutral"
          title={t('you.settings')}
          subtitle={t('you.settingsHint')}
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
      <SignOutButton />
    </TabScreen>
  );
}
