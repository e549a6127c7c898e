import { act, screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '@tests/support/launchApp';

async function openSkill(name) {
  const { services } = await launchApp({ account: null });
  await pressControl('I need help now');
  await pressControl(name);
  return services;
}

it('shows one step at a time', async () => {
  await openSkill(/^5-4-3-2-1 grounding/);

  await pressControl('Next');

  expect(screen.getByRole('heading', { name: 'Touch 4 things near you' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Find 5 things you can see' })).toBeNull();
});

it('goes back one step', async () => {
  await openSkill(/^5-4-3-2-1 grounding/);
  await pressControl('Next');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Find 5 things you can see' })).toBeOnTheScreen();
});

it('offers the crisis line after the last step', async () => {
  await openSkill(/^STOP/);

  for (let stepNumber = 1; stepNumber <= 4; stepNumber += 1) await pressControl('Next');

  expect(screen.getByRole('heading', { name: 'You made some space' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

it.each([/^Cool water/, /^Move it out/])(
  'shows a medical caution before the steps of %s',
  async (name) => {
    await openSkill(name);

    expect(screen.getByText(/Ask a doctor first/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Step 1/)).toBeNull();
  },
);

it('offers paced breathing in place of a skill with a caution', async () => {
  await openSkill(/^Cool water/);

  await pressControl('Try paced breathing instead');

  expect(screen.getByRole('heading', { name: /^Breathe (in|out)$/ })).toBeOnTheScreen();
});

it('pauses paced breathing in the background', async () => {
  const { lifecycle } = await openSkill(/^Paced breathing/);

  act(() => lifecycle.setState('background'));

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});
