import { COLLECTIONS } from '@midpath/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';
import { launchApp, navigateTo, pressControl } from '@tests/support/launchApp';
import { failRowReads, launchRestoringApp, relaunchOffline } from '@tests/support/phoneStates';

async function openAfterColdStart(account = { historyDayCount: 100, hasWriting: true }) {
  const app = await launchApp({ account });
  await relaunchOffline(app.services);
  await navigateTo('ExportData');
  return app;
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

  const { collections } = JSON.parse((await exportFile(services, 'Export JSON')).content);

  for (const collection of COLLECTIONS) {
    expect(listIds(collections[collection])).toEqual(
      listIds(await server.listRows(uid, collection)),
    );
  }
});

it('exports every card as CSV straight after a cold start', async () => {
  const { services, server, uid } = await openAfterColdStart();
  await pressControl(/^Diary cards/, 'radio');

  const { data } = Papa.parse((await exportFile(services, 'Export CSV')).content, { header: true });

  expect(data.map((row) => row.Date)).toEqual(listIds(await server.listRows(uid, 'diaryEntries')));
});

it('exports an edit that has not synced yet', async () => {
  const { services } = await launchApp();
  act(() => services.network.setOnline(false));
  await pressControl('Mood 4, Good', 'radio');
  await navigateTo('ExportData');

  const { collections } = JSON.parse((await exportFile(services, 'Export JSON')).content);

  expect(collections.diaryEntries).toMatchObject([{ mood: 4 }]);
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

  expect(await screen.findByText(/^We couldn’t make the file/)).toBeOnTheScreen();
  expect(services.documents.files).toEqual([]);
});

describe('a file that Android still holds', () => {
  async function shareFile() {
    const { services } = await openAfterColdStart({});
    await exportFile(services, 'Export JSON');
    return services;
  }

  it('stays on return from the receiving app', async () => {
    const { documents, lifecycle } = await shareFile();

    await act(async () => lifecycle.setState('active'));

    expect(documents.files).toHaveLength(1);
  });

  it('is removed on a return after it has expired', async () => {
    const { documents, lifecycle } = await shareFile();
    documents.areFilesExpired = true;

    await act(async () => lifecycle.setState('active'));

    expect(documents.files).toEqual([]);
  });

  it('is removed when the account is deleted', async () => {
    const { documents, backend } = await shareFile();

    await act(() => backend.auth.deleteUser());

    await waitFor(() => expect(documents.files).toEqual([]));
  });
});
