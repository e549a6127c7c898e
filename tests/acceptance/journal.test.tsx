import {
  convertTextToHtml,
  MAX_JOURNAL_BODY_LENGTH,
  MAX_JOURNAL_TITLE_LENGTH,
} from '@midpath/core';
import { act, screen } from '@testing-library/react-native';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import {
  launchApp,
  openTab,
  pressControl,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

const server = new EmulatorServer();

async function openEmptyJournal() {
  const app = await launchApp({ server });
  await openTab('Journal');
  await screen.findByText('A page of your own');
  return app;
}

async function writeEntry({ title, body }) {
  await pressControl('New entry');
  await typeText('Title', title);
  await typeText('Entry', body);
  await pressControl('Save');
  await screen.findByText('1 entry');
}

it('keeps an entry written offline across a restart, and syncs it after reconnecting', async () => {
  const text = 'a < b & c 🌱 مرحبا';
  const entry = { title: 'On the plane', body: convertTextToHtml(text) };
  const app = await openEmptyJournal();
  act(() => app.services.network.setOnline(false));
  await writeEntry(entry);

  await restartApp(app.services);
  await openTab('Journal');
  expect(await screen.findByText(text)).toBeOnTheScreen();
  act(() => app.services.network.setOnline(true));

  await waitForServerRows(app, 'journalEntries', [entry]);
});

it('syncs a title and a body of multi-byte characters at their limits', async () => {
  const entry = {
    title: '語'.repeat(MAX_JOURNAL_TITLE_LENGTH),
    body: '語'.repeat(MAX_JOURNAL_BODY_LENGTH),
  };
  const app = await openEmptyJournal();

  await writeEntry(entry);

  await waitForServerRows(app, 'journalEntries', [entry]);
});
