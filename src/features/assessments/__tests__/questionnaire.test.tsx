import { DAY_MS } from '@midpath/core';
import { act, screen } from '@testing-library/react-native';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressControl,
  restartApp,
} from '@tests/support/launchApp';

const CRISIS_OFFER = /^Help is here right now/;

async function startQuestionnaire(assessmentId) {
  const app = await launchApp();
  await navigateTo('Questionnaire', { assessmentId });
  await pressControl('Start');
  return app;
}

async function answerQuestions(questionCount, option) {
  for (let index = 0; index < questionCount; index += 1) {
    await pressControl(option, 'radio');
    await pressControl(/^(Next|See my result)$/);
  }
}

it('needs an answer before the next question', async () => {
  await startQuestionnaire('gad-7');

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('shows the earlier answer after going back', async () => {
  await startQuestionnaire('gad-7');
  await answerQuestions(1, 'Several days');

  await pressControl('Back');

  expect(screen.getByRole('radio', { name: 'Several days' })).toBeChecked();
});

it('resumes at the first unanswered question after a killed app', async () => {
  const { services } = await startQuestionnaire('gad-7');
  await answerQuestions(2, 'Several days');

  await restartApp(services);
  await navigateTo('Assessments');
  await pressControl(/GAD-7 · 2 of 7 answered/);
  await pressControl('Resume');

  expect(screen.getByText('GAD-7 · question 3 of 7')).toBeOnTheScreen();
});

describe('a draft', () => {
  async function reopenDraft(elapsedDayCount) {
    const { services } = await startQuestionnaire('phq-9');
    await answerQuestions(1, 'Several days');
    services.clock.offsetMs += elapsedDayCount * DAY_MS;
    await restartApp(services);
    await navigateTo('Questionnaire', { assessmentId: 'phq-9' });
  }

  function expectUnansweredFirstQuestion() {
    expect(screen.getByText('PHQ-9 · question 1 of 9')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  }

  it('is cleared once "Start again" is confirmed', async () => {
    await reopenDraft(0);

    await pressControl('Start again');
    await pressControl('Clear my answers');

    expectUnansweredFirstQuestion();
  });

  it('is kept if "Start again" is cancelled', async () => {
    await reopenDraft(0);

    await pressControl('Start again');
    await pressControl('Cancel');
    await pressControl('Resume');

    expect(screen.getByText('PHQ-9 · question 2 of 9')).toBeOnTheScreen();
  });

  it('can be resumed after three days', async () => {
    await reopenDraft(3);

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  it('starts again after four days', async () => {
    await reopenDraft(4);

    await pressControl('Start');

    expectUnansweredFirstQuestion();
  });

  it('says why it starts again after 60 days in the background', async () => {
    const { services } = await startQuestionnaire('phq-9');
    await answerQuestions(1, 'Several days');

    services.clock.offsetMs += 60 * DAY_MS;
    await act(async () => services.lifecycle.setState('active'));

    expect(screen.getByText(/after three days it starts again/)).toBeOnTheScreen();
  });
});

it('shows the crisis line as soon as PHQ-9 item 9 is above 0', async () => {
  await startQuestionnaire('phq-9');
  await answerQuestions(8, 'Not at all');

  await pressControl('Several days', 'radio');

  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

it('keeps offering crisis help after the sheet is closed', async () => {
  await startQuestionnaire('phq-9');
  await answerQuestions(8, 'Not at all');
  await pressControl('Several days', 'radio');
  await pressControl('Back to the questions');

  await pressControl(CRISIS_OFFER);

  expect(getCurrentRoute().name).toBe('Crisis');
});

it('makes no offer when PHQ-9 item 9 is 0', async () => {
  await startQuestionnaire('phq-9');
  await answerQuestions(8, 'Several days');

  await pressControl('Not at all', 'radio');

  expect(screen.queryByRole('button', { name: 'Call 988' })).toBeNull();
  expect(screen.queryByRole('button', { name: CRISIS_OFFER })).toBeNull();
});

it('ends on the total, its band and that it is not a diagnosis', async () => {
  await startQuestionnaire('gad-7');

  await answerQuestions(7, 'More than half the days');

  expect(await screen.findByRole('progressbar', { name: '14 of 21' })).toBeOnTheScreen();
  expect(screen.getByText('Moderate')).toBeOnTheScreen();
  expect(screen.getByText(/not a diagnosis/)).toBeOnTheScreen();
});
