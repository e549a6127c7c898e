import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { AppLockRow, LockDelayRow } from '@/features/appLock';
import { CrisisCountryRow } from '@/features/crisis';
import { ImportRow } from '@/features/import';
import { SubscriptionRow } from '@/features/subscription';
import { GroupDayRow, TherapyDayRow } from '@/features/week';
import { useAppNavigation } from '@/hooks';
import { useServices } from '@/services';
import { selectLockDelayMs, useAppSelector } from '@/store';
import { AppearanceRow } from './AppearanceRow';
import { DisplayNameRow } from './DisplayNameRow';
import { ExportDataRow } from './ExportDataRow';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['account', 'legal']);
  const navigation = useAppNavigation();
  const { appVersion } = useServices();
  const lockDelayMs = useAppSelector(selectLockDelayMs);
  return (
    <StackScreen title={t('settings.title')}>
      <RowGroup>
        <DisplayNameRow />
        <AppearanceRow />
        <TherapyDayRow />
        <GroupDayRow />
        <CrisisCountryRow />
      </RowGroup>
      <SectionHeader title={t('settings.privacyAndAccount')} />
      <RowGroup>
        <AppLockRow />
        {lockDelayMs !== null && <LockDelayRow currentDelayMs={lockDelayMs} />}
        <SubscriptionRow />
        <ExportDataRow />
        <ImportRow />
      </RowGroup>
      <SectionHeader title={t('settings.about')} />
      <RowGroup>
        <ListRow
          title={t('legal:privacy.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <ListRow title={t('legal:terms.title')} onPress={() => navigation.navigate('Terms')} />
        <ListRow title={t('legal:credits.title')} onPress={() => navigation.navigate('Credits')} />
        <ListRow title={t('settings.version')} value={appVersion} />
      </RowGroup>
      <SignOutButton />
      <Button
        isCompact
        variant="plain"
        tone="danger"
        label={t('deletion.action')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </StackScreen>
  );
}
