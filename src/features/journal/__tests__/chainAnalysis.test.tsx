import { addDays } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import {
  launchApp,
  navigateTo,
  openTab,
  pressControl,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

async function skipSteps(stepCount) {
  for (let index = 0; index < stepCount; index += 1) await pressControl('Skip for now');
}

it('saves the answered steps as a journal entry on the card’s date', async () => {
  const app = await launchApp();
  const date = addDays(app.today, -2);
  await navigateTo('ChainAnalysis', { date, behavior: 'Shouting' });
  await pressControl('Next');
  await skipSteps(4);
  await typeText('Your answer', 'STOP <first> & breathe\nThen walk');

  await pressControl('Save to journal');

  await waitForServerRows(app, 'journalEntries', [
    {
      date,
      kind: 'chainAnalysis',
      body:
        '<h3>The behaviour</h3><div>Shouting</div><h3>Where a skill could fit</h3>' +
        '<div>STOP &lt;first&gt; &amp; breathe</div><div>Then walk</div>',
    },
  ]);
});

it('keeps an answer when going back a step', async () => {
  await launchApp();
  await navigateTo('ChainAnalysis');
  await typeText('Your answer', 'Shouting');
  await pressControl('Next');

  await pressControl('Back');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Shouting');
});

it('resumes at the same step after a killed app', async () => {
  const { services } = await launchApp();
  await navigateTo('ChainAnalysis');
  await skipSteps(1);
  await typeText('Your answer', 'A cancelled plan');

  await restartApp(services);
  await openTab('Journal');
  await pressControl(/^Chain analysis, Draft/);

  expect(await screen.findByRole('heading', { name: 'What set it off?' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('A cancelled plan');
});

it('cannot be saved without an answer', async () => {
  await launchApp();
  await navigateTo('ChainAnalysis');

  await skipSteps(5);

  expect(screen.getByRole('button', { name: 'Save to journal' })).toBeDisabled();
  expect(screen.getByText('Answer at least one question first.')).toBeOnTheScreen();
});

it('starts empty after its draft is discarded', async () => {
  await launchApp();
  await navigateTo('ChainAnalysis');
  await typeText('Your answer', 'Shouting');

  await pressControl('Discard this draft');
  await pressControl('Discard changes');
  await screen.findByRole('heading', { name: 'Today’s card' });
  await navigateTo('ChainAnalysis');

  expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('');
});
