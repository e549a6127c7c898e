import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UpdateNotice } from '@/components/states';
import { SearchButton, VStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { DraftList } from './DraftList';
import { FilterTabs } from './FilterTabs';
import { FirstEntryPrompt, NewEntryButtons } from './NewEntryActions';
import { JOURNAL_COLLECTIONS, type JournalFilter } from './useJournalEntries';

interface JournalHeaderProps {
  isFirstUse: boolean;
  filter: JournalFilter;
  onFilterChange: (filter: JournalFilter) => void;
}

/** Memoised, because the screen renders again for each range of months that it loads. */
export const JournalHeader = memo(function JournalHeader({
  isFirstUse,
  filter,
  onFilterChange,
}: JournalHeaderProps): ReactElement {
  const { t } = useTranslation('journal');
  const navigation = useAppNavigation();
  return (
    <VStack gap="md">
      <SearchButton label={t('search')} onPress={() => navigation.navigate('Search')} />
      {!isFirstUse && <NewEntryButtons />}
      <DraftList />
      <UpdateNotice collections={JOURNAL_COLLECTIONS} />
      {isFirstUse ? <FirstEntryPrompt /> : <FilterTabs filter={filter} onChange={onFilterChange} />}
    </VStack>
  );
});
