import { DAY_MS } from '@midpath/core';
import { act, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  buildAffirmationScheduleRow,
  buildAssortedReminderRows,
  buildReminderRow,
} from '@dev/reminders/sampleRows';
import {
  getCurrentRoute,
  killApp,
  launchApp,
  renderApp,
  restartApp,
} from '@tests/support/launchApp';
import { installNativeNotifications } from '@tests/support/nativeNotifications';
import { PhonePush } from '../push/PhonePush';

let system;

beforeEach(() => {
  system = installNativeNotifications();
});

async function launchWithRows(buildExtraRows) {
  const push = new PhonePush();
  const { services } = await launchApp({
    account: { buildExtraRows },
    configure(phone) {
      phone.clock.setNow('2026-03-04T12:00Z');
      Object.assign(phone, { push, notificationCenter: push });
    },
  });
  await waitFor(() => expect(system.maxPendingCount).toBeGreaterThan(0));
  return services;
}

function launchWithReminder(fields) {
  return launchWithRows((context) => [buildReminderRow(context, 'evening', fields)]);
}

it('hands the system a trigger for today’s diary reminder', async () => {
  await launchWithReminder();

  expect(system.pendingRequests.get('evening_2026-03-04').trigger).toMatchObject(
    Platform.select({
      ios: { type: 'calendar', year: 2026, month: 3, day: 4, hour: 20, minute: 0 },
      android: { type: 'date', channelId: 'reminders', timestamp: Date.parse('2026-03-04T20:00Z') },
    }),
  );
});

it('cancels a repeating diary trigger that is still pending', async () => {
  system.pendingRequests.set('evening', { identifier: 'evening', trigger: { type: 'daily' } });

  await launchWithReminder();

  expect(system.pendingRequests.has('evening')).toBe(false);
});

it('never has more than 64 pending, even while the schedule moves forward', async () => {
  const { clock, lifecycle } = await launchWithRows((context) => [
    ...buildAssortedReminderRows(context, 20),
    buildAffirmationScheduleRow(context),
  ]);

  clock.offsetMs += 2 * DAY_MS;
  await act(async () => lifecycle.setState('active'));

  await waitFor(() => expect([...system.pendingRequests.keys()].join()).not.toContain('03-05'));
  expect(system.maxPendingCount).toBe(64);
});

describe('a tap that starts the app', () => {
  async function startFromTap() {
    const services = await launchWithReminder({ type: 'meditation' });
    await killApp(services);
    system.tapNotification(system.pendingRequests.get('evening'));
    await renderApp(services);
    await waitFor(() => expect(getCurrentRoute().name).not.toMatch(/^(Home|Today)$/));
    return services;
  }

  it('opens the reminder’s screen', async () => {
    await startFromTap();

    expect(getCurrentRoute().name).toBe('Meditations');
  });

  it('is not repeated by the next launch', async () => {
    await restartApp(await startFromTap());

    expect(getCurrentRoute().name).toBe('Today');
  });
});
