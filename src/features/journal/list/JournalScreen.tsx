import { getMonth, type JournalEntry } from '@midpath/core';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { TabScreen, useListPadding, useRefreshControl } from '@/components/layout';
import { LoadState } from '@/components/states';
import { EmptyState, IconButton, SectionHeader, VStack } from '@/components/ui';
import { useRefresh } from '@/hooks';
import { formatDate } from '@/i18n';
import { spacing } from '@/theme';
import { CATEGORY_APPEARANCES } from '../categoryAppearances';
import { DeletedEntriesSheet } from './DeletedEntriesSheet';
import { EntryCard } from './EntryCard';
import { JournalHeader } from './JournalHeader';
import { JOURNAL_COLLECTIONS, useJournalEntries, type JournalFilter } from './useJournalEntries';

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

const EntryRow = memo(function EntryRow({ entry, isFirstOfMonth }: ListItem): ReactElement {
  return (
    <VStack gap="md" style={{ paddingTop: spacing.md }}>
      {isFirstOfMonth && <SectionHeader title={formatDate(entry.date, 'monthYear')} />}
      <EntryCard entry={entry} />
    </VStack>
  );
});

export function JournalScreen(): ReactElement {
  const { t } = useTranslation('journal');
  const scrollProps = {
    contentContainerStyle: useListPadding(),
    refreshControl: useRefreshControl(useRefresh(JOURNAL_COLLECTIONS)),
  };
  const [filter, setFilter] = useState<JournalFilter>('all');
  const [isShowingDeleted, setIsShowingDeleted] = useState(false);
  const { entries, totalCount, mayHaveDeletedEntries, loadMore, ...load } =
    useJournalEntries(filter);
  const items = useMemo(() => buildListItems(entries), [entries]);

  const footer = (
    <VStack gap="md" style={{ paddingTop: spacing.md }}>
      <LoadState load={load} skeletonHeights={[150]} showsPartialContent />
      {filter !== 'all' && Boolean(totalCount) && entries.length === 0 && (
        <EmptyState
          icon={CATEGORY_APPEARANCES[filter].icon}
          palette="sky"
          title={t(`emptyFilter.${filter}.title`)}
          message={t(`emptyFilter.${filter}.message`)}
        />
      )}
    </VStack>
  );

  return (
    <TabScreen
      isScrollable={false}
      title={t('title')}
      overline={totalCount ? t('entryCount', { count: totalCount }) : t('overline')}
      action={
        mayHaveDeletedEntries && (
          <IconButton
            icon="archive-outline"
            label={t('deleted.title')}
            onPress={() => setIsShowingDeleted(true)}
          />
        )
      }
    >
      <FlatList
        {...scrollProps}
        data={items}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <EntryRow {...item} />}
        initialNumToRender={4}
        windowSize={3}
        ListHeaderComponent={
          <JournalHeader isFirstUse={totalCount === 0} filter={filter} onFilterChange={setFilter} />
        }
        ListFooterComponent={footer}
        onEndReached={totalCount === null ? loadMore : undefined}
        onEndReachedThreshold={0.5}
      />
      {isShowingDeleted && <DeletedEntriesSheet onClose={() => setIsShowingDeleted(false)} />}
    </TabScreen>
  );
}
