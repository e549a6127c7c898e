import { buildTable } from '@tests/support/cardRows';
import { sortCardTable } from '../sortCardTable';

describe('buildCardTable', () => {
  it('gives a missing or unanswered day null, never 0', () => {
    const table = buildTable([{ mood: 0 }, null, { note: 'No mood' }, { mood: 2 }]);

    expect(table.moods).toEqual([0, null, null, 2]);
  });

  it.each([
    ['targets', 'self-harm', { rating: 4 }, 'Self-harm'],
    ['skills', 'stop', { rating: 5 }, 'STOP'],
    ['activities', 'walk', { value: 30 }, 'Walk'],
  ])(
    'keeps the answers of renamed %s under their recorded labels',
    (section, id, answer, label) => {
      const table = buildTable([
        { [section]: { [id]: answer } },
        { [section]: { [id]: { ...answer, label: 'Renamed' } } },
      ]);

      expect(table[section].map((series) => series.label)).toEqual([label, 'Renamed']);
    },
  );

  it('splits a target whose kind changed', () => {
    const table = buildTable([
      { targets: { 'self-harm': { acted: true } } },
      { targets: { 'self-harm': { kind: 'thought', rating: 2 } } },
    ]);

    expect(table.targets).toMatchObject([
      { kind: 'behaviour', acted: [true, null] },
      { kind: 'thought', ratings: [null, 2] },
    ]);
  });

  it('ignores a count that remains after "acted" was changed to no', () => {
    const table = buildTable([{ targets: { 'self-harm': { acted: false, count: 2 } } }]);

    expect(table.targets[0].counts).toEqual([null]);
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
      { id: 'self-harm', label: 'Self-harm', order: 0, isSafetyRelated: false },
      { id: 'shame', label: 'Shame', order: 1, isSafetyRelated: true },
    ];

    const sortedTable = sortCardTable(table, { ...NO_CONFIGURATION, targets });

    expect(sortedTable.targets.map(({ targetId }) => targetId)).toEqual(['shame', 'self-harm']);
  });

  it('keeps the recorded rank of a target that was renamed since', () => {
    const table = buildTable([{ targets: { 'self-harm': { rating: 1 } } }]);
    const targets = [{ id: 'self-harm', label: 'Overspending', order: 0, isSafetyRelated: false }];

    expect(sortCardTable(table, { ...NO_CONFIGURATION, targets }).targets[0].isSafetyRelated).toBe(
      true,
    );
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
