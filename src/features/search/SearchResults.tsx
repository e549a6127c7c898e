import { matchesSearchQuery } from '@midpath/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useListPadding } from '@/components/layout';
import { LoadState, UpdateNotice } from '@/components/states';
import { EmptyState, ListCell, SectionHeader, VStack } from '@/components/ui';
import { useAnnouncement } from '@/hooks';
import { formatCount } from '@/i18n';
import { combineLoads } from '@/store';
import { spacing } from '@/theme';
import { ResultCard, type ResultDocument } from './ResultCard';
import { useDraftDocuments } from './useDraftDocuments';
import { useIncrementalSearch } from './useIncrementalSearch';
import { SEARCHED_COLLECTIONS, useSavedDocuments } from './useSavedDocuments';

export const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}): ReactElement {
  const { t } = useTranslation('search');
  const saved = useSavedDocuments(query !== '');
  const drafts = useDraftDocuments();
  const search = useIncrementalSearch(saved.documents, query);
  const load = combineLoads(saved, drafts);
  const results = [
    ...drafts.documents.filter((document) => matchesSearchQuery(document, search.query)),
    ...search.matches,
  ];
  const isSearching = !search.isComplete || load.status === 'loading';
  const countText = t('resultCount', { count: results.length, total: formatCount(results.length) });
  useAnnouncement(search.query === '' || isSearching ? undefined : countText);
  const listRef = useRef<FlashListRef<ResultDocument>>(null);
  useEffect(() => void listRef.current?.scrollToTop(), [search.query]);

  const scrollProps = {
    contentContainerStyle: { ...useListPadding(), paddingTop: 0 },
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  } as const;
  const header = (
    <VStack gap="md">
      {load.status !== 'loading' && <LoadState load={load} showsPartialContent />}
      <UpdateNotice collections={SEARCHED_COLLECTIONS} />
      {search.query !== '' && (isSearching || results.length > 0) && (
        <SectionHeader title={isSearching ? t('searching') : countText} />
      )}
    </VStack>
  );

  if (results.length === 0) {
    const state = search.query === '' ? 'prompt' : 'noMatches';
    return (
      <ScrollView {...scrollProps}>
        {header}
        {load.status !== 'failed' && (state === 'prompt' || !isSearching) && (
          <EmptyState
            icon="search-outline"
            palette={state === 'prompt' ? 'sunrise' : 'sky'}
            title={t(`${state}.title`)}
            message={t(`${state}.message`)}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...scrollProps}
      ref={listRef}
      CellRendererComponent={ListCell}
      data={results}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => (
        <VStack style={{ paddingTop: spacing.md }}>
          <ResultCard document={item} query={search.query} />
        </VStack>
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
});
