import { array, boolean, object, string, type InferType } from 'yup';
import { defineEnum, defineInteger, defineRequiredText, idField } from '../rows/fields';
import { crisisItemSchema } from './schemas';

export const CRISIS_GUIDE_IDS = [
  'paced-breathing',
  'grounding',
  'stop',
  'cold-water',
  'intense-exercise',
  'muscle-relaxation',
  'urge-surfing',
  'self-soothe',
  'distraction',
  'pros-and-cons',
] as const;

export type CrisisGuideId = (typeof CRISIS_GUIDE_IDS)[number];

/** The length limits keep a step readable at a glance. */
const guidedStepSchema = object({
  instruction: defineRequiredText(40),
  detail: defineRequiredText(60),
});

/** Shown before the first step. Each condition completes "Ask a doctor first if you". */
const medicalCautionSchema = object({
  reason: string().required(),
  conditions: array(string().required()).required(),
});

export const builtInCrisisItemSchema = crisisItemSchema.omit(['steps', 'builtIn']).shape({
  id: defineEnum(CRISIS_GUIDE_IDS),
  summary: defineRequiredText(40),
  /** The library skill that the guide practices. */
  skillId: idField,
  /** That skill's name, copied so that Crisis does not load the lessons. */
  skillName: defineRequiredText(40),
  durationMin: defineInteger(1, 10),
  caution: medicalCautionSchema.nullable(),
  steps: array(guidedStepSchema).min(2).required(),
  builtIn: boolean().required().oneOf([true]),
});

export const crisisLineSchema = object({
  /** ISO 3166-1 alpha-2 */
  countryCode: string()
    .required()
    .matches(/^[A-Z]{2}$/),
  countryName: string().required(),
  name: string().required(),
  callNumber: string().required(),
  textNumber: string().required(),
  /** The first message that the text service expects. */
  textKeyword: string().defined().nullable(),
  emergencyNumber: string().required(),
});

export type MedicalCaution = InferType<typeof medicalCautionSchema>;
export type GuidedStep = InferType<typeof guidedStepSchema>;
export type BuiltInCrisisItem = InferType<typeof builtInCrisisItemSchema>;
export type CrisisLine = InferType<typeof crisisLineSchema>;
