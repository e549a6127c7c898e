import { BUILT_IN_SKILLS } from '@content/skills';
import { MAX_UTTERANCE_LENGTH, parseVoiceCheckIn } from '../parseVoiceCheckIn';
import { SPOKEN_NAMES } from '../parser/spokenNames';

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

it.each([...SPOKEN_NAMES].flatMap(([id, names]) => names.map((name) => [name, id])))(
  'recognizes "%s" as %s',
  (name, id) => {
    expect(parseUtterance(`${name} 4`)).toEqual({ ratings: { [id]: 4 }, errorTypes: [] });
  },
);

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
  'wise mind, I used it effectively, 5',
  'i used wise mind at work it was a five',
  'i couldn’t sleep i used wise mind it helped five',
  'I used wise mind and it’s worth a five',
  'wise mind five, better than yesterday',
  'On a scale of zero to seven wise mind was a five',
  'I used wise mind and calmed down, five',
  'I used wise mind, pretty good, five',
  'wise mind, let me think, five',
  'I used wise mind when my boss yelled, five',
  'I used wise mind, at the shops, five',
  'I used wise mind and slept, so a five',
  'I used wise mind on the first try, five',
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
  [
    'I used self soothe and it really helped me calm down, I would give it a five',
    { 'self-soothe': 5 },
  ],
  ['I tried willingness but it didn’t work, so a 3', { willingness: 3 }],
  ['half smile four', { 'half-smiling-and-willing-hands': 4 }],
  ['I slept badly last night but used Observe, five', { observe: 5 }],
  ['I didn’t use TIPP, zero', { tipp: 0 }],
  ['I used GIVE and FAST with my mum, both sixes', { give: 6, fast: 6 }],
  ['I used STOP to calm down, five', { stop: 5 }],
  ['did some paced breathing on the train, five', { tipp: 5 }],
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
  ['I was pleased, 5', 'missingSkill'],
  ['I went for a walk at 5', 'missingRating'],
  ['wise mind and juggling 5', 'unknownSkill'],
  ['wise mind and 5 for juggling', 'missingRating'],
  ['wise mind', 'missingRating'],
  ['wise mind for', 'missingRating'],
  ['wise mind for 5 minutes', 'missingRating'],
  ['wise mind at 5 pm', 'missingRating'],
  ['wise mind at 5:30', 'missingRating'],
  ['at 3 I used wise mind', 'missingRating'],
  ['I observed 3 birds', 'missingSkill'],
  ['I used wise mind when my urge was a 4', 'missingRating'],
  ['I used wise mind fast, 5', 'missingRating'],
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
  ['wise mind 6, sorry, 3', 'correction'],
  ['wise mind was not a 5', 'missingRating'],
  ['yesterday wise mind was a 5', 'otherDate'],
  ['I did TIPP at 2 in the morning', 'missingRating'],
  ['I used Check the Facts at 7 this morning', 'missingRating'],
  ['I used radical acceptance, that was a hard one', 'missingRating'],
  ['no one helped, I used wise mind', 'missingRating'],
  ['I plan to use cope ahead at 4', 'otherDate'],
  ['On Monday I used DEAR MAN, 5', 'otherDate'],
  ['Cope ahead six, sorry I mean build mastery six', 'correction'],
  ['Cope ahead six, actually build mastery six', 'correction'],
  ['Yesterday I was upset but I used TIPP, five', 'otherDate'],
  ['I used TIPP today, yesterday it was a five', 'missingRating'],
  ['I used TIPP at, um, two', 'missingRating'],
  ['I used STOP a few times, maybe three', 'missingRating'],
  ['My urge was a five so I used TIPP and now it’s a two', 'missingRating'],
  ['My anxiety after TIPP was a two', 'missingSkill'],
  ['I did TIPP, 2 body scans and STOP', 'missingRating'],
  ['ten minutes for TIPP and five for STOP', 'missingRating'],
  ['I used TIPP and did yoga, five', 'unknownSkill'],
  ['I didn’t use TIPP, five', 'ambiguousRating'],
  ['I wouldn’t give wise mind a two', 'missingSkill'],
  ['I usually give TIPP a five', 'missingSkill'],
  ['Out of ten I’d give TIPP a five', 'ratingOutOfRange'],
  ['Can I use TIPP, five', 'missingSkill'],
  ['This past week I used TIPP, 5', 'otherDate'],
  ['At Christmas I used DEAR MAN, five', 'otherDate'],
  ['Cope ahead six, wrong skill, build mastery six', 'correction'],
  ['Cope ahead six, rather build mastery six', 'correction'],
  ['TIPP five, I take that back', 'correction'],
  ['TIPP five, scrap that, STOP five', 'correction'],
  ['I used Wise Mind and slept, seven', 'missingRating'],
  ['I used TIPP but it was late, like two', 'missingRating'],
  ['I used STOP, cigarettes today, four', 'missingRating'],
  ['I used TIPP and I was angry, a five', 'missingRating'],
  ['I used TIPP, my headache was awful, it was a 6', 'missingRating'],
  ['I used cope ahead for my exam and got a 6', 'missingRating'],
  ['I used TIPP two days back, 5', 'otherDate'],
  ['I used STOP on the fifth, 4', 'otherDate'],
  ['I used wise mind January 3rd, 4', 'otherDate'],
  ['My therapist wants me to use TIPP, 5', 'otherDate'],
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

it('prefers the user’s own skill to a built-in one of the same name', () => {
  const skills = [...BUILT_IN_SKILLS, buildCustomSkill('own', 'Urge surfing')];

  expect(parseVoiceCheckIn('urge surfing 4', skills).skillRatings).toEqual([
    { skillId: 'own', rating: 4 },
  ]);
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
