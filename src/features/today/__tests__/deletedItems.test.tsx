import { screen } from '@testing-library/react-native';
import { SAMPLE_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { launchApp, navigateTo, pressControl, waitForServerRows } from '@tests/support/launchApp';

const { id: targetId, ...targetDetails } = SAMPLE_CARD_ITEMS.targets[1];

let app;

/** Undoing an import deletes the items that it added, and leaves them `active`. */
function buildDeletedRows(context) {
  const fields = { active: true, order: 0, deletedAt: context.now - 1000 };
  return [
    buildSeedRow(context, 'targets', targetId, { ...targetDetails, ...fields }),
    buildSeedRow(context, 'cardSkills', 'stop', { skillId: 'stop', ...fields }),
  ];
}

beforeEach(async () => {
  app = await launchApp({ account: { buildExtraRows: buildDeletedRows } });
});

it.each(['Shame, 3 of 5', 'STOP, not rated'])(
  'omits the control "%s" of a deleted item',
  (label) => {
    expect(screen.queryByLabelText(label)).toBeNull();
  },
);

it('restores a deleted target with the standard card', async () => {
  await navigateTo('CustomizeCard');

  await pressControl(/^Add the standard card/);
  await pressControl('Add to my card');

  await waitForServerRows(app, 'targets', Array(10).fill({ deletedAt: null }));
});

it('offers to add a deleted skill from its lesson', async () => {
  await navigateTo('SkillDetail', { skillId: 'stop' });

  expect(screen.getByRole('button', { name: 'Add to my card' })).toBeOnTheScreen();
});
