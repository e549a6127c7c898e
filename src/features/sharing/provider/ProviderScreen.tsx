import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import { Button, ListRow, Notice, RowGroup } from '@/components/ui';
import { useAppNavigation, usePaidFeature, useRefresh, useToday, type ScreenProps } from '@/hooks';
import { useIsOnline } from '@/store';
import { useUnconfirmedChange } from '../changes/unconfirmedChanges';
import { UnconfirmedNotice } from '../changes/UnconfirmedNotice';
import { Footnote } from '../Footnote';
import { formatStartDate, getAccessLabel, getAccessMode } from '../grantText';
import { NoAccessState } from '../NoAccessState';
import { PauseNotice } from '../PauseNotice';
import { GRANT_COLLECTIONS, useGrant } from '../useGrants';
import { GrantSettings } from './GrantSettings';
import { ExpiredInviteCard, InviteCard } from './InviteCard';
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
  const change = useUnconfirmedChange(providerId);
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
  if (grant.state === 'revoked' && change) {
    return (
      <StackScreen title={grant.providerName} onRefresh={pullGrants}>
        <NoAccessState cause="unconfirmed" />
      </StackScreen>
    );
  }
  const mode = getAccessMode(grant);
  if (mode === 'revoked') {
    return (
      <StackScreen overline={getAccessLabel(grant)} title={grant.providerName}>
        <NoAccessState
          cause={grant.endReason ?? 'revoked'}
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
      overline={grant.state === 'active' ? t('provider.since', { date }) : getAccessLabel(grant)}
      title={grant.providerName}
      onRefresh={pullGrants}
    >
      {change && <UnconfirmedNotice changes={[change]} />}
      {!isOnline && !change && (
        <Notice icon="cloud-offline-outline" message={t('provider.offline')} />
      )}
      <PauseNotice grants={[grant]} />
      {mode === 'expired' && <ExpiredInviteCard providerId={providerId} />}
      {mode === 'pending' && grant.invite && (
        <InviteCard providerId={providerId} invite={grant.invite} />
      )}
      <GrantSettings
        grant={grant}
        change={change}
        scopesHeading={t(`provider.scopesHeading.${mode}`)}
      />
      <RowGroup>
        <ListRow
          icon="eye-outline"
          title={t('provider.preview')}
          subtitle={t('provider.previewSubtitle', { date })}
          onPress={() => navigation.navigate('SharedData', { providerId })}
        />
      </RowGroup>
      <Button
        variant="tinted"
        tone="danger"
        label={grant.status === 'pending' ? t('provider.cancelInvite') : t('provider.stop')}
        onPress={() => setIsRevokeDialogOpen(true)}
      />
      <Footnote>{t('notMonitored')}</Footnote>
      {isRevokeDialogOpen && (
        <RevokeDialog grant={grant} onClose={() => setIsRevokeDialogOpen(false)} />
      )}
    </StackScreen>
  );
}
