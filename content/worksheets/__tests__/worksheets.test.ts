import {
  ADDED_TEXT_STEP_ID,
  areConditionsMet,
  buildAnswerFields,
  buildResultBlocks,
  CHAIN_LINK_KINDS,
  listActiveSteps,
  listTypedTexts,
  pickFinalAnswers,
  readEntryAnswers,
} from '@midpath/core';
import { getWorksheet, listSkillWorksheets, WORKSHEETS } from '@content/worksheets';
import { buildExampleAnswers } from '@dev/sampleData/sampleWorksheets';
import { buildChoiceAnswer } from '@tests/support/worksheetAnswers';
import { worksheetSchema } from './worksheetSchema';

function listPatternEntries({ when = {}, unless = {} }) {
  return [...Object.entries(when), ...Object.entries(unless)];
}

/** Returns a full set of answers for each combination of options, or a skip, on the steps that branch. */
function listBranches(worksheet) {
  const branchStepIds = [...worksheet.steps, ...worksheet.resultSections]
    .flatMap(listPatternEntries)
    .map(([stepId]) => stepId);
  let combinations = [{}];
  for (const step of worksheet.steps.filter(({ id }) => branchStepIds.includes(id))) {
    const choices = [buildChoiceAnswer(), ...step.options.map(({ id }) => buildChoiceAnswer(id))];
    combinations = combinations.flatMap((overrides) =>
      choices.map((choice) => ({ ...overrides, [step.id]: choice })),
    );
  }
  return combinations.map((overrides) =>
    pickFinalAnswers(worksheet, buildExampleAnswers(worksheet.id, overrides)),
  );
}

function buildChoices(optionIdsByStep) {
  return Object.fromEntries(
    Object.entries(optionIdsByStep).map(([stepId, optionId]) => [
      stepId,
      buildChoiceAnswer(optionId),
    ]),
  );
}

it('has the 22 usual worksheets and the two analyses, with distinct ids', () => {
  expect(new Set(WORKSHEETS.map(({ id }) => id)).size).toBe(24);
});

it('lists a skill’s own worksheet first', () => {
  expect(listSkillWorksheets('accumulate-positive-emotions').map(({ id }) => id)).toEqual([
    'pleasant-events',
    'value-to-first-step',
  ]);
});

describe.each(WORKSHEETS)('$id', (worksheet) => {
  const { steps, resultSections } = worksheet;
  const stepIds = steps.map(({ id }) => id);
  const findStep = (stepId) => steps.find(({ id }) => id === stepId);
  const branches = listBranches(worksheet);

  it('matches the schema, with known skills and icons', () => {
    expect(() => worksheetSchema.validateSync(worksheet, { strict: true })).not.toThrow();
  });

  it.each(['id', 'label'])('gives each step its own %s', (field) => {
    expect(new Set(steps.map((step) => step[field])).size).toBe(steps.length);
  });

  it('has an example for every question', () => {
    expect(steps.filter(({ example }) => !example).map(({ id }) => id)).toEqual([
      ADDED_TEXT_STEP_ID,
    ]);
  });

  it('refers from a step only to earlier steps', () => {
    steps.forEach((step, index) => {
      const references = [
        step.recallStepIds ?? [],
        step.linksStepId ?? [],
        listPatternEntries(step).map(([stepId]) => stepId),
      ].flat();
      expect(stepIds.slice(0, index)).toEqual(expect.arrayContaining(references));
    });
  });

  it('branches only on options that exist', () => {
    const unknownOptionIds = [...steps, ...resultSections]
      .flatMap(listPatternEntries)
      .flatMap(([stepId, optionIds]) =>
        optionIds.filter((optionId) => !findStep(stepId).options.some(({ id }) => id === optionId)),
      );

    expect(unknownOptionIds).toEqual([]);
  });

  it('refers from the result only to its own steps', () => {
    const references = resultSections.flatMap((section) => [
      ...(section.items?.map(({ stepId }) => stepId) ?? section.stepIds ?? []),
      ...[section.titleStepId, section.beforeStepId, section.afterStepId].filter(Boolean),
    ]);

    expect(stepIds).toEqual(expect.arrayContaining(references));
  });

  it('has each note that a step shows, for every option', () => {
    const stepsWithoutNotes = steps.filter(
      ({ noteName, recallStepIds }) =>
        noteName &&
        !recallStepIds.some((stepId) =>
          findStep(stepId).options?.every(({ notes }) => notes?.[noteName]),
        ),
    );

    expect(stepsWithoutNotes).toEqual([]);
  });

  it('reaches every step and result section on some branch', () => {
    const unreachable = [...steps, ...resultSections].filter(
      (part) => !branches.some((answers) => areConditionsMet(part, answers)),
    );

    expect(unreachable).toEqual([]);
  });

  it('shows every typed answer in the result of every branch', () => {
    for (const answers of branches) {
      const shownTexts = buildResultBlocks(worksheet, answers).flatMap(({ items = [] }) =>
        items.flatMap(({ texts }) => texts),
      );
      expect(shownTexts).toEqual(
        expect.arrayContaining(Object.values(answers).flatMap(listTypedTexts)),
      );
    }
  });

  it('reads back the saved answers of every branch', () => {
    for (const answers of branches)
      expect(readEntryAnswers(worksheet, buildAnswerFields(worksheet, answers))).toEqual(answers);
  });
});

