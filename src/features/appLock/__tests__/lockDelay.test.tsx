import { HOUR_MS, MINUTE_MS } from '@midpath/core';
import { act, screen } from '@testing-library/react-native';
import { navigateTo, pressControl, restartApp } from '@tests/support/launchApp';
import { createDeferred } from '@tests/support/waitUntil';
import { backgroundAndResumeApp, enableAppLock, isAppLocked } from './lockActions';

describe('a delay of 5 minutes', () => {
  it('leaves the app unlocked after 4 minutes', async () => {
    await backgroundAndResumeApp(await enableAppLock('5 minutes'), 4 * MINUTE_MS);

    expect(isAppLocked()).toBe(false);
  });

  it.each([
    ['5 minutes of sleep, which stops the monotonic clock', 5 * MINUTE_MS, 0],
    ['an hour, with the clock set back by 59 minutes', MINUTE_MS, HOUR_MS],
    ['sleep, with the clock set to an earlier time', -HOUR_MS, 0],
  ])('locks the app after %s', async (_description, wallMs, monotonicMs) => {
    await backgroundAndResumeApp(await enableAppLock('5 minutes'), wallMs, monotonicMs);

    expect(isAppLocked()).toBe(true);
  });

  it('does not apply to a restart', async () => {
    await restartApp(await enableAppLock('5 minutes'));

    expect(isAppLocked()).toBe(true);
  });

  it('cannot be chosen by someone who fails the check', async () => {
    await enableAppLock();
    await navigateTo('Settings');
    await pressControl('Lock after, Immediately');

    await pressControl('5 minutes', 'radio');

    expect(screen.getByRole('radio', { name: 'Immediately' })).toBeChecked();
  });
});

describe('the app’s own permission prompt', () => {
  async function openPermissionPrompt() {
    const services = await enableAppLock();
    const answer = createDeferred();
    services.push.requestPermission = jest.fn(() => answer.promise);
    await navigateTo('ReminderEditor');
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
