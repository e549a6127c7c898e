import fc from 'fast-check';
import { createSeededRandom } from '../../random';
import {
  drawQuizQuestions,
  listAnsweredQuestions,
  scoreQuiz,
  sortAttemptsNewestFirst,
} from '../attempts';

const QUESTIONS = Array.from({ length: 50 }, (_, index) => ({
  id: `question-${index}`,
  module: index % 2 === 0 ? 'mindfulness' : 'emotionRegulation',
  options: ['a', 'b', 'c', 'd'],
  correctIndex: 0,
}));

function drawQuestions(seed) {
  return drawQuizQuestions(QUESTIONS, 'mindfulness', createSeededRandom(seed));
}

function drawManyQuestions() {
  return Array.from({ length: 400 }, (_, index) => drawQuestions(`seed-${index}`)).flat();
}

it('draws ten questions without repeats', () => {
  fc.assert(
    fc.property(fc.uuid(), (seed) => {
      const ids = drawQuestions(seed).map(({ id }) => id);
      expect([ids.length, new Set(ids).size]).toEqual([10, 10]);
    }),
  );
});

it('draws from all of the chosen module, and from no other', () => {
  const moduleQuestions = QUESTIONS.filter(({ module }) => module === 'mindfulness');

  expect(new Set(drawManyQuestions().map(({ id }) => id))).toEqual(
    new Set(moduleQuestions.map(({ id }) => id)),
  );
});

it.each([0, 1, 2, 3])(
  'shows the correct option at position %i a quarter of the time',
  (position) => {
    const questions = drawManyQuestions();
    const matches = questions.filter(
      ({ shuffledOptions }) => shuffledOptions[position].index === 0,
    );

    expect(matches.length / questions.length).toBeCloseTo(0.25, 1);
  },
);

it('counts the correct answers', () => {
  expect(scoreQuiz(QUESTIONS.slice(0, 3), [0, 2, 0])).toBe(2);
});

it('pairs each stored answer with its question', () => {
  const attempt = { questionIds: [QUESTIONS[2].id, QUESTIONS[0].id], answers: [3, 0] };

  expect(listAnsweredQuestions(QUESTIONS, attempt)).toEqual([
    { ...QUESTIONS[2], chosenIndex: 3, isCorrect: false },
    { ...QUESTIONS[0], chosenIndex: 0, isCorrect: true },
  ]);
});

it('omits an unknown question without shifting later answers', () => {
  const attempt = { questionIds: ['unknown', QUESTIONS[0].id], answers: [3, 0] };

  expect(listAnsweredQuestions(QUESTIONS, attempt)).toMatchObject([{ chosenIndex: 0 }]);
});

it('sorts live attempts newest first', () => {
  const attempts = [
    { takenAt: 1, deletedAt: null },
    { takenAt: 3, deletedAt: 4 },
    { takenAt: 2, deletedAt: null },
  ];

  expect(sortAttemptsNewestFirst(attempts).map(({ takenAt }) => takenAt)).toEqual([2, 1]);
});
