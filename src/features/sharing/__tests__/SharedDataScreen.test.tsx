import { screen } from '@testing-library/react-native';
import { navigateTo, pressControl } from '@tests/support/launchApp';
import { buildValidRow, ROW_DATE } from '@tests/support/validRows';
import { launchSharingApp, PROVIDER_ROUTE } from './launchSharingApp';

const JOURNAL_ONLY = { card: false, journal: true, assessments: false, analytics: false };

function buildJournalPage(title, nextCursor = null) {
  const entry = buildValidRow('journalEntries', { title, body: '<div>It <b>eased</b>.</div>' });
  return { scope: 'journal', items: [{ date: ROW_DATE, entry }], nextCursor };
}

async function openPreview(previewSharedData, options = {}) {
  const app = await launchSharingApp({ grant: { scopes: JOURNAL_ONLY }, ...options });
  app.server.callables.previewSharedData = previewSharedData;
  await navigateTo('SharedData', PROVIDER_ROUTE);
  return app;
}

it('shows a journal entry from the server as text', async () => {
  await openPreview(async () => buildJournalPage('Newest'));

  expect(await screen.findByText('It eased.')).toBeOnTheScreen();
});

it('adds the next page below the first', async () => {
  await openPreview(async ({ cursor }) =>
    cursor ? buildJournalPage('Oldest') : buildJournalPage('Newest', { date: ROW_DATE, id: 'a' }),
  );

  await pressControl('Show earlier');

  await screen.findByText('Oldest');
  expect(screen.getByText('Newest')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show earlier' })).toBeNull();
});

it('says that a scope is off', async () => {
  await openPreview(async () => buildJournalPage('Newest'));

  await pressControl('Diary card', 'radio');

  expect(screen.getByText('This is switched off, so they can’t see it.')).toBeOnTheScreen();
});

it('shows no entries while sharing is paused', async () => {
  await openPreview(undefined, { subscription: 'expired' });

  expect(screen.getByText(/none of your entries/)).toBeOnTheScreen();
});

it('loads on Retry after a failed request', async () => {
  const { server } = await openPreview(undefined);
  await screen.findByText('We can’t reach Midpath. Check your connection.');
  server.callables.previewSharedData = async () => buildJournalPage('Newest');

  await pressControl('Retry');

  expect(await screen.findByText('Newest')).toBeOnTheScreen();
});
