import {
  EMPTY_MEDITATION_FILTER,
  isEqualValue,
  isRecording,
  searchMeditations,
  type Meditation,
  type MeditationFilter,
} from '@midpath/core';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenTitle, StackScreen, useListPadding, useRefreshControl } from '@/components/layout';
import { CrisisFirstRow } from '@/components/states';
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
  Text,
  TextButton,
  VStack,
} from '@/components/ui';
import { useAppNavigation, useRefresh } from '@/hooks';
import { useIsOnline, useRows } from '@/store';
import { spacing } from '@/theme';
import { useMiniPlayerFooter } from '../player/MiniPlayer';
import { useCatalogue, useMeditationStores } from '../state/hooks';
import { TimerRow } from '../timer/TimerRow';
import { HiddenListItem } from './HiddenListItem';
import { LengthFilter } from './LengthFilter';
import { MeditationListItem } from './MeditationListItem';
import { TeacherFilter } from './TeacherFilter';
import { ThemePicker } from './ThemePicker';
import { LIBRARY_SCOPES, useScopedIndex, type LibraryScope } from './useScopedIndex';

const COLLECTIONS = ['meditationFavorites', 'hiddenMeditations'] as const;

const EMPTY_STATE_ARTWORK = {
  noMatch: { icon: 'search-outline', palette: 'sky' },
  favorites: { icon: 'heart-outline', palette: 'rose' },
  downloads: { icon: 'download-outline', palette: 'meadow' },
  hidden: { icon: 'eye-outline', palette: 'sand' },
} as const;

function renderMeditation({ item }: { item: Meditation }): ReactElement {
  return <MeditationListItem meditation={item} />;
}

function renderHiddenMeditation({ item }: { item: Meditation }): ReactElement {
  return <HiddenListItem meditation={item} />;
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
  const hasHiddenScope = useRows('hiddenMeditations').length > 0 || scope === 'hidden';
  const scopes = LIBRARY_SCOPES.filter((value) => value !== 'hidden' || hasHiddenScope);
  const index = useScopedIndex(meditations, scope);
  const results = useMemo(() => searchMeditations(index, filter), [filter, index]);
  const updateFilter = useCallback(
    (changes: Partial<MeditationFilter>) => setFilter((current) => ({ ...current, ...changes })),
    [],
  );
  useRefresh(COLLECTIONS);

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
      <CrisisFirstRow query={filter.query} />
      <ChipGroup
        label={t('scopes.label')}
        options={scopes.map((value) => ({ value, label: t(`scopes.${value}`) }))}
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
      {scope === 'all' && !isFiltered && <TimerRow />}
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
      {results.some(isRecording) && (
        <Text variant="caption" tone="secondary" style={{ paddingHorizontal: spacing.xs }}>
          {t('library.notDbt')}
        </Text>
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
        renderItem={scope === 'hidden' ? renderHiddenMeditation : renderMeditation}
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
