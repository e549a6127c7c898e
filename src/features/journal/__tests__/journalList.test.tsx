import { addDays, DAY_MS, getMonth } from '@midpath/core';
import { screen, waitFor } from '@testing-library/react-native';
import { buildWorksheetRow } from '@dev/sampleData/sampleWorksheets';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import {
  launchApp,
  navigateTo,
  openTab,
  pressControl,
  restartApp,
  typeText,
} from '@tests/support/launchApp';
import { relaunchOffline } from '@tests/support/phoneStates';
import { createDeferred } from '@tests/support/waitUntil';

function buildEntryRow(context, daysAgo, body = '') {
  return buildSeedRow(context, 'journalEntries', `entry-${daysAgo}`, {
    date: addDays(context.today, -daysAgo),
    kind: 'freeText',
    title: `${daysAgo} days ago`,
    body,
    mood: null,
  });
}

async function openJournal(account = { hasWriting: true }) {
  const app = await launchApp({ account });
  await openTab('Journal');
  await screen.findByText(/^\d+ entries$/);
  return app;
}

/** Restarts with a recent and an old entry. `beforeOldRead` runs before the old one is read. */
async function restartWithOldEntry(beforeOldRead) {
  const { services, today } = await openJournal({
    buildExtraRows: (context) => [buildEntryRow(context, 45), buildEntryRow(context, 400)],
  });
  const oldMonth = getMonth(addDays(today, -400));
  services.plainStorage.beforeRead = (key) => key.includes(oldMonth) && beforeOldRead();
  await relaunchOffline(services);
  await openTab('Journal');
  return services;
}

it('lists the latest entry first', async () => {
  await openJournal();

  const [firstCard] = screen.getAllByRole('button', { name: /^(Small steps|I went anyway)/ });

  expect(firstCard).toHaveAccessibleName(/^I went anyway/);
});

it.each([
  ['Entries', '0 days ago'],
  ['Worksheets', 'DEAR MAN'],
  ['Chains', 'Shouting'],
])('shows only %s under that filter', async (filterName, expectedTitle) => {
  await openJournal({
    buildExtraRows: (context) => [
      buildEntryRow(context, 0),
      buildWorksheetRow(context, 'dear-man'),
      buildWorksheetRow(context, 'chain-analysis', { title: 'Shouting' }),
    ],
  });

  await pressControl(filterName, 'radio');

  expect(screen.getByText(/^(0 days ago|DEAR MAN|Shouting)$/)).toHaveTextContent(expectedTitle);
});

it('shows an empty state for a filter without entries', async () => {
  await openJournal({
    buildExtraRows: (context) => [buildEntryRow(context, 0), buildEntryRow(context, 1)],
  });

  await pressControl('Worksheets', 'radio');

  expect(screen.getByText('No worksheets yet')).toBeOnTheScreen();
});

describe('with more than a page of recent entries', () => {
  const OLD_DAY_COUNT = 900;

  /** Returns the storage keys that the launch and the tab read. */
  async function openLongJournal(oldFields) {
    const { services } = await launchApp({
      account: {
        buildExtraRows: (context) => [
          ...Array.from({ length: 100 }, (_, daysAgo) => buildEntryRow(context, daysAgo)),
          buildWorksheetRow(context, 'dear-man', {
            date: addDays(context.today, -OLD_DAY_COUNT),
            ...oldFields,
          }),
        ],
      },
    });
    await openTab('Journal');
    await waitFor(() =>
      expect([...services.plainStorage.values.keys()].join()).toContain('dear-man'),
    );
    const readKeys = [];
    services.plainStorage.beforeRead = (key) => void readKeys.push(key);
    await relaunchOffline(services);
    await openTab('Journal');
    await screen.findByText('0 days ago');
    return readKeys;
  }

  it('reads no old month on opening', async () => {
    const readKeys = await openLongJournal();

    expect(readKeys.join()).not.toContain('dear-man');
  });

  it('loads old months for a filter', async () => {
    await openLongJournal();

    await pressControl('Worksheets', 'radio');

    expect(await screen.findByText('DEAR MAN')).toBeOnTheScreen();
  });

  it('offers to restore a deleted entry of an old month', async () => {
    await openLongJournal({ deletedAt: Date.now() - DAY_MS });

    await pressControl('Recently deleted');

    expect(await screen.findByRole('button', { name: 'Restore DEAR MAN' })).toBeOnTheScreen();
  });
});

it('lists the only entry again after deleting it and Undo', async () => {
  await launchApp({ account: { buildExtraRows: (context) => [buildEntryRow(context, 0)] } });
  await openTab('Journal');
  await pressControl(/^0 days ago/);
  await pressControl('Delete entry');
  await pressControl('Delete');
  await screen.findByText('A page of your own');

  await pressControl('Undo');

  expect(await screen.findByText('0 days ago')).toBeOnTheScreen();
});

it('shows a recovered draft above the empty state', async () => {
  const { services, today } = await launchApp();
  await navigateTo('JournalEditor', { entryId: 'new', date: today });
  await typeText('Entry', 'Half a thought');

  await restartApp(services);
  await openTab('Journal');
  await screen.findByText('A page of your own');

  const [firstText] = screen.getAllByText(/^(Half a thought|A page of your own)$/);
  expect(firstText).toHaveTextContent('Half a thought');
});

it('shows recent entries while older months load', async () => {
  const oldRead = createDeferred();
  await restartWithOldEntry(() => oldRead.promise);

  expect(await screen.findByText('45 days ago')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  oldRead.resolve();
  expect(await screen.findByText('400 days ago')).toBeOnTheScreen();
});

it('loads older months on Retry after a failed read', async () => {
  const { plainStorage } = await restartWithOldEntry(() =>
    Promise.reject(new Error('read failed')),
  );
  await screen.findByText('That didn’t load');
  plainStorage.beforeRead = undefined;

  await pressControl('Retry');

  expect(await screen.findByText('400 days ago')).toBeOnTheScreen();
});

it('restores a deleted entry', async () => {
  await openJournal();
  await pressControl(/^I went anyway/);
  await pressControl('Delete entry');
  await pressControl('Delete');
  await screen.findByText('3 entries');

  await pressControl('Recently deleted');
  await pressControl('Restore I went anyway');
  await pressControl('Close');

  expect(await screen.findByText('4 entries')).toBeOnTheScreen();
});

it('keeps 3 MB of one month’s entries across an offline restart', async () => {
  const body = `${'word '.repeat(19_998)}lastword`;
  const { services, today } = await launchApp({
    account: {
      buildExtraRows: (context) =>
        Array.from({ length: 32 }, (_, index) => {
          const { collection, row } = buildEntryRow(context, 0, body);
          return { collection, row: { ...row, id: `long-${index}` } };
        }),
    },
  });
  await openTab('Journal');
  await waitFor(() =>
    expect(
      [...services.plainStorage.values.keys()].filter((key) => key.includes('/long-')),
    ).toHaveLength(32),
  );

  await relaunchOffline(services);
  await navigateTo('JournalEditor', { entryId: 'long-31', date: today });

  expect(await screen.findByLabelText('Entry')).toHaveDisplayValue(body);
});
