import { array, object } from 'yup';
import { defineEnum, defineInteger, idField, instantField, localDateField } from '../rows/fields';
import type { BaseRow, RowOf } from '../rows/row';

export const ASSESSMENT_IDS = ['phq-9', 'gad-7', 'pcl-5'] as const;

export type AssessmentId = (typeof ASSESSMENT_IDS)[number];

export const assessmentResponseSchema = object({
  date: localDateField,
  assessmentId: defineEnum(ASSESSMENT_IDS),
  /** The values of the scored items. */
  answers: array(defineInteger(0, 4)).max(20).required(),
  total: defineInteger(0, 80),
  /** The answer to the unscored difficulty question, where the instrument has one. */
  difficulty: defineInteger(0, 3).nullable(),
  /** The provider id of the assignment that this response completes. */
  assignedBy: idField.nullable(),
  assignmentId: idField.nullable(),
  completedAt: instantField,
});

export type AssessmentResponse = RowOf<typeof assessmentResponseSchema>;

/** Written by the server. `listOpenAssignments` decides whether it is open. */
export interface AssessmentAssignment extends BaseRow {
  assessmentId: AssessmentId;
  providerId: string;
  providerName: string;
}
