import { listEnabledScopes, SHARE_SCOPES, type ShareGrant, type ShareScope } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { ChipGroup } from '@/components/ui';
import { useRefresh, type ScreenProps } from '@/hooks';
import { useUnconfirmedChange } from '../changes/unconfirmedChanges';
import { Footnote } from '../Footnote';
import { NoAccessState } from '../NoAccessState';
import { GRANT_COLLECTIONS, useGrant } from '../useGrants';
import { ScopePreview } from './ScopePreview';

function ScopeTabs({ grant }: { grant: ShareGrant }): ReactElement {
  const { t } = useTranslation(['sharing', 'sharingPreview']);
  const [scope, setScope] = useState<ShareScope>(listEnabledScopes(grant)[0] ?? 'card');
  return (
    <>
      <ChipGroup
        label={t('sharingPreview:scope')}
        options={SHARE_SCOPES.map((value) => ({
          value,
          label: t(`scopes.${value}`),
          icon: grant.scopes[value] ? 'eye-outline' : 'lock-closed-outline',
        }))}
        value={scope}
        onChange={setScope}
      />
      {grant.scopes[scope] ? (
        <ScopePreview key={`${scope}/${grant.updatedAt}`} grant={grant} scope={scope} />
      ) : (
        <NoAccessState cause="scopeOff" />
      )}
    </>
  );
}

export function SharedDataScreen({ route }: ScreenProps<'SharedData'>): ReactElement {
  const { t } = useTranslation('sharingPreview');
  const grant = useGrant(route.params.providerId);
  const change = useUnconfirmedChange(route.params.providerId);
  useRefresh(GRANT_COLLECTIONS);

  const heading = { overline: grant?.providerName, title: t('title') };
  if (!grant || change) {
    return (
      <StackScreen {...heading}>
        <NoAccessState cause="unconfirmed" />
      </StackScreen>
    );
  }
  if (grant.state !== 'active') {
    return (
      <StackScreen {...heading}>
        <NoAccessState cause={grant.endReason ?? grant.state} />
      </StackScreen>
    );
  }
  return (
    <StackScreen {...heading} subtitle={grant.live ? t('live') : t('notLive')}>
      <ScopeTabs grant={grant} />
      <Footnote>{t('identity', { name: grant.clientName })}</Footnote>
    </StackScreen>
  );
}
