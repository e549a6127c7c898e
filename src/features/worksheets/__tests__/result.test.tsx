import { screen, waitFor } from '@testing-library/react-native';
import { buildExampleAnswers, buildWorksheetRow } from '@dev/sampleData/sampleWorksheets';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressControl,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';
import {
  buildChoiceAnswer,
  buildListAnswer,
  buildRatingAnswer,
  buildTextAnswer,
} from '@tests/support/worksheetAnswers';
import { waitForServerAnswers } from '@tests/support/worksheetForm';

const MARKUP_TEXT = '<b>bold</b> 🌱 مرحبا';

async function openResult(worksheetId, fields, accountOptions) {
  const app = await launchApp({
    account: {
      ...accountOptions,
      buildExtraRows: (context) => [buildWorksheetRow(context, worksheetId, fields)],
    },
  });
  await navigateTo('JournalEditor', { entryId: worksheetId, date: app.today });
  return app;
}

it('leads from Check the Facts to the next skill’s worksheet', async () => {
  await openResult('check-the-facts', { answers: { fits: buildChoiceAnswer('no') } });

  await pressControl('Work through it');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Worksheet',
    params: { worksheetId: 'opposite-action' },
  });
});

it('shows a rise in the emotion as two figures', async () => {
  const answers = buildExampleAnswers('dear-man', {
    before: buildRatingAnswer(2),
    after: buildRatingAnswer(4),
  });

  await openResult('dear-man', { answers });

  expect(await screen.findByLabelText('Fear, Before and after, from 2 to 4')).toBeOnTheScreen();
});

it('edits one answer from the result, and returns to it', async () => {
  const app = await openResult('dear-man');
  await pressControl(/^Assert, /);
  await typeText('Assert', 'I need Friday off.');

  await pressControl('Save');

  expect(
    await screen.findByRole('button', { name: 'Assert, I need Friday off.' }),
  ).toBeOnTheScreen();
  await waitForServerAnswers(
    app,
    buildExampleAnswers('dear-man', { assert: buildTextAnswer('I need Friday off.') }),
  );
});

it('offers to resume an edit that was left unsaved', async () => {
  await openResult('dear-man');
  await pressControl(/^Assert, /);
  await typeText('Assert', 'I need Friday off.');
  await pressControl('Back');

  await pressControl('Go on editing');

  expect(screen.getByLabelText('Assert')).toHaveDisplayValue('I need Friday off.');
});

it('starts an empty worksheet on "Do it again"', async () => {
  await openResult('dear-man');

  await pressControl('Do it again');

  expect(screen.getByLabelText('The conversation')).toHaveDisplayValue('');
});

it('adds a result to the next session’s topics', async () => {
  const app = await openResult('dear-man');

  await pressControl('Bring to my session');

  await waitForServerRows(app, 'sessionTopics', [{ text: 'DEAR MAN', journalEntryId: 'dear-man' }]);
});

it('deletes a result with Undo', async () => {
  const app = await openResult('dear-man');
  await pressControl('Delete');
  await waitForServerRows(app, 'journalEntries', [{ deletedAt: expect.any(Number) }]);

  await pressControl('Undo');

  await waitForServerRows(app, 'journalEntries', [{ deletedAt: null }]);
});

it('shows markup in an answer as text', async () => {
  await openResult('dear-man', { answers: { describe: buildTextAnswer(MARKUP_TEXT) } });

  expect(await screen.findByText(MARKUP_TEXT)).toBeOnTheScreen();
});

describe('text that release 1.0 added to the body', () => {
  const fields = {
    answers: { describe: buildTextAnswer('Three Fridays') },
    body: '<h3>Describe</h3><div>Three Fridays</div><div>She said yes!</div>',
  };

  it('is shown with the result', async () => {
    await openResult('dear-man', fields);

    expect(
      await screen.findByRole('button', { name: 'Also written, She said yes!' }),
    ).toBeOnTheScreen();
  });

  it('stays in the body after an answer is edited', async () => {
    const app = await openResult('dear-man', fields);
    await pressControl(/^Describe, /);
    await typeText('Describe', 'Four Fridays');

    await pressControl('Save');

    await waitForServerRows(app, 'journalEntries', [
      {
        body: '<h3>Describe</h3><div>Four Fridays</div><h3>Also written</h3><div>She said yes!</div>',
      },
    ]);
  });
});

it.each([
  ['an unknown worksheet', { worksheetId: 'later-worksheet' }],
  ['answers that do not fit', { worksheetAnswers: '{"later":{"type":"drawing"}}' }],
])('shows the body of %s, and offers no editing', async (_name, fields) => {
  await openResult('dear-man', { ...fields, body: '<div>Kept text</div>' });

  expect(await screen.findByText('Kept text')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

describe('the PDF', () => {
  it('leads a free user to the paywall', async () => {
    await openResult('dear-man');

    await pressControl('Share as a PDF');

    expect(getCurrentRoute().name).toBe('Paywall');
  });

  it('says in its title that a chain is one', async () => {
    const fields = { title: 'Spending', targetId: 'spending' };
    const { services } = await openResult('chain-analysis', fields, { subscription: 'active' });

    await pressControl('Share as a PDF');

    await waitFor(() => expect(services.documents.files).toHaveLength(1));
    expect(services.documents.files[0].html).toContain('Chain analysis: Spending');
  });

  it('escapes answers in paragraphs and in boxes', async () => {
    const answers = {
      urge: buildTextAnswer(MARKUP_TEXT),
      actingPros: buildListAnswer(MARKUP_TEXT),
    };
    const { services } = await openResult('pros-and-cons', { answers }, { subscription: 'active' });

    await pressControl('Share as a PDF');

    await waitFor(() => expect(services.documents.files).toHaveLength(1));
    expect(
      services.documents.files[0].html.match(/&lt;b&gt;bold&lt;\/b&gt; 🌱 مرحبا/g),
    ).toHaveLength(2);
  });
});
