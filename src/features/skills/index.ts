import type { ScreenDefinitions } from '@/hooks';
import type { SkillModule } from '@midpath/core';

export type SkillRoutes = {
  SkillLibrary: { module: SkillModule } | undefined;
  SkillDetail: { skillId: string };
};

export const skillScreens = {} as ScreenDefinitions<SkillRoutes>;

export { useSkillsById } from './useSkillsById';
