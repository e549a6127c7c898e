import { getAssessment } from '@content/assessmentCatalogue';
import { buildAssessmentResponse, listOpenAssignments } from '../responses';

function buildPhq9Response(answers) {
  return buildAssessmentResponse(getAssessment('phq-9'), {
    answers,
    date: '2030-01-01',
    completedAt: 1,
  });
}

it('leaves the difficulty answer out of the total', () => {
  expect(buildPhq9Response([1, 1, 0, 0, 0, 0, 0, 0, 0, 3])).toMatchObject({
    answers: [1, 1, 0, 0, 0, 0, 0, 0, 0],
    total: 2,
    difficulty: 3,
  });
});

it('drops a difficulty answer after every scored answer was changed to 0', () => {
  expect(buildPhq9Response([0, 0, 0, 0, 0, 0, 0, 0, 0, 3]).difficulty).toBeNull();
});

describe('listOpenAssignments', () => {
  const ASSIGNMENT = {
    id: 'assignment',
    providerId: 'provider',
    assessmentId: 'phq-9',
    createdAt: 20,
  };
  const RESPONSE = {
    assessmentId: 'phq-9',
    assignmentId: null,
    date: '2030-01-02',
    completedAt: 30,
  };
  const GRANT = {
    providerId: 'provider',
    status: 'active',
    scopes: { assessments: true },
    startDate: '2030-01-01',
    createdAt: 10,
  };

  it('lists the oldest assignment first', () => {
    const olderAssignment = { ...ASSIGNMENT, id: 'older', createdAt: 15 };

    expect(listOpenAssignments([ASSIGNMENT, olderAssignment], [], [GRANT])).toEqual([
      olderAssignment,
      ASSIGNMENT,
    ]);
  });

  it.each([
    ['a response names it', [{ ...RESPONSE, assignmentId: 'assignment' }], { scopes: {} }],
    ['its provider can read a response to another', [{ ...RESPONSE, assignmentId: 'other' }], {}],
    ['its grant is revoked', [], { status: 'revoked' }],
    ['its provider was added again afterwards', [], { createdAt: 25 }],
  ])('omits an assignment when %s', (_description, responses, grant) => {
    expect(listOpenAssignments([ASSIGNMENT], responses, [{ ...GRANT, ...grant }])).toEqual([]);
  });

  it.each([
    ['its provider cannot read the response', {}, { scopes: {} }],
    ['the response is older', { completedAt: 19 }, {}],
    ['the response is to another assessment', { assessmentId: 'gad-7' }, {}],
  ])('keeps an assignment open when %s', (_description, response, grant) => {
    expect(
      listOpenAssignments([ASSIGNMENT], [{ ...RESPONSE, ...response }], [{ ...GRANT, ...grant }]),
    ).toEqual([ASSIGNMENT]);
  });
});
