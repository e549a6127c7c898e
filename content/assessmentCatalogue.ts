import type { Assessment, AssessmentId } from '@midpath/core';
import assessments from './assessments.json';

// A test validates the file against the schema, so the app does not at launch.
export const ASSESSMENTS = assessments as Assessment[];

export function getAssessment(assessmentId: AssessmentId): Assessment {
  const assessment = ASSESSMENTS.find(({ id }) => id === assessmentId);
  if (!assessment) throw new RangeError(`no assessment has assessmentId=${assessmentId}`);
  return assessment;
}
