import { readFileSync } from 'node:fs';
import { activitySchema, idField, normalizeText, targetSchema } from '@midpath/core';
import { BUILT_IN_ACTIVITIES, BUILT_IN_TARGETS, findBuiltInActivity, findBuiltInTarget } from '..';

function listStandardIds(items) {
  return items.filter(({ isStandard }) => isStandard).map(({ id }) => id);
}

describe.each([
  {
    name: 'targets',
    items: BUILT_IN_TARGETS,
    schema: targetSchema,
    minimumCount: 24,
    ruleName: 'isStandardTarget',
  },
  {
    name: 'activities',
    items: BUILT_IN_ACTIVITIES,
    schema: activitySchema,
    minimumCount: 10,
    ruleName: 'isStandardActivity',
  },
])('the built-in $name', ({ items, schema, minimumCount, ruleName }) => {
  it(`number at least ${minimumCount}`, () => {
    expect(items.length).toBeGreaterThanOrEqual(minimumCount);
  });

  it('are valid rows', () => {
    const rowSchema = schema.shape({ id: idField });
    const isValid = (item) =>
      rowSchema.isValidSync({ ...item, active: true, order: 0 }, { strict: true });

    expect(items.filter((item) => !isValid(item))).toEqual([]);
  });

  it('share no label or alias', () => {
    const labels = items.flatMap(({ label, aliases }) => [label, ...aliases]).map(normalizeText);

    expect([...new Set(labels)]).toEqual(labels);
  });

  it('have the standard ids that the rules list', () => {
    const rules = readFileSync('firestore.rules', 'utf8');
    const [, idList] = new RegExp(`function ${ruleName}\\(id\\)[^[]*\\[([^\\]]*)`).exec(rules);

    expect(idList.match(/[\w-]+/g)).toEqual(listStandardIds(items));
  });
});

it('gives every built-in item its own id', () => {
  const ids = [...BUILT_IN_TARGETS, ...BUILT_IN_ACTIVITIES].map(({ id }) => id);

  expect([...new Set(ids)]).toEqual(ids);
});

it.each([
  ['Suicidal thoughts', 'suicide'],
  [' self HARM ', 'self-harm'],
  ['Urge to quit therapy', 'quit-therapy'],
  ['Avoiding things', 'avoiding'],
  ['Checking my phone', undefined],
])('counts the target "%s" as %s', (label, expectedId) => {
  expect(findBuiltInTarget({ id: 'own', label })?.id).toBe(expectedId);
});

it.each([
  ['Took medication', 'medication'],
  ['Ate regular meals', 'meals'],
])('counts the activity "%s" as %s', (label, expectedId) => {
  expect(findBuiltInActivity({ id: 'own', label })?.id).toBe(expectedId);
});
