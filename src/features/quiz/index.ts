import type { SkillModule } from '@midpath/core';
import type { ScreenDefinitions } from '@/hooks';
import { QuizAttemptScreen } from './QuizAttemptScreen';
import { QuizReviewScreen } from './QuizReviewScreen';
import { QuizScreen } from './QuizScreen';

export type QuizRoutes = {
  Quiz: undefined;
  QuizAttempt: { module: SkillModule };
  /** `date` locates the attempt's month. */
  QuizReview: { attemptId: string; date: string };
};

export const quizScreens: ScreenDefinitions<QuizRoutes> = {
  Quiz: { getComponent: () => QuizScreen },
  QuizAttempt: { getComponent: () => QuizAttemptScreen },
  QuizReview: { getComponent: () => QuizReviewScreen },
};

export { QuizRow } from './QuizRow';
