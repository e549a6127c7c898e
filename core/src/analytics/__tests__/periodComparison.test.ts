import { buildTable } from '@tests/support/cardRows';
import { listAssessmentChanges } from '../assessmentChanges';
import { comparePeriods } from '../periodComparison';

const ACTED_DAY = { targets: { 'self-harm': { acted: true } } };

function buildPeriod(dayCount, otherDay = null) {
  return [...Array(dayCount).fill(ACTED_DAY), ...Array(28 - dayCount).fill(otherDay)];
}

it.each([
  [14, 14, true],
  [14, 13, false],
  [13, 14, false],
  [28, 19, true],
  [28, 18, false],
])('compares %d first cards with %d latest cards: %s', (firstCount, latestCount, expected) => {
  const table = buildTable([...buildPeriod(firstCount), ...buildPeriod(latestCount)]);

  expect(comparePeriods(table) !== null).toBe(expected);
});

it('compares nothing while the periods overlap', () => {
  expect(comparePeriods(buildTable([null, ...Array(55).fill(ACTED_DAY)]))).toBeNull();
});

it('does not let fewer cards pass as fewer days acted on', () => {
  const { frequencies } = comparePeriods(buildTable([...buildPeriod(28), ...buildPeriod(21)]));

  expect(frequencies).toMatchObject([{ measure: 'acted', areCountsComparable: false }]);
});

it('leaves out a question that the latest cards rarely answer', () => {
  const table = buildTable([...buildPeriod(28), ...buildPeriod(2, { mood: 3 })]);

  expect(comparePeriods(table).frequencies).toEqual([]);
});

it('reports a safety-related question that the latest cards rarely answer', () => {
  const ratedDay = { targets: { 'self-harm': { rating: 1 } } };
  const table = buildTable([...buildPeriod(14, ratedDay), ...buildPeriod(13, ratedDay)]);

  expect(comparePeriods(table).incomparableSafetyMeasures).toMatchObject([
    { measure: 'acted', target: { label: 'Self-harm' } },
  ]);
});

it('does not count imported cards as days on which no skill helped', () => {
  const table = buildTable([
    ...Array(28).fill({ mood: 2, isImported: true }),
    ...Array(28).fill({ skills: { stop: { rating: 5 } } }),
  ]);

  expect(comparePeriods(table).frequencies).toEqual([]);
});

it('pairs the first and the latest response of each assessment taken twice', () => {
  const responses = [
    ['phq-9', 3, 11],
    ['phq-9', 1, 19],
    ['phq-9', 2, 22],
    ['gad-7', 1, 15],
  ].map(([assessmentId, day, total]) => ({
    assessmentId,
    total,
    date: `2026-03-0${day}`,
    completedAt: day,
    deletedAt: null,
  }));

  expect(listAssessmentChanges(responses)).toMatchObject([
    { first: { total: 19 }, latest: { total: 11 } },
  ]);
});
