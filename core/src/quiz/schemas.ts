import { array, object, type InferType } from 'yup';
import {
  defineInteger,
  defineRequiredText,
  idField,
  instantField,
  localDateField,
} from '../rows/fields';
import type { RowOf } from '../rows/row';
import { skillModuleField } from '../skills/schemas';

export const QUIZ_QUESTION_COUNT = 10;
const OPTION_COUNT = 4;

const optionIndexField = defineInteger(0, OPTION_COUNT - 1);

export const quizQuestionSchema = object({
  id: idField,
  module: skillModuleField,
  skillId: idField,
  prompt: defineRequiredText(220),
  options: array(defineRequiredText(90)).length(OPTION_COUNT).required(),
  correctIndex: optionIndexField,
  explanation: defineRequiredText(220),
});

export const quizAttemptSchema = object({
  date: localDateField,
  module: skillModuleField,
  score: defineInteger(0, QUIZ_QUESTION_COUNT),
  questionIds: array(idField).length(QUIZ_QUESTION_COUNT).required(),
  /** The chosen index in each question's `options`, in the order of `questionIds`. */
  answers: array(optionIndexField).length(QUIZ_QUESTION_COUNT).required(),
  takenAt: instantField,
});

export type QuizQuestion = InferType<typeof quizQuestionSchema>;
export type QuizAttempt = RowOf<typeof quizAttemptSchema>;
