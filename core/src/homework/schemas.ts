import { object, string, type InferType } from 'yup';
import { defineEnum, defineRequiredText, idField, localDateField } from '../rows/fields';
import type { RowOf } from '../rows/row';

export const HOMEWORK_KINDS = ['worksheet', 'lesson', 'custom'] as const;
export const MAX_HOMEWORK_TITLE_LENGTH = 200;

export const homeworkItemSchema = object({
  /** The day on which it was set. It never changes. */
  date: localDateField,
  kind: defineEnum(HOMEWORK_KINDS),
  /** The worksheet's id, the lesson's skill id, or null for `custom`. */
  contentId: idField.nullable(),
  title: defineRequiredText(MAX_HOMEWORK_TITLE_LENGTH),
  dueDate: localDateField,
  completedDate: localDateField.nullable(),
  /** The finished worksheet that completed it. */
  journalEntryId: idField.nullable(),
});

export type HomeworkItem = RowOf<typeof homeworkItemSchema>;

export const homeworkFormSchema = object({
  kind: defineEnum(HOMEWORK_KINDS),
  contentId: idField
    .nullable()
    .when('kind', ([kind], schema) => (kind === 'custom' ? schema : schema.required())),
  customTitle: string()
    .defined()
    .when('kind', { is: 'custom', then: () => defineRequiredText(MAX_HOMEWORK_TITLE_LENGTH) }),
  /** Null follows the group day. */
  dueDate: localDateField.nullable(),
});

export type HomeworkFormValues = InferType<typeof homeworkFormSchema>;
