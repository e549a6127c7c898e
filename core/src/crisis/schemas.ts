import { boolean, object } from 'yup';
import { defineEnum, defineRequiredText, defineText, orderField } from '../rows/fields';
import type { RowOf } from '../rows/row';

export const MAX_CRISIS_TITLE_LENGTH = 80;
export const MAX_CRISIS_STEPS_LENGTH = 5000;
export const MAX_CONTACT_LENGTH = 40;
export const MAX_SAFETY_PLAN_TEXT_LENGTH = 300;
export const MAX_COACHING_HOURS_LENGTH = 120;

export const SAFETY_PLAN_STEPS = [
  'warningSigns',
  'copingStrategies',
  'distractions',
  'supporters',
  'professionals',
  'environment',
] as const;

export type SafetyPlanStep = (typeof SAFETY_PLAN_STEPS)[number];

const contactField = defineText(MAX_CONTACT_LENGTH).nullable();

export const crisisItemSchema = object({
  title: defineRequiredText(MAX_CRISIS_TITLE_LENGTH),
  steps: defineText(MAX_CRISIS_STEPS_LENGTH),
  contact: contactField,
  builtIn: boolean().required().oneOf([false]),
  order: orderField,
});

/** One line of the safety plan. A row per line lets two phones add lines without a conflict. */
export const safetyPlanItemSchema = object({
  step: defineEnum(SAFETY_PLAN_STEPS),
  text: defineRequiredText(MAX_SAFETY_PLAN_TEXT_LENGTH),
  contact: contactField,
  /** Whether this professional is the therapist to call for coaching. Null until the user says. */
  isTherapist: boolean().defined().nullable(),
  /** When they take calls, in the user's words. */
  coachingHours: defineText(MAX_COACHING_HOURS_LENGTH).nullable(),
  order: orderField,
});

export type CrisisItem = RowOf<typeof crisisItemSchema>;
export type SafetyPlanItem = RowOf<typeof safetyPlanItemSchema>;
