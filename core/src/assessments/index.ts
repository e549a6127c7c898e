export {
  assessmentSchema,
  type Assessment,
  type AssessmentItem,
  type SeverityBand,
} from './catalog';
export {
  isAssessmentDraftExpired,
  MAX_ASSESSMENT_DRAFT_AGE_DAYS,
  type AssessmentDraft,
} from './drafts';
export { buildAssessmentResponse, listOpenAssignments, satisfiesAssignment } from './responses';
export {
  ASSESSMENT_IDS,
  assessmentResponseSchema,
  type AssessmentAssignment,
  type AssessmentId,
  type AssessmentResponse,
} from './schemas';
export {
  getMaxTotal,
  getSeverityBand,
  hasRiskAnswer,
  listAssessmentQuestions,
  scoreAssessment,
  type AssessmentScore,
} from './scoring';
