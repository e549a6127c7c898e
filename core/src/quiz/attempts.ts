import type { RandomSource } from '../random';
import { isLiveRow } from '../rows/row';
import type { SkillModule } from '../skills/schemas';
import { QUIZ_QUESTION_COUNT, type QuizAttempt, type QuizQuestion } from './schemas';

export interface DrawnQuestion extends QuizQuestion {
  /** The options in display order. `index` is the position in `options`, which an answer stores. */
  shuffledOptions: { index: number; text: string }[];
}

export interface AnsweredQuestion extends QuizQuestion {
  chosenIndex: number;
  isCorrect: boolean;
}

function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}

/** Draws `QUIZ_QUESTION_COUNT` different questions of `module`, and shuffles the options of each. */
export function drawQuizQuestions(
  questions: readonly QuizQuestion[],
  module: SkillModule,
  random: RandomSource,
): DrawnQuestion[] {
  const moduleQuestions = questions.filter((question) => question.module === module);
  return shuffleItems(moduleQuestions, random)
    .slice(0, QUIZ_QUESTION_COUNT)
    .map((question) => {
      const options = question.options.map((text, index) => ({ index, text }));
      return { ...question, shuffledOptions: shuffleItems(options, random) };
    });
}

/** `answers` holds the chosen option index for each of `questions`. */
export function scoreQuiz(questions: readonly QuizQuestion[], answers: readonly number[]): number {
  return questions.filter(({ correctIndex }, index) => answers[index] === correctIndex).length;
}

/** Pairs an attempt's answers with their questions. It omits any that `questions` lacks, such as a later release's. */
export function listAnsweredQuestions(
  questions: readonly QuizQuestion[],
  { questionIds, answers }: Pick<QuizAttempt, 'questionIds' | 'answers'>,
): AnsweredQuestion[] {
  return answers.flatMap((chosenIndex, index) => {
    const question = questions.find(({ id }) => id === questionIds[index]);
    if (!question) return [];
    return { ...question, chosenIndex, isCorrect: chosenIndex === question.correctIndex };
  });
}

export function sortAttemptsNewestFirst(attempts: readonly QuizAttempt[]): QuizAttempt[] {
  return attempts.filter(isLiveRow).sort((left, right) => right.takenAt - left.takenAt);
}
