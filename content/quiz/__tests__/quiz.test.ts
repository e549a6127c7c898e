import { quizQuestionSchema, SKILL_MODULES } from '@midpath/core';
import { BUILT_IN_SKILLS } from '@content/skills';
import { QUIZ_QUESTIONS } from '..';

/** A random guess is right a quarter of the time. */
const MAX_GUESS_SUCCESS_RATE = 1 / 3;

it('matches the schema in every question', () => {
  const schema = quizQuestionSchema.noUnknown().strict();

  expect(QUIZ_QUESTIONS.filter((question) => !schema.isValidSync(question))).toEqual([]);
});

it.each(['id', 'prompt'])('gives each question its own %s', (field) => {
  const values = new Set(QUIZ_QUESTIONS.map((question) => question[field]));

  expect(values.size).toBe(QUIZ_QUESTIONS.length);
});

it('repeats no option within a question', () => {
  expect(QUIZ_QUESTIONS.filter(({ options }) => new Set(options).size < 4)).toEqual([]);
});

it('has at least two questions for every skill', () => {
  const countQuestions = ({ id }) => QUIZ_QUESTIONS.filter(({ skillId }) => skillId === id).length;

  expect(BUILT_IN_SKILLS.filter((skill) => countQuestions(skill) < 2)).toEqual([]);
});

describe.each(SKILL_MODULES)('%s', (module) => {
  const questions = QUIZ_QUESTIONS.filter((question) => question.module === module);

  function computeSuccessRate(isGuessCorrect) {
    return questions.filter(isGuessCorrect).length / questions.length;
  }

  it('has at least 25 questions', () => {
    expect(questions.length).toBeGreaterThanOrEqual(25);
  });

  it('asks about every skill of the module, and no other', () => {
    const skills = BUILT_IN_SKILLS.filter((skill) => skill.module === module);

    expect(new Set(questions.map(({ skillId }) => skillId))).toEqual(
      new Set(skills.map(({ id }) => id)),
    );
  });

  it.each([0, 1, 2, 3])('does not favour the option at index %i', (index) => {
    const successRate = computeSuccessRate(({ correctIndex }) => correctIndex === index);

    expect(successRate).toBeLessThan(MAX_GUESS_SUCCESS_RATE);
  });

  it.each([
    ['longest', Math.max],
    ['shortest', Math.min],
  ])('does not favour the %s option', (_name, selectLength) => {
    const successRate = computeSuccessRate(
      ({ options, correctIndex }) =>
        options[correctIndex].length === selectLength(...options.map(({ length }) => length)),
    );

    expect(successRate).toBeLessThan(MAX_GUESS_SUCCESS_RATE);
  });
});
