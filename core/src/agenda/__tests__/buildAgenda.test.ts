import { buildTable } from '@tests/support/cardRows';
import { buildAgenda } from '../buildAgenda';

const TODAY = '2026-03-10';
const FILLED_DAY = { mood: 3 };

function buildWeekAgenda(days, { lastWeekDays = [null], ...input } = {}) {
  return buildAgenda({
    week: buildTable(days, TODAY),
    lastWeek: buildTable(lastWeekDays, '2026-03-03'),
    today: TODAY,
    ...input,
  });
}

function isTargetListed(lines) {
  return lines.some(({ meetsRule }) => meetsRule);
}

describe('a target', () => {
  it.each([
    ['suicide', { rating: 0, acted: true }, 'lifeThreatening', true],
    ['suicide', { acted: true }, 'lifeThreatening', true],
    ['suicide', { rating: 3, acted: false }, 'lifeThreatening', true],
    ['suicide', { rating: 2 }, 'lifeThreatening', false],
    ['shame', { rating: 3, isSafetyRelated: true }, 'lifeThreatening', true],
    ['quit-therapy', { rating: 3 }, 'therapyInterfering', true],
    ['quit-therapy', { rating: 2 }, 'therapyInterfering', false],
    ['quit-therapy', { kind: 'behaviour', acted: true }, 'therapyInterfering', true],
    ['alcohol-or-drugs', { rating: 1, acted: true }, 'qualityOfLife', true],
    ['alcohol-or-drugs', { rating: 4, acted: false }, 'qualityOfLife', true],
    ['alcohol-or-drugs', { rating: 3, acted: false }, 'qualityOfLife', false],
    ['joy', { rating: 5 }, 'qualityOfLife', false],
  ])('%s answered %j is listed as %s: %s', (id, answer, rank, expected) => {
    const agenda = buildWeekAgenda([{ targets: { [id]: answer } }]);

    expect(isTargetListed(agenda[rank])).toBe(expected);
  });

  it.each([
    ['suicide', 0, 'lifeThreatening', true],
    ['suicide', 1, 'lifeThreatening', false],
    ['suicide', null, 'lifeThreatening', false],
    ['quit-therapy', 0, 'therapyInterfering', false],
  ])(
    '%s at 2, after a highest of %s, is listed as %s: %s',
    (id, previousRating, rank, expected) => {
      const agenda = buildWeekAgenda([{ targets: { [id]: { rating: 2 } } }], {
        lastWeekDays: [{ targets: { [id]: { rating: previousRating } } }],
      });

      expect(isTargetListed(agenda[rank])).toBe(expected);
    },
  );

  it('that is life-threatening and meets no rule has a line after those that do', () => {
    const { lifeThreatening } = buildWeekAgenda([
      { targets: { suicide: { rating: 1 }, 'self-harm': { rating: 3 } } },
    ]);

    expect(lifeThreatening).toMatchObject([
      { target: { id: 'self-harm' }, meetsRule: true },
      { target: { id: 'suicide' }, meetsRule: false, highestRating: 1 },
    ]);
  });

  it('separates "didn’t act" from "didn’t say"', () => {
    const answers = [{ rating: 5, acted: false }, { rating: 3 }];

    const { lifeThreatening } = buildWeekAgenda(
      answers.map((suicide) => ({ targets: { suicide } })),
    );

    expect(lifeThreatening).toMatchObject([
      { notActedDates: ['2026-03-09'], unstatedDates: [TODAY] },
    ]);
  });

  it('that is renamed is still listed for a rise of 2', () => {
    const { lifeThreatening } = buildWeekAgenda(
      [{ targets: { suicide: { rating: 2, label: 'SI' } } }],
      {
        lastWeekDays: [{ targets: { suicide: { rating: 0 } } }],
      },
    );

    expect(isTargetListed(lifeThreatening)).toBe(true);
  });

  it('keeps answers under another label out of lastWeek', () => {
    const { lifeThreatening } = buildWeekAgenda([{ targets: { suicide: { rating: 1 } } }], {
      lastWeekDays: [{ targets: { suicide: { rating: 5, label: 'Overspending' } } }],
    });

    expect(lifeThreatening[0].lastWeek.highestRating).toBeNull();
  });
});

it('says that a week of blanks has no safety answers', () => {
  expect(buildWeekAgenda(Array(7).fill(null)).lifeThreatening).toEqual([
    { type: 'noSafetyAnswers' },
  ]);
});

it.each([
  ['three past days', [null, null, null, FILLED_DAY], 1],
  ['two past days', [null, null, FILLED_DAY], 0],
  ['two past days and today', [FILLED_DAY, null, null, null], 0],
])('counts missed cards with %s blank', (_name, days, expectedLineCount) => {
  expect(buildWeekAgenda(days).therapyInterfering).toHaveLength(expectedLineCount);
});

it.each([
  [{ dueDate: '2026-03-09', completedDate: null }, 1],
  [{ dueDate: '2026-03-09', completedDate: '2026-03-12' }, 1],
  [{ dueDate: '2026-03-09', completedDate: TODAY }, 0],
  [{ dueDate: '2026-03-11', completedDate: null }, 0],
  [{ dueDate: '2026-02-01', completedDate: null }, 0],
])('gives the homework %j %d open lines', (dates, expectedLineCount) => {
  const agenda = buildWeekAgenda([FILLED_DAY, FILLED_DAY], {
    homeworkItems: [{ title: 'TIPP', ...dates }],
  });

  expect(agenda.therapyInterfering).toHaveLength(expectedLineCount);
});

it.each([
  [{ medication: { value: 0 } }, 1],
  [{ medication: { value: 1 } }, 0],
  [{ medication: { value: null } }, 0],
  [{ walk: { unit: 'toggle', value: 0 } }, 0],
])('gives the activities %j %d lines for missed medication', (activities, expectedLineCount) => {
  expect(buildWeekAgenda([{ mood: 3, activities }]).qualityOfLife).toHaveLength(expectedLineCount);
});

describe('what went well', () => {
  it.each([
    [{ rating: 4, acted: false }, 1],
    [{ rating: 4 }, 0],
    [{ rating: 4, acted: true }, 0],
    [{ rating: 3, acted: false }, 0],
  ])('counts the urge %j as %d resisted', (answer, expected) => {
    const { successes } = buildWeekAgenda([{ targets: { 'self-harm': answer } }]);

    expect(successes.resistedUrgeCount).toBe(expected);
  });

  it('has only the skills that helped', () => {
    const { successes } = buildWeekAgenda([
      { skills: { stop: { rating: 6 }, tipp: { rating: 7 } } },
    ]);

    expect(successes.helpfulSkills).toEqual([{ label: 'TIPP', dayCount: 1 }]);
  });

  it('counts the homework completed in the week', () => {
    const homeworkItems = [TODAY, '2026-02-01'].map((completedDate) => ({
      dueDate: TODAY,
      completedDate,
    }));

    expect(buildWeekAgenda([FILLED_DAY], { homeworkItems }).successes.completedHomeworkCount).toBe(
      1,
    );
  });
});
