import { listTargetSubjects, suggestSkills } from '@midpath/core';
import { BUILT_IN_TARGETS } from '@content/cardItems';
import { getCrisisGuide, listSkillGuides } from '@content/crisis';
import { listSkillMeditations } from '@content/meditations';
import { BUILT_IN_SKILLS } from '@content/skills';
import { listSkillWorksheets } from '@content/worksheets';
import { OFFERED_TARGET_IDS, RIGHT_NOW_RULES } from '..';

const OPTIONS = [...new Set(RIGHT_NOW_RULES.flatMap(({ options }) => options))];
const FULL_CARD = BUILT_IN_TARGETS.map((target, order) => ({ ...target, order, active: true }));
const SUBJECTS = [
  ...listTargetSubjects(FULL_CARD, BUILT_IN_TARGETS, OFFERED_TARGET_IDS),
  ...['emotion', 'urge', 'conflict'].map((group) => ({ id: group, group, builtInId: null })),
];

const CRISIS_SKILLS = 'paced-breathing stop distraction';
const JOY_SKILLS = 'midpath-one-good-thing participate observe';
const GROUNDING_SKILLS = 'grounding stop paced-breathing';

// Subject ids, then the expected exercise ids at strengths 0 to 3, and at 4 or 5.
const TABLE = [
  ['suicide self-harm', CRISIS_SKILLS, CRISIS_SKILLS],
  ['joy', JOY_SKILLS, JOY_SKILLS],
  ['dissociating', GROUNDING_SKILLS, GROUNDING_SKILLS],
  ['physical-pain', 'self-soothe paced-breathing distraction', 'paced-breathing stop grounding'],
  ['conflict', 'clarifying-goals dear-man give', 'stop paced-breathing grounding'],
  [
    `emotion anger fear sadness shame guilt anxiety loneliness emptiness envy jealousy disgust misery`,
    'check-the-facts opposite-action problem-solving',
    'paced-breathing stop grounding',
  ],
  [
    `urge alcohol-or-drugs quit-therapy bingeing purging restricting lashing-out lying avoiding
      spending isolating skipping-sessions`,
    'urge-surfing pros-and-cons distraction',
    'stop urge-surfing paced-breathing',
  ],
];

const CASES = TABLE.flatMap(([subjectIds, moderateIds, intenseIds]) =>
  subjectIds.split(/\s+/).flatMap((subjectId) =>
    [0, 1, 2, 3, 4, 5].map((strength) => ({
      subjectId,
      strength,
      expectedIds: strength < 4 ? moderateIds : intenseIds,
    })),
  ),
);

/** `records` maps a skill id to its helped and used day counts. */
function getSuggestions(subjectId, strength, { records = {}, triedOptions = [] } = {}) {
  return suggestSkills(RIGHT_NOW_RULES, {
    subject: SUBJECTS.find(({ id }) => id === subjectId),
    strength,
    triedOptions,
    getRecord: (skillId) => {
      const [helpedDayCount, usedDayCount] = records[skillId] ?? [0, 0];
      return { helpedDayCount, usedDayCount };
    },
  });
}

function joinExerciseIds({ options }) {
  return options.map(({ exercise }) => exercise.id).join(' ');
}

it('has a case for every subject', () => {
  expect(new Set(CASES.map(({ subjectId }) => subjectId))).toEqual(
    new Set([...OFFERED_TARGET_IDS, ...SUBJECTS.map(({ id }) => id)]),
  );
});

it.each(CASES)(
  'suggests $expectedIds for $subjectId at $strength',
  ({ subjectId, strength, expectedIds }) => {
    expect(joinExerciseIds(getSuggestions(subjectId, strength))).toBe(expectedIds);
  },
);

it('leads with crisis help for exactly the life-threatening urges, at every strength', () => {
  const crisisCases = CASES.filter(
    ({ subjectId, strength }) => getSuggestions(subjectId, strength).leadsWithCrisisHelp,
  );

  expect(crisisCases).toEqual(CASES.filter(({ expectedIds }) => expectedIds === CRISIS_SKILLS));
});

it('has no Pros and Cons in any rule for a life-threatening urge', () => {
  const crisisOptions = RIGHT_NOW_RULES.filter(({ kind }) => kind === 'lifeThreatening').flatMap(
    ({ options }) => options,
  );

  expect(crisisOptions.map(({ skillId }) => skillId)).not.toContain('pros-and-cons');
});

it('has only guides in the rules for strengths 4 and 5', () => {
  const intenseOptions = RIGHT_NOW_RULES.filter(({ minStrength }) => minStrength >= 4).flatMap(
    ({ options }) => options,
  );

  expect(new Set(intenseOptions.map(({ exercise }) => exercise.kind))).toEqual(new Set(['guide']));
});

it('offers no guide that has a medical caution', () => {
  const guides = OPTIONS.filter(({ exercise }) => exercise.kind === 'guide').map(({ exercise }) =>
    getCrisisGuide(exercise.id),
  );

  expect(guides.filter(({ caution }) => caution !== null)).toEqual([]);
});

it.each(OPTIONS)('links $skillId to one of its own exercises', ({ skillId, exercise }) => {
  const exercisesByKind = {
    guide: listSkillGuides(skillId),
    worksheet: listSkillWorksheets(skillId),
    meditation: listSkillMeditations(skillId),
    lesson: BUILT_IN_SKILLS.filter(({ id }) => id === skillId),
  };

  expect(exercisesByKind[exercise.kind].map(({ id }) => id)).toContain(exercise.id);
});

it('ranks a skill that has helped first', () => {
  const records = { 'radical-acceptance': [2, 3], 'problem-solving': [0, 4] };

  expect(joinExerciseIds(getSuggestions('anger', 2, { records }))).toBe(
    'radical-acceptance check-the-facts opposite-action',
  );
});

it('ranks 7 helped days of 9 above 1 of 1', () => {
  const records = { stop: [1, 1], observe: [7, 9] };

  expect(joinExerciseIds(getSuggestions('anger', 4, { records }))).toBe(GROUNDING_SKILLS);
});

it('ignores the history of a skill that the rule does not list', () => {
  const records = { 'pros-and-cons': [30, 30] };

  expect(joinExerciseIds(getSuggestions('suicide', 2, { records }))).toBe(CRISIS_SKILLS);
});

it('replaces an option that was just tried, even if its skill has helped', () => {
  const records = { tipp: [7, 9] };
  const triedOptions = getSuggestions('anger', 4, { records }).options.slice(0, 1);

  expect(joinExerciseIds(getSuggestions('anger', 4, { records, triedOptions }))).toBe(
    'muscle-relaxation stop grounding',
  );
});

it.each([-1, 6, 2.5, NaN])('rejects the strength %d', (strength) => {
  expect(() => getSuggestions('anger', strength)).toThrow(
    'strength must be an integer from 0 to 5',
  );
});
