import { screen } from '@testing-library/react-native';
import {
  getCurrentRoute,
  pressControl,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';
import { openNewEntry, openSavedEntry } from './openEntry';

describe('saving', () => {
  it('saves the title, body, mood and date', async () => {
    const app = await openNewEntry({
      configure: ({ clock }) => clock.setNow('2024-03-15T12:00:00Z'),
    });
    await typeText('Title', ' A walk ');
    await typeText('Entry', '<div>It <b>helped</b></div>');
    await pressControl('Add mood');
    await pressControl('Mood 4, Good', 'radio');
    await pressControl(/^Entry date/);
    await pressControl(/March 12/);

    await pressControl('Save');

    await waitForServerRows(app, 'journalEntries', [
      { title: 'A walk', body: '<div>It <b>helped</b></div>', mood: 4, date: '2024-03-12' },
    ]);
  });

  it('saves a pasted title with line breaks as one line', async () => {
    const app = await openNewEntry();
    await typeText('Title', 'A walk\r\nby the river\n');

    await pressControl('Save');

    await waitForServerRows(app, 'journalEntries', [{ title: 'A walk by the river' }]);
  });

  it('refuses a blank entry', async () => {
    await openNewEntry();

    await pressControl('Save');

    expect(await screen.findByText('Write a title or a few words first.')).toBeOnTheScreen();
  });

  it.each([
    ['Title', 81, /^That’s 81 characters. The most is 80/],
    ['Entry', 100_001, /^That’s 100,001 characters with formatting. The most is 100,000/],
  ])('refuses %s at %i characters, and keeps the text', async (label, length, expectedMessage) => {
    const text = 'a'.repeat(length);
    await openNewEntry();
    await typeText(label, text);

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('stays open when storage fails, and saves one entry on the next try', async () => {
    const app = await openNewEntry();
    await typeText('Entry', 'Typed text');
    app.services.plainStorage.beforeWrite = () => Promise.reject(new Error('disk full'));
    await pressControl('Save');
    await screen.findAllByText(/^That didn’t save/);
    expect(getCurrentRoute().name).toBe('JournalEditor');

    app.services.plainStorage.beforeWrite = undefined;
    await pressControl('Save');

    await waitForServerRows(app, 'journalEntries', [{ body: 'Typed text' }]);
  });

  it('keeps the kind of an edited chain analysis', async () => {
    const app = await openSavedEntry({ kind: 'chainAnalysis' });
    await typeText('Title', 'Tuesday');

    await pressControl('Save');

    await waitForServerRows(app, 'journalEntries', [{ title: 'Tuesday', kind: 'chainAnalysis' }]);
  });
});

describe('markup', () => {
  const MARKUP = '<img src=x onerror=run()>';
  const ESCAPED_MARKUP = '&lt;img src=x onerror=run()&gt;';

  it('is sanitized on load', async () => {
    await openSavedEntry({ body: MARKUP });

    expect(screen.getByLabelText('Entry')).toHaveDisplayValue(ESCAPED_MARKUP);
  });

  it('is sanitized on save', async () => {
    const app = await openNewEntry();
    await typeText('Entry', MARKUP);

    await pressControl('Save');

    await waitForServerRows(app, 'journalEntries', [{ body: ESCAPED_MARKUP }]);
  });
});

it('adds a saved entry to the next session’s topics', async () => {
  const app = await openSavedEntry();

  await pressControl('Bring to my session');

  await waitForServerRows(app, 'sessionTopics', [{ text: 'Saved title', journalEntryId: 'entry' }]);
});

it('marks the active format in the toolbar', async () => {
  await openNewEntry();

  await pressControl('Bold', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Bold' })).toBeChecked();
});
