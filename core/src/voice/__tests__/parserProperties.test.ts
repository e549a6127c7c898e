import fc from 'fast-check';
import { BUILT_IN_SKILLS } from '@content/skills';
import { MAX_UTTERANCE_LENGTH, parseVoiceCheckIn } from '../parseVoiceCheckIn';

const RUN_OPTIONS = { numRuns: 500, seed: 1 };
const GRAMMAR_WORDS = `a the I it used give please stop was for at to and , . not both sorry today
  yesterday wise mind observe out of constructor`.split(/\s+/);

function parseRatings(utterance) {
  return parseVoiceCheckIn(utterance, BUILT_IN_SKILLS).skillRatings;
}

function generateUtterances(words) {
  return fc
    .array(fc.constantFrom(...words), { maxLength: 40, size: 'max' })
    .map((items) => items.join(' '));
}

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
  const separators = fc.constantFrom(' ', ', ', ' and ', '. ');

  const property = fc.property(pairLists, phrasings, separators, (pairs, formatPair, separator) => {
    const utterance = pairs.map(([{ name }, rating]) => formatPair(name, rating)).join(separator);
    const skillRatings = pairs.map(([{ id }, rating]) => ({ skillId: id, rating }));
    expect({ utterance, ...parseVoiceCheckIn(utterance, BUILT_IN_SKILLS) }).toEqual({
      utterance,
      skillRatings,
      parseErrors: [],
    });
  });

  fc.assert(property, RUN_OPTIONS);
});

it('takes no time or count of any skill as its rating', () => {
  const templates = fc.constantFrom(
    'at #',
    'around # today',
    'until #',
    '# times',
    'for # minutes',
    'with # friends',
    'in room #',
  );

  const property = fc.property(
    fc.constantFrom(...BUILT_IN_SKILLS),
    templates,
    fc.nat(7),
    ({ name }, template, number) => {
      expect(parseRatings(`I used ${name} ${template.replace('#', number)}`)).toEqual([]);
    },
  );

  fc.assert(property, RUN_OPTIONS);
});

it('returns only numbers that were said', () => {
  const property = fc.property(generateUtterances([...GRAMMAR_WORDS, '3', '9']), (utterance) => {
    expect(parseRatings(utterance).filter(({ rating }) => rating !== 3)).toEqual([]);
  });

  fc.assert(property, RUN_OPTIONS);
});

it('returns a rating or a question for any text', () => {
  const texts = fc.oneof(
    generateUtterances([...GRAMMAR_WORDS, 'one', '5']),
    fc.string({ unit: 'binary' }),
  );

  const property = fc.property(texts, (text) => {
    const { skillRatings, parseErrors } = parseVoiceCheckIn(text, BUILT_IN_SKILLS);
    expect([...skillRatings, ...parseErrors]).not.toEqual([]);
  });

  fc.assert(property, RUN_OPTIONS);
});

it.each(GRAMMAR_WORDS)('rates nothing in "%s" repeated to the length limit', (word) => {
  expect(parseRatings(''.padEnd(MAX_UTTERANCE_LENGTH, `${word} `))).toEqual([]);
});
