import { screen } from '@testing-library/react-native';
import { BackendError } from '@/services';
import { SAMPLE_THERAPIST } from '@dev/sharing/sampleProviders';
import { buildSampleGrantRow } from '@dev/sharing/sampleRows';
import {
  getCurrentRoute,
  navigateTo,
  pressControl,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';
import { launchSharingApp } from './launchSharingApp';

async function openAddProvider(callables, options) {
  const app = await launchSharingApp(options);
  Object.assign(app.server.callables, callables);
  await navigateTo('Sharing');
  await pressControl('Add provider');
  return app;
}

async function enterCode(code) {
  await typeText('Invite code', code);
  await pressControl('Continue');
}

async function searchByLastName(lastName) {
  await pressControl(/^Find and invite them/);
  await typeText('Last name', lastName);
  await pressControl('Search');
}

function createRejection(reason) {
  return () => Promise.reject(new BackendError(reason));
}

it('offers only the card and the live link by default', async () => {
  await openAddProvider({ lookUpProviderCode: async () => SAMPLE_THERAPIST });

  await enterCode('abcde 12345');

  const switches = await screen.findAllByRole('switch', { checked: true });
  expect(switches).toHaveLength(2);
  expect(switches[0]).toHaveAccessibleName(/^Live link/);
  expect(switches[1]).toHaveAccessibleName(/^Diary card/);
});

it('says how long a code is', async () => {
  await openAddProvider();

  await enterCode('ABCDE');

  expect(await screen.findByText('A code has 10 letters and numbers.')).toBeOnTheScreen();
});

it('keeps a refused code in the field and says why it can fail', async () => {
  await openAddProvider({ lookUpProviderCode: createRejection('invalidCode') });

  await enterCode('abcde 12345');

  expect(await screen.findByText(/mistyped, used or expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('abcde 12345');
});

it('removes the server’s error when the code is edited', async () => {
  await openAddProvider({ lookUpProviderCode: createRejection('invalidCode') });
  await enterCode('abcde 12345');
  await screen.findByText(/mistyped, used or expired/);

  await typeText('Invite code', 'abcde');

  await screen.findByText('A code has 10 letters and numbers.');
  expect(screen.queryByText(/mistyped, used or expired/)).toBeNull();
});

it('says that sharing includes the card that was already started today', async () => {
  await launchSharingApp();
  await pressControl('Mood 3, Okay', 'radio');

  await navigateTo('ConfirmProvider', { provider: SAMPLE_THERAPIST, code: 'ABCDE12345' });

  expect(
    await screen.findByText('Sharing will include 1 existing card from today.'),
  ).toBeOnTheScreen();
});

it('leads to the settings of a provider who is already added', async () => {
  await openAddProvider({ lookUpProviderCode: async () => SAMPLE_THERAPIST }, { grant: {} });
  await enterCode('ABCDE-12345');

  await pressControl('Open their settings');

  expect(getCurrentRoute().name).toBe('Provider');
});

it('invites a provider from the registry with the chosen scopes', async () => {
  const app = await openAddProvider({
    searchProviders: async () => ({ providers: [SAMPLE_THERAPIST], hasMore: false }),
    createClientInvite: ({ settings }) =>
      app.server.seedRows([
        buildSampleGrantRow(app, SAMPLE_THERAPIST, { ...settings, status: 'pending' }),
      ]),
  });
  await searchByLastName('Therapist');
  await pressControl(/^Sample Therapist/);
  await typeText('Your name', 'Sample Client');
  await pressControl(/^Assessments/, 'switch');

  await pressControl('Create invite');

  await screen.findByText('Once they accept, they see');
  expect(screen.getByRole('switch', { name: /^Assessments/ })).toBeChecked();
});

it('keeps the search terms after a search with no results', async () => {
  await openAddProvider({ searchProviders: async () => ({ providers: [], hasMore: false }) });
  await searchByLastName('Nobody');
  await screen.findByText('No one found');

  await pressControl('Change search');

  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Nobody');
});

it('names the registry when it is down', async () => {
  await openAddProvider({ searchProviders: createRejection('directoryUnavailable') });

  await searchByLastName('Therapist');

  expect(await screen.findByText(/^The provider registry isn’t answering/)).toBeOnTheScreen();
});

it('keeps the name given to a provider if the account has none', async () => {
  const app = await launchSharingApp();
  app.server.callables.redeemProviderCode = async () => null;
  await navigateTo('ConfirmProvider', { provider: SAMPLE_THERAPIST, code: 'ABCDE12345' });
  await typeText('Your name', ' Sample Client ');

  await pressControl('Start sharing');

  await waitForServerRows(app, 'users', [{ displayName: 'Sample Client' }]);
});
