import {
  defineText,
  MAX_PRACTICE_IDEA_COUNT,
  MAX_PRACTICE_IDEA_LENGTH,
  MAX_SKILL_EXPLANATION_LENGTH,
  parsePracticeIdeas,
  skillModuleField,
  type CustomSkillDetails,
} from '@midpath/core';
import { object, string, type ObjectSchema } from 'yup';
import { defineUniqueLabel } from '@/features/cardItems';

export interface SkillFormValues extends Omit<CustomSkillDetails, 'practiceIdeas'> {
  /** One idea per line. */
  practiceText: string;
}

export function defineSkillForm(otherNames: readonly string[]): ObjectSchema<SkillFormValues> {
  return object({
    name: defineUniqueLabel(otherNames),
    module: skillModuleField,
    explanation: defineText(MAX_SKILL_EXPLANATION_LENGTH).trim(),
    practiceText: string()
      .defined()
      .test('ideaCount', (text) => parsePracticeIdeas(text).length <= MAX_PRACTICE_IDEA_COUNT)
      .test('ideaLength', (text) =>
        parsePracticeIdeas(text).every((idea) => idea.length <= MAX_PRACTICE_IDEA_LENGTH),
      ),
  });
}
