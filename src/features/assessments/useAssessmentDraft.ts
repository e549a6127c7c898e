import type { AssessmentId } from '@midpath/core';
import { useDraft, type Draft } from '@/store';

export interface AssessmentDraft {
  startDate: string;
  /** One value per answered question, in order. It is never empty. */
  answers: number[];
}

export function useAssessmentDraft(assessmentId: AssessmentId): Draft<AssessmentDraft> {
  return useDraft(`assessmentDrafts/${assessmentId}`);
}
