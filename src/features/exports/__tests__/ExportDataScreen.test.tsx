import { COLLECTIONS } from '@midpath/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';
import { buildCardRows } from '@tests/support/cardRows';
import { launchApp, navigateTo, pressControl, typeText } from '@tests/support/launchApp';
import { launchOnSaturday } from '@tests/support/launchOnSaturday';
import { failRowReads, launchRestoringApp, relaunchOffline } from '@tests/support/phoneStates';

async function openAfterColdStart(account = { historyDayCount: 100, hasWriting: true }) {
  const app = await launchApp({ account });
  await relaunchOffline(app.services);
  await navigateTo('ExportData');
  return app;
}

async function exportOffline(services, actionName) {
  await pressControl(actionName);
  return exportFile(services, 'Export anyway');
}

async function exportFile({ documents }, actionName) {
  await pressControl(actionName);
  await waitFor(() => expect(documents.files).toHaveLength(1));
  return documents.files[0];
}

function listIds(rows) {
  return rows.map(({ id }) => id).sort();
}

it('exports every row as JSON straight after a cold start', async () => {
  const { services, server, uid } = await openAfterColdStart();

  const { collections } = JSON.parse((await exportOffline(services, 'Export JSON')).content);

  for (const collection of COLLECTIONS) {
    expect(listIds(collections[collection])).toEqual(
      listIds(await server.listRows(uid, collection)),
    );
  }
});

it('exports every card as CSV straight after a cold start', async () => {
  const { services, server, uid } = await openAfterColdStart();
  await pressControl(/^Diary cards/, 'radio');

  const { data } = Papa.parse((await exportOffline(services, 'Export CSV')).content, {
    header: true,
  });

  expect(data.map((row) => row.Date)).toEqual(listIds(await server.listRows(uid, 'diaryEntries')));
});

it('exports an edit that has not synced yet', async () => {
  const { services } = await launchApp();
  act(() => services.network.setOnline(false));
  await pressControl('Mood 4, Good', 'radio');
  await navigateTo('ExportData');

  const { collections } = JSON.parse((await exportOffline(services, 'Export JSON')).content);

  expect(collections.diaryEntries).toMatchObject([{ mood: 4 }]);
});

it('exports a draft', async () => {
  const { services, today } = await launchApp();
  await navigateTo('JournalEditor', { entryId: 'entry', date: today });
  await typeText('Title', 'Half a thought');
  await navigateTo('ExportData');

  const { drafts } = JSON.parse((await exportFile(services, 'Export JSON')).content);

  expect(JSON.stringify(drafts)).toContain('Half a thought');
});

it('exports a card that another phone saved after the screen opened', async () => {
  const app = await launchApp();
  await navigateTo('ExportData');
  await app.server.seedRows(buildCardRows(app, '2020-01-01', { mood: 2 }));

  const { collections } = JSON.parse((await exportFile(app.services, 'Export JSON')).content);

  expect(collections.diaryEntries).toMatchObject([{ date: '2020-01-01' }]);
});

it('says how old the data is, and makes no file yet, when the pull fails', async () => {
  const { services } = await launchOnSaturday();
  services.clock.setNow('2020-03-20T09:00Z');
  await relaunchOffline(services);
  await navigateTo('ExportData');

  await pressControl('Export JSON');

  expect(
    await screen.findByText(/^This phone last checked on Sat, Mar 14 at \d:\d\d PM/),
  ).toBeOnTheScreen();
  expect(services.documents.files).toEqual([]);
});

it('refuses while a new phone is restoring', async () => {
  await launchRestoringApp();

  await navigateTo('ExportData');

  expect(await screen.findByText(/^Your history is still being restored/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export JSON' })).toBeDisabled();
});

it('shares no partial file when a month cannot be read', async () => {
  const { services } = await openAfterColdStart();
  failRowReads(services);

  await pressControl('Export JSON');
  await pressControl('Export anyway');

  expect(await screen.findByText(/^We couldn’t make the file/)).toBeOnTheScreen();
  expect(services.documents.files).toEqual([]);
});
