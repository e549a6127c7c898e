import type { ProviderSearchResult } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, RowGroup, SectionHeader, TextButton } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { Footnote } from '../Footnote';
import { joinDetails } from '../grantText';

export function SearchResults({
  result: { providers, hasMore },
  onEditSearch,
}: {
  result: ProviderSearchResult;
  onEditSearch: () => void;
}): ReactElement {
  const { t } = useTranslation(['sharing', 'common']);
  const navigation = useAppNavigation();
  const count = providers.length;

  if (count === 0) {
    return (
      <EmptyState
        icon="search-outline"
        palette="sky"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
        action={{ label: t('search.edit'), onPress: onEditSearch }}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={hasMore ? t('search.firstResults', { count }) : t('search.resultCount', { count })}
        action={<TextButton label={t('common:edit')} onPress={onEditSearch} />}
      />
      <RowGroup>
        {providers.map((provider) => (
          <ListRow
            key={provider.id}
            icon={provider.isOrganization ? 'business-outline' : 'person-outline'}
            title={provider.name}
            subtitle={joinDetails([provider.location, provider.role])}
            onPress={() => navigation.navigate('ConfirmProvider', { provider, code: null })}
          />
        ))}
      </RowGroup>
      {hasMore && <Footnote>{t('search.hasMore')}</Footnote>}
    </>
  );
}
