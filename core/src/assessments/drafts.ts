import { countDaysBetween } from '../dates';

/** The questions ask about the weeks before today, so older answers cover other weeks. */
export const MAX_ASSESSMENT_DRAFT_AGE_DAYS = 3;

export interface AssessmentDraft {
  startDate: string;
  /** One value per answered question, in order. It is never empty. */
  answers: number[];
}

export function isAssessmentDraftExpired({ startDate }: AssessmentDraft, today: string): boolean {
  return countDaysBetween(startDate, today) > MAX_ASSESSMENT_DRAFT_AGE_DAYS;
}
