import { screen } from '@testing-library/react-native';
import { getAccountStorage } from '@/sync';
import {
  doubleTapControl,
  getCurrentRoute,
  killApp,
  launchApp,
  pressControl,
  renderApp,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

async function pressControls(...names) {
  for (const name of names) await pressControl(name);
}

async function launchAndPress(...names) {
  const app = await launchApp({ account: { isOnboarded: false } });
  await pressControls(...names);
  return app;
}

async function skipRemainingSteps() {
  while (screen.queryByRole('button', { name: 'Skip' })) await pressControl('Skip');
}

async function writeOwnTarget(label) {
  await pressControl('Write my own');
  await typeText('Name', label);
  await pressControl('Behaviour', 'radio');
  await pressControl(/^Safety-related/, 'switch');
  await pressControl('Add');
}

it('creates nothing when every step is skipped', async () => {
  const app = await launchAndPress('Skip', 'Skip', 'Skip', 'Skip');

  await waitForServerRows(app, 'users', [{ onboardingDone: true }]);

  for (const collection of ['cardSkills', 'targets', 'activities', 'reminders', 'diaryEntries']) {
    expect(await app.server.listRows(app.uid, collection)).toEqual([]);
  }
});

it('advances one step on a double tap', async () => {
  await launchAndPress();

  await doubleTapControl('Use the standard card', 'Continue');

  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
});

describe('the standard card', () => {
  it('takes one tap, and none of the starter allowance', async () => {
    const app = await launchAndPress('Use the standard card');

    await skipRemainingSteps();

    await waitForServerRows(app, 'targets', Array(10).fill({ active: true }));
    await waitForServerRows(app, 'activities', [{ id: 'medication' }, { id: 'sleep' }]);
    await waitForServerRows(app, 'users', [{ starterTargetIds: [], starterActivityIds: [] }]);
  });

  it('leaves out an unticked item', async () => {
    const app = await launchAndPress();

    await pressControl(/^Medication/, 'checkbox');
    await pressControl('Use the standard card');
    await skipRemainingSteps();

    await waitForServerRows(app, 'activities', [{ id: 'sleep' }]);
  });
});

describe('"Choose my own"', () => {
  it('stores a target in the user’s own words, with its kind and safety flag', async () => {
    const app = await launchAndPress('Choose my own');

    await writeOwnTarget('  Skipping meals ');
    await pressControl('Continue');
    await skipRemainingSteps();

    await waitForServerRows(app, 'targets', [
      { label: 'Skipping meals', kind: 'behaviour', isSafetyRelated: true },
    ]);
  });

  it('keeps an unticked own target on offer', async () => {
    await launchAndPress('Choose my own');
    await writeOwnTarget('Skipping meals');

    await pressControl(/^Skipping meals/, 'checkbox');

    expect(screen.getByRole('checkbox', { name: /^Skipping meals/ })).not.toBeChecked();
  });

  describe('with five starter targets chosen', () => {
    beforeEach(async () => {
      await launchAndPress('Choose my own');
      for (const name of [/^Anxiety/, /^Envy/, /^Lying/, /^Misery/, /^Spending/])
        await pressControl(name, 'checkbox');
    });

    it('leads to the paywall for a sixth', async () => {
      await pressControl(/^Lashing out/, 'checkbox');

      expect(getCurrentRoute().name).toBe('Paywall');
    });

    it('still allows a standard target', async () => {
      await pressControl(/^Shame/, 'checkbox');

      expect(screen.getByRole('checkbox', { name: /^Shame/ })).toBeChecked();
    });
  });
});

it('puts a chosen skill on the card', async () => {
  await launchAndPress('Skip');

  await pressControl(/^Wise Mind/, 'checkbox');
  await pressControls('Continue', 'Skip', 'Skip');

  expect(await screen.findByRole('button', { name: 'Wise Mind, not rated' })).toBeOnTheScreen();
});

it('stores the therapy day and the group day', async () => {
  const app = await launchAndPress('Skip', 'Skip');

  await pressControl('Therapy day, Tuesday', 'radio');
  await pressControl('Skills group day, Thursday', 'radio');
  await pressControls('Continue', 'Skip');

  await waitForServerRows(app, 'users', [{ therapyDay: 2, groupDay: 4 }]);
});

it('stores the chosen reminder time', async () => {
  const app = await launchAndPress('Skip', 'Skip', 'Skip');

  await pressControl(/^Every day at/);
  await typeText('Time picker', '07:30');
  await pressControl('Open my card');

  await waitForServerRows(app, 'reminders', [
    { type: 'diary', time: '07:30', days: [0, 1, 2, 3, 4, 5, 6], enabled: true },
  ]);
});

it('resumes at the same step with the same choices after a restart', async () => {
  const { services } = await launchAndPress('Choose my own');
  await pressControl(/^Shame/, 'checkbox');

  await restartApp(services);

  expect(await screen.findByRole('checkbox', { name: /^Shame/ })).toBeChecked();
});

it('finishes a draft that version 1.0 stored with all of its choices', async () => {
  const app = await launchAndPress();
  await killApp(app.services);
  await getAccountStorage(app.services.encryptedStorage, app.uid).local.writeValue(
    'onboardingDraft',
    {
      step: 'activities',
      skillIds: ['stop'],
      targets: [
        { label: 'Suicidal thoughts', kind: 'thought', isSafetyRelated: true },
        { label: 'Skipping meals', kind: 'behaviour', isSafetyRelated: false },
      ],
      activities: [{ label: 'Slept enough', unit: 'toggle' }],
      reminderTime: '21:15',
      hasReminder: true,
    },
  );

  await renderApp(app.services);
  await pressControls('Continue', 'Continue', 'Continue', 'Open my card');

  await waitForServerRows(app, 'targets', [
    { label: 'Skipping meals' },
    { label: 'Suicidal thoughts', kind: 'thought' },
  ]);
  await waitForServerRows(app, 'activities', [{ label: 'Slept enough', unit: 'toggle' }]);
  await waitForServerRows(app, 'cardSkills', [{ skillId: 'stop' }]);
  await waitForServerRows(app, 'reminders', [{ time: '21:15' }]);
});
