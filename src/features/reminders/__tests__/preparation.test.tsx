import { addDays } from '@midpath/core';
import { screen, waitFor } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { launchApp, navigateTo, pressControl } from '@tests/support/launchApp';

const WEDNESDAY = '2026-03-04';

async function openReminders(buildExtraRows) {
  const { services } = await launchApp({
    account: { buildExtraRows },
    configure: ({ clock }) => clock.setNow(`${WEDNESDAY}T12:00Z`),
  });
  await navigateTo('Reminders');
  return services;
}

function waitForFirstTrigger({ push }, expectedTrigger) {
  return waitFor(() =>
    expect([...push.scheduledReminders.values()][0]?.trigger).toMatchObject(expectedTrigger),
  );
}

it('schedules the evening before homework that was set in an earlier month', async () => {
  const services = await openReminders((context) => [
    buildSeedRow(context, 'homeworkItems', 'homework', {
      date: addDays(WEDNESDAY, -50),
      kind: 'custom',
      contentId: null,
      title: 'Ask for a day off',
      dueDate: '2026-03-10',
      completedDate: null,
      journalEntryId: null,
    }),
  ]);

  await pressControl(/^Homework/, 'switch');

  await waitForFirstTrigger(services, { date: '2026-03-09', time: '18:00' });
});

it('schedules the evening before the chosen therapy day', async () => {
  const services = await openReminders();

  await pressControl(/^Therapy/, 'switch');
  await pressControl('Monday', 'radio');

  await waitForFirstTrigger(services, { date: '2026-03-08', time: '18:00' });
});

it('starts with both reminders off', async () => {
  await openReminders();

  expect(
    screen.getAllByRole('switch', { name: /^(Homework|Therapy)/, checked: false }),
  ).toHaveLength(2);
});
