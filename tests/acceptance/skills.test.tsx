import { addDays } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { buildCustomSkillRows } from '@tests/support/customSkillRows';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import {
  launchApp,
  navigateTo,
  openTab,
  pressControl,
  waitForServerRows,
} from '@tests/support/launchApp';

it('check 4: a deleted custom skill leaves the library, and past cards show it as archived', async () => {
  const app = await launchApp({
    server: new EmulatorServer(),
    account: {
      subscription: 'active',
      buildExtraRows: (context) => buildCustomSkillRows(context, [5, 5, 5]),
    },
  });
  await openTab('Practice');
  await pressControl(/^Mindfulness/);

  await pressControl('Walk break, Your own skill');
  await pressControl('Delete this skill');
  await pressControl('Delete');

  await screen.findByRole('searchbox');
  expect(screen.queryByText(/Walk break/)).toBeNull();
  for (const daysAgo of [1, 2, 3]) {
    await navigateTo('Card', { date: addDays(app.today, -daysAgo) });
    expect(await screen.findByText('Walk break (archived)')).toBeOnTheScreen();
    await pressControl('Back');
  }
  await waitForServerRows(app, 'skills', [{ name: 'Walk break', archived: true }]);
});
