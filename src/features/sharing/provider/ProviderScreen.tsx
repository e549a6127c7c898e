import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import { Button, EmptyState, ListRow, Notice, RowGroup } from '@/components/ui';
import { useAppNavigation, usePaidFeature, useRefresh, useToday, type ScreenProps } from '@/hooks';
import { useIsOnline } from '@/store';
import { Footnote } from '../Footnote';
import { formatStartDate } from '../grantText';
import { PauseNotice } from '../PauseNotice';
import { GRANT_COLLECTIONS, useGrant } from '../useGrants';
import { GrantSettings } from './GrantSettings';
import { InviteCard } from './InviteCard';
import { RevokeDialog } from './RevokeDialog';

export function ProviderScreen({ route }: ScreenProps<'Provider'>): ReactElement {
  const { providerId } = route.params;
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const { runIfUnlocked } = usePaidFeature('sharing');
  const pullGrants = useRefresh(GRANT_COLLECTIONS);
  const grant = useGrant(providerId);
  const [isRevokeDialogOpen, setIsRevokeDialogOpen] = useState(false);

  if (!grant) {
    return (
      <StackScreen onRefresh={pullGrants}>
        <LoadState
          load={{ status: 'restoring', retry: pullGrants }}
          skeletonHeights={[76, 260, 76]}
        />
      </StackScreen>
    );
  }
  if (grant.state === 'revoked') {
    return (
      <StackScreen overline={t('badges.revoked')} title={grant.providerName}>
        <EmptyState
          icon="lock-closed-outline"
          palette="dusk"
          title={t('provider.revokedTitle')}
          message={t('provider.revokedMessage')}
          action={{
            label: t('provider.addAgain'),
            variant: 'card',
            onPress: () => runIfUnlocked(() => navigation.navigate('AddProvider')),
          }}
        />
      </StackScreen>
    );
  }

  const date = formatStartDate(grant, today);
  return (
    <StackScreen
      overline={
        grant.state === 'active' ? t('provider.since', { date }) : t(`badges.${grant.state}`)
      }
      title={grant.providerName}
      onRefresh={pullGrants}
      footer={
        <Button
          variant="tinted"
          tone="danger"
          label={grant.state === 'pending' ? t('provider.cancelInvite') : t('provider.stop')}
          onPress={() => setIsRevokeDialogOpen(true)}
        />
      }
    >
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('provider.offline')} />}
      <PauseNotice grants={[grant]} />
      {grant.invite && <InviteCard providerId={providerId} invite={grant.invite} />}
      <GrantSettings grant={grant} scopesHeading={t(`provider.scopesHeading.${grant.state}`)} />
      <RowGroup>
        <ListRow
          icon="eye-outline"
          title={t('provider.preview')}
          subtitle={t('provider.previewSubtitle', { date })}
          onPress={() => navigation.navigate('SharedData', { providerId })}
        />
      </RowGroup>
      <Footnote>{t('notMonitored')}</Footnote>
      {isRevokeDialogOpen && (
        <RevokeDialog grant={grant} onClose={() => setIsRevokeDialogOpen(false)} />
      )}
    </StackScreen>
  );
}
