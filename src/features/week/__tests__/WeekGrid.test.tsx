import { screen } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { getCurrentRoute, navigateTo, pressControl } from '@tests/support/launchApp';
import { launchOnSaturday } from '@tests/support/launchOnSaturday';

async function openGrid(days, options) {
  await launchOnSaturday({ days, ...options });
  await navigateTo('WeekGrid');
  await pressControl('Grid', 'radio');
}

it('opens a cell’s day', async () => {
  await openGrid([{ mood: 4 }, null]);

  await pressControl('Mood, Friday, 4, Good');

  expect(getCurrentRoute()).toMatchObject({ name: 'Card', params: { date: '2020-03-13' } });
});

it('has no cell for a future day', async () => {
  await openGrid([{ mood: 3 }], { userFields: { therapyDay: 2 } });

  expect(await screen.findAllByLabelText(/^Mood, \w+day/)).toHaveLength(4);
});

it('has a row for each of the ten active items left blank all week', async () => {
  await openGrid([{ mood: 3 }]);

  expect(await screen.findAllByText('Not answered this week')).toHaveLength(10);
});

it('lists a rated skill before the unrated ones', async () => {
  await openGrid([{ skills: { stop: { rating: 5 } } }]);

  const [firstSkill] = await screen.findAllByText(/^(Wise Mind|STOP)$/);

  expect(firstSkill).toHaveTextContent('STOP');
});

it('labels an archived custom skill', async () => {
  const skill = {
    module: 'mindfulness',
    name: 'Walk break',
    explanation: '',
    practiceIdeas: [],
    isCustom: true,
    archived: true,
  };
  await openGrid([{ skills: { custom: { label: 'Walk break', rating: 5 } } }], {
    buildOtherRows: (context) => [
      buildSeedRow(context, 'skills', 'custom', { ...skill, ownerId: context.uid }),
    ],
  });

  expect(await screen.findByText('Walk break (archived)')).toBeOnTheScreen();
});

it('shows the week’s notes', async () => {
  await openGrid([{ note: 'Called my sister' }, null]);

  expect(await screen.findByText('Called my sister')).toBeOnTheScreen();
});
