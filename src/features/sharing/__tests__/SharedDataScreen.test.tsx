import { applyFieldDefaults, buildAnswerFields, computeAnalytics } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { getWorksheet } from '@content/worksheets';
import { navigateTo, pressControl } from '@tests/support/launchApp';
import { buildValidRow, ROW_DATE, ROW_TIME } from '@tests/support/validRows';
import { launchSharingApp, PROVIDER_ROUTE } from './launchSharingApp';

const JOURNAL_ONLY = { card: false, journal: true, assessments: false, analytics: false };
const ANALYTICS_ONLY = { ...JOURNAL_ONLY, journal: false, analytics: true };

const CARD = {
  date: ROW_DATE,
  entry: buildReadRow('diaryEntries'),
  targets: [buildReadRow('entryTargets', { kind: 'behaviour', acted: true, count: 3 })],
  skills: [],
  activities: [
    buildReadRow('entryActivities', { activityId: 'pills', unit: 'toggle', value: 0 }),
    buildReadRow('entryActivities', { displayUnit: 'hours', value: 390 }),
  ],
};

function buildReadRow(collection, overrides) {
  return applyFieldDefaults(collection, buildValidRow(collection, overrides));
}

function buildPage(scope, ...items) {
  return { scope, items, nextCursor: null };
}

function buildJournalPage(title, nextCursor = null) {
  const entry = buildReadRow('journalEntries', { title, body: '<div>It <b>eased</b>.</div>' });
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

it('shows markup, emoji and right-to-left text in a worksheet answer as typed', async () => {
  const text = '<b>bold</b> &amp; 👩🏽‍🦱 مرحبا';
  const worksheetId = 'dear-man';
  const entry = buildReadRow('journalEntries', {
    worksheetId,
    ...buildAnswerFields(getWorksheet(worksheetId), { describe: { type: 'text', text } }),
  });

  await openPreview(async () => buildPage('journal', { date: ROW_DATE, entry }));

  expect(await screen.findByText(text, { exact: false })).toBeOnTheScreen();
});

it('shows a worksheet answer that was removed from the entry’s body', async () => {
  const entry = buildReadRow('journalEntries', {
    worksheetId: 'chain-analysis',
    worksheetAnswers: JSON.stringify({ behavior: { type: 'text', text: 'Removed words' } }),
  });

  await openPreview(async () => buildPage('journal', { date: ROW_DATE, entry }));

  expect(await screen.findByText(/Removed words/)).toBeOnTheScreen();
});

it.each(['2 of 5 · Acted × 3', 'No', '6.5 h'])('shows "%s" on a card', async (expectedText) => {
  await openPreview(async () => buildPage('card', CARD), { grant: {} });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows that a rating was raised in Right now, and from what', async () => {
  const lastRaise = { rating: 5, raisedAt: ROW_TIME, cardRating: 2 };
  const targets = [buildReadRow('entryTargets', { rating: 5, lastRaise })];

  await openPreview(async () => buildPage('card', { ...CARD, targets }), { grant: {} });

  expect(await screen.findByText(/In Right now: 5 \(it was 2\), on /)).toBeOnTheScreen();
});

it('lists a card that a later release made', async () => {
  const targets = [buildReadRow('entryTargets', { kind: 'sensation' })];

  await openPreview(async () => buildPage('card', { ...CARD, targets }), { grant: {} });

  expect(await screen.findByText(/^They can read this entry/)).toBeOnTheScreen();
});

it.each([/Acted on 1 of 1 day · 3 in all/, 'Yes 0 · No 1', 'Average 6.5 h', 'Mar 9'])(
  'shows "%s" in a summary',
  async (expectedText) => {
    const range = { startDate: ROW_DATE, endDate: ROW_DATE };
    const period = { maxDayCount: 7, range, analytics: computeAnalytics([CARD], range) };

    await openPreview(async () => buildPage('analytics', period), {
      grant: { scopes: ANALYTICS_ONLY },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('says how many cards a summary needs', async () => {
  await openPreview(async () => buildPage('analytics'), { grant: { scopes: ANALYTICS_ONLY } });

  expect(await screen.findByText(/^They see no summary until you have 7 cards/)).toBeOnTheScreen();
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
