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

it('lists the assignments without a response, oldest first', () => {
  const assignments = [
    { id: 'newer', createdAt: 3 },
    { id: 'completed', createdAt: 2 },
    { id: 'older', createdAt: 1 },
  ];

  const openAssignments = listOpenAssignments(assignments, [
    { assignmentId: 'completed' },
    { assignmentId: null },
  ]);

  expect(openAssignments.map(({ id }) => id)).toEqual(['older', 'newer']);
});
