import { isTherapistLine, listCoachingContacts } from '../safetyPlan';

function buildLine(text, fields) {
  return { step: 'professionals', text, contact: '555 0100', isTherapist: null, ...fields };
}

it.each([
  ['a marked line', buildLine('Dr Lee', { isTherapist: true }), true],
  ['an unmarked line that names a therapist', buildLine('My Therapist, Sam'), true],
  ['an unmarked physiotherapist', buildLine('Physiotherapist'), false],
  ['a line marked as someone else', buildLine('Old therapist', { isTherapist: false }), false],
  ['a supporter', buildLine('My friend, a therapist', { step: 'supporters' }), false],
])('isTherapistLine classifies %s', (_description, line, expectedResult) => {
  expect(isTherapistLine(line)).toBe(expectedResult);
});

it.each([
  [
    'the therapist over an earlier professional',
    [buildLine('Clinic'), buildLine('Sam', { isTherapist: true })],
    ['Sam'],
  ],
  ['the first unmarked professional', [buildLine('Dr Lee'), buildLine('Clinic')], ['Dr Lee']],
  ['nobody without a number', [buildLine('Sam', { isTherapist: true, contact: null })], []],
  ['nobody marked as someone else', [buildLine('Clinic', { isTherapist: false })], []],
])('listCoachingContacts returns %s', (_description, lines, expectedTexts) => {
  expect(listCoachingContacts(lines).map(({ text }) => text)).toEqual(expectedTexts);
});
