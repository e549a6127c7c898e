import { screen } from '@testing-library/react-native';
import { FakeServer } from '@dev/fakes/FakeServer';
import { SAMPLE_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { buildRecentCardRows } from '@tests/support/cardRows';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressControl,
  waitForServerRows,
} from '@tests/support/launchApp';
import { launchRestoringApp } from '@tests/support/phoneStates';

const NOW = '2020-03-14T18:00Z';
const ACTED_DAY = { targets: { 'self-harm': { rating: 5, acted: true } } };

/** `days` end today, Saturday 14 March 2020. */
async function openWeek(days, { buildOtherRows = () => [], ...accountOptions } = {}) {
  const app = await launchApp({
    server: new FakeServer(() => Date.parse(NOW)),
    configure: ({ clock }) => clock.setNow(NOW),
    account: {
      ...accountOptions,
      buildExtraRows: (context) => [
        ...buildRecentCardRows(context, days),
        ...buildOtherRows(context),
      ],
    },
  });
  await navigateTo('WeekGrid');
  await screen.findByText(/^(Mar 8 – 14 · |No cards this week)/);
  return app;
}

it('counts the days that are filled in', async () => {
  await openWeek([{ mood: 1 }, null, { mood: 2, deletedAt: 1 }, { mood: 3 }]);

  expect(screen.getByText('Mar 8 – 14 · 2 of 7 days')).toBeOnTheScreen();
});

it.each([
  ['Mood, Saturday, 0, Very low', { mood: 0 }],
  ['Mood, Saturday, not answered', { note: 'No mood' }],
  ['Self-harm, Saturday, 5, acted on it', ACTED_DAY],
  ['Self-harm, Saturday, didn’t act on it', { targets: { 'self-harm': { acted: false } } }],
  ['STOP, Saturday, 5, Used it, and it helped', { skills: { stop: { rating: 5 } } }],
  ['Walk, min, Saturday, 45', { activities: { walk: { value: 45 } } }],
  ['Took medication, Saturday, Yes', { activities: { medication: { value: 1 } } }],
])('shows the cell "%s"', async (name, answers) => {
  await openWeek([answers]);

  expect(screen.getByLabelText(name)).toBeOnTheScreen();
});

it('opens a cell’s day', async () => {
  await openWeek([{ mood: 4 }, null]);

  await pressControl('Mood, Friday, 4, Good');

  expect(getCurrentRoute()).toMatchObject({ name: 'Card', params: { date: '2020-03-13' } });
});

it('lists a safety-related target first, whatever its order on the card', async () => {
  const cardItems = { ...SAMPLE_CARD_ITEMS, targets: [...SAMPLE_CARD_ITEMS.targets].reverse() };
  await openWeek([{ targets: { shame: { rating: 1 }, 'self-harm': { rating: 2 } } }], {
    cardItems,
  });

  const [firstCell] = screen.getAllByLabelText(/^(Shame|Self-harm), Saturday/);

  expect(firstCell).toHaveAccessibleName('Self-harm, Saturday, 2');
});

it('labels an archived custom skill', async () => {
  const skill = {
    module: 'mindfulness',
    name: 'Walk break',
    explanation: '',
    practiceIdeas: [],
    isCustom: true,
    archived: true,
  };
  await openWeek([{ skills: { custom: { label: 'Walk break', rating: 5 } } }], {
    buildOtherRows: (context) => [
      buildSeedRow(context, 'skills', 'custom', { ...skill, ownerId: context.uid }),
    ],
  });

  expect(screen.getByText('Walk break (archived)')).toBeOnTheScreen();
});

it('shows the week’s notes', async () => {
  await openWeek([{ note: 'Called my sister' }, null]);

  expect(screen.getByText('Called my sister')).toBeOnTheScreen();
});

it('starts a chain analysis from a day with an "acted"', async () => {
  await openWeek([ACTED_DAY, null]);

  await pressControl('Friday was hard, Look at what led up to it');

  expect(getCurrentRoute()).toMatchObject({
    name: 'ChainAnalysis',
    params: { date: '2020-03-13', target: { label: 'Self-harm' } },
  });
});

it('opens the chain analysis that a day already has', async () => {
  const entry = {
    date: '2020-03-14',
    kind: 'chainAnalysis',
    title: 'Saturday',
    body: '',
    mood: null,
  };
  await openWeek([ACTED_DAY], {
    buildOtherRows: (context) => [buildSeedRow(context, 'journalEntries', 'chain', entry)],
  });

  await pressControl('Saturday was hard, Open your chain analysis');

  expect(getCurrentRoute()).toMatchObject({ name: 'JournalEditor', params: { entryId: 'chain' } });
});

it('goes back to weeks that launch did not load', async () => {
  await openWeek([{ mood: 5 }, ...Array(14).fill(null)]);

  await pressControl('Previous week');
  await pressControl('Previous week');

  expect(await screen.findByText('Feb 23 – 29 · 1 of 7 days')).toBeOnTheScreen();
});

it('does not go past the current week', async () => {
  await openWeek([]);

  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

it('stays on the current week when the therapy day changes after paging back and forward', async () => {
  await openWeek([]);
  await pressControl('Previous week');
  await pressControl('Next week');

  await pressControl('Therapy day, No set day');
  await pressControl('Tuesday', 'radio');

  expect(await screen.findByText('Mar 11 – 17')).toBeOnTheScreen();
});

describe('with Tuesday as the therapy day', () => {
  async function openWeekEndingOnTuesday() {
    const app = await openWeek([{ mood: 3 }], { subscription: 'active' });
    await pressControl('Therapy day, No set day');
    await pressControl('Tuesday', 'radio');
    return app;
  }

  it('saves the day', async () => {
    const app = await openWeekEndingOnTuesday();

    await waitForServerRows(app, 'users', [{ therapyDay: 2 }]);
  });

  it('ends the week on the coming Tuesday', async () => {
    await openWeekEndingOnTuesday();

    expect(await screen.findByText('Mar 11 – 17 · 1 of 4 days')).toBeOnTheScreen();
  });

  it('has no cell for a future day', async () => {
    await openWeekEndingOnTuesday();

    expect(screen.queryByLabelText(/^Mood, Sunday/)).toBeNull();
  });

  it('exports the week up to today', async () => {
    await openWeekEndingOnTuesday();

    await pressControl('Export PDF');

    expect(getCurrentRoute()).toMatchObject({
      name: 'ExportPdf',
      params: { startDate: '2020-03-11', endDate: '2020-03-14' },
    });
  });
});

it('leads from Export PDF to the paywall without a subscription', async () => {
  await openWeek([{ mood: 3 }]);

  await pressControl('Export PDF');

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'pdfExport' } });
});

it('shows no grid while a new phone is restoring the week', async () => {
  await launchRestoringApp();

  await navigateTo('WeekGrid');

  expect(await screen.findByText(/^Some of this hasn’t reached this phone/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Mood, Monday/)).toBeNull();
});
