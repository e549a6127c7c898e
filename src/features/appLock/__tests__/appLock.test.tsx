import { act, screen } from '@testing-library/react-native';
import {
  launchApp,
  navigateTo,
  pressControl,
  restartApp,
  typeText,
} from '@tests/support/launchApp';

async function enableAppLock() {
  const { services } = await launchApp({ account: { hasWriting: true } });
  await navigateTo('Settings');
  await pressControl(/^App lock/, 'switch');
  await screen.findByRole('switch', { name: /^App lock/, checked: true });
  await pressControl('Back');
  services.deviceLock.result = 'refused';
  return services;
}

async function leaveAndReturn({ lifecycle }) {
  await act(async () => lifecycle.setState('background'));
  await act(async () => lifecycle.setState('active'));
}

it('hides the card after the app has been in the background', async () => {
  await leaveAndReturn(await enableAppLock());

  expect(screen.getByRole('heading', { name: 'Midpath is locked' })).toBeOnTheScreen();
  expect(screen.queryByText('Self-harm')).toBeNull();
});

it('starts locked after a restart', async () => {
  await restartApp(await enableAppLock());

  expect(screen.getByRole('heading', { name: 'Midpath is locked' })).toBeOnTheScreen();
});

it('stays on after a lost sign-in', async () => {
  const services = await enableAppLock();
  await act(() => services.backend.auth.signOut());

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Midpath is locked' })).toBeOnTheScreen();
});

it('covers the card and an open sheet in the app switcher', async () => {
  const services = await enableAppLock();
  await pressControl('STOP, not rated');

  act(() => services.lifecycle.setState('inactive'));

  expect(screen.queryByText('Self-harm')).toBeNull();
  expect(screen.queryByText('About this skill')).toBeNull();
  expect(services.deviceLock.isAppSwitcherProtected).toBe(true);
});

it('keeps the text of an open form through locking and unlocking', async () => {
  const services = await enableAppLock();
  await navigateTo('Settings');
  await pressControl(/^Your name/);
  await typeText('Name', 'Half a na');
  await leaveAndReturn(services);
  services.deviceLock.result = 'authenticated';

  await pressControl('Unlock');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Half a na');
});

it('opens crisis lines but no personal item while locked', async () => {
  await leaveAndReturn(await enableAppLock());

  await pressControl('I need help now');

  expect(await screen.findByText('Call 988')).toBeOnTheScreen();
  expect(screen.queryByText('Talk to my sister')).toBeNull();
});

it('cannot be turned on when the phone has no screen lock', async () => {
  await launchApp({ configure: ({ deviceLock }) => (deviceLock.result = 'unavailable') });
  await navigateTo('Settings');

  await pressControl(/^App lock/, 'switch');

  expect(await screen.findByText(/^Set a passcode/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /^App lock/ })).not.toBeChecked();
});
