import type { SkillModule } from '@midpath/core';
import type { ScreenDefinitions } from '@/hooks';
import { QuizAttemptScreen } from './QuizAttemptScreen';
import { QuizScreen } from './QuizScreen';

export type QuizRoutes = {
  Quiz: undefined;
  QuizAttempt: { module: SkillModule };
};

export const quizScreens: ScreenDefinitions<QuizRoutes> = {
  Quiz: { getComponent: () => QuizScreen },
  QuizAttempt: { getComponent: () => QuizAttemptScreen },
};

export { QuizRow } from './QuizRow';
