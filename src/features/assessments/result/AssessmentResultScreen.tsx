import { hasRiskAnswer, type AssessmentResponse } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, EmptyState, ErrorState, Notice, Skeleton } from '@/components/ui';
import { SharedWithNotice } from '@/features/sharing';
import { useAppNavigation, useDeleteRow, useToday, type ScreenProps } from '@/hooks';
import { formatDateWithContext } from '@/i18n';
import type { RangeLoad } from '@/store';
import { getAssessment } from '@content/assessmentCatalogue';
import { CrisisOffer } from '../CrisisOffer';
import { useAssessmentHistory } from '../useAssessmentHistory';
import { AnswersCard } from './AnswersCard';
import { ScoreCard } from './ScoreCard';
import { ScoreHistoryCard } from './ScoreHistoryCard';

export function AssessmentResultScreen({ route }: ScreenProps<'AssessmentResult'>): ReactElement {
  const { t } = useTranslation('assessments');
  const navigation = useAppNavigation();
  const deleteRow = useDeleteRow();
  const today = useToday();
  const { responses, status, retry } = useAssessmentHistory();
  const response = responses.find(({ id }) => id === route.params.responseId);

  async function deleteResponse(row: AssessmentResponse): Promise<void> {
    navigation.goBack();
    await deleteRow('assessmentResponses', row, t('result.deleted'));
  }

  if (!response) {
    return (
      <StackScreen>
        <IncompleteHistory status={status} retry={retry} />
        {status === 'ready' && (
          <EmptyState
            icon="clipboard-outline"
            palette="sky"
            title={t('result.missingTitle')}
            message={t('result.missingMessage')}
          />
        )}
      </StackScreen>
    );
  }

  const assessment = getAssessment(response.assessmentId);
  const earlierResponses = responses.filter(
    ({ assessmentId, completedAt }) =>
      assessmentId === assessment.id && completedAt < response.completedAt,
  );
  return (
    <StackScreen
      overline={t('result.overline', {
        code: assessment.code,
        date: formatDateWithContext(response.date, today),
      })}
      title={t('result.title')}
    >
      {hasRiskAnswer(assessment, response.answers) && <CrisisOffer />}
      <ScoreCard assessment={assessment} total={response.total} />
      <SharedWithNotice scope="assessments" date={response.date} />
      <IncompleteHistory status={status} retry={retry} />
      {status === 'ready' && (
        <ScoreHistoryCard
          assessment={assessment}
          response={response}
          earlierResponses={earlierResponses}
        />
      )}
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

function IncompleteHistory({ status, retry }: RangeLoad): ReactElement | null {
  const { t } = useTranslation('assessments');
  if (status === 'loading') return <Skeleton cardHeights={[220]} />;
  if (status === 'failed') return <ErrorState onRetry={retry} />;
  if (status === 'restoring')
    return <Notice icon="cloud-download-outline" message={t('restoring')} />;
  return null;
}
