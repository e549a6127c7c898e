import { addDays, getMonth } from '@midpath/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { launchApp, openTab, pressControl, restartApp, typeText } from '@tests/support/launchApp';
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
  act(() => services.network.setOnline(false));
  await restartApp(services);
  await openTab('Journal');
  return services;
}

it('lists the latest entry first', async () => {
  await openJournal();

  const [firstCard] = screen.getAllByRole('button', { name: /^(Small steps|I went anyway)/ });

  expect(firstCard).toHaveAccessibleName(/^I went anyway/);
});

it('shows only the entries that match a search', async () => {
  await openJournal();

  await typeText('Search your journal', ' KITCHEN ');

  await waitFor(() => expect(screen.queryByText('I went anyway')).toBeNull());
  expect(screen.getByText('After the phone call')).toBeOnTheScreen();
});

it('says when nothing matches a search', async () => {
  await openJournal();

  await typeText('Search your journal', 'holiday');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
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

  expect(await screen.findByText('4 entries')).toBeOnTheScreen();
});

it('keeps 3 MB of one month’s entries across an offline restart', async () => {
  const body = `${'word '.repeat(19_998)}lastword`;
  const { services } = await openJournal({
    buildExtraRows: (context) =>
      Array.from({ length: 32 }, (_, index) => {
        const { collection, row } = buildEntryRow(context, 0, body);
        return { collection, row: { ...row, id: `long-${index}` } };
      }),
  });
  act(() => services.network.setOnline(false));

  await restartApp(services);
  await openTab('Journal');

  expect(await screen.findByText('32 entries')).toBeOnTheScreen();
  await typeText('Search your journal', 'lastword');
  expect(await screen.findAllByText(/lastword$/)).not.toHaveLength(0);
});
