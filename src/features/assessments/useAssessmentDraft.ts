import type { AssessmentId } from '@midpath/core';
import { useLocalValue, type LocalValue } from '@/store';

export interface AssessmentDraft {
  startDate: string;
  /** One value per answered question, in order. It is never empty. */
  answers: number[];
}

export function useAssessmentDraft(assessmentId: AssessmentId): LocalValue<AssessmentDraft> {
  return useLocalValue(`assessmentDrafts/${assessmentId}`);
}
