import {
  comparePeriods,
  getRangeOfDates,
  listAssessmentChanges,
  MIN_PERIOD_ANSWER_COUNT,
  type AssessmentResponse,
  type CardTable,
  type DayFrequency,
  type FrequencyChange,
  type PeriodPair,
} from '@midpath/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadState } from '@/components/states';
import { BeforeAfterRow, Card, Separated, Text } from '@/components/ui';
import { formatDate, formatDateRange, formatUrgeLabel } from '@/i18n';
import { useRowsInRange } from '@/store';

const ASSESSMENT_COLLECTIONS = ['assessmentResponses'] as const;

function FrequencyChangeRow({ change }: { change: FrequencyChange }): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'periods' });
  const { measure, target, first, latest, areCountsComparable } = change;
  const targetLabel = target && (measure === 'acted' ? target.label : formatUrgeLabel(target));

  function formatFigure({ dayCount, answeredDayCount }: DayFrequency): string {
    return areCountsComparable
      ? String(dayCount)
      : `${Math.round((100 * dayCount) / answeredDayCount)}%`;
  }

  return (
    <BeforeAfterRow
      title={targetLabel ?? t('skills')}
      subtitle={`${t(`measures.${measure}`)}\n${t('dayCounts', { first, latest })}`}
      before={formatFigure(first)}
      after={formatFigure(latest)}
    />
  );
}

function AssessmentChangeRow({ first, latest }: PeriodPair<AssessmentResponse>): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'periods' });
  return (
    <BeforeAfterRow
      title={first.assessmentId.toUpperCase()}
      subtitle={`${t('assessments')}\n${formatDateRange({ startDate: first.date, endDate: latest.date })}`}
      before={String(first.total)}
      after={String(latest.total)}
    />
  );
}

/** "Then and now". Neither its words nor its colors depend on the direction of a change. */
export function PeriodComparisonCard({ table }: { table: CardTable }): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'periods' });
  const comparison = useMemo(() => comparePeriods(table), [table]);
  const { rows, ...load } = useRowsInRange(ASSESSMENT_COLLECTIONS, getRangeOfDates(table.dates));

  if (!comparison) {
    return (
      <Card title={t('title')}>
        <Text tone="secondary">{t('tooFewCards', { requiredCount: MIN_PERIOD_ANSWER_COUNT })}</Text>
      </Card>
    );
  }
  const { startDate, cardCounts, frequencies } = comparison;
  const assessmentChanges =
    load.status === 'ready' ? listAssessmentChanges(rows.assessmentResponses) : [];
  return (
    <Card
      title={t('title')}
      subtitle={t('cardCounts', { ...cardCounts, date: formatDate(startDate, 'monthDayYear') })}
    >
      <Separated>
        {frequencies.map((change, index) => (
          <FrequencyChangeRow key={index} change={change} />
        ))}
        {assessmentChanges.map((change) => (
          <AssessmentChangeRow key={change.first.id} {...change} />
        ))}
      </Separated>
      {load.status !== 'loading' && <LoadState load={load} showsPartialContent />}
      <Text variant="caption" tone="secondary">
        {t('note')}
      </Text>
    </Card>
  );
}
