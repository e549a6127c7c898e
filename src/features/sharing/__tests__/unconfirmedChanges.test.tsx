import { MINUTE_MS } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { BackendError } from '@/services';
import { SAMPLE_THERAPIST } from '@dev/sharing/sampleProviders';
import { navigateTo, openTab, pressControl, restartApp, typeText } from '@tests/support/launchApp';
import { relaunchOffline } from '@tests/support/phoneStates';
import { createDeferred } from '@tests/support/waitUntil';
import { launchSharingApp, PROVIDER_ROUTE } from './launchSharingApp';

const UNCONFIRMED_SWITCH = { name: 'Journal, Not confirmed' };

/** Every request reaches the server and no response returns, until the returned function is called. */
function dropResponses({ requests }) {
  const { intercept } = requests;
  requests.intercept = async (_name, sendRequest) => {
    await sendRequest();
    throw new BackendError('timeout');
  };
  return () => Object.assign(requests, { intercept });
}

async function openProvider() {
  const app = await launchSharingApp({ grant: {} });
  await navigateTo('Provider', PROVIDER_ROUTE);
  return app;
}

async function shareJournal() {
  await pressControl(/^Journal/, 'switch');
  await pressControl('Yes, share');
}

async function shareJournalWithoutResponse() {
  const { services, today } = await openProvider();
  const restoreResponses = dropResponses(services);
  await shareJournal();
  await screen.findByText('We couldn’t confirm that');
  return { services, today, restoreResponses };
}

async function addProviderWithoutResponse(grant) {
  const { services, server, updateGrant } = await launchSharingApp({ grant });
  server.callables.redeemProviderCode = async () => grant && updateGrant({ status: 'active' });
  await navigateTo('ConfirmProvider', { provider: SAMPLE_THERAPIST, code: 'ABCDE12345' });
  await typeText('Your name', 'Sample Client');
  dropResponses(services);
  await pressControl('Start sharing');
  await screen.findByText('We couldn’t confirm that');
  await relaunchOffline(services);
}

describe('after a lost response to sharing the journal', () => {
  it('marks the switch, across a restart', async () => {
    const { services } = await shareJournalWithoutResponse();

    await relaunchOffline(services);
    await navigateTo('Provider', PROVIDER_ROUTE);

    expect(screen.getByRole('switch', UNCONFIRMED_SWITCH)).toBeOnTheScreen();
  });

  it('does not call a new journal entry private', async () => {
    const { today } = await shareJournalWithoutResponse();

    await navigateTo('JournalEditor', { entryId: 'new', date: today });

    expect(await screen.findByText(/^Not confirmed: Sample Therapist/)).toBeOnTheScreen();
  });

  it('does not preview the journal as switched off', async () => {
    await shareJournalWithoutResponse();

    await navigateTo('SharedData', PROVIDER_ROUTE);

    expect(screen.getByRole('heading', { name: 'Not confirmed' })).toBeOnTheScreen();
  });

  it('shows the server’s state once the grant is read again', async () => {
    const { services, restoreResponses } = await shareJournalWithoutResponse();
    restoreResponses();

    await restartApp(services);
    await navigateTo('Provider', PROVIDER_ROUTE);

    expect(await screen.findByRole('switch', { name: /^Journal, Entries/ })).toBeChecked();
  });
});

it('marks the switch after the app is killed during the request', async () => {
  const { services, server } = await openProvider();
  server.callables.changeShareSetting = () => createDeferred().promise;
  await shareJournal();

  await restartApp(services);
  await navigateTo('Provider', PROVIDER_ROUTE);

  expect(screen.getByRole('switch', UNCONFIRMED_SWITCH)).toBeOnTheScreen();
});

it('shows the switch as off once a request that never arrived can no longer commit', async () => {
  const { services, server } = await openProvider();
  server.callables.changeShareSetting = () => Promise.reject(new BackendError('unreachable'));
  await shareJournal();
  await screen.findByText('We couldn’t confirm that');

  services.clock.offsetMs = 2 * MINUTE_MS;
  server.callables.getServerTime = async () => ({ now: services.clock.getNow() });
  await restartApp(services);
  await navigateTo('Provider', PROVIDER_ROUTE);

  expect(await screen.findByRole('switch', { name: /^Journal, Entries/ })).not.toBeChecked();
});

it('shows a request that commits after another phone’s change was read', async () => {
  const { server, updateGrant } = await openProvider();
  const { changeShareSetting } = server.callables;
  server.callables.changeShareSetting = () => Promise.reject(new BackendError('timeout'));
  await pressControl(/^Journal/, 'switch');
  await updateGrant({ clientName: 'Changed on another phone' });
  await pressControl('Yes, share');
  await screen.findByText('We couldn’t confirm that');
  await pressControl('Not now');
  await screen.findByRole('switch', { name: /^Journal, Entries/ });

  await changeShareSetting({ name: 'journal', isOn: true });

  expect(
    await screen.findByRole('switch', { name: /^Journal/, checked: true }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});

it('shows the switch as off after the server refuses the change', async () => {
  const { server } = await openProvider();
  server.callables.changeShareSetting = () => Promise.reject(new BackendError('notEntitled'));

  await shareJournal();
  await pressControl('Not now');

  expect(await screen.findByRole('switch', { name: /^Journal, Entries/ })).not.toBeChecked();
});

describe('after a lost response to adding a provider', () => {
  it('does not say that sharing has stopped', async () => {
    await addProviderWithoutResponse({ status: 'revoked', endReason: 'stopped' });

    await navigateTo('Sharing');
    await pressControl(/^Sample Therapist, LCSW, Not confirmed/);

    expect(screen.getByRole('heading', { name: 'Not confirmed' })).toBeOnTheScreen();
  });

  it('does not say that only the user can see their entries', async () => {
    await addProviderWithoutResponse();

    await openTab('You');

    expect(screen.getByRole('button', { name: 'Sharing, Not confirmed' })).toBeOnTheScreen();
  });
});
