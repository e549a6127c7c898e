import { isCardFinished } from '../finishedCards';

const TARGETS = [
  { id: 'urge', active: true, deletedAt: null },
  { id: 'shame', active: true, deletedAt: null },
  { id: 'inactive', active: false, deletedAt: null },
];

function buildProgress({ entry, ratings = {}, targets = TARGETS }) {
  return {
    entry: entry && { deletedAt: null, isFinished: false, mood: null, ...entry },
    targets,
    findAnswer: (id) => (id in ratings ? { deletedAt: null, rating: ratings[id] } : undefined),
  };
}

it.each([
  ['"Save card" was tapped', { entry: { isFinished: true } }],
  [
    'the mood and each active target are rated',
    { entry: { mood: 0 }, ratings: { urge: 0, shame: 2 } },
  ],
])('is finished if %s', (_description, card) => {
  expect(isCardFinished(buildProgress(card))).toBe(true);
});

it.each([
  ['there is no card', {}],
  ['only one target is rated', { entry: { mood: 3 }, ratings: { urge: 1 } }],
  ['the mood is missing', { entry: {}, ratings: { urge: 1, shame: 1 } }],
  ['a rating was cleared', { entry: { mood: 3 }, ratings: { urge: 1, shame: null } }],
  ['a card without targets has only a mood', { entry: { mood: 3 }, targets: [] }],
  ['the saved card was deleted', { entry: { isFinished: true, deletedAt: 1 } }],
])('is unfinished if %s', (_description, card) => {
  expect(isCardFinished(buildProgress(card))).toBe(false);
});
