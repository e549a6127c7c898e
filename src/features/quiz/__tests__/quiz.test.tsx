import { addDays, DAY_MS } from '@midpath/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { QUIZ_QUESTIONS } from '@content/quiz';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import {
  doubleTapControl,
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

it('does not skip the explanation on a double tap', async () => {
  await startQuiz();
  fireEvent.press(screen.getAllByRole('radio')[0]);

  await doubleTapControl('Check answer', 'Next question');

  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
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

it('shows another phone’s attempt on Practice', async () => {
  const app = await launchApp();
  const fields = { module: 'mindfulness', date: app.today, takenAt: app.now, score: 7 };
  await app.server.seedRows([buildSeedRow(app, 'quizAttempts', 'attempt', fields)]);

  await openTab('Practice');

  expect(await screen.findByText('Last time: 7 out of 10')).toBeOnTheScreen();
});

it('explains a missed question in the result', async () => {
  await startQuiz();

  const [{ explanation }] = await completeQuiz(9);

  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

describe('past attempts', () => {
  const questions = QUIZ_QUESTIONS.slice(0, 10);

  async function openQuizWithAttempt(ageInDays) {
    const buildExtraRows = (context) => {
      const pastContext = { ...context, now: context.now - ageInDays * DAY_MS };
      return [
        buildSeedRow(pastContext, 'quizAttempts', 'attempt', {
          module: 'mindfulness',
          date: addDays(context.today, -ageInDays),
          takenAt: pastContext.now,
          questionIds: questions.map(({ id }) => id),
          answers: questions.map(({ correctIndex }, index) => (index === 0 ? 0 : correctIndex)),
          score: 9,
        }),
      ];
    };
    await launchApp({ account: { buildExtraRows } });
    await navigateTo('Quiz');
  }

  it('reopens one with the chosen answer', async () => {
    await openQuizWithAttempt(40);

    await pressControl(/^9 out of 10/);

    expect(screen.getByText(`You chose: ${questions[0].options[0]}`)).toBeOnTheScreen();
  });

  it('explains the correct answers too', async () => {
    await openQuizWithAttempt(40);

    await pressControl(/^9 out of 10/);

    expect(screen.getByText(questions[1].explanation)).toBeOnTheScreen();
  });

  it('offers no earlier ones when all are listed', async () => {
    await openQuizWithAttempt(40);

    await screen.findByRole('button', { name: /^9 out of 10/ });

    expect(screen.queryByRole('button', { name: 'Show earlier quizzes' })).toBeNull();
  });

  it('loads one from over a year before sign-up on request', async () => {
    await openQuizWithAttempt(400);

    await pressControl('Show earlier quizzes');

    expect(await screen.findByRole('button', { name: /^9 out of 10/ })).toBeOnTheScreen();
  });
});
