import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import {
  getCurrentRoute,
  launchApp,
  pressControl,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

async function openCrisis(account) {
  const app = await launchApp({ account: { subscription: 'active', ...account } });
  await pressControl('Crisis');
  return app;
}

async function addItem(title, contact = '') {
  await pressControl('Add item');
  await typeText('Title', title);
  await typeText('Phone number (optional)', contact);
  await pressControl('Save');
}

async function editSampleItem() {
  await pressControl(/^Talk to my sister/);
  await pressControl('Edit item');
}

it.each([
  ['Call Night line', 'tel:+12025550199'],
  ['Text Night line', 'sms:+12025550199'],
])('"%s" opens %s for a number typed with separators', async (label, expectedUrl) => {
  const { services } = await openCrisis();
  await addItem('Night line', ' +1 (202) 555-0199');

  await pressControl(label);

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it.each(['ask reception', '111, 999'])(
  'refuses the contact %j, and keeps the form',
  async (contact) => {
    await openCrisis();

    await addItem('Night line', contact);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter one phone number/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Night line');
  },
);

it('asks before leaving a form with typed text', async () => {
  await openCrisis();
  await pressControl('Add item');
  await typeText('Title', 'Night line');

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('edits an item after the subscription has expired', async () => {
  const app = await openCrisis({ hasWriting: true, subscription: 'expired' });
  await editSampleItem();

  await typeText('Steps (optional)', 'Say it’s a bad night');
  await pressControl('Save');

  await waitForServerRows(app, 'crisisItems', [{ steps: 'Say it’s a bad night' }]);
});

it('returns to Crisis after deleting an item', async () => {
  const app = await openCrisis({ hasWriting: true });
  await editSampleItem();

  await pressControl('Delete this item');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Crisis'));
  await waitForServerRows(app, 'crisisItems', [{ deletedAt: expect.any(Number) }]);
});

it('reorders items', async () => {
  await openCrisis({ hasWriting: true });
  await addItem('Night line', '202 555 0199');
  await pressControl('Change order');

  fireEvent(await screen.findByLabelText('Reorder Night line'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await pressControl('Back');

  const [firstRow] = screen.getAllByRole('button', { name: /^(Night line|Talk to my sister)/ });
  expect(firstRow).toHaveAccessibleName('Night line');
});

it('keeps a number that another phone changed when a new title is saved', async () => {
  const app = await openCrisis({ hasWriting: true });
  await editSampleItem();
  const [{ title, steps, order }] = await app.server.listRows(app.uid, 'crisisItems');
  const fields = { title, steps, order, builtIn: false, contact: '202 555 0111' };
  await app.server.seedRows([
    buildSeedRow(app, 'crisisItems', 'sister', { ...fields, updatedAt: app.now }),
  ]);
  await act(async () => app.services.network.setOnline(true));
  await screen.findByText('Call 202 555 0111', { includeHiddenElements: true });

  await typeText('Title', 'Call my sister');
  await pressControl('Save');

  await waitForServerRows(app, 'crisisItems', [
    { title: 'Call my sister', contact: '202 555 0111' },
  ]);
});
