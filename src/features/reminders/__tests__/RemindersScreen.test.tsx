import { MAX_REMINDER_COUNT } from '@midpath/core';
import { screen, waitFor } from '@testing-library/react-native';
import { buildAssortedReminderRows, buildReminderRow } from '@dev/reminders/sampleRows';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressControl,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

const EVENING_REMINDER = 'Diary card, 8:00 PM, Every day';

async function openReminders({ reminder, subscription, configure } = {}) {
  const buildExtraRows = (context) =>
    reminder ? [buildReminderRow(context, 'evening', reminder)] : [];
  const app = await launchApp({ account: { subscription, buildExtraRows }, configure });
  await navigateTo('Reminders');
  return app;
}

function waitForSchedule({ services }, expectedReminders) {
  return waitFor(() =>
    expect([...services.push.scheduledReminders.values()]).toMatchObject(expectedReminders),
  );
}

it('saves and schedules a new reminder', async () => {
  const app = await openReminders({ subscription: 'active' });

  await pressControl('Add reminder');
  await pressControl('Custom', 'radio');
  await pressControl('Time, 8:00 PM');
  await typeText('Time picker', '07:30');
  await typeText('Message', '  Water the plants ');
  await pressControl('Save reminder');

  expect(
    await screen.findByRole('switch', { name: 'Water the plants, 7:30 AM, Every day' }),
  ).toBeChecked();
  await waitForSchedule(app, [
    { content: { body: 'Water the plants' }, trigger: { type: 'daily', time: '07:30' } },
  ]);
});

it('asks for permission when the first reminder is saved', async () => {
  const app = await openReminders({ configure: ({ push }) => push.setPermission('undetermined') });

  await pressControl('Add reminder');
  await pressControl('Meditation', 'radio');
  await pressControl('Save reminder');

  await waitForSchedule(app, [{ content: { data: { type: 'meditation' } } }]);
});

it('replaces the daily trigger when a day is taken off', async () => {
  const app = await openReminders({ reminder: {} });

  await pressControl(`Edit ${EVENING_REMINDER}`);
  await pressControl('Sunday', 'checkbox');
  await pressControl('Save reminder');

  await waitForSchedule(
    app,
    [1, 2, 3, 4, 5, 6].map((weekday) => ({ trigger: { type: 'weekly', weekday } })),
  );
});

it('cancels a reminder that is switched off', async () => {
  const app = await openReminders({ reminder: {} });
  await waitForSchedule(app, [{ id: 'evening' }]);

  await pressControl(EVENING_REMINDER, 'switch');

  await waitForSchedule(app, []);
});

it('schedules a deleted reminder again after Undo', async () => {
  const app = await openReminders({ reminder: {} });
  await pressControl(`Edit ${EVENING_REMINDER}`);
  await pressControl('Delete reminder');
  await waitForSchedule(app, []);

  await pressControl('Undo');

  await waitForSchedule(app, [{ id: 'evening' }]);
});

it('asks for at least one day', async () => {
  await openReminders({ reminder: { days: [1] } });

  await pressControl('Edit Diary card, 8:00 PM, Mon');
  await pressControl('Monday', 'checkbox');
  await pressControl('Save reminder');

  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
});

it('states the limit for a message that is too long', async () => {
  await openReminders();

  await pressControl('Add reminder');
  await typeText('Message', 'a'.repeat(201));
  await pressControl('Save reminder');

  expect(await screen.findByText('That’s 201 characters. The most is 200.')).toBeOnTheScreen();
});

it('asks before it discards a typed message', async () => {
  await openReminders();

  await pressControl('Add reminder');
  await typeText('Message', 'Stretch');
  await pressControl('Close');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it.each([
  ['Custom', 'customReminders'],
  ['Affirmation', 'affirmationReminders'],
])('leads a free user from the %s type to the paywall', async (label, feature) => {
  await openReminders();

  await pressControl('Add reminder');
  await pressControl(`${label}, needs a subscription`, 'radio');

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature } });
});

it('lets an expired subscriber edit an existing custom reminder', async () => {
  const app = await openReminders({ subscription: 'expired', reminder: { type: 'custom' } });

  await pressControl('Edit Custom, 8:00 PM, Every day');
  await typeText('Message', 'Stretch');
  await pressControl('Save reminder');

  await waitForServerRows(app, 'reminders', [{ type: 'custom', message: 'Stretch' }]);
});

it('states the limit instead of offering another reminder', async () => {
  await launchApp({
    account: {
      buildExtraRows: (context) => buildAssortedReminderRows(context, MAX_REMINDER_COUNT),
    },
  });

  await navigateTo('Reminders');

  expect(await screen.findByText(/^You have 40 reminders/)).toBeOnTheScreen();
  expect(screen.queryByText('Add reminder')).toBeNull();
});
