import { act, screen } from '@testing-library/react-native';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  openTab,
  pressControl,
  restartApp,
} from '@tests/support/launchApp';
import { answerQuestion, completeQuiz } from '@tests/support/quizAnswers';

async function startQuiz() {
  const app = await launchApp();
  await navigateTo('QuizAttempt', { module: 'mindfulness' });
  return app;
}

it('cannot check an answer before one is chosen', async () => {
  await startQuiz();

  expect(screen.getByRole('button', { name: 'Check answer' })).toBeDisabled();
});

it('marks the correct option and explains it after a wrong answer', async () => {
  await startQuiz();

  const { options, correctIndex, explanation } = await answerQuestion(false);

  expect(screen.getByLabelText(`Answer: ${options[correctIndex]}`)).toBeOnTheScreen();
  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

it('asks before it leaves a partly answered quiz', async () => {
  await startQuiz();
  await answerQuestion(true);

  await pressControl('Back');

  expect(screen.getByText('Leave this quiz?')).toBeOnTheScreen();
});

it('opens the skill of a missed question', async () => {
  await startQuiz();
  const [{ skillId }] = await completeQuiz(9);

  await pressControl(/^Read about/, 'link');

  expect(getCurrentRoute()).toMatchObject({ name: 'SkillDetail', params: { skillId } });
});

it('starts a new attempt on Try again', async () => {
  await startQuiz();
  await completeQuiz(10);

  await pressControl('Try again');

  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
});

it('keeps an offline attempt across a restart', async () => {
  const { services } = await startQuiz();
  act(() => services.network.setOnline(false));
  await completeQuiz(4);

  await restartApp(services);
  await openTab('Practice');

  expect(await screen.findByText('Last time: 4 out of 10')).toBeOnTheScreen();
});
