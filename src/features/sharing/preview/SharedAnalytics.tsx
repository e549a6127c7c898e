import type { AnalyticsPeriod } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, SectionHeader } from '@/components/ui';
import { formatDateRange } from '@/i18n';
import { Footnote } from '../Footnote';
import {
  describeActivityAnalytics,
  describeRatings,
  describeSkillAnalytics,
  describeTargetAnalytics,
} from './describeAnalytics';
import { ValueList } from './ValueList';

export function SharedAnalytics({ periods }: { periods: AnalyticsPeriod[] }): ReactElement | null {
  const { t } = useTranslation(['sharing', 'common']);
  const [period, setPeriod] = useState(periods[0]);
  if (!period) return null;

  const { dayCount, filledDayCount, mood, targets, skills, activities } = period.analytics;
  return (
    <>
      <SectionHeader title={t('preview.period')} />
      <ChipGroup
        label={t('preview.period')}
        options={periods.map((value) => ({
          value,
          label: t('preview.dayCount', { count: value.maxDayCount }),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <Card
        title={formatDateRange(period.range)}
        accessory={t('preview.filledDays', { filledCount: filledDayCount, count: dayCount })}
      >
        {mood && <ValueList tone="info" values={[describeRatings(t('common:mood'), mood)]} />}
        <ValueList
          title={t('preview.targets')}
          tone="accent"
          values={targets.map(describeTargetAnalytics)}
        />
        <ValueList
          title={t('preview.skills')}
          tone="success"
          values={skills.map(describeSkillAnalytics)}
        />
        <ValueList
          title={t('preview.activities')}
          tone="info"
          values={activities.map(describeActivityAnalytics)}
        />
        {[...skills, ...activities].some(({ correlation }) => correlation) && (
          <Footnote>{t('preview.correlationNote')}</Footnote>
        )}
      </Card>
    </>
  );
}
