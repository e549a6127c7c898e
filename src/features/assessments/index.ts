import type { ScreenDefinitions } from '@/hooks';
import type { FC } from 'react';

export type AssessmentRoutes = { Assessments: undefined };

export const assessmentScreens = {} as ScreenDefinitions<AssessmentRoutes>;

export const AssessmentsRow: FC = () => null;
