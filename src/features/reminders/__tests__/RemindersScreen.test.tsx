import { DAY_MS, MAX_REMINDER_COUNT, NO_ENTITLEMENT, SINGLETON_ROW_ID } from '@midpath/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAssortedReminderRows, buildReminderRow } from '@dev/reminders/sampleRows';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressControl,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

const EVENING_REMINDER = 'Meditation, 8:00 PM, Every day';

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

async function subscribeOnPaywall(app) {
  const entitlement = { plan: 'month', active: true, expiresAt: app.now + DAY_MS, willRenew: true };
  app.server.callables.getEntitlement = async () => NO_ENTITLEMENT;
  app.server.callables.verifyPurchase = async () => {
    await app.server.seedRows([buildSeedRow(app, 'entitlements', SINGLETON_ROW_ID, entitlement)]);
    return entitlement;
  };
  await pressControl(/^Subscribe for/);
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
  const app = await openReminders({ reminder: { type: 'meditation' } });

  await pressControl(`Edit ${EVENING_REMINDER}`);
  await pressControl('Sunday', 'checkbox');
  await pressControl('Save reminder');

  await waitForSchedule(
    app,
    [1, 2, 3, 4, 5, 6].map((weekday) => ({ trigger: { type: 'weekly', weekday } })),
  );
});

it('cancels a reminder that is switched off', async () => {
  const app = await openReminders({ reminder: { type: 'meditation' } });
  await waitForSchedule(app, [{ id: 'evening' }]);

  await pressControl(EVENING_REMINDER, 'switch');

  await waitForSchedule(app, []);
});

it('schedules a deleted reminder again after Undo', async () => {
  const app = await openReminders({ reminder: { type: 'meditation' } });
  await pressControl(`Edit ${EVENING_REMINDER}`);
  await pressControl('Delete reminder');
  await waitForSchedule(app, []);

  await pressControl('Undo');

  await waitForSchedule(app, [{ id: 'evening' }]);
});

it.each([
  [true, /^You already have this reminder. Choose another time/],
  [false, /^You already have this reminder. You can switch it back on/],
])('refuses a copy of a reminder with enabled=%s', async (enabled, expectedMessage) => {
  await openReminders({ reminder: { enabled } });

  await pressControl('Add reminder');
  await pressControl('Save reminder');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('ReminderEditor');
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

it('selects the Custom type after subscribing from its locked chip', async () => {
  const app = await openReminders();
  await pressControl('Add reminder');
  await pressControl('Custom, needs a subscription', 'radio');

  await subscribeOnPaywall(app);

  expect(await screen.findByRole('radio', { name: 'Custom', checked: true })).toBeOnTheScreen();
});

it('shows in the editor that a reminder is off', async () => {
  await openReminders({ reminder: { type: 'meditation', enabled: false } });

  await pressControl(`Edit ${EVENING_REMINDER}`);

  expect(screen.getByRole('switch', { name: 'This reminder is off' })).not.toBeChecked();
});

it('switches a reminder on from the editor', async () => {
  const app = await openReminders({ reminder: { type: 'meditation', enabled: false } });
  await pressControl(`Edit ${EVENING_REMINDER}`);

  await pressControl('This reminder is off', 'switch');
  await pressControl('Save reminder');

  await waitForSchedule(app, [{ id: 'evening' }]);
});

describe('a reminder whose type is from a later release', () => {
  it('says that it needs an update', async () => {
    await openReminders({ reminder: { type: 'medication' } });

    expect(await screen.findByText('This needs an update')).toBeOnTheScreen();
  });

  it('is kept, and not scheduled, when another reminder is saved', async () => {
    const app = await openReminders({ reminder: { type: 'medication' } });

    await pressControl('Add reminder');
    await pressControl('Meditation', 'radio');
    await pressControl('Save reminder');

    await waitForSchedule(app, [{ content: { data: { type: 'meditation' } } }]);
    expect(await app.server.listRows(app.uid, 'reminders')).toContainEqual(
      expect.objectContaining({ id: 'evening', type: 'medication', deletedAt: null }),
    );
  });
});

describe('on a phone with an exact alarm setting', () => {
  const options = {
    reminder: { type: 'meditation' },
    configure: ({ push }) => void (push.hasExactAlarmSetting = true),
  };

  it('says that reminders can be late without it', async () => {
    await openReminders(options);

    expect(screen.getByText(/up to an hour late/)).toBeOnTheScreen();
  });

  it('sets each alarm again on return from the setting', async () => {
    const { services } = await openReminders(options);
    const schedule = jest.spyOn(services.push, 'schedule');

    await pressControl('Open Alarms & reminders');
    await act(async () => services.lifecycle.setState('active'));

    await waitFor(() => expect(schedule).toHaveBeenCalledTimes(1));
  });
});
