import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { ErrorState, Notice, RowGroup, SectionHeader, Skeleton } from '@/components/ui';
import { useAccount } from '@/store';
import { ASSESSMENTS, getAssessment } from '@content/assessmentCatalogue';
import { QuestionnaireRow } from './questionnaire/QuestionnaireRow';
import { ResultList } from './result/ResultList';
import { useAssessmentHistory } from './useAssessmentHistory';

export function AssessmentsScreen(): ReactElement {
  const { t } = useTranslation('assessments');
  const account = useAccount();
  const { responses, openAssignments, status, retry } = useAssessmentHistory();
  const unassignedAssessments = ASSESSMENTS.filter(
    ({ id }) => !openAssignments.some(({ assessmentId }) => assessmentId === id),
  );

  if (status === 'loading' || status === 'failed') {
    return (
      <StackScreen title={t('title')} subtitle={t('subtitle')}>
        {status === 'failed' ? (
          <ErrorState onRetry={retry} />
        ) : (
          <Skeleton cardHeights={[210, 140]} />
        )}
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('title')}
      subtitle={t('subtitle')}
      onRefresh={() => account.syncNow(['assessmentAssignments', 'assessmentResponses'])}
    >
      {openAssignments.length > 0 && (
        <>
          <SectionHeader title={t('assigned')} />
          <RowGroup>
            {openAssignments.map((assignment) => (
              <QuestionnaireRow
                key={assignment.id}
                assessment={getAssessment(assignment.assessmentId)}
                assignment={assignment}
              />
            ))}
          </RowGroup>
        </>
      )}
      {unassignedAssessments.length > 0 && (
        <>
          <SectionHeader title={t('available')} />
          <RowGroup>
            {unassignedAssessments.map((assessment) => (
              <QuestionnaireRow key={assessment.id} assessment={assessment} />
            ))}
          </RowGroup>
        </>
      )}
      {responses.length > 0 && <ResultList responses={responses} />}
      {status === 'restoring' && <Notice icon="cloud-download-outline" message={t('restoring')} />}
    </StackScreen>
  );
}
