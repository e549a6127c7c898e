import { array, object } from 'yup';
import { defineInteger, idField, instantField, localDateField } from '../rows/fields';
import type { RowOf } from '../rows/row';
import { skillModuleField } from '../skills/schemas';

export const QUIZ_QUESTION_COUNT = 10;

export const quizAttemptSchema = object({
  date: localDateField,
  module: skillModuleField,
  score: defineInteger(0, QUIZ_QUESTION_COUNT),
  questionIds: array(idField).length(QUIZ_QUESTION_COUNT).required(),
  /** The chosen index in each question's `options`, in the order of `questionIds`. */
  answers: array(defineInteger(0, 3)).length(QUIZ_QUESTION_COUNT).required(),
  takenAt: instantField,
});

export type QuizAttempt = RowOf<typeof quizAttemptSchema>;
