import { act, screen } from '@testing-library/react-native';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressControl,
  waitForServerRows,
} from '@tests/support/launchApp';

async function openGuide(name) {
  const { services } = await launchApp({ account: null });
  await pressControl('I need help now');
  await pressControl(name);
  return services;
}

it('shows one step at a time', async () => {
  await openGuide(/^5-4-3-2-1 grounding/);

  await pressControl('Next');

  expect(screen.getByRole('heading', { name: 'Touch 4 things near you' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Find 5 things you can see' })).toBeNull();
});

it('goes back one step', async () => {
  await openGuide(/^5-4-3-2-1 grounding/);
  await pressControl('Next');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Find 5 things you can see' })).toBeOnTheScreen();
});

it('offers the crisis line after the last step', async () => {
  await openGuide(/^STOP/);

  for (let stepNumber = 1; stepNumber <= 4; stepNumber += 1) await pressControl('Next');

  expect(screen.getByRole('heading', { name: 'You made some space' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

it.each([/^Cool water/, /^Move it out/])(
  'shows a medical caution before the steps of %s',
  async (name) => {
    await openGuide(name);

    expect(screen.getByText(/Ask a doctor first/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Step 1/)).toBeNull();
  },
);

it('offers paced breathing in place of a skill with a caution', async () => {
  await openGuide(/^Cool water/);

  await pressControl('Try paced breathing instead');

  expect(screen.getByRole('heading', { name: /^Breathe (in|out)$/ })).toBeOnTheScreen();
});

it('pauses paced breathing in the background', async () => {
  const { lifecycle } = await openGuide(/^Paced breathing/);

  act(() => lifecycle.setState('background'));

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});

it('shows the name that the skill has in group', async () => {
  await openGuide(/^Shift your attention/);

  expect(screen.getByText('ACCEPTS')).toBeOnTheScreen();
});

it('closes from a later step', async () => {
  await openGuide(/^STOP/);
  await pressControl('Next');

  await pressControl('Close');

  expect(getCurrentRoute().name).toBe('Crisis');
});

it.each([/^STOP/, /^Paced breathing/, /^Cool water/])(
  'reaches the crisis line from %s',
  async (name) => {
    const { links } = await openGuide(name);

    await pressControl('Talk to someone now');
    await pressControl('Call 988');

    expect(links.openUrl).toHaveBeenCalledWith('tel:988');
  },
);

it('pauses paced breathing while the crisis line is open', async () => {
  await openGuide(/^Paced breathing/);

  await pressControl('Talk to someone now');
  await pressControl('Close');

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});

it('keeps the screen awake until the guide closes', async () => {
  const { keepScreenAwake } = await openGuide(/^Paced breathing/);
  const releaseScreen = keepScreenAwake.mock.results[0].value;
  expect(releaseScreen).not.toHaveBeenCalled();

  await pressControl('Close');

  expect(releaseScreen).toHaveBeenCalledTimes(1);
});

it('rates a finished guide’s skill through "I used this"', async () => {
  const app = await launchApp();
  await navigateTo('CrisisGuide', { guideId: 'paced-breathing' });
  await pressControl('Finish');

  await pressControl('I used this');
  await pressControl(/^5,/, 'radio');

  await waitForServerRows(app, 'entrySkills', [{ skillId: 'tipp', rating: 5 }]);
});

describe('Think it through', () => {
  async function answerSuicideCheck(answer) {
    await launchApp({ account: { hasWriting: true } });
    await navigateTo('CrisisGuide', { guideId: 'pros-and-cons' });
    await pressControl(answer);
  }

  it('leads suicidal thoughts to the safety plan and the crisis line, not to its steps', async () => {
    await answerSuicideCheck('Yes, or I’m not sure');

    expect(screen.getByRole('button', { name: /^My safety plan/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  });

  it('starts its steps for another urge', async () => {
    await answerSuicideCheck('No, it’s another urge');

    expect(screen.getByRole('heading', { name: 'What does the urge promise?' })).toBeOnTheScreen();
  });
});
