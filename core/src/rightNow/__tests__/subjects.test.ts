import { BUILT_IN_TARGETS } from '@content/cardItems';
import { listTargetSubjects } from '..';

function listSubjects(ownFields, offeredIds = []) {
  const target = {
    id: 'own',
    kind: 'behaviour',
    isSafetyRelated: false,
    active: true,
    order: 0,
    ...ownFields,
  };
  return listTargetSubjects([target], BUILT_IN_TARGETS, offeredIds);
}

it('lists the offered built-in targets before the other targets of the card', () => {
  expect(listSubjects({ label: 'Scrolling' }, ['anger'])).toMatchObject([
    { id: 'anger', group: 'emotion' },
    { id: 'own', group: 'urge' },
  ]);
});

it('uses an own target in place of the built-in that it counts as', () => {
  expect(listSubjects({ label: 'angry', kind: 'feeling' }, ['anger'])).toMatchObject([
    { builtInId: 'anger', target: { id: 'own' } },
  ]);
});

it('omits an inactive target', () => {
  expect(listSubjects({ label: 'Scrolling', active: false })).toEqual([]);
});

it('omits a thought that is not life-threatening', () => {
  expect(listSubjects({ label: 'Rumination', kind: 'thought' })).toEqual([]);
});

it.each([
  [
    'is marked as safety-related',
    { label: 'Dark thoughts', kind: 'thought', isSafetyRelated: true },
  ],
  ['has the id of a life-threatening built-in', { id: 'self-harm', label: 'SH' }],
  ['has crisis words in its label', { label: 'Cutting' }],
])('lists a target first, as life-threatening, if it %s', (_condition, fields) => {
  expect(listSubjects(fields, ['anger'])[0]).toMatchObject({
    label: fields.label,
    isLifeThreatening: true,
  });
});

it('still offers self-harm after its target has become something else', () => {
  const subjects = listSubjects({ id: 'self-harm', label: 'Overspending' }, ['self-harm']);

  expect(subjects).toContainEqual(
    expect.objectContaining({ label: 'Self-harm', isLifeThreatening: true, target: null }),
  );
});
