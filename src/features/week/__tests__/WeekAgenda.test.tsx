import { screen } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { getCurrentRoute, navigateTo, pressControl } from '@tests/support/launchApp';
import { launchOnSaturday, SATURDAY } from '@tests/support/launchOnSaturday';
import { HARD_DAYS } from '@tests/support/therapyWeek';

async function openAgenda(buildOtherRows) {
  await launchOnSaturday({ days: HARD_DAYS, buildOtherRows });
  await navigateTo('WeekGrid');
}

it('opens the day of a line’s highest rating', async () => {
  await openAgenda();

  await pressControl(/^Suicide urge reached 5/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Card', params: { date: '2020-03-13' } });
});

it('starts a chain analysis for the target and day acted on', async () => {
  await openAgenda();

  await pressControl(/^Alcohol or drugs, Acted on Wednesday.*Start chain$/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'ChainAnalysis',
    params: { date: '2020-03-11', target: { id: 'alcohol-or-drugs' } },
  });
});

it('opens the chain analysis that exists', async () => {
  const entry = {
    date: '2020-03-12',
    kind: 'chainAnalysis',
    targetId: 'self-harm',
    title: 'Thursday',
    body: '',
    mood: null,
  };
  await openAgenda((context) => [buildSeedRow(context, 'journalEntries', 'chain', entry)]);

  await pressControl(/^Self-harm, Acted on Thursday.*Chain ready$/);

  expect(getCurrentRoute()).toMatchObject({ params: { entryId: 'chain' } });
});

it('lists homework that was set in an earlier month', async () => {
  const item = {
    date: '2020-02-20',
    kind: 'custom',
    contentId: null,
    title: 'Call my sister',
    dueDate: '2020-03-12',
    completedDate: null,
    journalEntryId: null,
  };

  await openAgenda((context) => [buildSeedRow(context, 'homeworkItems', 'homework', item)]);

  expect(
    await screen.findByLabelText('Call my sister, Homework due Thursday · still open'),
  ).toBeOnTheScreen();
});

it('opens a day that is still blank', async () => {
  await openAgenda();

  await pressControl('Fill in Monday');

  expect(getCurrentRoute()).toMatchObject({ name: 'Card', params: { date: '2020-03-09' } });
});

it('opens from Today on the evening before the therapy day', async () => {
  await launchOnSaturday({ days: HARD_DAYS, userFields: { therapyDay: 0 } });

  await pressControl('For tomorrow’s session, See your agenda · 2 days are still blank');

  expect(await screen.findByRole('heading', { name: 'Sunday’s session' })).toBeOnTheScreen();
});

it('counts no blank day on Today for a user who has just signed up', async () => {
  await launchOnSaturday({ userFields: { therapyDay: 6, createdAt: Date.parse(SATURDAY) } });

  expect(await screen.findByLabelText('For today’s session, See your agenda')).toBeOnTheScreen();
});
