import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, EmptyState, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useAppNavigation, usePaidFeature, useRefresh } from '@/hooks';
import { useUnconfirmedChanges } from './changes/unconfirmedChanges';
import { UnconfirmedNotice } from './changes/UnconfirmedNotice';
import { Footnote } from './Footnote';
import { GrantCard } from './GrantCard';
import { PauseNotice } from './PauseNotice';
import { GRANT_COLLECTIONS, useGrants } from './useGrants';

export function SharingScreen(): ReactElement {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const { isUnlocked, runIfUnlocked } = usePaidFeature('sharing');
  const pullGrants = useRefresh(GRANT_COLLECTIONS);
  const grants = useGrants();
  const changes = useUnconfirmedChanges();
  const unconfirmedIds = changes.map(({ providerId }) => providerId);
  const revokedGrants = grants.filter(
    ({ state, providerId }) => state === 'revoked' && !unconfirmedIds.includes(providerId),
  );
  const currentGrants = grants.filter((grant) => !revokedGrants.includes(grant));

  return (
    <StackScreen
      overline={t('title')}
      title={t('list.title')}
      serifWordCount={2}
      onRefresh={pullGrants}
      footer={
        <>
          {!isUnlocked && <Footnote>{t('list.locked')}</Footnote>}
          <Button
            icon={isUnlocked ? 'add' : 'lock-closed-outline'}
            label={t('addProvider')}
            onPress={() => runIfUnlocked(() => navigation.navigate('AddProvider'))}
          />
        </>
      }
    >
      <UnconfirmedNotice changes={changes} />
      <PauseNotice grants={grants} />
      {currentGrants.length + changes.length === 0 && (
        <EmptyState
          icon="people-outline"
          palette="meadow"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      )}
      {currentGrants.map((grant) => (
        <GrantCard
          key={grant.id}
          grant={grant}
          isUnconfirmed={unconfirmedIds.includes(grant.providerId)}
        />
      ))}
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={t('list.exportTitle')}
          subtitle={t('list.exportSubtitle')}
          onPress={() => navigation.navigate('ExportPdf')}
        />
      </RowGroup>
      <Footnote>{t('notMonitored')}</Footnote>
      {revokedGrants.length > 0 && <SectionHeader title={t('list.revoked')} />}
      {revokedGrants.map((grant) => (
        <GrantCard key={grant.id} grant={grant} />
      ))}
    </StackScreen>
  );
}
