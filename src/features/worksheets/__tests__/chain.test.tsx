import { addDays } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { buildWorksheetRow } from '@dev/sampleData/sampleWorksheets';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import {
  doubleTapControl,
  launchApp,
  navigateTo,
  openTab,
  pressControl,
  restartApp,
  typeText,
} from '@tests/support/launchApp';
import { buildTextAnswer } from '@tests/support/worksheetAnswers';
import { openQuestion, waitForServerAnswers } from '@tests/support/worksheetForm';

const TARGET = { id: 'self-harm', label: 'Self-harm' };

function buildChainRow(context, fields) {
  return buildWorksheetRow(context, 'chain-analysis', {
    id: `chain_${context.today}_${TARGET.id}`,
    title: TARGET.label,
    targetId: TARGET.id,
    ...fields,
  });
}

async function startChainFromJournal() {
  await openTab('Journal');
  await pressControl(/^(New chain analysis|Chain analysis, Trace)/);
  await pressControl(TARGET.label);
}

async function openChain(buildRow) {
  const app = await launchApp({
    account: { buildExtraRows: buildRow && ((context) => [buildRow(context)]) },
  });
  await startChainFromJournal();
  return app;
}

async function addTwoLinks() {
  await openQuestion('What came in between?');
  await pressControl('Add a link: Thought');
  await typeText('Link 1', 'Nobody cares');
  await pressControl('Add a link: Body');
  await typeText('Link 2', 'Tight chest');
}

async function finishChain() {
  await openQuestion('Is there anything to repair?');
  await pressControl('Finish');
}

it('saves a chain under its target’s title, with an id from its date and target', async () => {
  const app = await launchApp();
  const date = addDays(app.today, -40);
  await navigateTo('ChainAnalysis', { date, target: TARGET });
  await typeText('What I did', 'At home');

  await finishChain();

  expect(await waitForServerAnswers(app, { behavior: buildTextAnswer('At home') })).toMatchObject({
    id: `chain_${date}_self-harm`,
    date,
    kind: 'chainAnalysis',
    title: 'Self-harm',
    targetId: 'self-harm',
  });
});

it('refuses to finish a chain that holds only its target’s name', async () => {
  await openChain();

  await finishChain();

  expect(screen.getByRole('alert')).toHaveTextContent('Answer at least one question first.');
});

it('saves links in their order after a move', async () => {
  const app = await openChain();
  await addTwoLinks();

  await pressControl('Move link 2 up');
  await finishChain();

  await waitForServerAnswers(app, {
    links: {
      links: [
        { kind: 'body', text: 'Tight chest' },
        { kind: 'thought', text: 'Nobody cares' },
      ],
    },
  });
});

it('changes the kind of a link', async () => {
  await openChain();
  await addTwoLinks();

  await pressControl('Link 2 is: Body');
  await pressControl(/^Feeling/, 'radio');

  expect(screen.getByRole('button', { name: 'Link 2 is: Feeling' })).toBeOnTheScreen();
});

it('restores a removed link on Undo, and keeps what was typed since', async () => {
  await openChain();
  await addTwoLinks();
  await pressControl('Remove link 1');
  await typeText('Link 1', 'Tight throat');

  await pressControl('Undo');

  expect(screen.getByLabelText('Link 1')).toHaveDisplayValue('Nobody cares');
  expect(screen.getByLabelText('Link 2')).toHaveDisplayValue('Tight throat');
});

it('draws a link with the skill that it took from the library', async () => {
  await openChain();
  await addTwoLinks();
  await openQuestion('Where could a skill fit?');

  await pressControl('Choose a skill for link 1');
  await pressControl(/^Check the Facts/);
  await finishChain();

  expect(
    await screen.findByRole('button', {
      name: 'Thought, Nobody cares, Next time: Check the Facts',
    }),
  ).toBeOnTheScreen();
});

it('stays on the last step after a double tap on the step before', async () => {
  await openChain();
  await openQuestion('How can you make it less likely?');

  await doubleTapControl('Continue', 'Finish');

  expect(screen.getByRole('heading', { name: 'Is there anything to repair?' })).toBeOnTheScreen();
});

it('opens the finished chain of a target and day instead of a second one', async () => {
  await openChain(buildChainRow);

  expect(await screen.findByRole('heading', { name: 'Your chain' })).toBeOnTheScreen();
});

it('keeps a draft for each target of a day', async () => {
  const { today } = await openChain();
  await typeText('What I did', 'At home');
  await pressControl('Finish later');

  await navigateTo('ChainAnalysis', { date: today, target: { id: 'lying', label: 'Lying' } });

  expect(await screen.findByLabelText('What I did')).toHaveDisplayValue('Lying');
});

it('leaves a deleted chain’s answers out of the new one', async () => {
  const app = await openChain((context) =>
    buildChainRow(context, { deletedAt: context.now - 1000 }),
  );
  await screen.findByText(/^You deleted a chain about this/);
  await typeText('What I did', 'At home');

  await finishChain();

  expect(await waitForServerAnswers(app, { behavior: buildTextAnswer('At home') })).toMatchObject({
    body: '<h3>What I did</h3><div>At home</div>',
    deletedAt: null,
  });
});

describe('from release 1.0', () => {
  const answers = {
    behavior: 'Self-harm, at home',
    promptingEvent: 'A call',
    vulnerability: 'No sleep',
    links: 'Nobody cares\n\nTight chest',
    consequences: 'Shame',
    skills: 'STOP',
  };

  async function launchWithTextDraft() {
    const app = await launchApp();
    const draft = {
      kind: 'chainAnalysis',
      entryId: 'old',
      date: app.today,
      step: 'consequences',
      answers,
    };
    await app.services.encryptedStorage.writeValue(
      `accounts/${app.uid}/local/journalDrafts/chainAnalyses/${app.today}`,
      draft,
    );
    await restartApp(app.services);
    return app;
  }

  it('finishes a draft with every answer', async () => {
    const app = await launchWithTextDraft();
    await openTab('Journal');
    await pressControl(/^Chain analysis, Draft/);

    await finishChain();

    await waitForServerAnswers(app, {
      ...Object.fromEntries(Object.entries(answers).map(([stepId, text]) => [stepId, { text }])),
      links: { links: [{ text: 'Nobody cares' }, { text: 'Tight chest' }] },
    });
  });

  it('resumes a draft for the target that it names', async () => {
    await launchWithTextDraft();

    await startChainFromJournal();

    expect(await screen.findByLabelText('Afterwards')).toHaveDisplayValue('Shame');
  });

  it('opens an entry that names the target in the text editor', async () => {
    const body = '<h3>The behaviour</h3><div>Self-harm</div>';

    await openChain((context) =>
      buildSeedRow(context, 'journalEntries', 'old', {
        date: context.today,
        kind: 'chainAnalysis',
        title: 'Chain analysis',
        body,
        mood: null,
      }),
    );

    expect(await screen.findByLabelText('Entry')).toHaveDisplayValue(body);
  });
});
