import {
  EMPTY_MEDITATION_FILTER,
  isEqualValue,
  searchMeditations,
  type Meditation,
  type MeditationFilter,
} from '@midpath/core';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenTitle, StackScreen, useListPadding, useRefreshControl } from '@/components/layout';
import {
  ChipGroup,
  EmptyState,
  HStack,
  IconButton,
  ListCell,
  Notice,
  SearchField,
  SectionHeader,
  Skeleton,
  TextButton,
  VStack,
} from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useIsOnline } from '@/store';
import { spacing } from '@/theme';
import { useMiniPlayerFooter } from '../player/MiniPlayer';
import { useCatalogue, useMeditationStores } from '../state/hooks';
import { LengthFilter } from './LengthFilter';
import { MeditationListItem } from './MeditationListItem';
import { TeacherFilter } from './TeacherFilter';
import { ThemePicker } from './ThemePicker';
import { LIBRARY_SCOPES, useScopedIndex, type LibraryScope } from './useScopedIndex';

const EMPTY_STATE_ARTWORK = {
  noMatch: { icon: 'search-outline', palette: 'sky' },
  favorites: { icon: 'heart-outline', palette: 'rose' },
  downloads: { icon: 'download-outline', palette: 'meadow' },
} as const;

function renderMeditation({ item }: { item: Meditation }): ReactElement {
  return <MeditationListItem meditation={item} />;
}

export function MeditationsScreen(): ReactElement {
  const { t } = useTranslation(['meditations', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const listPadding = useListPadding();
  const footer = useMiniPlayerFooter();
  const { catalogue } = useMeditationStores();
  const refreshControl = useRefreshControl(() => catalogue.refreshRecordings());
  const { meditations, isCacheLoaded, isComplete, hasRefreshFailed } = useCatalogue();
  const [scope, setScope] = useState<LibraryScope>('all');
  const [filter, setFilter] = useState(EMPTY_MEDITATION_FILTER);
  const index = useScopedIndex(meditations, scope);
  const results = useMemo(() => searchMeditations(index, filter), [filter, index]);
  const updateFilter = useCallback(
    (changes: Partial<MeditationFilter>) => setFilter((current) => ({ ...current, ...changes })),
    [],
  );

  const isLoading = !isCacheLoaded || (!isComplete && isOnline && !hasRefreshFailed);
  const isFiltered = !isEqualValue(filter, EMPTY_MEDITATION_FILTER);
  // During a search, the results need the room above the keyboard.
  const hasThemePicker = filter.query === '' || filter.theme !== null;
  const emptyReason = scope === 'all' || index.length > 0 ? 'noMatch' : scope;

  function showAllMeditations(): void {
    setScope('all');
    setFilter(EMPTY_MEDITATION_FILTER);
  }

  const header = (
    <VStack gap="md" style={{ paddingBottom: spacing.md }}>
      <ScreenTitle overline={t('row.title')} title={t('library.title')} />
      <SearchField
        label={t('library.search')}
        value={filter.query}
        onChangeText={(query) => updateFilter({ query })}
      />
      <ChipGroup
        label={t('scopes.label')}
        options={LIBRARY_SCOPES.map((value) => ({ value, label: t(`scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      {index.length > 0 && (
        <>
          {hasThemePicker && <ThemePicker selectedTheme={filter.theme} onChange={updateFilter} />}
          <HStack gap="sm" wrap>
            <LengthFilter selectedLength={filter.length} onChange={updateFilter} />
            <TeacherFilter index={index} filter={filter} onChange={updateFilter} />
          </HStack>
        </>
      )}
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('library.offline')} />}
      {isOnline && hasRefreshFailed && (
        <Notice
          message={t(isComplete ? 'library.refreshFailed' : 'library.loadFailed')}
          actions={[{ label: t('common:retry'), onPress: () => catalogue.refreshRecordings() }]}
        />
      )}
      {results.length > 0 && (
        <SectionHeader
          title={isLoading ? t('library.loading') : t('meditationCount', { count: results.length })}
          action={
            isFiltered && (
              <TextButton
                label={t('common:clear')}
                aria-label={t('library.clearFilters')}
                onPress={() => setFilter(EMPTY_MEDITATION_FILTER)}
              />
            )
          }
        />
      )}
    </VStack>
  );

  const emptyState = isLoading ? (
    <Skeleton cardHeights={[78, 78, 78]} />
  ) : (
    <EmptyState
      {...EMPTY_STATE_ARTWORK[emptyReason]}
      title={t(`empty.${emptyReason}.title`)}
      message={t(`empty.${emptyReason}.message`)}
      action={{ label: t('library.browse'), onPress: showAllMeditations }}
    />
  );

  return (
    <StackScreen
      isScrollable={false}
      actions={
        <IconButton
          icon="time-outline"
          label={t('history.open')}
          onPress={() => navigation.navigate('MeditationHistory')}
        />
      }
      footer={footer}
    >
      <FlashList
        data={results}
        keyExtractor={(meditation) => meditation.id}
        renderItem={renderMeditation}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        // Otherwise the list scrolls to follow a row when the results change.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={listPadding}
      />
    </StackScreen>
  );
}
