import type { ScreenDefinitions } from '@/hooks';
import type { FC } from 'react';

export type QuizRoutes = { Quiz: undefined };

export const quizScreens = {} as ScreenDefinitions<QuizRoutes>;

export const QuizRow: FC = () => null;
