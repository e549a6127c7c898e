import { hasRiskAnswer, type AssessmentResponse } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import { Button, EmptyState } from '@/components/ui';
import { AssessmentSharingNotice } from '@/features/sharing';
import { BringToSessionButton } from '@/features/topics';
import { useAppNavigation, useDeleteRow, useToday, type ScreenProps } from '@/hooks';
import { formatDateWithContext } from '@/i18n';
import { getAssessment } from '@content/assessmentCatalogue';
import { useAssessmentHistory } from '../useAssessmentHistory';
import { AnswersCard } from './AnswersCard';
import { RiskAdvice } from './RiskAdvice';
import { ScoreCard } from './ScoreCard';
import { ScoreHistoryCard } from './ScoreHistoryCard';

export function AssessmentResultScreen({ route }: ScreenProps<'AssessmentResult'>): ReactElement {
  const { t } = useTranslation(['assessments', 'topics']);
  const navigation = useAppNavigation();
  const deleteRow = useDeleteRow();
  const today = useToday();
  const { responses, ...load } = useAssessmentHistory();
  const response = responses.find(({ id }) => id === route.params.responseId);

  async function deleteResponse(row: AssessmentResponse): Promise<void> {
    navigation.goBack();
    await deleteRow('assessmentResponses', row, t('result.deleted'));
  }

  if (!response) {
    return (
      <StackScreen>
        <LoadState load={load}>
          <EmptyState
            icon="clipboard-outline"
            palette="sky"
            title={t('result.missingTitle')}
            message={t('result.missingMessage')}
          />
        </LoadState>
      </StackScreen>
    );
  }

  const assessment = getAssessment(response.assessmentId);
  const { code } = assessment;
  const date = formatDateWithContext(response.date, today);
  const hasRiskFlag = hasRiskAnswer(assessment, response.answers);
  const earlierResponses = responses.filter(
    ({ assessmentId, completedAt }) =>
      assessmentId === assessment.id && completedAt < response.completedAt,
  );
  return (
    <StackScreen overline={t('result.overline', { code, date })} title={t('result.title')}>
      {hasRiskFlag && <RiskAdvice isFromToday={response.date === today} />}
      <ScoreCard assessment={assessment} total={response.total} hasRiskFlag={hasRiskFlag} />
      <AssessmentSharingNotice assessmentId={assessment.id} response={response} />
      <BringToSessionButton
        variant="card"
        text={t(hasRiskFlag ? 'topics:riskResult' : 'topics:result', {
          code,
          date,
          total: response.total,
        })}
        sourceDate={response.date}
        assessmentResponseId={response.id}
      />
      <LoadState load={load}>
        <ScoreHistoryCard
          assessment={assessment}
          response={response}
          earlierResponses={earlierResponses}
        />
      </LoadState>
      <AnswersCard assessment={assessment} response={response} />
      <Button
        variant="plain"
        tone="danger"
        icon="trash-outline"
        label={t('result.delete')}
        onPress={() => deleteResponse(response)}
      />
    </StackScreen>
  );
}
