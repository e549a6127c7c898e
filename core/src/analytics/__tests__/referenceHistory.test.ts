import { buildTable } from '@tests/support/cardRows';
import { compareActivities } from '../activityComparisons';
import { compareMoodAverages, comparePeriods } from '../periodComparison';
import { summarizeStrongUrgeDays } from '../strongUrgeDays';

// One digit per day, and a dash for a day without a card. The expected values come from NumPy and SciPy.
const MOODS = '11221122122121322120120303-32134222132222142-2-22322124-2-4132-4332323';
const URGES = '32332224345034345144243443-33122331130214413-4-33331123-1-2333-3013213';
const ACTED = '00000000011001010001000000-00000000000000100-0-00000000-0-0000-0000000';
const SKILL = '15564322542151126340266472-01671416150575262-6-46103176-2-3055-6466522';
const SLEEP = '97897895455994684846856585-66777798887696594-7-46447968-8-6756-5944598';

function buildDay(index) {
  return {
    mood: Number(MOODS[index]),
    targets: { 'self-harm': { rating: Number(URGES[index]), acted: ACTED[index] === '1' } },
    skills: { stop: { rating: Number(SKILL[index]) } },
    activities: { sleep: { value: 60 * Number(SLEEP[index]) } },
  };
}

const table = buildTable([...MOODS].map((mood, index) => (mood === '-' ? null : buildDay(index))));

it('averages the mood of the first and the latest four weeks', () => {
  expect(compareMoodAverages(table)).toEqual({
    first: expect.closeTo(1.5925925925925926, 12),
    latest: expect.closeTo(2.5217391304347827, 12),
  });
});

it.each([
  ['acted', 5, 0],
  ['strongUrge', 11, 1],
  ['helpfulSkill', 5, 4],
])('counts the %s days of both periods', (measure, firstDayCount, latestDayCount) => {
  expect(
    comparePeriods(table).frequencies.find((change) => change.measure === measure),
  ).toMatchObject({
    first: { dayCount: firstDayCount, answeredDayCount: 27 },
    latest: { dayCount: latestDayCount, answeredDayCount: 23 },
  });
});

it('counts what helped on hard days', () => {
  expect(summarizeStrongUrgeDays(table)).toMatchObject({
    dayCount: 14,
    skills: [{ label: 'STOP', usedDayCount: 8, helpedDayCount: 2 }],
  });
});

it('compares the urge, and not the mood, between shorter and longer sleep', () => {
  expect(compareActivities(table)).toMatchObject([
    {
      target: { label: 'Self-harm' },
      threshold: 7 * 60,
      lower: { dayCount: 31, average: expect.closeTo(3.225806451612903, 12) },
      upper: { dayCount: 33, average: 2 },
    },
  ]);
});
