import { MIN_TREND_CARD_COUNT, type CardTable } from '@midpath/core';
import { memo, type ReactElement } from 'react';
import { RowGroup, VStack } from '@/components/ui';
import { ImportRow } from '@/features/import';
import { spacing } from '@/theme';
import { ActivitiesCard } from './cards/ActivitiesCard';
import { ActivityComparisonCards } from './cards/ActivityComparisonCards';
import { CorrelationsCard } from './cards/CorrelationsCard';
import { MoodCalendarCard } from './cards/MoodCalendarCard';
import { MoodCard } from './cards/MoodCard';
import { MoreDaysPrompt } from './cards/MoreDaysPrompt';
import { PeriodComparisonCard } from './cards/PeriodComparisonCard';
import { SafetyTargetsCard } from './cards/SafetyTargetsCard';
import { SkillsCard } from './cards/SkillsCard';
import { StrongUrgeDaysCard } from './cards/StrongUrgeDaysCard';
import { TargetsCard } from './cards/TargetsCard';
import { UpgradePrompt } from './cards/UpgradePrompt';
import { RANGE_DAY_COUNTS } from './ranges';

interface CardInput {
  table: CardTable;
  /** The account's cards, up to `MIN_TREND_CARD_COUNT`. */
  cardCount: number;
}

// Functions, so that inline requires evaluate a card's module only when the card is drawn.
const CARD_RENDERERS = {
  moreDays: ({ cardCount }) => <MoreDaysPrompt cardCount={cardCount} />,
  importOffer: () => (
    <RowGroup>
      <ImportRow />
    </RowGroup>
  ),
  upgrade: ({ cardCount }) => <UpgradePrompt cardCount={cardCount} />,
  mood: ({ table }) => <MoodCard table={table} />,
  safetyTargets: ({ table }) => <SafetyTargetsCard table={table} />,
  periodComparison: ({ table }) => <PeriodComparisonCard table={table} />,
  moodCalendar: ({ table }) => <MoodCalendarCard table={table} />,
  strongUrgeDays: ({ table }) => <StrongUrgeDaysCard table={table} />,
  activityComparisons: ({ table }) => <ActivityComparisonCards table={table} />,
  targets: ({ table }) => <TargetsCard table={table} />,
  skills: ({ table }) => <SkillsCard table={table} />,
  activities: ({ table }) => <ActivitiesCard table={table} />,
  correlations: ({ table }) => <CorrelationsCard table={table} />,
} satisfies Record<string, (input: CardInput) => ReactElement>;

type CardName = keyof typeof CARD_RENDERERS;

function listTrendCardNames({ dates, targets, activities }: CardTable): (CardName | false)[] {
  return [
    targets.some(({ isSafetyRelated }) => isSafetyRelated) && 'safetyTargets',
    dates.length > RANGE_DAY_COUNTS.month && 'periodComparison',
    dates.length > RANGE_DAY_COUNTS.week && 'moodCalendar',
    targets.length > 0 && 'strongUrgeDays',
    dates.length > RANGE_DAY_COUNTS.week && activities.length > 0 && 'activityComparisons',
    'targets',
    'skills',
    'activities',
    'correlations',
  ];
}

export function listCardNames(
  table: CardTable,
  cardCount: number,
  isUnlocked: boolean,
): CardName[] {
  const hasTrends = cardCount >= MIN_TREND_CARD_COUNT;
  const names: (CardName | false)[] = [
    !hasTrends && 'moreDays',
    cardCount > 0 && 'mood',
    !hasTrends && 'importOffer',
    !isUnlocked && 'upgrade',
    ...(isUnlocked && hasTrends ? listTrendCardNames(table) : []),
  ];
  return names.filter((name) => name !== false);
}

/** Each card computes its own figures as it renders, which happens again only when `table` changes. */
export const AnalyticsCard = memo(function AnalyticsCard({
  name,
  ...input
}: CardInput & { name: CardName }) {
  return (
    <VStack gap="md" style={{ paddingTop: spacing.md }}>
      {CARD_RENDERERS[name](input)}
    </VStack>
  );
});
