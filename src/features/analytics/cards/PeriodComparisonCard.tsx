import {
  comparePeriods,
  getRangeOfDates,
  listAssessmentChanges,
  MIN_PERIOD_ANSWER_COUNT,
  type AssessmentResponse,
  type CardTable,
  type DayFrequency,
  type FrequencyChange,
  type PeriodMeasure,
  type PeriodPair,
} from '@midpath/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadState } from '@/components/states';
import { BeforeAfterRow, Card, Separated, Text, VStack } from '@/components/ui';
import { formatDate, formatUrgeLabel, i18n } from '@/i18n';
import { useRowsInRange } from '@/store';

const ASSESSMENT_COLLECTIONS = ['assessmentResponses'] as const;

function formatMeasureTitle({ measure, target }: PeriodMeasure): string {
  if (!target) return i18n.t('analytics:periods.skills');
  return measure === 'acted' ? target.label : formatUrgeLabel(target);
}

function IncomparableMeasureRow({ measure, target }: PeriodMeasure): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'periods' });
  return (
    <VStack accessible>
      <Text variant="heading">{formatMeasureTitle({ measure, target })}</Text>
      <Text variant="caption" tone="secondary">
        {t('tooFewAnswers', { measure: t(`measures.${measure}`) })}
      </Text>
    </VStack>
  );
}

function FrequencyChangeRow({ change }: { change: FrequencyChange }): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'periods' });
  const { measure, first, latest, areCountsComparable } = change;

  function formatFigure({ dayCount, answeredDayCount }: DayFrequency): string {
    return areCountsComparable
      ? String(dayCount)
      : `${Math.round((100 * dayCount) / answeredDayCount)}%`;
  }

  return (
    <BeforeAfterRow
      title={formatMeasureTitle(change)}
      subtitle={`${t(`measures.${measure}`)}\n${t('dayCounts', { first, latest })}`}
      before={formatFigure(first)}
      after={formatFigure(latest)}
    />
  );
}

function AssessmentChangeRow({ first, latest }: PeriodPair<AssessmentResponse>): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'periods' });
  const dates = [first, latest].map(({ date }) => formatDate(date, 'monthDayYear'));
  return (
    <BeforeAfterRow
      title={first.assessmentId.toUpperCase()}
      subtitle={`${t('assessments')}\n${dates.join(' – ')}`}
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
  const { startDate, cardCounts, frequencies, incomparableSafetyMeasures } = comparison;
  const assessmentChanges =
    load.status === 'ready' ? listAssessmentChanges(rows.assessmentResponses) : [];
  return (
    <Card
      title={t('title')}
      subtitle={t('cardCounts', { ...cardCounts, date: formatDate(startDate, 'monthDayYear') })}
    >
      <Separated>
        {incomparableSafetyMeasures.map(({ measure, target }, index) => (
          <IncomparableMeasureRow key={index} measure={measure} target={target} />
        ))}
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
