import { array, object, string, type InferType } from 'yup';
import { defineEnum, defineInteger } from '../rows/fields';
import { ASSESSMENT_IDS } from './schemas';

/** `values[index]` is the value of `options[index]`. */
const assessmentItemSchema = object({
  prompt: string().required(),
  options: array(string().required()).required(),
  values: array(defineInteger(0, 4)).required(),
});

const severityBandSchema = object({
  minTotal: defineInteger(0, 80),
  /** The instrument's own term. `label` and `description` are for the person who answered. */
  severity: string().required(),
  label: string().required(),
  description: string().required(),
});

export const assessmentSchema = object({
  id: defineEnum(ASSESSMENT_IDS),
  code: string().required(),
  name: string().required(),
  topic: string().required(),
  introduction: string().required(),
  /** The published stem, shown above every scored item. */
  instructions: string().required(),
  scoringRule: defineEnum(['sum']),
  /** The scored items. */
  items: array(assessmentItemSchema).required(),
  /** The item on which any answer above 0 offers crisis help. */
  riskItemIndex: defineInteger(0, 19).nullable(),
  difficultyItem: assessmentItemSchema.nullable(),
  /** In ascending order of `minTotal`, from 0. */
  bands: array(severityBandSchema).required(),
  credit: string().required(),
});

export type Assessment = InferType<typeof assessmentSchema>;
export type AssessmentItem = InferType<typeof assessmentItemSchema>;
export type SeverityBand = InferType<typeof severityBandSchema>;
