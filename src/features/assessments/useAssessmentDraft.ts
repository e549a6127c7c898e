import {
  isAssessmentDraftExpired,
  WRITING_DRAFT_SCOPES,
  type AssessmentDraft,
  type AssessmentId,
} from '@midpath/core';
import { useToday } from '@/hooks';
import { useDraft, type Draft } from '@/store';

interface CurrentDraft extends Draft<AssessmentDraft> {
  /** The start of a draft that is too old to finish. `value` is then undefined. */
  expiredStartDate: string | null;
}

export function useAssessmentDraft(assessmentId: AssessmentId): CurrentDraft {
  const today = useToday();
  const draft = useDraft<AssessmentDraft>(`${WRITING_DRAFT_SCOPES.assessment}/${assessmentId}`);
  return draft.value && isAssessmentDraftExpired(draft.value, today)
    ? { ...draft, value: undefined, expiredStartDate: draft.value.startDate }
    : { ...draft, expiredStartDate: null };
}
