import { selectAffirmation } from '@midpath/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AFFIRMATIONS } from '@content/affirmations';
import { buildAffirmationScheduleRow } from '@dev/reminders/sampleRows';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressControl,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

async function openSchedule(account) {
  const app = await launchApp({ account });
  await navigateTo('Affirmations');
  await pressControl(/^Schedule,/);
  return app;
}

async function pickTime(rowName, time) {
  await pressControl(rowName);
  await typeText('Time picker', time);
}

it('shows the same affirmation all day', async () => {
  const { services, uid } = await launchApp({
    configure: ({ clock }) => clock.setNow('2026-03-04T00:05Z'),
  });
  const { text } = selectAffirmation(AFFIRMATIONS, { uid, date: '2026-03-04' });
  await navigateTo('Affirmations');
  await screen.findByText(text);

  services.clock.setNow('2026-03-04T23:30Z');
  await act(async () => services.lifecycle.setState('active'));

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('shows the affirmation of a tapped notification', async () => {
  const { services } = await launchApp();

  await act(async () =>
    services.push.tapNotification({ type: 'affirmation', affirmationId: 'kindness-2' }),
  );

  expect(await screen.findByText('I don’t have to earn my rest.')).toBeOnTheScreen();
});

it('leads a free user from the schedule to the paywall', async () => {
  await openSchedule({});

  expect(getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: { feature: 'affirmationReminders' },
  });
});

it('saves and schedules a window that crosses midnight', async () => {
  const app = await openSchedule({ subscription: 'active' });

  await pressControl('3 a day', 'radio');
  await pickTime(/^From,/, '22:00');
  await pickTime(/^Until, the next day/, '02:00');
  await pressControl('Sunday', 'checkbox');
  await pressControl('Save schedule');

  await waitForServerRows(app, 'affirmationSchedules', [
    { perDay: 3, windowStart: '22:00', windowEnd: '02:00', quietDays: [0] },
  ]);
  await waitFor(() => expect(app.services.push.scheduledReminders.size).toBe(64));
});

it('refuses a window that is too short', async () => {
  await openSchedule({ subscription: 'active' });

  await pickTime(/^Until,/, '09:00');
  await pressControl('Save schedule');

  expect(
    await screen.findByText('Leave at least 15 minutes between the two times.'),
  ).toBeOnTheScreen();
});

it('refuses a week of quiet days', async () => {
  const buildExtraRows = (context) => [
    buildAffirmationScheduleRow(context, { quietDays: [1, 2, 3, 4, 5, 6] }),
  ];
  await openSchedule({ subscription: 'active', buildExtraRows });

  await pressControl('Sunday', 'checkbox');
  await pressControl('Save schedule');

  expect(await screen.findByText(/^Leave at least one day free/)).toBeOnTheScreen();
});

it('offers an expired subscriber no more than the saved daily count', async () => {
  const buildExtraRows = (context) => [buildAffirmationScheduleRow(context, { perDay: 2 })];
  await openSchedule({ subscription: 'expired', buildExtraRows });

  expect(await screen.findByRole('radio', { name: '2 a day' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: '3 a day' })).toBeNull();
});
