export {
  buildCardSkillAddEdit,
  buildSkillArchiveEdits,
  buildSkillCreateEdits,
  isCardSectionFull,
  type CustomSkillDetails,
} from './edits';
export type * from './exercises';
export {
  DRAWING_WIDTH,
  type Drawing,
  type DrawingShape,
  type IconSlot,
  type LabelSlot,
  type Paint,
  type Picture,
  type PictureLabel,
} from './pictures';
export { parsePracticeIdeas } from './practiceIdeas';
export { countSkillDays, type SkillRecord } from './record';
export {
  builtInSkillSchema,
  customSkillSchema,
  isBuiltInSkill,
  MAX_PRACTICE_IDEA_COUNT,
  MAX_PRACTICE_IDEA_LENGTH,
  MAX_SKILL_EXPLANATION_LENGTH,
  SKILL_MODULES,
  skillModuleField,
  type BuiltInSkill,
  type CustomSkill,
  type LibrarySkill,
  type Skill,
  type SkillModule,
  type SkillStep,
} from './schemas';
export { createSkillSearch } from './search';
