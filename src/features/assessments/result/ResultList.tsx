import {
  getMaxTotal,
  getSeverityBand,
  hasRiskAnswer,
  type AssessmentResponse,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useAppNavigation, useToday } from '@/hooks';
import { formatDateWithContext } from '@/i18n';
import { getAssessment } from '@content/assessmentCatalogue';

const PAGE_SIZE = 10;

export function ResultList({ responses }: { responses: AssessmentResponse[] }): ReactElement {
  const { t } = useTranslation('assessments');
  const navigation = useAppNavigation();
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      <SectionHeader title={t('results')} />
      <RowGroup>
        {responses.slice(0, visibleCount).map(({ id, assessmentId, date, total, answers }) => {
          const assessment = getAssessment(assessmentId);
          return (
            <ListRow
              key={id}
              title={assessment.topic}
              subtitle={t('resultSummary', {
                date: formatDateWithContext(date, today),
                band: hasRiskAnswer(assessment, answers)
                  ? t('risk.listLabel')
                  : getSeverityBand(assessment, total).label,
              })}
              value={t('resultValue', { total, maxTotal: getMaxTotal(assessment) })}
              onPress={() => navigation.navigate('AssessmentResult', { responseId: id })}
            />
          );
        })}
      </RowGroup>
      {responses.length > visibleCount && (
        <Button
          isCompact
          variant="plain"
          tone="info"
          label={t('showEarlierResults')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
