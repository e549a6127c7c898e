import { screen } from '@testing-library/react-native';
import { QUIZ_QUESTIONS } from '@content/quiz';
import { pressControl } from './launchApp';

/** Answers the question on screen, and returns it. */
export async function answerQuestion(isCorrect) {
  const prompt = screen.getByRole('heading').props.children;
  const question = QUIZ_QUESTIONS.find((candidate) => candidate.prompt === prompt);
  const { options, correctIndex } = question;
  await pressControl(options.at(isCorrect ? correctIndex : correctIndex - 1), 'radio');
  await pressControl('Check answer');
  return question;
}

/** Answers the first `correctCount` of the ten questions correctly. Returns the missed questions. */
export async function completeQuiz(correctCount) {
  const questions = [];
  while (questions.length < 10) {
    questions.push(await answerQuestion(questions.length < correctCount));
    await pressControl(questions.length < 10 ? 'Next question' : 'See my score');
  }
  return questions.slice(correctCount);
}
