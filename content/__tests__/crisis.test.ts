import {
  builtInCrisisItemSchema,
  CRISIS_SKILL_IDS,
  crisisLineSchema,
  parsePhoneNumber,
} from '@midpath/core';
import { BUILT_IN_CRISIS_ITEMS, CRISIS_LINES, getCrisisSkill } from '../crisis';

it.each(BUILT_IN_CRISIS_ITEMS)('$id matches the schema', (skill) => {
  expect(() => builtInCrisisItemSchema.validateSync(skill, { strict: true })).not.toThrow();
});

it('has one skill for each id, in display order', () => {
  expect(BUILT_IN_CRISIS_ITEMS).toMatchObject(CRISIS_SKILL_IDS.map((id, order) => ({ id, order })));
});

it.each(['cold-water', 'intense-exercise'])('%s names every medical caution', (skillId) => {
  expect(getCrisisSkill(skillId).caution.conditions.join()).toMatch(
    /heart.*eating disorder.*cold allergy.*beta-blockers/,
  );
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
