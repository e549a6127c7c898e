import { buildTable } from '@tests/support/cardRows';
import { createSeededRandom } from '../../random';
import { compareActivities } from '../activityComparisons';

/** Each `x` of `pattern` is a day with `value` and a low mood. The others have Yes and a good mood. */
function buildMedicationTable(pattern, value) {
  const goodDay = { mood: 4, activities: { medication: { value: 1 } } };
  const lowDay = { mood: 1, activities: { medication: { value } } };
  return buildTable([...pattern].map((character) => (character === 'x' ? lowDay : goodDay)));
}

it('compares with seven days on the smaller side', () => {
  expect(compareActivities(buildMedicationTable('x..x.xx...x...x.x...', 0))).toHaveLength(1);
});

it('does not compare with six days on the smaller side', () => {
  expect(compareActivities(buildMedicationTable('x..x.x....x...x.x...', 0))).toEqual([]);
});

it('does not count an unanswered toggle as No', () => {
  expect(compareActivities(buildMedicationTable('x..x.xx...x...x.x...', null))).toEqual([]);
});

describe('over 1,000 seeded histories of the standard card', () => {
  const HISTORY_COUNT = 1000;
  const { cos, log, max, min, PI, round, sqrt } = Math;

  /** `persistence` is the correlation between neighboring days, and `drift` a trend that every item shares. */
  function simulateTable(seed, { dayCount, persistence, drift = 0, sleepEffect = 0 }) {
    const random = createSeededRandom(`history ${seed}`);
    const drawNormal = () => sqrt(-2 * log(1 - random())) * cos(2 * PI * random());
    const filledDays = Array.from({ length: dayCount }, () => random() < 0.85);

    function simulateValues(convertScore) {
      let score = drawNormal();
      return filledDays.map((isFilled, dayIndex) => {
        score = persistence * score + sqrt(1 - persistence ** 2) * drawNormal();
        return isFilled
          ? convertScore(score + drift * (dayIndex / dayCount - 0.5), dayIndex)
          : null;
      });
    }

    const clampRating = (value) => max(0, min(5, round(value)));
    const sleepMinutes = simulateValues((score) => 30 * round(13 + 2.5 * score));
    return {
      moods: simulateValues((score, dayIndex) =>
        clampRating(2.5 + score - (sleepMinutes[dayIndex] < 390 ? sleepEffect : 0)),
      ),
      targets: [-1, 0, 1, 2].map((mean) => ({
        kind: 'urge',
        ratings: simulateValues((score) => clampRating(mean - 1.5 * score)),
      })),
      activities: [
        { values: sleepMinutes },
        { values: simulateValues((score) => Number(score > -0.8)) },
      ],
    };
  }

  function computeShownRate(options) {
    const seeds = [...Array(HISTORY_COUNT).keys()];
    const shownSeeds = seeds.filter(
      (seed) => compareActivities(simulateTable(seed, options)).length > 0,
    );
    return shownSeeds.length / HISTORY_COUNT;
  }

  it.each([
    { dayCount: 30, persistence: 0 },
    { dayCount: 90, persistence: 0 },
    { dayCount: 30, persistence: 0.7 },
    { dayCount: 90, persistence: 0.7 },
    { dayCount: 365, persistence: 0.7 },
    { dayCount: 365, persistence: 0.4, drift: 1 },
  ])('shows a comparison for at most 5%% without an effect: %j', (options) => {
    expect(computeShownRate(options)).toBeLessThanOrEqual(0.05);
  });

  it('shows one for most histories when short sleep lowers mood by a point for 90 days', () => {
    expect(computeShownRate({ dayCount: 90, persistence: 0, sleepEffect: 1 })).toBeGreaterThan(0.5);
  });
});
