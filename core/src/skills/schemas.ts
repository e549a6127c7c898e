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

const skillStepSchema = object({
  /** The step's number, or its letters in the skill's acronym. */
  marker: defineRequiredText(2),
  title: labelField,
  /** The short form of `text`, which a lesson shows first. */
  cue: defineRequiredText(90),
  text: defineRequiredText(400),
});

export const builtInSkillSchema = skillSchema.shape({
  id: idField,
  isCustom: boolean().required().oneOf([false]),
  summary: defineRequiredText(90),
  /** Other spellings and everyday words that search matches. */
  keywords: array(labelField).min(1).required(),
  whenToUse: array(defineRequiredText(200)).min(2).required(),
  caution: defineRequiredText(500).nullable(),
  steps: array(skillStepSchema.required()).min(3).required(),
  example: defineRequiredText(700),
});

/** The fields that built-in and custom skills share. */
export type Skill = InferType<typeof skillSchema> & { id: string };
export type BuiltInSkill = InferType<typeof builtInSkillSchema>;
export type SkillStep = InferType<typeof skillStepSchema>;
export type CustomSkill = RowOf<typeof customSkillSchema>;
export type LibrarySkill = BuiltInSkill | CustomSkill;

export function isBuiltInSkill(skill: LibrarySkill): skill is BuiltInSkill {
  return !skill.isCustom;
}
