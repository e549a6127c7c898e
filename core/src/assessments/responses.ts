import type { RowFields } from '../rows/collections';
import { isCoveredByGrant } from '../sharing/grants';
import type { ShareGrant } from '../sharing/schemas';
import type { Assessment } from './catalog';
import type { AssessmentAssignment, AssessmentResponse } from './schemas';
import { listAssessmentQuestions, scoreAssessment } from './scoring';

interface Completion {
  /** One value per question of `listAssessmentQuestions`. Any further value is ignored. */
  answers: readonly number[];
  assignment: AssessmentAssignment | undefined;
  date: string;
  completedAt: number;
}

export function buildAssessmentResponse(
  assessment: Assessment,
  { answers, assignment, date, completedAt }: Completion,
): RowFields<'assessmentResponses'> {
  const itemCount = assessment.items.length;
  const questionCount = listAssessmentQuestions(assessment, answers).length;
  const scoredAnswers = answers.slice(0, itemCount);
  const [difficulty = null] = answers.slice(itemCount, questionCount);
  return {
    date,
    completedAt,
    assessmentId: assessment.id,
    answers: scoredAnswers,
    total: scoreAssessment(assessment, scoredAnswers).total,
    difficulty,
    assignedBy: assignment?.providerId ?? null,
    assignmentId: assignment?.id ?? null,
  };
}

/** True if `response` is a later result of the same assessment, which the provider's `grant` covers. */
export function satisfiesAssignment(
  response: AssessmentResponse,
  assignment: AssessmentAssignment,
  grant: ShareGrant,
): boolean {
  return (
    response.assessmentId === assignment.assessmentId &&
    response.completedAt >= assignment.createdAt &&
    isCoveredByGrant(grant, 'assessments', response.date)
  );
}

function isAssignmentOpen(
  assignment: AssessmentAssignment,
  responses: readonly AssessmentResponse[],
  grant: ShareGrant | undefined,
): boolean {
  if (responses.some(({ assignmentId }) => assignmentId === assignment.id)) return false;
  // A phone can pull an assignment before its grant.
  if (!grant) return true;
  const isFromCurrentGrant = grant.status !== 'revoked' && assignment.createdAt >= grant.createdAt;
  return (
    isFromCurrentGrant &&
    !responses.some((response) => satisfiesAssignment(response, assignment, grant))
  );
}

/** Returns the assignments of current `grants` that none of `responses` completes, oldest first. */
export function listOpenAssignments(
  assignments: readonly AssessmentAssignment[],
  responses: readonly AssessmentResponse[],
  grants: readonly ShareGrant[],
): AssessmentAssignment[] {
  return assignments
    .filter((assignment) => {
      const grant = grants.find(({ providerId }) => providerId === assignment.providerId);
      return isAssignmentOpen(assignment, responses, grant);
    })
    .sort((left, right) => left.createdAt - right.createdAt);
}
