import { buildCards } from '@tests/support/cardRows';
import { getRangeEndingOn } from '../../dates';
import { computeAnalytics } from '../computeAnalytics';

const END_DATE = '2026-03-10';

function computeWeekAnalytics(days) {
  return computeAnalytics(buildCards(END_DATE, days), getRangeEndingOn(END_DATE, 7));
}

it('counts a card without a mood as filled in, but not in the average', () => {
  const analytics = computeWeekAnalytics([{ mood: 4 }, { note: 'No mood' }, null, { mood: 2 }]);

  expect(analytics).toMatchObject({ dayCount: 7, filledDayCount: 3, mood: { average: 3 } });
});

it('counts nothing of a deleted card', () => {
  const deletedCard = { mood: 0, deletedAt: 1, skills: { stop: { rating: 5 } } };

  expect(computeWeekAnalytics([deletedCard])).toEqual(computeWeekAnalytics([]));
});

it('counts nothing of a card before the range', () => {
  const days = [{ mood: 0, targets: { shame: { rating: 5 } } }, ...Array(7).fill(null)];

  expect(computeWeekAnalytics(days)).toEqual(computeWeekAnalytics([]));
});

it('counts a skill as used from 4, and as having helped at 5 and 7', () => {
  const days = [1, 2, 3, 4, 5, 6, 7].map((rating) => ({ skills: { stop: { rating } } }));

  expect(computeWeekAnalytics(days).skills).toMatchObject([{ usedDayCount: 4, helpedDayCount: 2 }]);
});

it('lists the most used skill first', () => {
  const { skills } = computeWeekAnalytics([
    { skills: { stop: { rating: 5 }, 'wise-mind': { rating: 4 } } },
    { skills: { 'wise-mind': { rating: 4 } } },
  ]);

  expect(skills.map(({ label }) => label)).toEqual(['Wise Mind', 'STOP']);
});

it('sums the uses of a module’s skills', () => {
  const skills = { stop: { rating: 5 }, 'self-soothe': { rating: 4 }, 'wise-mind': { rating: 7 } };

  expect(computeWeekAnalytics([{ skills }]).modules).toContainEqual({
    module: 'distressTolerance',
    useCount: 2,
    helpedCount: 1,
  });
});

it('counts the days on which a target was acted on, rated or not', () => {
  const answers = [{ rating: 5, acted: true }, { acted: true }, { rating: 1, acted: false }];

  const { targets } = computeWeekAnalytics(
    answers.map((answer) => ({ targets: { 'self-harm': answer } })),
  );

  expect(targets).toMatchObject([{ actedDayCount: 2, rating: { average: 3 } }]);
});

it('does not count an activity of 0 minutes as done', () => {
  const days = [20, 0, 45].map((value) => ({ activities: { walk: { value } } }));

  expect(computeWeekAnalytics(days).activities).toMatchObject([
    { doneDayCount: 2, totalMinutes: 65 },
  ]);
});

it('correlates an activity’s minutes with mood', () => {
  const days = Array.from({ length: 14 }, (_, index) => ({
    mood: index % 5,
    activities: { walk: { value: 10 * (index % 5) } },
  }));

  const { activities } = computeAnalytics(
    buildCards(END_DATE, days),
    getRangeEndingOn(END_DATE, 30),
  );

  expect(activities[0].correlation.coefficient).toBeCloseTo(1);
});

it.each([
  [2, false],
  [3, true],
])('correlates a skill that was used on %d days: %s', (usedDayCount, expected) => {
  const days = Array.from({ length: 14 }, (_, index) => ({
    mood: index % 5,
    skills: { stop: { rating: index < usedDayCount ? 5 : index % 3 } },
  }));

  const { skills } = computeAnalytics(buildCards(END_DATE, days), getRangeEndingOn(END_DATE, 30));

  expect(skills[0].correlation !== null).toBe(expected);
});

it('does not correlate an unanswered night as one without sleep', () => {
  const days = Array.from({ length: 14 }, (_, index) => ({
    mood: index % 5,
    activities: { sleep: { value: 300 + 60 * (index % 5) } },
  }));

  const { activities } = computeAnalytics(
    buildCards(END_DATE, [...days, { mood: 5 }]),
    getRangeEndingOn(END_DATE, 30),
  );

  expect(activities[0].correlation).toMatchObject({
    coefficient: expect.closeTo(1),
    pairedDayCount: 14,
  });
});

describe('for a provider', () => {
  const analytics = computeWeekAnalytics([
    {
      note: 'A private note',
      targets: { 'self-harm': { acted: true } },
      skills: { stop: { rating: 5 } },
      activities: { medication: { value: 1 } },
    },
  ]);

  it('is plain JSON', () => {
    expect(JSON.parse(JSON.stringify(analytics))).toStrictEqual(analytics);
  });

  it('contains no note and no date', () => {
    expect(JSON.stringify(analytics)).not.toMatch(/private|2026/);
  });
});
