import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { LoadState, UpdateNotice } from '@/components/states';
import { RowGroup, SectionHeader } from '@/components/ui';
import { useRefresh } from '@/hooks';
import { ASSESSMENTS } from '@content/assessmentCatalogue';
import { AssignmentList } from './AssignmentList';
import { QuestionnaireRow } from './questionnaire/QuestionnaireRow';
import { ResultList } from './result/ResultList';
import { useAssessmentHistory } from './useAssessmentHistory';

const COLLECTIONS = ['assessmentAssignments', 'assessmentResponses', 'shareGrants'] as const;

export function AssessmentsScreen(): ReactElement {
  const { t } = useTranslation('assessments');
  const pullRows = useRefresh(COLLECTIONS);
  const { responses, openAssignments, ...load } = useAssessmentHistory();
  const unassignedAssessments = ASSESSMENTS.filter(
    ({ id }) => !openAssignments.some(({ assessmentId }) => assessmentId === id),
  );

  return (
    <StackScreen title={t('title')} subtitle={t('subtitle')} onRefresh={pullRows}>
      <LoadState load={load} skeletonHeights={[210, 140]} showsPartialContent>
        <UpdateNotice collections={COLLECTIONS} />
        <AssignmentList assignments={openAssignments} />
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
      </LoadState>
    </StackScreen>
  );
}
