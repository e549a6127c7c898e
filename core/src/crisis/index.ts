export { getBreathingPhase, type BreathingPhase } from './breathing';
export {
  builtInCrisisItemSchema,
  CRISIS_GUIDE_IDS,
  crisisLineSchema,
  type BuiltInCrisisItem,
  type CrisisGuideId,
  type CrisisLine,
  type GuidedStep,
  type MedicalCaution,
} from './catalog';
export {
  crisisItemFormSchema,
  safetyPlanItemFormSchema,
  type CrisisItemFormValues,
  type SafetyPlanItemFormValues,
} from './forms';
export { buildCallUrl, buildSmsUrl, parsePhoneNumber, type PhoneNumber } from './phoneNumbers';
export {
  groupPlanItems,
  isTherapistLine,
  listCoachingContacts,
  type CoachingContact,
} from './safetyPlan';
export {
  crisisItemSchema,
  MAX_COACHING_HOURS_LENGTH,
  MAX_CONTACT_LENGTH,
  MAX_CRISIS_STEPS_LENGTH,
  MAX_CRISIS_TITLE_LENGTH,
  MAX_SAFETY_PLAN_TEXT_LENGTH,
  SAFETY_PLAN_STEPS,
  safetyPlanItemSchema,
  type CrisisItem,
  type SafetyPlanItem,
  type SafetyPlanStep,
} from './schemas';
export { splitCrisisSteps } from './steps';
