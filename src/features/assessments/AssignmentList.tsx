import type { AssessmentAssignment } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionHeader } from '@/components/ui';
import { useRows } from '@/store';
import { getAssessment } from '@content/assessmentCatalogue';
import { QuestionnaireRow } from './questionnaire/QuestionnaireRow';
import { useRecentAssignments } from './useAssessmentHistory';

export function AssignmentList({
  assignments,
}: {
  assignments: AssessmentAssignment[];
}): ReactElement | null {
  const { t } = useTranslation('assessments');
  if (assignments.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('assigned')} />
      <RowGroup>
        {assignments.map((assignment) => (
          <QuestionnaireRow
            key={assignment.id}
            assessment={getAssessment(assignment.assessmentId)}
            assignment={assignment}
          />
        ))}
      </RowGroup>
    </>
  );
}

function RecentAssignmentList(): ReactElement {
  return <AssignmentList assignments={useRecentAssignments()} />;
}

/** A provider's recent open requests. It reads no response for an account that has never had one. */
export function AssignmentSection(): ReactElement | null {
  return useRows('assessmentAssignments').length > 0 ? <RecentAssignmentList /> : null;
}
