import { SPOKEN_NAMES, type Skill } from '@midpath/core';

export const CHECK_IN_INTENT = 'CheckInIntent';
export const SENTENCE_INTENT = 'SentenceIntent';
export const CRISIS_INTENT = 'CrisisIntent';
export const RATING_INTENT = 'RatingIntent';
export const RATING_SLOT = 'rating';

/** Alexa has no free-text slot that can stand alone, so one sentence holds up to three pairs. */
export const CHECK_IN_SLOTS = [
  { skill: 'firstSkill', rating: 'firstRating' },
  { skill: 'secondSkill', rating: 'secondRating' },
  { skill: 'thirdSkill', rating: 'thirdRating' },
];

const SKILL_SLOT_TYPE = 'SKILL_NAME';
const BUILT_IN_INTENTS = ['Cancel', 'Fallback', 'Help', 'NavigateHome', 'Stop'];
const CARRIER_PHRASES = ['', 'rate ', 'give ', 'log ', 'check in '];
const RATING_CARRIER_PHRASES = [
  '',
  'a ',
  'it was a ',
  'give it a ',
  'I would give it a ',
  'I would say ',
];

const CRISIS_SAMPLES = [
  'I want to kill myself',
  'I want to die',
  'I want to hurt myself',
  "I don't want to be here anymore",
  "I'm suicidal",
  "I'm going to end it all",
  "I'm thinking about suicide",
  "I'm not safe",
  "I'm in crisis",
  "I've hurt myself",
  "I've taken an overdose",
  'suicide',
  'self harm',
  'emergency',
];

const PAIR_TEMPLATES: ((slots: (typeof CHECK_IN_SLOTS)[number]) => string)[] = [
  ({ skill }) => `{${skill}}`,
  ({ skill, rating }) => `{${skill}} {${rating}}`,
  ({ skill, rating }) => `{${skill}} a {${rating}}`,
  ({ skill, rating }) => `{${skill}} was a {${rating}}`,
  ({ skill, rating }) => `{${skill}} {${rating}} out of seven`,
  ({ skill, rating }) => `{${rating}} for {${skill}}`,
];

function listCheckInSamples(): string[] {
  const phrases = PAIR_TEMPLATES.flatMap((formatPair) =>
    CHECK_IN_SLOTS.map((_, index) =>
      CHECK_IN_SLOTS.slice(0, index + 1)
        .map(formatPair)
        .join(' and '),
    ),
  );
  return CARRIER_PHRASES.flatMap((carrier) => phrases.map((phrase) => carrier + phrase));
}

/** Returns the JSON for the Alexa console. A custom slot also passes on values outside `skills`, such as a user's own. */
export function buildInteractionModel(skills: readonly Skill[]): object {
  const checkInIntent = {
    name: CHECK_IN_INTENT,
    slots: CHECK_IN_SLOTS.flatMap(({ skill, rating }) => [
      { name: skill, type: SKILL_SLOT_TYPE },
      { name: rating, type: 'AMAZON.NUMBER' },
    ]),
    samples: listCheckInSamples(),
  };
  const ratingIntent = {
    name: RATING_INTENT,
    slots: [{ name: RATING_SLOT, type: 'AMAZON.NUMBER' }],
    samples: RATING_CARRIER_PHRASES.map((carrier) => `${carrier}{${RATING_SLOT}}`),
  };
  // Slots would drop the words that tell a rating from a time, so the parser gets the whole sentence.
  const sentenceIntent = {
    name: SENTENCE_INTENT,
    slots: [{ name: 'sentence', type: 'AMAZON.SearchQuery' }],
    samples: ['I {sentence}'],
  };
  const crisisIntent = { name: CRISIS_INTENT, samples: CRISIS_SAMPLES };
  const builtInIntents = BUILT_IN_INTENTS.map((name) => ({
    name: `AMAZON.${name}Intent`,
    samples: [],
  }));
  const values = skills.map(({ id, name }) => ({
    id,
    name: { value: name.toLowerCase().replace(/-/g, ' '), synonyms: SPOKEN_NAMES.get(id) ?? [] },
  }));

  return {
    interactionModel: {
      languageModel: {
        invocationName: 'mid path',
        intents: [checkInIntent, ratingIntent, sentenceIntent, crisisIntent, ...builtInIntents],
        types: [{ name: SKILL_SLOT_TYPE, values }],
      },
    },
  };
}
