import { QUIZ_QUESTIONS } from '@content/quiz';
import { test } from '@tests/support/browserApp';

async function chooseOption(app, isCorrect) {
  const prompt = await app.page.getByRole('heading').textContent();
  const { options, correctIndex } = QUIZ_QUESTIONS.find((question) => question.prompt === prompt);
  await app.pressControl(options.at(isCorrect ? correctIndex : correctIndex - 1), 'radio');
}

test('taking a quiz', async ({ app, page }) => {
  await app.signIn();
  await app.navigateTo('Quiz');
  await app.pressControl(/^Emotion regulation/);

  for (let number = 1; number <= 10; number += 1) {
    await page.getByText(`Question ${number} of 10`).waitFor();
    await chooseOption(app, number > 3);
    if (number === 3) await app.captureScreen('quiz-question');
    await app.pressControl('Check answer');
    if (number === 3) await app.captureScreen('quiz-incorrect');
    if (number === 4) await app.captureScreen('quiz-correct');
    await app.pressControl(number < 10 ? 'Next question' : 'See my score');
  }
  await app.captureScreen('quiz-result', { height: 1700 });
  await app.pressControl('Done');
  await app.captureScreen('quiz');
});

test('leaving a quiz', async ({ app, page }) => {
  await app.signIn();
  await app.navigateTo('QuizAttempt', { module: 'mindfulness' });
  await page.getByText('Question 1 of 10').waitFor();
  await chooseOption(app, true);
  await app.pressControl('Check answer');
  await app.pressControl('Back');
  await page.getByText('Leave this quiz?').waitFor();
  await app.captureScreen('quiz-leave');
});
