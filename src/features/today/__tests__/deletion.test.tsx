import { screen } from '@testing-library/react-native';
import { launchApp, navigateTo, pressControl, waitForServerRows } from '@tests/support/launchApp';

async function fillInAndDeleteCard() {
  const app = await launchApp();
  await pressControl('Mood 2, A bit low', 'radio');
  await pressControl('Shame, 3 of 5', 'radio');
  await pressControl('Delete this card');
  await screen.findByText('This card was deleted');
  return app;
}

it('soft-deletes the card with its rows', async () => {
  const app = await fillInAndDeleteCard();

  await waitForServerRows(app, 'diaryEntries', [{ mood: 2, deletedAt: expect.any(Number) }]);
  await waitForServerRows(app, 'entryTargets', [{ rating: 3, deletedAt: expect.any(Number) }]);
});

it.each(['Undo', 'Restore'])('brings the answers back with %s', async (action) => {
  await fillInAndDeleteCard();

  await pressControl(action);

  expect(await screen.findByRole('radio', { name: 'Shame, 3 of 5' })).toBeChecked();
});

it('restores a card from Recently deleted', async () => {
  const app = await fillInAndDeleteCard();
  await waitForServerRows(app, 'entryTargets', [{ deletedAt: expect.any(Number) }]);
  await navigateTo('RecentlyDeleted');
  await screen.findByText('30 days left');

  await pressControl(/^Restore /);

  await waitForServerRows(app, 'entryTargets', [{ rating: 3, deletedAt: null }]);
});

it('starts an empty card once the user confirms', async () => {
  await fillInAndDeleteCard();

  await pressControl('Start a new card');
  await pressControl('Discard it and start again');

  await screen.findByRole('heading', { name: 'Mood' });
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
});

it('replaces the deletion’s toast after Restore', async () => {
  await fillInAndDeleteCard();

  await pressControl('Restore');

  await screen.findByText('Card restored');
  expect(screen.queryByText('Card deleted')).toBeNull();
});
