import {
  CARD_COLLECTIONS,
  getRangeEndingOn,
  MIN_TREND_CARD_COUNT,
  summarizeCardTable,
} from '@midpath/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import { ChipGroup } from '@/components/ui';
import { useCardTable, usePaidFeature, useRefresh, useToday } from '@/hooks';
import { combineLoads } from '@/store';
import { ActivitiesCard } from './ActivitiesCard';
import { CorrelationsCard } from './CorrelationsCard';
import { MoodCard } from './MoodCard';
import { MoreDaysPrompt } from './MoreDaysPrompt';
import { SkillsCard } from './SkillsCard';
import { TargetsCard } from './TargetsCard';
import { UpgradePrompt } from './UpgradePrompt';
import { useCappedCardCount } from './useCappedCardCount';

const FREE_DAY_COUNT = 7;
const DEFAULT_DAY_COUNT = 30;
const DAY_COUNTS = [FREE_DAY_COUNT, DEFAULT_DAY_COUNT, 90];

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation('analytics');
  const pullCards = useRefresh(CARD_COLLECTIONS);
  const { isUnlocked, openPaywall } = usePaidFeature('advancedAnalytics');
  const [selectedDayCount, setSelectedDayCount] = useState(DEFAULT_DAY_COUNT);
  const dayCount = isUnlocked ? selectedDayCount : FREE_DAY_COUNT;
  const { table, ...tableLoad } = useCardTable(getRangeEndingOn(useToday(), dayCount));
  const { cardCount, ...countLoad } = useCappedCardCount(MIN_TREND_CARD_COUNT);
  const load = combineLoads(tableLoad, countLoad);
  const analytics = useMemo(() => summarizeCardTable(table), [table]);
  const hasTrends = cardCount >= MIN_TREND_CARD_COUNT;

  return (
    <TabScreen
      title={t('title')}
      overline={
        load.status === 'ready'
          ? t('filledDays', { count: analytics.filledDayCount, dayCount })
          : t('lastDays', { dayCount })
      }
      onRefresh={pullCards}
    >
      {isUnlocked && (
        <ChipGroup
          label={t('range')}
          options={DAY_COUNTS.map((count) => ({ value: count, label: t('dayCount', { count }) }))}
          value={dayCount}
          onChange={setSelectedDayCount}
        />
      )}
      <LoadState load={load} skeletonHeights={[330, 220]}>
        {!hasTrends && <MoreDaysPrompt cardCount={cardCount} />}
        {cardCount > 0 && <MoodCard table={table} statistics={analytics.mood} />}
        {!isUnlocked && <UpgradePrompt onPress={openPaywall} />}
        {isUnlocked && hasTrends && (
          <>
            <SkillsCard analytics={analytics} />
            <TargetsCard table={table} targets={analytics.targets} />
            <ActivitiesCard analytics={analytics} />
            <CorrelationsCard analytics={analytics} />
          </>
        )}
      </LoadState>
    </TabScreen>
  );
}
