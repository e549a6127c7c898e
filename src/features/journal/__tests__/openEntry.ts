import { screen } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { launchApp, openTab, pressControl } from '@tests/support/launchApp';

export function buildEntryRow(context, fields) {
  return buildSeedRow(context, 'journalEntries', 'entry', {
    date: context.today,
    kind: 'freeText',
    title: 'Saved title',
    body: '<div>Saved body</div>',
    mood: null,
    ...fields,
  });
}

export async function openNewEntry(options) {
  const app = await launchApp(options);
  await openTab('Journal');
  await screen.findByText('A page of your own');
  await pressControl('New entry');
  return app;
}

export async function openSavedEntry(fields) {
  const app = await launchApp({
    account: { buildExtraRows: (context) => [buildEntryRow(context, fields)] },
  });
  await openTab('Journal');
  await pressControl(/^Saved title/);
  await screen.findByLabelText('Entry');
  return app;
}
