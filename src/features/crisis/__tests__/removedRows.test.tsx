import { DAY_MS } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { launchApp, pressControl, waitForServerRows } from '@tests/support/launchApp';

async function openCrisisWithRemovedLine(elapsedDayCount) {
  const buildExtraRows = (context) => [
    buildSeedRow(context, 'safetyPlanItems', 'line', {
      step: 'warningSigns',
      text: 'Skipping meals',
      contact: null,
      order: 0,
      deletedAt: context.now - elapsedDayCount * DAY_MS,
    }),
  ];
  const app = await launchApp({ account: { buildExtraRows } });
  await pressControl('Crisis');
  return app;
}

it('restores a plan line that was removed 29 days ago', async () => {
  const app = await openCrisisWithRemovedLine(29);
  await pressControl('Recently removed');

  await pressControl('Restore Skipping meals');

  await waitForServerRows(app, 'safetyPlanItems', [{ text: 'Skipping meals', deletedAt: null }]);
});

it('does not offer a line that was removed 31 days ago', async () => {
  await openCrisisWithRemovedLine(31);

  expect(screen.queryByRole('button', { name: 'Recently removed' })).toBeNull();
});
