import { ASSESSMENT_IDS, type AssessmentResponse } from '../assessments/schemas';
import { isLiveRow } from '../rows/row';
import type { PeriodPair } from './periodComparison';

/** Returns the first and the latest response to each assessment that was taken on two different days. */
export function listAssessmentChanges(
  responses: readonly AssessmentResponse[],
): PeriodPair<AssessmentResponse>[] {
  const sortedResponses = responses
    .filter(isLiveRow)
    .sort((left, right) => left.completedAt - right.completedAt);
  return ASSESSMENT_IDS.flatMap((id) => {
    const [first, ...laterResponses] = sortedResponses.filter(
      ({ assessmentId }) => assessmentId === id,
    );
    const latest = laterResponses.pop();
    return first && latest && first.date !== latest.date ? [{ first, latest }] : [];
  });
}
