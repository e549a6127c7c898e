import type { SharedDataPage, ShareGrant, ShareScope } from '@midpath/core';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadState } from '@/components/states';
import { Button, EmptyState, Notice } from '@/components/ui';
import { useToday } from '@/hooks';
import { getSharingErrorMessage } from '../getSharingErrorMessage';
import { formatStartDate } from '../grantText';
import { SharedAnalytics } from './SharedAnalytics';
import { SharedAssessment } from './SharedAssessment';
import { SharedCard } from './SharedCard';
import { SharedJournalEntry } from './SharedJournalEntry';
import { useSharedDataPages } from './useSharedDataPages';

const PageItems = memo(function PageItems({ page }: { page: SharedDataPage }): ReactNode {
  switch (page.scope) {
    case 'card':
      return page.items.map((card) => <SharedCard key={card.date} card={card} />);
    case 'journal':
      return page.items.map(({ entry }) => <SharedJournalEntry key={entry.id} entry={entry} />);
    case 'assessments':
      return page.items.map(({ entry }) => <SharedAssessment key={entry.id} response={entry} />);
    case 'analytics':
      return <SharedAnalytics periods={page.items} />;
  }
});

export function ScopePreview({
  grant,
  scope,
}: {
  grant: ShareGrant;
  scope: ShareScope;
}): ReactElement {
  const { t } = useTranslation('sharing');
  const date = formatStartDate(grant, useToday());
  const { pages, hasNextPage, nextPageRequest } = useSharedDataPages(grant.providerId, scope);
  const errorMessage = nextPageRequest.error && getSharingErrorMessage(nextPageRequest.error);
  const [firstPage] = pages;

  if (!firstPage) {
    return (
      <LoadState
        load={{ status: errorMessage ? 'failed' : 'loading', retry: nextPageRequest.run }}
        errorMessage={errorMessage ?? undefined}
        skeletonHeights={[220, 220]}
      />
    );
  }
  if (firstPage.items.length === 0) {
    return (
      <EmptyState
        icon="eye-outline"
        palette="sky"
        title={t('preview.emptyTitle')}
        message={grant.live ? t('preview.emptyLive', { date }) : t('preview.emptyNotLive')}
      />
    );
  }
  return (
    <>
      {pages.map((page, index) => (
        <PageItems key={index} page={page} />
      ))}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {hasNextPage && (
        <Button
          variant="card"
          label={t('preview.showEarlier')}
          isLoading={nextPageRequest.isPending}
          onPress={nextPageRequest.run}
        />
      )}
    </>
  );
}
