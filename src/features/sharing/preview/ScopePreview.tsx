import { MIN_TREND_CARD_COUNT, type ShareGrant, type ShareScope } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadState } from '@/components/states';
import { Button, EmptyState, Notice } from '@/components/ui';
import { useToday } from '@/hooks';
import { getSharingErrorMessage } from '../getSharingErrorMessage';
import { formatStartDate } from '../grantText';
import { SharedAnalytics } from './SharedAnalytics';
import { SharedEntries } from './SharedEntries';
import { useSharedDataPages } from './useSharedDataPages';

export function ScopePreview({
  grant,
  scope,
}: {
  grant: ShareGrant;
  scope: ShareScope;
}): ReactElement {
  const { t } = useTranslation('sharingPreview');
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
    const emptyKey = scope === 'analytics' ? 'emptyAnalytics' : 'empty';
    return (
      <EmptyState
        icon="eye-outline"
        palette="sky"
        title={t('emptyTitle')}
        message={t(`${emptyKey}.${grant.live ? 'live' : 'notLive'}`, {
          date,
          cardCount: MIN_TREND_CARD_COUNT,
        })}
      />
    );
  }
  return (
    <>
      {pages.map((page, index) =>
        page.scope === 'analytics' ? (
          <SharedAnalytics key={index} periods={page.items} />
        ) : (
          <SharedEntries key={index} page={page} />
        ),
      )}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {hasNextPage && (
        <Button
          variant="card"
          label={t('showEarlier')}
          isLoading={nextPageRequest.isPending}
          onPress={nextPageRequest.run}
        />
      )}
    </>
  );
}
