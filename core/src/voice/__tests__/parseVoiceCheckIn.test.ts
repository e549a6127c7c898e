import fc from 'fast-check';
import { BUILT_IN_SKILLS } from '@content/skills';
import { MAX_UTTERANCE_LENGTH, parseVoiceCheckIn } from '../parseVoiceCheckIn';

function buildCustomSkill(id, name, archived = false) {
  return {
    id,
    name,
    archived,
    module: 'mindfulness',
    explanation: '',
    practiceIdeas: [],
    isCustom: true,
    ownerId: 'owner',
  };
}

const SKILLS = [
  ...BUILT_IN_SKILLS,
  buildCustomSkill('walk', 'Walk'),
  buildCustomSkill('walk-break', 'Walk break'),
  buildCustomSkill('grounding', '5-4-3-2-1 grounding'),
  buildCustomSkill('take-5', 'Take 5'),
  buildCustomSkill('rest', 'Rest & Reset'),
  buildCustomSkill('cafe', 'Café time (alone)'),
  buildCustomSkill('coloring', 'Colouring'),
  buildCustomSkill('symbol', '🌊'),
  buildCustomSkill('knitting', 'Knitting', true),
];

function parseUtterance(utterance) {
  const { skillRatings, parseErrors } = parseVoiceCheckIn(utterance, SKILLS);
  return {
    ratings: Object.fromEntries(skillRatings.map(({ skillId, rating }) => [skillId, rating])),
    errorTypes: parseErrors.map(({ type }) => type),
  };
}

it.each(BUILT_IN_SKILLS)('recognizes the name of $name', ({ id, name }) => {
  expect(parseUtterance(`${name} 4`)).toEqual({ ratings: { [id]: 4 }, errorTypes: [] });
});

it.each([
  'WISE MIND: 5!',
  '  wise-mind   five ',
  'wisemind, 5.',
  'wise mind - 5',
  'wise mind 5 out of 7',
  'wise mind 5/7',
  '5, wise mind',
  'a five for wise mind',
  'set wise mind to 5',
  'please give wise mind a 5',
  'give 5 to wise mind please',
  'wise mind with a rating of 5',
  'I practised wise mind at level 5',
  'I used wise mind today and I’d give it a five',
  'I used wise mind for 10 minutes, 5',
  'I used wise mind 2 times and it was a 5',
  'wise mind with my 2 kids, 5',
  'Rough day, but I used wise mind at work. Five out of seven.',
  'wise mind 5 and wise mind 5',
])('rates Wise Mind 5 in "%s"', (utterance) => {
  expect(parseUtterance(utterance)).toEqual({ ratings: { 'wise-mind': 5 }, errorTypes: [] });
});

it.each([
  ['wise mind zero', { 'wise-mind': 0 }],
  ['wise mind one one mindfully two', { 'wise-mind': 1, 'one-mindfully': 2 }],
  ['1 mindfully 4 and pros and cons 2', { 'one-mindfully': 4, 'pros-and-cons': 2 }],
  ['validation 3 self validation 6', { validation: 3, 'self-validation': 6 }],
  ['nonjudgmentally 4, coloring 2', { 'non-judgementally': 4, coloring: 2 }],
  ['checking facts 6 and self soothing 7', { 'check-the-facts': 6, 'self-soothe': 7 }],
  ['S.T.O.P. 4, tip 5, dearman 3', { stop: 4, tipp: 5, 'dear-man': 3 }],
  ['stop 4 give 5 fast 6 please 7', { stop: 4, give: 5, fast: 6, please: 7 }],
  ['please give STOP a 4', { stop: 4 }],
  ['set stop to 4, and give gets a 2', { stop: 4, give: 2 }],
  ['for observe 5 for stop 3 for tipp 2', { observe: 5, stop: 3, tipp: 2 }],
  ['observe 5 and a 3 for stop', { observe: 5, stop: 3 }],
  ['I used two skills today: observe 5 and stop 3', { observe: 5, stop: 3 }],
  ['observe 5\nstop 3', { observe: 5, stop: 3 }],
  ['walk break 5 walk 2', { 'walk-break': 5, walk: 2 }],
  ['five four three two one grounding six', { grounding: 6 }],
  ['take five 3', { 'take-5': 3 }],
  ['rest and reset 4 and cafe time alone 2', { rest: 4, cafe: 2 }],
])('reads every rating in "%s"', (utterance, ratings) => {
  expect(parseUtterance(utterance)).toEqual({ ratings, errorTypes: [] });
});

