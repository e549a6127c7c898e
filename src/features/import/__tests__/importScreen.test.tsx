import { addDays, MAX_IMPORT_BYTE_COUNT } from '@midpath/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSampleGrantRow } from '@dev/sharing/sampleRows';
import {
  launchApp,
  navigateTo,
  pressControl,
  restartApp,
  waitForServerRows,
} from '@tests/support/launchApp';

const DAYLIO_CSV = 'full_date,time,mood,activities,note\n2026-01-11,21:10,tense,tea | art,Fine';
const SPREADSHEET_CSV = 'Date,Mood (0-5)\n2026-01-11,3';
const PROVIDER = { id: 'provider', name: 'Dr Sample', role: 'Therapist' };

async function pickFile({ services }, content, name = 'history.csv') {
  services.filePicker.file = { name, content };
  await navigateTo('Import');
  await pressControl('Choose a file');
}

async function launchWithFile(content, options) {
  const app = await launchApp(options);
  await pickFile(app, content);
  return app;
}

async function confirmImport() {
  await pressControl('Continue');
  await pressControl('Import');
  await screen.findByText('Your history is here');
}

it('imports a Daylio file with the moods and activities that the user chose', async () => {
  const app = await launchWithFile(DAYLIO_CSV);
  await pressControl('Tense, 2, A bit low', 'radio');
  await pressControl('Continue');
  await pressControl('Art, 1 entry', 'checkbox');

  await confirmImport();

  await waitForServerRows(app, 'diaryEntries', [{ mood: 2, note: '21:10\nFine' }]);
  await waitForServerRows(app, 'entryActivities', [{ label: 'Tea', value: 1 }]);
});

it('imports a column as the target that the user chose', async () => {
  const app = await launchWithFile('Date,Blues\n2026-01-11,4');
  await pressControl('Blues, Not imported');
  await pressControl('Target', 'radio');
  await pressControl('Sadness', 'radio');
  await pressControl('Done');
  await pressControl('Continue');

  await confirmImport();

  await waitForServerRows(app, 'entryTargets', [{ label: 'Sadness', rating: 4 }]);
});

it.each([
  [
    'the date order',
    'Date,Mood (0-5)\n03/04/2025,3',
    'Day first, Apr 3, 2025',
    { id: '2025-04-03' },
  ],
  ['a conversion', 'Date,Mood\n2026-01-11,8', /^Convert a 0 to 10 scale/, { mood: 4 }],
])('waits for the user to choose %s', async (_question, text, option, expectedEntry) => {
  const app = await launchWithFile(text);
  await pressControl('Continue');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await pressControl(option, 'radio');
  await confirmImport();

  await waitForServerRows(app, 'diaryEntries', [expectedEntry]);
});

describe('ratings up to 5 with no stated scale', () => {
  const UNSTATED_SCALE_CSV = 'Date,Mood\n2026-01-11,4';

  it('are shown as kept', async () => {
    await launchWithFile(UNSTATED_SCALE_CSV);

    await pressControl('Continue');

    expect(screen.getByRole('radio', { name: /^Keep the numbers/ })).toBeChecked();
  });

  it('are converted from the scale that the user chooses', async () => {
    const app = await launchWithFile(UNSTATED_SCALE_CSV);
    await pressControl('Continue');

    await pressControl(/^Convert a 0 to 10 scale/, 'radio');
    await confirmImport();

    await waitForServerRows(app, 'diaryEntries', [{ mood: 2 }]);
  });
});

describe('the preview', () => {
  it('has no progress bar when it is the only step', async () => {
    await launchWithFile('{"format": "midpath-export", "collections": {}}');

    await screen.findByText('Nothing is imported yet');

    expect(screen.queryByRole('progressbar', { name: /^Step/ })).not.toBeOnTheScreen();
  });

  it('shows the counts and the date range', async () => {
    await launchWithFile(`${SPREADSHEET_CSV}\n2025-12-30,2`);

    await pressControl('Continue');

    expect(await screen.findByLabelText('Moods, 2')).toBeOnTheScreen();
    expect(screen.getByText('Dec 30, 2025 – Jan 11, 2026')).toBeOnTheScreen();
  });

  it('lists a skipped row under its reason', async () => {
    await launchWithFile(`${SPREADSHEET_CSV}\nTotal,3`);
    await pressControl('Continue');

    await pressControl('Rows with an unreadable date (1)');

    expect(screen.getByText('Line 3 · Total')).toBeOnTheScreen();
  });

  it('counts the days that a provider will see', async () => {
    const buildExtraRows = (context) => [buildSampleGrantRow(context, PROVIDER, { live: true })];
    const app = await launchApp({ account: { subscription: 'active', buildExtraRows } });
    await pickFile(
      app,
      `Date,Mood (0-5)\n${addDays(app.today, -30)},3\n${addDays(app.today, -31)},3`,
    );

    await pressControl('Continue');

    expect(await screen.findByText(/^Dr Sample will see 1 of these days/)).toBeOnTheScreen();
  });

  it('does not promise privacy while offline', async () => {
    const app = await launchApp();
    await act(async () => app.services.network.setOnline(false));
    await pickFile(app, SPREADSHEET_CSV);

    await pressControl('Continue');

    expect(await screen.findByText(/^We can’t check your sharing/)).toBeOnTheScreen();
  });
});

it.each([
  ['cards.xlsx', 'PK', /save the sheet as “CSV UTF-8”/],
  ['large.csv', new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1), /The limit is 50 MB/],
])('says what to do about %s', async (name, content, expectedMessage) => {
  await pickFile(await launchApp(), content, name);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('makes one import of a double tap', async () => {
  await launchWithFile(SPREADSHEET_CSV);
  await pressControl('Continue');
  const button = await screen.findByRole('button', { name: 'Import', disabled: false });

  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
  await pressControl('Done');
  await navigateTo('Import');

  expect(await screen.findAllByLabelText('Undo the import of history.csv')).toHaveLength(1);
});

it('undoes an import after a restart', async () => {
  const app = await launchWithFile(SPREADSHEET_CSV);
  await confirmImport();
  await restartApp(app.services);
  await navigateTo('Import');

  await pressControl('Undo the import of history.csv');
  await pressControl('Undo import');

  expect(await screen.findByText('The import is undone.')).toBeOnTheScreen();
  await waitForServerRows(app, 'diaryEntries', [{ mood: null, isImported: false }]);
});

it('resumes a paused import at launch, without its screen', async () => {
  const app = await launchWithFile(SPREADSHEET_CSV);
  const { plainStorage } = app.services;
  plainStorage.beforeRead = (key) => {
    if (key.includes('/import/batches/')) throw new Error('storage is unavailable');
  };
  await pressControl('Continue');
  await pressControl('Import');
  await screen.findByText('Paused for now');

  plainStorage.beforeRead = undefined;
  await restartApp(app.services);

  await waitForServerRows(app, 'diaryEntries', [{ mood: 3 }]);
});
