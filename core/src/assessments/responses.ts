import type { RowFields } from '../rows/collections';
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

/** Returns the assignments that none of `responses` completes, oldest first. */
export function listOpenAssignments(
  assignments: readonly AssessmentAssignment[],
  responses: readonly AssessmentResponse[],
): AssessmentAssignment[] {
  const completedIds = new Set(responses.map(({ assignmentId }) => assignmentId));
  return assignments
    .filter(({ id }) => !completedIds.has(id))
    .sort((left, right) => left.createdAt - right.createdAt);
}
