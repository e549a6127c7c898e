import type { SkillModule } from '@midpath/core';
import type { ScreenDefinitions } from '@/hooks';
import { EmotionGuideScreen } from './guides/EmotionGuideScreen';
import { OrientationScreen } from './guides/OrientationScreen';
import { SkillDetailScreen } from './lesson/SkillDetailScreen';
import { SkillEditorScreen } from './SkillEditorScreen';
import { SkillLibraryScreen } from './SkillLibraryScreen';

export type SkillRoutes = {
  SkillLibrary: { module: SkillModule } | undefined;
  SkillDetail: { skillId: string };
  /** Creates the skill if `skillId` is new, with `module` preselected. */
  SkillEditor: { skillId: string; module?: SkillModule };
  EmotionGuide: { emotionId?: string } | undefined;
  Orientation: undefined;
};

export const skillScreens: ScreenDefinitions<SkillRoutes> = {
  SkillLibrary: { getComponent: () => SkillLibraryScreen },
  SkillDetail: { getComponent: () => SkillDetailScreen },
  SkillEditor: { getComponent: () => SkillEditorScreen },
  EmotionGuide: { getComponent: () => EmotionGuideScreen },
  Orientation: { getComponent: () => OrientationScreen },
};

export { listSkillExercises, useStartExercise } from './exercises';
export { getSerifWordCount } from './getSerifWordCount';
export { EmotionGuideRow, OrientationRow } from './guides/GuideRows';
export { MODULE_APPEARANCES } from './moduleAppearances';
export { useSkillRecords } from './useSkillRecords';
