import {
  builtInCrisisItemSchema,
  CRISIS_GUIDE_IDS,
  crisisLineSchema,
  parsePhoneNumber,
} from '@midpath/core';
import { BUILT_IN_CRISIS_ITEMS, CRISIS_LINES, getCrisisGuide } from '../crisis';
import { BUILT_IN_SKILLS } from '../skills';

it.each(BUILT_IN_CRISIS_ITEMS)('$id matches the schema', (skill) => {
  expect(() => builtInCrisisItemSchema.validateSync(skill, { strict: true })).not.toThrow();
});

it('has one skill for each id, in display order', () => {
  expect(BUILT_IN_CRISIS_ITEMS).toMatchObject(CRISIS_GUIDE_IDS.map((id, order) => ({ id, order })));
});

it.each(['cold-water', 'intense-exercise'])('%s names the heart-rate cautions', (guideId) => {
  expect(getCrisisGuide(guideId).caution.conditions.join()).toMatch(
    /heart.*eating disorder.*beta-blockers/,
  );
});

it('warns of a cold allergy only for cool water', () => {
  const guides = BUILT_IN_CRISIS_ITEMS.filter(({ caution }) =>
    caution?.conditions.includes('Have a cold allergy'),
  );

  expect(guides.map(({ id }) => id)).toEqual(['cold-water']);
});

it.each([
  ['cold-water', /hold your breath/i],
  ['cold-water', /above 10 °C \(50 °F\)/],
  ['cold-water', /30 seconds/],
  ['intense-exercise', /ten minutes/],
])('%s says %s, as its lesson does', (guideId, pattern) => {
  const guide = getCrisisGuide(guideId);
  const lesson = BUILT_IN_SKILLS.find(({ id }) => id === guide.skillId);

  expect(JSON.stringify(lesson.steps)).toMatch(pattern);
  expect(JSON.stringify(guide.steps)).toMatch(pattern);
});

it('never suggests pain as a substitute', () => {
  expect(JSON.stringify(BUILT_IN_CRISIS_ITEMS)).not.toMatch(/\b(ice|rubber|elastic|pinch|snap)\b/i);
});

it.each(CRISIS_LINES)('the line for $countryCode matches the schema', (line) => {
  expect(() => crisisLineSchema.validateSync(line, { strict: true })).not.toThrow();
});

it.each(CRISIS_LINES)('every number for $countryCode can be dialled', (line) => {
  const numbers = [line.callNumber, line.textNumber, line.emergencyNumber];

  expect(numbers.map(parsePhoneNumber)).not.toContain(null);
});

it.each(BUILT_IN_CRISIS_ITEMS)(
  '$id has the name of its library skill',
  ({ skillId, skillName }) => {
    expect(BUILT_IN_SKILLS.find(({ id }) => id === skillId).name).toBe(skillName);
  },
);
