export {
  drawQuizQuestions,
  listAnsweredQuestions,
  scoreQuiz,
  sortAttemptsNewestFirst,
  type AnsweredQuestion,
  type DrawnQuestion,
} from './attempts';
export {
  QUIZ_QUESTION_COUNT,
  quizAttemptSchema,
  quizQuestionSchema,
  type QuizAttempt,
  type QuizQuestion,
} from './schemas';
