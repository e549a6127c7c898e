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
  SkillLibrary: { getComponent: () => SkillLibraryScreen },
  SkillDetail: { getComponent: () => SkillDetailScreen },
  SkillEditor: { getComponent: () => SkillEditorScreen },
};

export { MODULE_APPEARANCES } from './moduleAppearances';
