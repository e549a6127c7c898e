import { getMonth, searchJournalEntries, type JournalEntry } from '@midpath/core';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen, useListPadding, useRefreshControl } from '@/components/layout';
import { LoadState, UpdateNotice } from '@/components/states';
import { EmptyState, ListCell, SearchField, SectionHeader, VStack } from '@/components/ui';
import { useRefresh } from '@/hooks';
import { formatDate } from '@/i18n';
import { spacing } from '@/theme';
import { DeletedEntries } from './DeletedEntries';
import { DraftList } from './DraftList';
import { EntryCard } from './EntryCard';
import { FirstEntryPrompt, NewEntryButtons } from './NewEntryActions';
import { useJournalEntries } from './useJournalEntries';

const COLLECTIONS = ['journalEntries'] as const;

interface ListItem {
  entry: JournalEntry;
  isFirstOfMonth: boolean;
}

function buildListItems(entries: readonly JournalEntry[]): ListItem[] {
  return entries.map((entry, index) => ({
    entry,
    isFirstOfMonth: getMonth(entry.date) !== getMonth(entries[index - 1]?.date ?? ''),
  }));
}

export function JournalScreen(): ReactElement {
  const { t } = useTranslation('journal');
  const listPadding = useListPadding();
  const refreshControl = useRefreshControl(useRefresh(COLLECTIONS));
  const { entries, deletedEntries, ...load } = useJournalEntries();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const items = useMemo(
    () => buildListItems(searchJournalEntries(entries, query)),
    [entries, query],
  );
  const isSearching = typedQuery !== '';
  const isComplete = load.status === 'ready';
  const isFirstUse = isComplete && entries.length === 0 && !isSearching;

  const header = (
    <VStack gap="md">
      {!isFirstUse && (
        <>
          <SearchField label={t('search')} value={typedQuery} onChangeText={setTypedQuery} />
          {!isSearching && <NewEntryButtons />}
        </>
      )}
      {!isSearching && <DraftList />}
      <UpdateNotice collections={COLLECTIONS} />
      {isFirstUse && <FirstEntryPrompt />}
    </VStack>
  );

  const footer = (
    <VStack gap="md" style={{ paddingTop: spacing.md }}>
      <LoadState load={load} skeletonHeights={[150, 150]} showsPartialContent />
      {isComplete && isSearching && items.length === 0 && (
        <EmptyState
          icon="search-outline"
          palette="sky"
          title={t('noMatches.title')}
          message={t('noMatches.message')}
        />
      )}
    </VStack>
  );

  return (
    <TabScreen
      isScrollable={false}
      title={t('title')}
      overline={
        isComplete && entries.length > 0
          ? t('entryCount', { count: entries.length })
          : t('overline')
      }
      action={deletedEntries.length > 0 && <DeletedEntries entries={deletedEntries} />}
    >
      <FlashList
        CellRendererComponent={ListCell}
        data={items}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item: { entry, isFirstOfMonth } }) => (
          <VStack gap="md" style={{ paddingTop: spacing.md }}>
            {isFirstOfMonth && <SectionHeader title={formatDate(entry.date, 'monthYear')} />}
            <EntryCard entry={entry} query={query} />
          </VStack>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        // Otherwise a new entry, or a wider search, is inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listPadding}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </TabScreen>
  );
}