it.each([
  ['', 'missingSkill'],
  ['5', 'missingSkill'],
  ['give me five', 'missingSkill'],
  ['I had to stop at 3 shops', 'missingSkill'],
  ['juggling 5', 'unknownSkill'],
  ['knitting 5', 'unknownSkill'],
  ['mindfulness 5', 'unknownSkill'],
  ['radical validation 5', 'unknownSkill'],
  ['bus stop 5', 'unknownSkill'],
  ['stop smoking 5', 'unknownSkill'],
  ['I was pleased, 5', 'unknownSkill'],
  ['I went for a walk at 5', 'unknownSkill'],
  ['wise mind and juggling 5', 'unknownSkill'],
  ['wise mind and 5 for juggling', 'unknownSkill'],
  ['wise mind', 'missingRating'],
  ['wise mind for', 'missingRating'],
  ['wise mind for 5 minutes', 'missingRating'],
  ['wise mind at 5 pm', 'missingRating'],
  ['wise mind at 5:30', 'missingRating'],
  ['at 3 I used wise mind', 'missingRating'],
  ['I observed 3 birds', 'missingRating'],
  ['I used wise mind when my urge was a 4', 'missingRating'],
  ['I used wise mind fast, 5', 'missingRating'],
  ['wise mind, I used it effectively, 5', 'missingRating'],
  ['wise mind 8', 'ratingOutOfRange'],
  ['wise mind twenty one', 'ratingOutOfRange'],
  ['wise mind -2', 'ratingOutOfRange'],
  ['wise mind minus two', 'ratingOutOfRange'],
  ['wise mind 5.5', 'ratingOutOfRange'],
  ['wise mind five point five', 'ratingOutOfRange'],
  ['wise mind five and a half', 'ratingOutOfRange'],
  ['wise mind 5 out of 10', 'ratingOutOfRange'],
  ['wise mind 5 or 6', 'ambiguousRating'],
  ['wise mind 5-6', 'ambiguousRating'],
  ['wise mind 6, sorry, 3', 'ambiguousRating'],
  ['wise mind was not a 5', 'ambiguousRating'],
  ['yesterday wise mind was a 5', 'otherDate'],
])('rates nothing in "%s", and reports %s', (utterance, errorType) => {
  expect(parseUtterance(utterance)).toEqual({
    ratings: {},
    errorTypes: expect.arrayContaining([errorType]),
  });
});

it('keeps the clear ratings of an utterance that also has errors', () => {
  expect(parseVoiceCheckIn('wise mind 5, juggling 3 and observe 9', SKILLS)).toEqual({
    skillRatings: [{ skillId: 'wise-mind', rating: 5 }],
    parseErrors: [
      { type: 'unknownSkill', phrase: 'juggling' },
      { type: 'ratingOutOfRange', skillId: 'observe' },
    ],
  });
});

it('does not choose between two skills that sound the same', () => {
  const skills = [buildCustomSkill('first', 'Time out'), buildCustomSkill('second', 'Timeout')];

  expect(parseVoiceCheckIn('time out 4', skills)).toEqual({
    skillRatings: [],
    parseErrors: [{ type: 'ambiguousSkill', phrase: 'time out' }],
  });
});

it('prefers an exact name to an inflection of another', () => {
  const skills = [buildCustomSkill('walk', 'Walk'), buildCustomSkill('walking', 'Walking')];

  expect(parseVoiceCheckIn('walking 4', skills).skillRatings).toEqual([
    { skillId: 'walking', rating: 4 },
  ]);
});

it('refuses an utterance over the length limit', () => {
  const utterance = 'wise mind 5'.padEnd(MAX_UTTERANCE_LENGTH + 1);

  expect(parseUtterance(utterance)).toEqual({ ratings: {}, errorTypes: ['utteranceTooLong'] });
});

it('reads any list of built-in skills in one phrasing', () => {
  const phrasings = fc.constantFrom(
    (name, rating) => `${name} ${rating}`,
    (name, rating) => `${name}, ${rating}`,
    (name, rating) => `${name} was a ${rating}`,
    (name, rating) => `I used ${name} at ${rating} out of 7`,
    (name, rating) => `${rating} for ${name}`,
  );
  const pairLists = fc.uniqueArray(fc.tuple(fc.constantFrom(...BUILT_IN_SKILLS), fc.nat(7)), {
    minLength: 1,
    selector: ([skill]) => skill.id,
  });

  fc.assert(
    fc.property(
      pairLists,
      phrasings,
      fc.constantFrom(' ', ', ', ' and ', '. '),
      (pairs, formatPair, separator) => {
        const utterance = pairs
          .map(([{ name }, rating]) => formatPair(name, rating))
          .join(separator);
        const ratings = Object.fromEntries(pairs.map(([{ id }, rating]) => [id, rating]));
        expect({ utterance, ...parseUtterance(utterance) }).toEqual({
          utterance,
          ratings,
          errorTypes: [],
        });
      },
    ),
    { numRuns: 2000, seed: 1 },
  );
});
