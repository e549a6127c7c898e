import { screen } from '@testing-library/react-native';
import {
  launchApp,
  pressControl,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

async function openStep(stepNumber) {
  const app = await launchApp({ account: { isOnboarded: false } });
  await pressRepeatedly('Skip', stepNumber - 1);
  return app;
}

async function pressRepeatedly(name, count) {
  for (let pressCount = 0; pressCount < count; pressCount += 1) await pressControl(name);
}

it('creates nothing when every step is skipped', async () => {
  const app = await openStep(5);

  await waitForServerRows(app, 'users', [{ onboardingDone: true }]);

  for (const collection of ['cardSkills', 'targets', 'activities', 'reminders', 'diaryEntries']) {
    expect(await app.server.listRows(app.uid, collection)).toEqual([]);
  }
});

it('puts a chosen skill on the card', async () => {
  await openStep(1);

  await pressControl(/^Wise Mind/, 'checkbox');
  await pressControl('Continue');
  await pressRepeatedly('Skip', 3);

  expect(await screen.findByRole('button', { name: 'Wise Mind, not rated' })).toBeOnTheScreen();
});

it('stores a target in the user’s own words, with its kind and safety flag', async () => {
  const app = await openStep(2);

  await pressControl('Write my own');
  await typeText('Name', '  Skipping meals ');
  await pressControl('Behaviour', 'radio');
  await pressControl(/^Safety-related/, 'switch');
  await pressControl('Add');
  await pressControl('Continue');
  await pressRepeatedly('Skip', 2);

  await waitForServerRows(app, 'targets', [
    { label: 'Skipping meals', kind: 'behaviour', isSafetyRelated: true },
  ]);
});

it('allows at most five starter targets', async () => {
  await openStep(2);

  for (const label of [/^Anxiety/, /^Sadness/, /^Shame/, /^Anger/, /^Self-harm/])
    await pressControl(label, 'checkbox');

  expect(screen.getByRole('checkbox', { name: /^Lashing out/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Write my own' })).toBeDisabled();
});

it('stores the chosen reminder time', async () => {
  const app = await openStep(4);

  await pressControl(/^Every day at/);
  await typeText('Time picker', '07:30');
  await pressControl('Open my card');

  await waitForServerRows(app, 'reminders', [
    { type: 'diary', time: '07:30', days: [0, 1, 2, 3, 4, 5, 6], enabled: true },
  ]);
});

it('resumes at the same step with the same choices after a restart', async () => {
  const { services } = await openStep(2);
  await pressControl(/^Shame/, 'checkbox');

  await restartApp(services);

  expect(await screen.findByRole('checkbox', { name: /^Shame/ })).toBeChecked();
});
