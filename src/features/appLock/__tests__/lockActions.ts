import { act, screen } from '@testing-library/react-native';
import { launchApp, navigateTo, pressControl } from '@tests/support/launchApp';

/** Launches the app with the lock on, and a user who cannot unlock it. Returns its services. */
export async function launchAppWithLock(delayLabel) {
  const { services } = await launchApp({ account: { hasWriting: true } });
  await navigateTo('Settings');
  await pressControl(/^App lock/, 'switch');
  await screen.findByRole('switch', { name: /^App lock/, checked: true });
  if (delayLabel) {
    await pressControl('Lock after, Immediately');
    await pressControl(delayLabel, 'radio');
    await screen.findByRole('button', { name: `Lock after, ${delayLabel}` });
  }
  await pressControl('Back');
  services.deviceLock.result = 'refused';
  return services;
}

export async function backgroundAndResumeApp(
  { lifecycle, clock, deviceLock },
  durationMs = 0,
  wallClockChangeMs = durationMs,
) {
  await act(async () => lifecycle.setState('background'));
  deviceLock.bootClockOffsetMs += durationMs;
  clock.offsetMs += wallClockChangeMs;
  await act(async () => lifecycle.setState('active'));
}

export function isAppLocked() {
  return screen.queryByRole('heading', { name: 'Midpath is locked' }) !== null;
}
