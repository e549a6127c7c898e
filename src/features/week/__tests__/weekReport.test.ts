import { getRangeEndingOn, listDates } from '@midpath/core';
import { STANDARD_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { buildCards } from '@tests/support/cardRows';
import { HARD_DAYS } from '@tests/support/therapyWeek';
import { describeAgendaLine } from '../agenda/agendaText';
import { buildWeekReport } from '../buildWeekReport';
import { buildGridSections } from '../grid/gridSections';

const SATURDAY = '2020-03-14';

function buildReport(days, activeTargets = [], signUpDate = '2020-01-01') {
  const targets = activeTargets.map((target, order) => ({ ...target, order, active: true }));
  return buildWeekReport(listDates(getRangeEndingOn(SATURDAY, 7)), {
    cards: buildCards(SATURDAY, days),
    configuration: { targets, cardSkills: [], skills: [], activities: [] },
    homeworkItems: [],
    today: SATURDAY,
    signUpDate,
  });
}

function describeLines(lines) {
  return lines.map((line) => Object.values(describeAgendaLine(line, 7)).join(' | '));
}

describe('the agenda', () => {
  it('lists suicide and self-harm first, then quitting, then drinking', () => {
    const { agenda } = buildReport([{ mood: 3 }, ...HARD_DAYS], STANDARD_CARD_ITEMS.targets);

    expect(
      describeLines([
        ...agenda.lifeThreatening,
        ...agenda.therapyInterfering,
        ...agenda.qualityOfLife,
      ]),
    ).toEqual([
      'Suicide urge reached 5 | Friday · didn’t act · rated on 1 of 7 days · not rated last week',
      'Self-harm | Acted on Thursday | reached 4 · rated on 1 of 7 days · not rated last week',
      'Urge to quit therapy reached 4 | Friday · not rated last week',
      'Alcohol or drugs | Acted on Wednesday (3 in all) | reached 5 · not rated last week',
    ]);
  });

  it('counts no missed card before sign-up', () => {
    const { agenda } = buildReport([], [], '2020-03-11');

    expect(agenda.therapyInterfering).toEqual([
      { type: 'missedCards', dates: ['2020-03-11', '2020-03-12', '2020-03-13'] },
    ]);
  });

  it('lists no day before sign-up as blank', () => {
    expect(buildReport([], [], SATURDAY).agenda.blankDates).toEqual([SATURDAY]);
  });

  it('never reads a week of blanks as safe', () => {
    const { agenda } = buildReport([], STANDARD_CARD_ITEMS.targets);

    expect(describeLines(agenda.lifeThreatening)).toEqual([
      'Suicide urge: not answered | The cards don’t say how this week was · not rated last week',
      'Self-harm urge: not answered | The cards don’t say how this week was · not rated last week',
    ]);
  });

  it.each([
    [Array(7).fill({ rating: 3, acted: false }), 'didn’t act · not rated last week'],
    [[{ rating: 4 }], 'Saturday · didn’t say whether you acted'],
    [[{ rating: 0, acted: false }], 'highest 0 | Rated on 1 of 7 days · didn’t act'],
    [
      [{ rating: 3 }, { rating: 5, acted: false }],
      'Saturday · 3 or more on 2 days · didn’t act on 1 day, didn’t say on Friday',
    ],
    [
      [
        { rating: 5, acted: false },
        { rating: 2, acted: true },
      ],
      'Acted on Saturday | reached 5 on Friday',
    ],
    [[{ rating: 4 }, { rating: 5, acted: true }], 'reached 5 · 3 or more on 2 days'],
    [[{ acted: true, count: 1 }], 'Acted on Saturday (once)'],
    [
      [{ rating: 4 }, ...Array(6).fill(null), { rating: 1, acted: false, label: 'SI' }],
      'didn’t act · as “Suicide”, last week’s highest was 4',
    ],
    [
      [{ rating: 5, acted: true }, ...Array(6).fill(null), { rating: 1 }],
      'last week’s highest was 5, acted on 1 day',
    ],
  ])('describes the answers %j as "%s"', (answers, expected) => {
    const { agenda } = buildReport(answers.map((suicide) => suicide && { targets: { suicide } }));

    expect(describeLines(agenda.lifeThreatening)[0]).toContain(expected);
  });

  it('ranks a user’s own target as the built-in one of the same name', () => {
    const own = { label: 'Urge to quit therapy', kind: 'urge', isSafetyRelated: false, rating: 3 };

    const { agenda } = buildReport([{ targets: { own } }]);

    expect(describeLines(agenda.therapyInterfering)[0]).toMatch(/^Urge to quit therapy reached 3/);
  });

  it('counts a user’s own medication activity', () => {
    const { agenda } = buildReport([
      { activities: { own: { label: 'Took my medication', unit: 'toggle', value: 0 } } },
    ]);

    expect(describeLines(agenda.qualityOfLife)).toEqual([
      'Took my medication | Answered No on Saturday',
    ]);
  });
});

describe('the grid', () => {
  function listItemRows(days) {
    return buildGridSections(buildReport(days).table)
      .slice(1)
      .flatMap(({ rows }) => rows);
  }

  it.each([
    [{ targets: { 'self-harm': { rating: 4, acted: false } } }, '4', '4, didn’t act on it', 4],
    [{ targets: { 'self-harm': { rating: 4 } } }, '4?', '4, didn’t say whether you acted', 4],
    [{ targets: { 'self-harm': { rating: 0, acted: true } } }, '0•', '0, acted on it', 0],
    [
      { targets: { 'self-harm': { rating: 5, acted: true, count: 2 } } },
      '5×2',
      '5, acted on it, 2 in all',
      5,
    ],
    [{ targets: { 'self-harm': { acted: false } } }, 'No', 'didn’t act on it', 0],
    [{ targets: { joy: { rating: 5 } } }, '5', '5', 5],
    [{ activities: { medication: { value: 0 } } }, 'No', 'No', 0],
    [{ activities: { sleep: { value: 390 } } }, '6.5', '6.5 h', 0],
    [{ activities: { walk: { value: 45 } } }, '45', '45 min', 0],
    [{ skills: { stop: { rating: 3 } } }, '3', '3, Tried, but couldn’t use it', 0],
    [{ skills: { stop: { rating: 5 } } }, '5', '5, Used it, and it helped', 4],
  ])('shows %j as "%s"', (answers, text, description, shade) => {
    expect(listItemRows([answers])[0].cells[6]).toMatchObject({ text, description, shade });
  });

  it('names both kinds of a target whose kind changed', () => {
    const rows = listItemRows([
      { targets: { shame: { rating: 1 } } },
      { targets: { shame: { rating: 2, kind: 'thought' } } },
    ]);

    expect(rows.map(({ label }) => label)).toEqual(['Shame (feeling)', 'Shame (thought)']);
  });
});
