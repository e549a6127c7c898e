import { builtInSkillSchema, SKILL_MODULES } from '@midpath/core';
import { BUILT_IN_SKILLS } from '..';

function getSkill(id) {
  return BUILT_IN_SKILLS.find((skill) => skill.id === id);
}

it('has at least 46 skills, in the four modules', () => {
  expect(BUILT_IN_SKILLS.length).toBeGreaterThanOrEqual(46);
  expect([...new Set(BUILT_IN_SKILLS.map((skill) => skill.module))]).toEqual(SKILL_MODULES);
});

it.each(['id', 'name'])('gives each skill its own %s', (field) => {
  expect(new Set(BUILT_IN_SKILLS.map((skill) => skill[field])).size).toBe(BUILT_IN_SKILLS.length);
});

it.each(BUILT_IN_SKILLS)('$id matches the schema', (skill) => {
  expect(() => builtInSkillSchema.noUnknown().validateSync(skill, { strict: true })).not.toThrow();
});

it('explains every skill in 150 words or more', () => {
  const shortSkills = BUILT_IN_SKILLS.filter(
    (skill) => skill.explanation.split(/\s+/).length < 150,
  );

  expect(shortSkills).toEqual([]);
});

it('has at least four practice ideas for every skill', () => {
  expect(BUILT_IN_SKILLS.filter((skill) => skill.practiceIdeas.length < 4)).toEqual([]);
});

it.each(BUILT_IN_SKILLS.filter(({ name }) => name === name.toUpperCase()))(
  'spells out $name in its steps',
  ({ name, steps }) => {
    expect(steps.map((step) => step.marker).join('')).toBe(name.replace(' ', ''));
  },
);

it.each(['heart', 'eating disorder', 'allergy to cold', 'beta-blockers', 'paced breathing'])(
  'mentions "%s" in the TIPP caution',
  (phrase) => {
    expect(getSkill('tipp').caution).toContain(phrase);
  },
);

it.each(['dialectical-abstinence', 'clear-mind', 'burning-bridges', 'alternate-rebellion'])(
  'warns of alcohol and sedative withdrawal in %s',
  (skillId) => {
    expect(getSkill(skillId).caution).toMatch(/drink heavily or take sedatives.*ask a doctor/);
  },
);

it.each([
  ['rehearsing-a-new-dream', 'replays a trauma, do this with a therapist'],
  ['ending-relationships', 'safety comes first'],
  ['wise-mind', 'in danger isn’t Wise Mind'],
  ['check-the-facts', 'calm your body first'],
  ['accepts', 'come back to the problem'],
  ['half-smiling-and-willing-hands', 'leave out the smile'],
])('has the required caution in %s', (skillId, phrase) => {
  expect(getSkill(skillId).caution).toContain(phrase);
});

it('ends Check the Facts by asking whether acting would help', () => {
  expect(getSkill('check-the-facts').steps.at(-1).title).toBe('Ask if acting on it would help');
});
