import { HOUR_MS, MINUTE_MS } from '@midpath/core';
import { act, screen } from '@testing-library/react-native';
import { navigateTo, pressControl, restartApp } from '@tests/support/launchApp';
import { createDeferred } from '@tests/support/waitUntil';
import { backgroundAndResumeApp, launchAppWithLock, isAppLocked } from './lockActions';

describe('a delay of 5 minutes', () => {
  it('leaves the app unlocked after 4 minutes', async () => {
    await backgroundAndResumeApp(await launchAppWithLock('5 minutes'), 4 * MINUTE_MS);

    expect(isAppLocked()).toBe(false);
  });

  it.each([
    ['5 minutes', 5 * MINUTE_MS, 5 * MINUTE_MS],
    ['an hour, with the clock set back by 59 minutes', HOUR_MS, MINUTE_MS],
  ])('locks the app after %s', async (_description, durationMs, wallClockChangeMs) => {
    await backgroundAndResumeApp(
      await launchAppWithLock('5 minutes'),
      durationMs,
      wallClockChangeMs,
    );

    expect(isAppLocked()).toBe(true);
  });

  it('is not shortened by setting the clock', async () => {
    await backgroundAndResumeApp(await launchAppWithLock('5 minutes'), MINUTE_MS, -HOUR_MS);

    expect(isAppLocked()).toBe(false);
  });

  it('does not apply to a restart', async () => {
    await restartApp(await launchAppWithLock('5 minutes'));

    expect(isAppLocked()).toBe(true);
  });

  it('cannot be chosen by someone who fails the check', async () => {
    await launchAppWithLock();
    await navigateTo('Settings');
    await pressControl('Lock after, Immediately');

    await pressControl('5 minutes', 'radio');

    expect(screen.getByRole('radio', { name: 'Immediately' })).toBeChecked();
  });
});

describe('the app’s own permission prompt', () => {
  async function openPermissionPrompt() {
    const services = await launchAppWithLock();
    const answer = createDeferred();
    services.push.requestPermission = jest.fn(() => answer.promise);
    await navigateTo('ReminderEditor');
    await pressControl('Meditation', 'radio');
    await pressControl(/^Save/);
    expect(services.push.requestPermission).toHaveBeenCalled();
    return { services, answer };
  }

  it('does not lock the app', async () => {
    const { services } = await openPermissionPrompt();

    await backgroundAndResumeApp(services, 10_000);

    expect(isAppLocked()).toBe(false);
  });

  it('locks the app if it stays open for two minutes', async () => {
    const { services } = await openPermissionPrompt();

    await backgroundAndResumeApp(services, 2 * MINUTE_MS);

    expect(isAppLocked()).toBe(true);
  });

  it('does not exempt leaving the app from the inactive state, as on iOS', async () => {
    const { services } = await openPermissionPrompt();
    await act(async () => services.lifecycle.setState('inactive'));

    await backgroundAndResumeApp(services);

    expect(isAppLocked()).toBe(true);
  });

  it('does not exempt leaving the app after it is answered', async () => {
    const { services, answer } = await openPermissionPrompt();
    await act(async () => answer.resolve(true));

    await backgroundAndResumeApp(services);

    expect(isAppLocked()).toBe(true);
  });
});
