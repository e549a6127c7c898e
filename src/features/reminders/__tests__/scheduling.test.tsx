import { DAY_MS, getLocalTime } from '@midpath/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/RootNavigator';
import { createEmulatorToken } from '@dev/backend/createEmulatorToken';
import { FakeServer } from '@dev/fakes/FakeServer';
import { buildReminderRow } from '@dev/reminders/sampleRows';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressControl,
  restartApp,
} from '@tests/support/launchApp';
import { seedAccount } from '@tests/support/seedAccount';
import { cancelAllReminders } from '..';

/** Launches with a 20:00 affirmation reminder, which has a horizon, and waits for the registration. */
async function launchRegisteredApp() {
  const server = new FakeServer();
  const registrations = new Map();
  server.callables.registerPushDevice = async (request) =>
    void registrations.set(request.token, request);
  server.callables.unregisterPushDevice = async ({ token }) => void registrations.delete(token);
  const buildExtraRows = (context) => [
    buildReminderRow(context, 'evening', { type: 'affirmation' }),
  ];
  const { services } = await launchApp({ server, account: { buildExtraRows } });
  const { push } = services;
  await waitFor(() => expect(registrations.size).toBe(1));
  await waitFor(() => expect(push.scheduledReminders.size).toBeGreaterThanOrEqual(28));
  return { server, services, push, registrations };
}

function resumeApp({ lifecycle }) {
  return act(async () => lifecycle.setState('active'));
}

function listDueTimes(push) {
  return [...push.scheduledReminders.values()].map(({ trigger }) => trigger.dueAt);
}

async function finishOnboarding(promptAnswer) {
  const { services } = await launchApp({
    account: { isOnboarded: false },
    configure: ({ push }) => Object.assign(push, { permission: 'undetermined', promptAnswer }),
  });
  for (const step of [1, 2, 3]) {
    await screen.findByText(`Step ${step} of 4`);
    await pressControl('Skip');
  }
  await pressControl('Open my card');
  return services;
}

describe('scheduling', () => {
  it('schedules the reminder chosen in onboarding', async () => {
    const services = await finishOnboarding('granted');

    await waitFor(() =>
      expect([...services.push.scheduledReminders.values()][0]).toMatchObject({
        content: { data: { type: 'diary' } },
        trigger: { time: '20:00' },
      }),
    );
  });

  it('explains a permission that is refused in onboarding', async () => {
    await finishOnboarding('denied');

    expect(await screen.findByText(/^Notifications are off, so reminders/)).toBeOnTheScreen();
  });

  it('registers the last scheduled instant as the horizon', async () => {
    const { push, registrations } = await launchRegisteredApp();

    expect(registrations.get(push.token.token).horizonAt).toBe(Math.max(...listDueTimes(push)));
  });

  it('extends the horizon on return to the foreground', async () => {
    const { services, push, registrations } = await launchRegisteredApp();
    const { horizonAt } = registrations.get(push.token.token);

    services.clock.offsetMs += 3 * DAY_MS;
    await resumeApp(services);

    await waitFor(() =>
      expect(registrations.get(push.token.token).horizonAt).toBeGreaterThan(horizonAt),
    );
  });

  it('keeps a 20:00 reminder at local 20:00 after travel', async () => {
    const { services, push } = await launchRegisteredApp();

    services.clock.timeZone = 'Asia/Tokyo';
    await resumeApp(services);

    await waitFor(() => {
      const times = listDueTimes(push).map((dueAt) => getLocalTime(new Date(dueAt), 'Asia/Tokyo'));
      expect(new Set(times)).toEqual(new Set(['20:00']));
    });
  });

  it('replaces the registration when the platform changes the token', async () => {
    const { services, push, registrations } = await launchRegisteredApp();

    push.token = { service: 'fcm', token: 'replacement-token' };
    await resumeApp(services);

    await waitFor(() => expect([...registrations.keys()]).toEqual(['replacement-token']));
  });
});

describe('ending a session', () => {
  it('cancels everything and removes the token', async () => {
    const { services, push, registrations } = await launchRegisteredApp();

    await cancelAllReminders(services);

    expect(push.scheduledReminders.size).toBe(0);
    await waitFor(() => expect(registrations.size).toBe(0));
    expect(push.isTokenRevoked).toBe(true);
  });

  it('cancels locally and resolves when the server never responds', async () => {
    const { services, push } = await launchRegisteredApp();
    services.requests.intercept = () => new Promise(() => undefined);

    await cancelAllReminders(services);

    expect(push.scheduledReminders.size).toBe(0);
    expect(services.crashReporter.errors).toEqual([]);
  });

  it('cancels everything after a lost sign-in', async () => {
    const { services, push, registrations } = await launchRegisteredApp();

    await act(() => services.backend.auth.signOut());

    await waitFor(() => expect([push.scheduledReminders.size, registrations.size]).toEqual([0, 0]));
  });

  it('removes the token of an offline sign-out when a later launch reconnects', async () => {
    const { services, registrations } = await launchRegisteredApp();
    act(() => services.network.setOnline(false));
    await cancelAllReminders(services);
    await act(() => services.backend.auth.signOut());
    await restartApp(services);
    expect(registrations.size).toBe(1);

    act(() => services.network.setOnline(true));

    await waitFor(() => expect(registrations.size).toBe(0));
  });

  it('keeps only the new account’s reminders after a change of account', async () => {
    const { server, services, push, registrations } = await launchRegisteredApp();
    const { uid } = await seedAccount(server, {
      buildExtraRows: (context) => [buildReminderRow(context, 'other', { type: 'meditation' })],
    });

    await act(() => services.backend.auth.signInWithToken(createEmulatorToken(uid)));

    await waitFor(() => expect([...push.scheduledReminders.keys()]).toEqual(['other']));
    await waitFor(() => expect(registrations.size).toBe(0));
  });
});

describe('tapping a notification', () => {
  it.each([
    ['diary', 'Today'],
    ['meditation', 'Meditations'],
    ['affirmation', 'Affirmations'],
    ['custom', 'Reminders'],
    ['homework', 'Practice'],
    ['agenda', 'WeekGrid'],
  ])('opens a %s reminder on %s', async (type, routeName) => {
    const { services } = await launchApp();
    await navigateTo('RecentlyDeleted');

    await act(async () => services.push.tapNotification({ type }));

    expect(getCurrentRoute().name).toBe(routeName);
  });

  it('tells Today when a diary reminder was tapped', async () => {
    const { services } = await launchApp();

    await act(async () => services.push.tapNotification({ type: 'diary' }));

    expect(getCurrentRoute().params).toEqual({ reminderTappedAt: expect.any(Number) });
  });

  it('opens the screen once from a cold start', async () => {
    await launchApp({ configure: ({ push }) => push.tapNotification({ type: 'affirmation' }) });

    await screen.findByRole('heading', { name: 'Your affirmations' });

    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
      'Home',
      'Affirmations',
    ]);
  });
});
