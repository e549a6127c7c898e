import type { AssessmentId } from '@midpath/core';
import type { ScreenDefinitions } from '@/hooks';
import { AssessmentsScreen } from './AssessmentsScreen';
import { QuestionnaireScreen } from './questionnaire/QuestionnaireScreen';
import { AssessmentResultScreen } from './result/AssessmentResultScreen';

export type AssessmentRoutes = {
  Assessments: undefined;
  Questionnaire: { assessmentId: AssessmentId; assignmentId?: string };
  AssessmentResult: { responseId: string };
};

export const assessmentScreens: ScreenDefinitions<AssessmentRoutes> = {
  Assessments: { getComponent: () => AssessmentsScreen },
  Questionnaire: { getComponent: () => QuestionnaireScreen },
  AssessmentResult: { getComponent: () => AssessmentResultScreen },
};

export { AssessmentsRow } from './AssessmentsRow';
export { AssignmentSection } from './AssignmentList';
