import { buildCards } from '@tests/support/cardRows';
import { getRangeEndingOn, listDates } from '../../dates';
import { buildCardTable } from '../cardTable';
import { sortCardTable } from '../sortCardTable';

const END_DATE = '2026-03-10';

function buildTable(days) {
  return buildCardTable(
    buildCards(END_DATE, days),
    listDates(getRangeEndingOn(END_DATE, days.length)),
  );
}

describe('buildCardTable', () => {
  it('gives a missing or unanswered day null, never 0', () => {
    const table = buildTable([{ mood: 0 }, null, { note: 'No mood' }, { mood: 2 }]);

    expect(table.moods).toEqual([0, null, null, 2]);
  });

  it('keeps a renamed target in one series, under its latest label', () => {
    const table = buildTable([
      { targets: { shame: { rating: 1 } } },
      { targets: { shame: { rating: 2, label: 'Guilt' } } },
    ]);

    expect(table.targets).toMatchObject([{ label: 'Guilt', ratings: [1, 2] }]);
  });

  it('splits an activity whose unit changed', () => {
    const table = buildTable([
      { activities: { walk: { unit: 'toggle', value: 1 } } },
      { activities: { walk: { value: 30 } } },
    ]);

    expect(table.activities).toMatchObject([
      { unit: 'toggle', values: [1, null] },
      { unit: 'minutes', values: [null, 30] },
    ]);
  });
});

describe('sortCardTable', () => {
  const NO_CONFIGURATION = { targets: [], cardSkills: [], activities: [] };

  it('puts the targets that are now safety-related first', () => {
    const table = buildTable([{ targets: { 'self-harm': { rating: 1 }, shame: { rating: 1 } } }]);
    const targets = [
      { id: 'self-harm', order: 0, isSafetyRelated: false },
      { id: 'shame', order: 1, isSafetyRelated: true },
    ];

    const sortedTable = sortCardTable(table, { ...NO_CONFIGURATION, targets });

    expect(sortedTable.targets.map(({ targetId }) => targetId)).toEqual(['shame', 'self-harm']);
  });

  it('follows the card’s order, with skills that are not on the card last', () => {
    const table = buildTable([
      { skills: { 'dear-man': { rating: 5 }, stop: { rating: 5 }, 'wise-mind': { rating: 5 } } },
    ]);
    const cardSkills = [
      { id: 'stop', order: 1 },
      { id: 'wise-mind', order: 0 },
    ];

    const { skills } = sortCardTable(table, { ...NO_CONFIGURATION, cardSkills });

    expect(skills.map(({ skillId }) => skillId)).toEqual(['wise-mind', 'stop', 'dear-man']);
  });
});
