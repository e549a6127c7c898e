import {
  listMoodLinks,
  MIN_LINKED_SKILL_USE_COUNT,
  MIN_PAIRED_DAY_COUNT,
  summarizeActivities,
  summarizeSkills,
  type CardTable,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Separator, Text } from '@/components/ui';
import { CorrelationRow } from './CorrelationRow';
import { ExpandableRows } from './ExpandableRows';

const COLLAPSED_ROW_COUNT = 4;

export function CorrelationsCard({ table }: { table: CardTable }): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'correlations' });
  const pairedDayCount = table.moods.filter((mood) => mood !== null).length;

  if (pairedDayCount < MIN_PAIRED_DAY_COUNT) {
    const counts = {
      count: MIN_PAIRED_DAY_COUNT - pairedDayCount,
      requiredCount: MIN_PAIRED_DAY_COUNT,
    };
    return (
      <Card title={t('title')}>
        <Text tone="secondary">
          {table.dates.length < MIN_PAIRED_DAY_COUNT
            ? t('rangeTooShort', counts)
            : t('moreDaysNeeded', counts)}
        </Text>
      </Card>
    );
  }

  const items = listMoodLinks({
    skills: summarizeSkills(table),
    activities: summarizeActivities(table),
  });
  const hasEarlySign = items.some(({ correlation }) => correlation?.isEarlySign);
  const hasNegativeSkillLink = items.some(
    ({ isSkill, correlation }) => isSkill && correlation?.isLinked && correlation.coefficient < 0,
  );
  const footnotes = [
    t('causeNote'),
    ...(hasNegativeSkillLink ? [t('negativeSkillNote')] : []),
    ...(hasEarlySign ? [t('earlySignNote')] : []),
  ];

  return (
    <Card title={t('title')}>
      {items.length === 0 && (
        <Text tone="secondary">{t('empty', { requiredCount: MIN_LINKED_SKILL_USE_COUNT })}</Text>
      )}
      <ExpandableRows
        collapsedCount={COLLAPSED_ROW_COUNT}
        expandLabel={t('showAll', { totalCount: items.length })}
      >
        {items.map(({ key, label, correlation }) => (
          <CorrelationRow key={key} label={label} correlation={correlation} />
        ))}
      </ExpandableRows>
      <Separator />
      {footnotes.map((footnote) => (
        <Text key={footnote} variant="caption" tone="secondary">
          {footnote}
        </Text>
      ))}
    </Card>
  );
}
