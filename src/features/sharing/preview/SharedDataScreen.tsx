import { listEnabledScopes, SHARE_SCOPES, type ShareGrant, type ShareScope } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { ChipGroup, EmptyState } from '@/components/ui';
import { useRefresh, type ScreenProps } from '@/hooks';
import { Footnote } from '../Footnote';
import { GRANT_COLLECTIONS, useGrant } from '../useGrants';
import { ScopePreview } from './ScopePreview';

function NoAccess({
  cause,
}: {
  cause: 'pending' | 'paused' | 'revoked' | 'scopeOff';
}): ReactElement {
  const { t } = useTranslation('sharing');
  const text = t(`preview.closed.${cause}`, { returnObjects: true });
  return <EmptyState icon="lock-closed-outline" palette="dusk" {...text} />;
}

function ScopeTabs({ grant }: { grant: ShareGrant }): ReactElement {
  const { t } = useTranslation('sharing');
  const [scope, setScope] = useState<ShareScope>(listEnabledScopes(grant)[0] ?? 'card');
  return (
    <>
      <ChipGroup
        label={t('preview.scope')}
        options={SHARE_SCOPES.map((value) => ({
          value,
          label: t(`scopes.${value}`),
          icon: grant.scopes[value] ? 'eye-outline' : 'lock-closed-outline',
        }))}
        value={scope}
        onChange={setScope}
      />
      {grant.scopes[scope] ? (
        <ScopePreview key={scope} grant={grant} scope={scope} />
      ) : (
        <NoAccess cause="scopeOff" />
      )}
    </>
  );
}

export function SharedDataScreen({ route }: ScreenProps<'SharedData'>): ReactElement {
  const { t } = useTranslation('sharing');
  const grant = useGrant(route.params.providerId);
  useRefresh(GRANT_COLLECTIONS);

  const heading = { overline: grant?.providerName, title: t('preview.title') };
  if (grant?.state !== 'active') {
    return (
      <StackScreen {...heading}>
        <NoAccess cause={grant?.state ?? 'revoked'} />
      </StackScreen>
    );
  }
  return (
    <StackScreen {...heading} subtitle={grant.live ? t('preview.live') : t('preview.notLive')}>
      <ScopeTabs grant={grant} />
      <Footnote>{t('preview.identity', { name: grant.clientName })}</Footnote>
    </StackScreen>
  );
}
