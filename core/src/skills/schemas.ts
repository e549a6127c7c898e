import { array, boolean, object, type InferType } from 'yup';
import { defineEnum, defineRequiredText, defineText, idField, labelField } from '../rows/fields';
import type { RowOf } from '../rows/row';

export const SKILL_MODULES = [
  'mindfulness',
  'distressTolerance',
  'emotionRegulation',
  'interpersonalEffectiveness',
] as const;

export type SkillModule = (typeof SKILL_MODULES)[number];

export const MAX_SKILL_EXPLANATION_LENGTH = 5000;
export const MAX_PRACTICE_IDEA_COUNT = 20;
export const MAX_PRACTICE_IDEA_LENGTH = 300;

export const skillModuleField = defineEnum(SKILL_MODULES);

const skillSchema = object({
  module: skillModuleField,
  name: labelField,
  explanation: defineText(MAX_SKILL_EXPLANATION_LENGTH),
  practiceIdeas: array(defineRequiredText(MAX_PRACTICE_IDEA_LENGTH))
    .max(MAX_PRACTICE_IDEA_COUNT)
    .required(),
  isCustom: boolean().required(),
  ownerId: idField.nullable(),
  archived: boolean().required(),
});

export const customSkillSchema = skillSchema.shape({
  isCustom: boolean().required().oneOf([true]),
  ownerId: idField,
});

export const builtInSkillSchema = skillSchema.shape({
  id: idField,
  summary: defineRequiredText(90),
});

/** The fields that built-in and custom skills share. */
export type Skill = InferType<typeof skillSchema> & { id: string };
export type BuiltInSkill = InferType<typeof builtInSkillSchema>;
export type CustomSkill = RowOf<typeof customSkillSchema>;
