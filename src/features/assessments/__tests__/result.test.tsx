import { screen } from '@testing-library/react-native';
import { launchApp, navigateTo, pressControl } from '@tests/support/launchApp';

/** The sample PHQ-9 totals are 17, 14 and 10, oldest first. Only 17 has item 9 above 0. */
async function openResult(total) {
  await launchApp({ account: { hasWriting: true } });
  await navigateTo('Assessments');
  await pressControl(new RegExp(`${total} of 27$`));
}

it('charts the earlier scores and describes the change', async () => {
  await openResult(10);

  expect(await screen.findByLabelText('PHQ-9 scores over time')).toBeOnTheScreen();
  expect(screen.getByText(/^Down 4 from 14/)).toBeOnTheScreen();
});

it('does not compare a result with later ones', async () => {
  await openResult(17);

  expect(await screen.findByText(/^This is your first PHQ-9 score/)).toBeOnTheScreen();
});

it('offers crisis help on a result with item 9 above 0', async () => {
  await openResult(17);

  expect(screen.getByRole('button', { name: /^Help is here right now/ })).toBeOnTheScreen();
});

it('removes a deleted result from the list', async () => {
  await openResult(10);

  await pressControl('Delete this result');

  expect(screen.getByText('14 of 27')).toBeOnTheScreen();
  expect(screen.queryByText('10 of 27')).toBeNull();
});

it('restores a deleted result on Undo', async () => {
  await openResult(10);
  await pressControl('Delete this result');

  await pressControl('Undo');

  expect(await screen.findByText('10 of 27')).toBeOnTheScreen();
});
