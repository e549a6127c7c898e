import { act, screen, waitFor } from '@testing-library/react-native';
import { collection, getDocs, query, where } from 'firebase/firestore/lite';
import { buildAffirmationScheduleRow, buildReminderRow } from '@dev/reminders/sampleRows';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import { launchApp, navigateTo, pressControl, waitForServerRows } from '@tests/support/launchApp';

const server = new EmulatorServer();

async function openReminders(options) {
  const app = await launchApp({ server, ...options });
  await screen.findByRole('heading', { name: /day’s card$/ });
  await navigateTo('Reminders');
  return app;
}

function openRemindersWithoutPermission() {
  return openReminders({
    account: { buildExtraRows: (context) => [buildReminderRow(context, 'evening')] },
    configure: ({ push }) => push.setPermission('denied'),
  });
}

function waitForDeviceCount(uid, expectedCount) {
  const devices = query(collection(server.adminFirestore, 'pushDevices'), where('uid', '==', uid));
  return waitFor(async () => expect((await getDocs(devices)).size).toBe(expectedCount));
}

it('check 11: Reminders shows the settings banner when permission is denied', async () => {
  const { services } = await openRemindersWithoutPermission();

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  await pressControl('Open settings');
  expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('clears the banner and schedules on return from the system settings', async () => {
  const { services } = await openRemindersWithoutPermission();
  await screen.findByText('Notifications are off');

  services.push.permission = 'granted';
  await act(async () => services.lifecycle.setState('active'));

  await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
  await waitFor(() => expect(services.push.scheduledReminders.size).toBeGreaterThanOrEqual(28));
});

it('registers the phone with the server when a subscriber schedules affirmations', async () => {
  const app = await openReminders({ account: { subscription: 'active' } });

  await pressControl(/^Affirmations,/);
  await pressControl(/^Schedule,/);
  await pressControl('Save schedule');

  await waitForServerRows(app, 'affirmationSchedules', [{ perDay: 1 }]);
  await waitForDeviceCount(app.uid, 1);
});

it('cancels everything and removes the push token when the session ends', async () => {
  const { services, uid } = await openReminders({
    account: { buildExtraRows: (context) => [buildAffirmationScheduleRow(context)] },
  });
  await waitForDeviceCount(uid, 1);

  await act(() => services.backend.auth.signOut());

  await waitForDeviceCount(uid, 0);
  expect(services.push.scheduledReminders.size).toBe(0);
});
