import { getSkillKey, summarizeStrongUrgeDays, type CardTable } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { ExpandableRows } from './ExpandableRows';
import { FrequencyRow } from './FrequencyRow';

const COLLAPSED_SKILL_COUNT = 3;

export function StrongUrgeDaysCard({ table }: { table: CardTable }): ReactElement {
  const { t } = useTranslation('analytics');
  const navigation = useAppNavigation();
  const { dayCount, ratedDayCount, skills } = summarizeStrongUrgeDays(table);
  const subtitle =
    dayCount > 0
      ? t('strongUrges.dayCount', { count: dayCount })
      : t('strongUrges.ratedDayCount', { count: ratedDayCount });
  return (
    <Card title={t('strongUrges.title')} subtitle={subtitle}>
      {dayCount > 0 && skills.length === 0 && (
        <Text tone="secondary">{t('strongUrges.noSkills')}</Text>
      )}
      <ExpandableRows
        collapsedCount={COLLAPSED_SKILL_COUNT}
        expandLabel={t('strongUrges.showAll', { totalCount: skills.length })}
      >
        {skills.map((skill) => (
          <FrequencyRow
            key={getSkillKey(skill)}
            label={skill.label}
            detail={t('strongUrges.helpedDays', {
              helpedDayCount: skill.helpedDayCount,
              usedDayCount: skill.usedDayCount,
            })}
            proportion={skill.helpedDayCount / skill.usedDayCount}
            tone="success"
            onPress={() => navigation.navigate('SkillDetail', { skillId: skill.skillId })}
          />
        ))}
      </ExpandableRows>
    </Card>
  );
}
