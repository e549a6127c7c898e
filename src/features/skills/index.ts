import type { SkillModule } from '@midpath/core';
import type { ScreenDefinitions } from '@/hooks';
import { SkillDetailScreen } from './SkillDetailScreen';
import { SkillEditorScreen } from './SkillEditorScreen';
import { SkillLibraryScreen } from './SkillLibraryScreen';

export type SkillRoutes = {
  SkillLibrary: { module: SkillModule } | undefined;
  SkillDetail: { skillId: string };
  /** Creates the skill if `skillId` is new, with `module` preselected. */
  SkillEditor: { skillId: string; module?: SkillModule };
};

export const skillScreens: ScreenDefinitions<SkillRoutes> = {
  SkillLibrary: { component: SkillLibraryScreen },
  SkillDetail: { component: SkillDetailScreen },
  SkillEditor: { component: SkillEditorScreen },
};

export { MODULE_APPEARANCES } from './moduleAppearances';
export { useSkillsById } from './useSkillsById';
