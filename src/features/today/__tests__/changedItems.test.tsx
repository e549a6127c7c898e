import { addDays } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { SAMPLE_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { buildRecentCardRows } from '@tests/support/cardRows';
import {
  launchApp,
  navigateTo,
  pressControl,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

/** Launches with the cards of `days`, which were answered before a sample item got `changes`. */
function launchWithChangedItem(section, itemId, changes, days) {
  const { id, ...details } = SAMPLE_CARD_ITEMS[section].find((item) => item.id === itemId);
  const buildExtraRows = (context) => [
    buildSeedRow(context, section, id, { ...details, active: true, order: 0, ...changes }),
    ...buildRecentCardRows(context, days),
  ];
  return launchApp({ account: { buildExtraRows } });
}

describe('an inactive item on a past card', () => {
  it('keeps its field while the field is empty', async () => {
    const app = await launchWithChangedItem('activities', 'walk', { active: false }, [
      { activities: { walk: { value: 30 } } },
      null,
    ]);
    await navigateTo('Card', { date: addDays(app.today, -1) });

    await typeText('Walk, minutes', '');
    await typeText('Walk, minutes', '45');

    await waitForServerRows(app, 'entryActivities', [{ value: 45 }]);
  });

  it('keeps its scale after the rating is cleared', async () => {
    const app = await launchWithChangedItem('targets', 'shame', { active: false }, [
      { targets: { shame: { rating: 2 } } },
      null,
    ]);
    await navigateTo('Card', { date: addDays(app.today, -1) });

    await pressControl('Shame, 2 of 5', 'radio');

    expect(screen.getByRole('radio', { name: 'Shame, 2 of 5' })).not.toBeChecked();
  });
});

describe('an activity that changes after today’s answer', () => {
  const launchWithNewUnit = () =>
    launchWithChangedItem('activities', 'medication', { label: 'Yoga', unit: 'minutes' }, [
      { activities: { medication: { value: 1 } } },
    ]);

  it('still shows the answer as recorded', async () => {
    await launchWithNewUnit();

    expect(screen.getByRole('radio', { name: 'Took medication, Yes' })).toBeChecked();
  });

  it('records a new answer under the new label and unit', async () => {
    const app = await launchWithNewUnit();

    await pressControl('Answer again as Yoga');
    await typeText('Yoga, minutes', '20');

    await waitForServerRows(app, 'entryActivities', [
      { label: 'Yoga', unit: 'minutes', value: 20 },
    ]);
  });

  it('gets its recorded answer back with Undo', async () => {
    await launchWithNewUnit();
    await pressControl('Answer again as Yoga');

    await pressControl('Undo');

    expect(screen.getByRole('radio', { name: 'Took medication, Yes' })).toBeChecked();
  });

  it('keeps the recorded unit while its field is retyped', async () => {
    const app = await launchWithChangedItem('activities', 'walk', { unit: 'toggle' }, [
      { activities: { walk: { value: 30 } } },
    ]);

    await typeText('Walk, minutes', '');
    await typeText('Walk, minutes', '45');

    await waitForServerRows(app, 'entryActivities', [{ unit: 'minutes', value: 45 }]);
  });
});

describe('a target that changes after today’s answer', () => {
  it.each([{ kind: 'feeling' }, { label: 'Overspending' }])(
    'still shows "acted" as recorded after %j',
    async (changes) => {
      await launchWithChangedItem('targets', 'self-harm', changes, [
        { targets: { 'self-harm': { acted: true } } },
      ]);

      expect(screen.getByRole('radio', { name: 'Self-harm, acted on it' })).toBeChecked();
    },
  );

  it('offers help once it has become safety-related', async () => {
    await launchWithChangedItem('targets', 'shame', { isSafetyRelated: true }, [
      { targets: { shame: { rating: 1 } } },
    ]);

    await pressControl('Shame, 5 of 5', 'radio');

    expect(screen.getByRole('button', { name: 'Get help' })).toBeOnTheScreen();
  });
});

describe.each([
  {
    section: 'targets',
    id: 'shame',
    label: 'Shame',
    changes: { kind: 'sensation' },
    answer: { rating: 2 },
    answerCollection: 'entryTargets',
  },
  {
    section: 'activities',
    id: 'walk',
    label: 'Walk',
    changes: { unit: 'steps' },
    answer: { value: 900 },
    answerCollection: 'entryActivities',
  },
])(
  '$label with the unknown value $changes',
  ({ section, id, label, changes, answer, answerCollection }) => {
    const days = [{ [section]: { [id]: { ...changes, ...answer } } }];

    it.each([
      ['the item', changes, []],
      ['only today’s answer', {}, days],
    ])(
      'shows an update notice and no control when %s has it',
      async (_name, itemChanges, answeredDays) => {
        await launchWithChangedItem(section, id, itemChanges, answeredDays);

        expect(screen.getByText(new RegExp(`^A newer Midpath made “${label}”`))).toBeOnTheScreen();
        expect(screen.queryAllByLabelText(new RegExp(`^${label}`))).toEqual([]);
      },
    );

    it('is unchanged when the rest of the card is filled in', async () => {
      const app = await launchWithChangedItem(section, id, changes, days);
      const [initialRow] = await app.server.listRows(app.uid, answerCollection);

      await pressControl('Rest are 0, Urges');
      await pressControl('Mood 3, Okay', 'radio');

      await waitForServerRows(app, 'diaryEntries', [{ mood: 3 }]);
      expect(app.server.readRow(app.uid, answerCollection, initialRow.id)).toEqual(initialRow);
    });
  },
);
