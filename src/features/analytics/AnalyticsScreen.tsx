import {
  CARD_COLLECTIONS,
  MIN_TREND_CARD_COUNT,
  WEEK_DAY_COUNT,
  type CardTable,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { TabScreen, useListPadding, useRefreshControl } from '@/components/layout';
import { LoadState, UpdateNotice } from '@/components/states';
import { VStack } from '@/components/ui';
import { usePaidFeature, useRefresh } from '@/hooks';
import { i18n } from '@/i18n';
import { combineLoads } from '@/store';
import { AnalyticsCard, listCardNames } from './AnalyticsCard';
import { RangePicker } from './RangePicker';
import { RANGE_DAY_COUNTS, type AnalyticsRange } from './ranges';
import { TreatmentStartButton } from './TreatmentStartButton';
import { useAnalyticsTable } from './useAnalyticsTable';
import { useCappedCardCount } from './useCappedCardCount';
import { useDefaultRange } from './useDefaultRange';

const LONG_RANGE_COLLECTIONS = [...CARD_COLLECTIONS, 'assessmentResponses'] as const;
/** Enough to fill the screen. Without a subscription there are too few cards to defer any. */
const INITIAL_CARD_COUNT = 2;
/** In screen heights. It holds every card, so that none loses its selection by scrolling out of view. */
const SCROLLED_WINDOW_SIZE = 21;

function describeCardCount({ filledDayCount: count, dates }: CardTable): string {
  return dates.length > RANGE_DAY_COUNTS.quarter
    ? i18n.t('analytics:filledWeeks', {
        count,
        weekCount: Math.round(dates.length / WEEK_DAY_COUNT),
      })
    : i18n.t('analytics:filledDays', {
        count,
        period: i18n.t('analytics:dayCount', { count: dates.length }),
      });
}

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation('analytics');
  const { isUnlocked } = usePaidFeature('advancedAnalytics');
  const [selectedRange, setSelectedRange] = useState<AnalyticsRange>();
  const defaultRange = useDefaultRange();
  const [hasScrolled, setHasScrolled] = useState(false);
  const range = isUnlocked ? (selectedRange ?? defaultRange) : 'week';
  const isShortRange = range === 'week' || range === 'month';
  const refreshControl = useRefreshControl(
    useRefresh(isShortRange ? CARD_COLLECTIONS : LONG_RANGE_COLLECTIONS),
  );
  const listPadding = useListPadding();
  const { table, ...tableLoad } = useAnalyticsTable(range);
  const { cardCount, ...countLoad } = useCappedCardCount(
    MIN_TREND_CARD_COUNT,
    table?.filledDayCount,
  );
  const load = combineLoads(tableLoad, countLoad);

  const header = (
    <VStack gap="md">
      {/* The empty stack adds a gap only above a notice or a skeleton. A card has its own. */}
      {isUnlocked ? <RangePicker range={range} onChange={setSelectedRange} /> : <VStack />}
      {range === 'treatment' && table?.dates[0] && (
        <TreatmentStartButton startDate={table.dates[0]} />
      )}
      <UpdateNotice collections={CARD_COLLECTIONS} />
      <LoadState load={load} skeletonHeights={[330, 220]} />
    </VStack>
  );

  return (
    <TabScreen
      isScrollable={false}
      title={t('title')}
      overline={table?.filledDayCount ? describeCardCount(table) : t(`ranges.${range}.name`)}
    >
      {/* FlashList assumes short rows, and so would draw most of these tall cards at once. */}
      <FlatList
        aria-label={t('title')}
        data={table && load.status === 'ready' ? listCardNames(table, cardCount, isUnlocked) : []}
        keyExtractor={(name) => name}
        renderItem={({ item }) =>
          table && <AnalyticsCard name={item} table={table} cardCount={cardCount} />
        }
        ListHeaderComponent={header}
        initialNumToRender={isUnlocked ? INITIAL_CARD_COUNT : undefined}
        maxToRenderPerBatch={1}
        windowSize={hasScrolled ? SCROLLED_WINDOW_SIZE : 1}
        onScroll={() => setHasScrolled(true)}
        contentContainerStyle={[listPadding, !isUnlocked && { paddingTop: 0 }]}
        refreshControl={refreshControl}
      />
    </TabScreen>
  );
}