it.each([
  ['wise-mind', 'danger'],
  ['radical-acceptance', 'harmed'],
  ['middle-path', 'abuse'],
])('has a caution in %s, which homework opens without its lesson', (worksheetId, word) => {
  expect(getWorksheet(worksheetId).caution).toContain(word);
});

describe('the worksheets that can be pinned to Crisis', () => {
  const worksheets = WORKSHEETS.filter(({ canPinToCrisis }) => canPinToCrisis);

  it('are Pros and Cons, the soothing kit and the lapse plan', () => {
    expect(worksheets.map(({ id }) => id)).toEqual(['pros-and-cons', 'soothing-kit', 'lapse-plan']);
  });

  it('link to no lesson, since Crisis shows them while signed out', () => {
    const sections = worksheets.flatMap(({ resultSections }) => resultSections);

    expect(sections.filter(({ skillId }) => skillId)).toEqual([]);
  });
});

describe('Check the Facts', () => {
  const worksheet = getWorksheet('check-the-facts');
  const listNextSkillIds = (answers) =>
    buildResultBlocks(worksheet, answers).flatMap(({ skillId }) => skillId ?? []);

  it.each([
    [{ fits: 'no' }, 'opposite-action'],
    [{ fits: 'tooStrong' }, 'opposite-action'],
    [{ fits: 'yes', helps: 'no' }, 'opposite-action'],
    [{ fits: 'yes', helps: 'yes', changeable: 'yes' }, 'problem-solving'],
    [{ fits: 'yes', helps: 'yes', changeable: 'no' }, 'radical-acceptance'],
    [{ emotion: 'happiness', fits: 'no' }, 'participate'],
    [{ fits: 'unsure' }, 'mindfulness-of-current-emotions'],
    [{ fits: 'no', helps: 'yes', changeable: 'yes' }, 'opposite-action'],
  ])('leads from %j to %s', (choices, expectedSkillId) => {
    expect(listNextSkillIds(buildChoices(choices))).toEqual([expectedSkillId]);
  });

  it('recommends exactly one skill on every branch', () => {
    for (const answers of listBranches(worksheet))
      expect(listNextSkillIds(answers)).toHaveLength(1);
  });
});

describe('How Firmly to Ask or Refuse', () => {
  const worksheet = getWorksheet('how-firmly-to-ask');

  function computeScore(direction, yesCount, answeredCount = 10) {
    const factors = worksheet.steps
      .filter(({ when }) => when?.direction.includes(direction))
      .slice(0, answeredCount);
    const choices = Object.fromEntries(
      factors.map(({ id }, index) => [id, index < yesCount ? 'yes' : 'no']),
    );
    return buildResultBlocks(worksheet, buildChoices({ direction, ...choices }))[0];
  }

  it.each([
    ['ask', 0, 'Hold off for now'],
    ['ask', 6, 'Ask clearly'],
    ['ask', 7, 'Ask firmly'],
    ['refuse', 2, 'Consider saying yes'],
    ['refuse', 10, 'Say no, and hold to it'],
  ])('recommends for %s with %i of 10: %s', (direction, yesCount, expectedTitle) => {
    expect(computeScore(direction, yesCount)).toMatchObject({
      questionCount: 10,
      band: { title: expectedTitle },
    });
  });

  it.each([0, 3, 5])('exempts sex and danger from the advice to yield at %i of 10', (yesCount) => {
    expect(computeScore('refuse', yesCount).band.text).toContain('no is always enough');
  });

  it('recommends nothing while a factor is skipped', () => {
    expect(computeScore('refuse', 2, 9)).toMatchObject({ answeredCount: 9, band: undefined });
  });
});

it.each([
  [{ knew: 'no' }, ['task', 'knew', 'knewCause', 'knewPlan']],
  [{ knew: 'yes', willing: 'no' }, ['task', 'knew', 'willing', 'willingCause', 'willingPlan']],
  [
    { knew: 'yes', willing: 'yes', remembered: 'no' },
    ['task', 'knew', 'willing', 'remembered', 'rememberedPlan'],
  ],
  [
    { knew: 'yes', willing: 'yes', remembered: 'yes' },
    ['task', 'knew', 'willing', 'remembered', 'obstacle', 'obstaclePlan'],
  ],
])('stops a missing-links analysis at the first no of %j', (choices, expectedStepIds) => {
  const activeSteps = listActiveSteps(getWorksheet('missing-links'), buildChoices(choices));

  expect(activeSteps.map(({ id }) => id)).toEqual(expectedStepIds);
});

it('offers every kind of link in a chain', () => {
  const linksStep = getWorksheet('chain-analysis').steps.find(({ type }) => type === 'links');

  expect(linksStep.options.map(({ id }) => id)).toEqual(CHAIN_LINK_KINDS);
});
