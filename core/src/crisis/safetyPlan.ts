import { SAFETY_PLAN_STEPS, type SafetyPlanItem, type SafetyPlanStep } from './schemas';

const THERAPIST_PATTERN = /\b((psycho)?therapist|psychologist|counsell?or|coach)/i;

export type CoachingContact = SafetyPlanItem & { contact: string };

/** Until the user has said, a professional is the therapist if their line calls them one. */
export function isTherapistLine({ step, text, isTherapist }: SafetyPlanItem): boolean {
  return step === 'professionals' && (isTherapist ?? THERAPIST_PATTERN.test(text));
}

/**
 * Returns the therapists with a number. Without any, it returns the first professional who could be
 * one, because a line such as "Dr Lee" does not say.
 */
export function listCoachingContacts(planItems: readonly SafetyPlanItem[]): CoachingContact[] {
  const candidates = planItems.filter(
    (item): item is CoachingContact =>
      item.step === 'professionals' && item.contact !== null && item.isTherapist !== false,
  );
  const therapists = candidates.filter(isTherapistLine);
  return therapists.length > 0 ? therapists : candidates.slice(0, 1);
}

/** Returns all six steps in order, each with its lines. */
export function groupPlanItems(
  planItems: readonly SafetyPlanItem[],
): { step: SafetyPlanStep; items: SafetyPlanItem[] }[] {
  return SAFETY_PLAN_STEPS.map((step) => ({
    step,
    items: planItems.filter((item) => item.step === step),
  }));
}
