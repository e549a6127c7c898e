import {
  getMaxTotal,
  hasRiskAnswer,
  type Assessment,
  type AssessmentResponse,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '@/components/charts';
import { Card, Text } from '@/components/ui';
import { useToday } from '@/hooks';
import { formatDate, formatDateWithContext } from '@/i18n';

const MAX_POINT_COUNT = 24;

interface ScoreHistoryCardProps {
  assessment: Assessment;
  response: AssessmentResponse;
  /** Latest first. */
  earlierResponses: AssessmentResponse[];
}

export function ScoreHistoryCard({
  assessment,
  response,
  earlierResponses,
}: ScoreHistoryCardProps): ReactElement | null {
  const { t } = useTranslation('assessments');
  const today = useToday();
  const { code } = assessment;
  const [previousResponse] = earlierResponses;
  const hasRiskFlag = hasRiskAnswer(assessment, response.answers);
  const points = [response, ...earlierResponses]
    .slice(0, MAX_POINT_COUNT)
    .reverse()
    .map(({ date, total }) => ({ label: formatDate(date, 'monthDay'), value: total }));

  function describeChange(previous: AssessmentResponse): string {
    const values = {
      difference: Math.abs(response.total - previous.total),
      previousTotal: previous.total,
      date: formatDateWithContext(previous.date, today),
    };
    if (hasRiskFlag) return t('risk.previousTotal', values);
    if (values.difference === 0) return t('result.unchanged', values);
    return response.total < previous.total ? t('result.lower', values) : t('result.higher', values);
  }

  if (hasRiskFlag && !previousResponse) return null;
  return (
    <Card title={t('result.history')}>
      {previousResponse ? (
        <LineChart
          label={t('result.chartLabel', { code })}
          summary={describeChange(previousResponse)}
          points={points}
          yRange={{ minimum: 0, maximum: getMaxTotal(assessment) }}
        />
      ) : (
        <Text tone="secondary">{t('result.firstScore', { code })}</Text>
      )}
    </Card>
  );
}
