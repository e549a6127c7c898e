import { getRangeEndingOn } from '@midpath/core';
import { screen, waitFor } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { buildCardRows } from '@tests/support/cardRows';
import { getCurrentRoute, navigateTo, pressControl } from '@tests/support/launchApp';
import { launchOnSaturday, SATURDAY } from '@tests/support/launchOnSaturday';
import { launchRestoringApp } from '@tests/support/phoneStates';
import { buildTopicRow, HARD_DAYS } from '@tests/support/therapyWeek';

async function openExport({ range, ...options } = {}) {
  const app = await launchOnSaturday({ subscription: 'active', ...options });
  await navigateTo('ExportPdf', range);
  return { ...app, documents: app.services.documents };
}

async function sharePdf({ documents }) {
  await pressControl('Share PDF');
  await waitFor(() => expect(documents.files).toHaveLength(1));
  return documents.files[0].html;
}

async function exportHtml(options) {
  return sharePdf(await openExport(options));
}

it('starts with the agenda, and then has the grid', async () => {
  expect(await exportHtml({ days: HARD_DAYS })).toMatch(/Suicide urge reached 5.*<table/s);
});

it('holds a card that another phone saved after the screen opened', async () => {
  const app = await openExport();
  await app.server.seedRows(
    buildCardRows(app, SATURDAY, { targets: { 'self-harm': { rating: 5 } } }),
  );

  expect(await sharePdf(app)).toContain('Self-harm urge reached 5');
});

describe('private writing', () => {
  function openWithWriting() {
    const buildEntryRow = (context, kind, title) =>
      buildSeedRow(context, 'journalEntries', kind, {
        date: SATURDAY,
        kind,
        title,
        body: '',
        mood: null,
      });
    return openExport({
      days: [{ note: 'Private note' }],
      buildOtherRows: (context) => [
        buildTopicRow(context, 'Private topic'),
        buildEntryRow(context, 'chainAnalysis', 'Private chain'),
        buildEntryRow(context, 'freeText', 'Private journal'),
      ],
    });
  }

  it('is left out by default', async () => {
    expect(await sharePdf(await openWithWriting())).not.toContain('Private');
  });

  it.each([
    [/^Include topics/, 'Private topic'],
    [/^Include notes/, 'Private note'],
    [/^Include worksheets/, 'Private chain'],
  ])('is limited by %s to "%s"', async (switchName, expected) => {
    const app = await openWithWriting();

    await pressControl(switchName, 'switch');

    expect((await sharePdf(app)).match(/Private \w+/g)).toEqual([expected]);
  });
});

it('has no cell for a day outside the range', async () => {
  const days = [{ activities: { walk: { value: 111 } } }, { activities: { walk: { value: 222 } } }];

  const html = await exportHtml({ days, range: getRangeEndingOn(SATURDAY, 1) });

  expect(html.match(/>\d{3}</g)).toEqual(['>222<']);
});

it('starts a new page after the therapy day', async () => {
  const html = await exportHtml({
    range: getRangeEndingOn(SATURDAY, 7),
    userFields: { therapyDay: 2 },
  });

  const ranges = html.replace(/\s/g, ' ').match(/Mar \d+, 2020 – Mar \d+, 2020/g);
  expect([...new Set(ranges)]).toEqual([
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
  await openExport({ range: getRangeEndingOn(SATURDAY, 367) });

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
  const { documents } = await openExport({ subscription: 'expired' });

  await pressControl('Share PDF');

  expect(getCurrentRoute().name).toBe('Paywall');
  expect(documents.files).toEqual([]);
});

it('says so when printing fails', async () => {
  const { documents } = await openExport();
  documents.sharePdf = () => Promise.reject(new Error('disk full'));

  await pressControl('Share PDF');

  expect(await screen.findByText(/^We couldn’t make the file/)).toBeOnTheScreen();
});
