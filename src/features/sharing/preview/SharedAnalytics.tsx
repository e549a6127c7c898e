import type { AnalyticsPeriod } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, SectionHeader } from '@/components/ui';
import { formatDateRange } from '@/i18n';
import { Footnote } from '../Footnote';
import { describeAnalytics } from './describeAnalytics';
import { ValueList } from './ValueList';

export function SharedAnalytics({ periods }: { periods: AnalyticsPeriod[] }): ReactElement | null {
  const { t } = useTranslation('sharingPreview');
  const [period, setPeriod] = useState(periods[0]);
  if (!period) return null;

  const { dayCount, filledDayCount, skills, activities } = period.analytics;
  return (
    <>
      <SectionHeader title={t('period')} />
      <ChipGroup
        label={t('period')}
        options={periods.map((value) => ({
          value,
          label: t('dayCount', { count: value.maxDayCount }),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <Card
        title={formatDateRange(period.range)}
        accessory={t('filledDays', { filledCount: filledDayCount, count: dayCount })}
      >
        {describeAnalytics(period.analytics).map((section, index) => (
          <ValueList key={index} {...section} />
        ))}
        {[...skills, ...activities].some(({ correlation }) => correlation) && (
          <Footnote>{t('correlationNote')}</Footnote>
        )}
      </Card>
    </>
  );
}
