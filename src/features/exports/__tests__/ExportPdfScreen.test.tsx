import { buildNewUserFields, getRangeEndingOn } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { FakeServer } from '@dev/fakes/FakeServer';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { buildRecentCardRows } from '@tests/support/cardRows';
import { getCurrentRoute, launchApp, navigateTo, pressControl } from '@tests/support/launchApp';
import { launchRestoringApp } from '@tests/support/phoneStates';

/** A Saturday. */
const TODAY = '2020-03-14';
const NOW = `${TODAY}T18:00Z`;

async function openExport({ days = [], range, userFields, subscription = 'active' } = {}) {
  const { services } = await launchApp({
    server: new FakeServer(() => Date.parse(NOW)),
    configure: ({ clock }) => clock.setNow(NOW),
    account: {
      subscription,
      buildExtraRows: (context) => [
        ...buildRecentCardRows(context, days),
        buildSeedRow(context, 'users', context.uid, {
          ...buildNewUserFields(context.uid),
          onboardingDone: true,
          ...userFields,
        }),
      ],
    },
  });
  await navigateTo('ExportPdf', range);
  return services.documents;
}

async function exportHtml(options) {
  const documents = await openExport(options);
  await pressControl('Share PDF');
  return documents.files[0].html;
}

it('leaves notes out by default', async () => {
  expect(await exportHtml({ days: [{ note: 'A private note' }] })).not.toContain('A private note');
});

it('includes notes when they are chosen', async () => {
  const documents = await openExport({ days: [{ note: 'A private note' }] });

  await pressControl(/^Include notes/, 'switch');
  await pressControl('Share PDF');

  expect(documents.files[0].html).toContain('A private note');
});

it('holds nothing from a day of the same week outside the range', async () => {
  const days = [
    { targets: { 'self-harm': { acted: true } } },
    { targets: { shame: { rating: 1 } } },
  ];

  const html = await exportHtml({ days, range: getRangeEndingOn(TODAY, 1) });

  expect(html).toContain('Shame');
  expect(html).not.toContain('Self-harm');
});

it('starts a new page after the therapy day', async () => {
  const html = await exportHtml({
    range: getRangeEndingOn(TODAY, 7),
    userFields: { therapyDay: 2 },
  });

  expect(html.match(/Mar \d+, 2020 – Mar \d+, 2020/g)).toEqual([
    'Mar 8, 2020 – Mar 10, 2020',
    'Mar 11, 2020 – Mar 14, 2020',
  ]);
});

it('keeps markup in a label and in the user’s name as text', async () => {
  const html = await exportHtml({
    days: [{ activities: { walk: { label: '<i>R&R', value: 5 } } }],
    userFields: { displayName: '<u>Client' },
  });

  expect(html).toContain('&lt;i&gt;R&amp;R, min');
  expect(html).toContain('&lt;u&gt;Client');
});

it('says that a range has no cards before it is shared', async () => {
  await openExport();

  expect(await screen.findByText('No cards in these dates · 1 week')).toBeOnTheScreen();
});

it('loads the cards of a preset range', async () => {
  await openExport({ days: [{ mood: 1 }, ...Array(88).fill(null), { mood: 2 }] });

  await pressControl('90 days', 'radio');

  expect(await screen.findByText('2 cards · 13 weeks')).toBeOnTheScreen();
});

it('refuses a last day before the first', async () => {
  await openExport();

  await pressControl(/^Last day/);
  await pressControl('Monday, March 2');

  expect(screen.getByText(/^The first day is after the last day/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('refuses a range of more than 366 days', async () => {
  await openExport({ range: getRangeEndingOn(TODAY, 367) });

  expect(screen.getByText(/^One PDF holds up to 366 days/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('refuses while a new phone is restoring the range', async () => {
  await launchRestoringApp();

  await navigateTo('ExportPdf');

  expect(await screen.findByText(/^Your history is still being restored/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('opens the paywall instead once the subscription has expired', async () => {
  const documents = await openExport({ subscription: 'expired' });

  await pressControl('Share PDF');

  expect(getCurrentRoute().name).toBe('Paywall');
  expect(documents.files).toEqual([]);
});

it('says so when printing fails', async () => {
  const documents = await openExport();
  documents.sharePdf = () => Promise.reject(new Error('disk full'));

  await pressControl('Share PDF');

  expect(await screen.findByText(/^We couldn’t make the file/)).toBeOnTheScreen();
});
