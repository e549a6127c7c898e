import type { Skill } from '@midpath/core';

export const CHECK_IN_INTENT = 'CheckInIntent';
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
const CARRIER_PHRASES = ['', 'I used ', 'I practiced ', 'rate ', 'give ', 'log ', 'check in '];

const PAIR_TEMPLATES: ((slots: (typeof CHECK_IN_SLOTS)[number]) => string)[] = [
  ({ skill }) => `{${skill}}`,
  ({ skill, rating }) => `{${skill}} {${rating}}`,
  ({ skill, rating }) => `{${skill}} at {${rating}}`,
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
    samples: ['', 'a ', 'it was a ', 'give it a '].map((carrier) => `${carrier}{${RATING_SLOT}}`),
  };
  const builtInIntents = BUILT_IN_INTENTS.map((name) => ({
    name: `AMAZON.${name}Intent`,
    samples: [],
  }));
  const values = skills.map(({ id, name }) => ({
    id,
    name: { value: name.toLowerCase().replace(/-/g, ' ') },
  }));

  return {
    interactionModel: {
      languageModel: {
        invocationName: 'mid path',
        intents: [checkInIntent, ratingIntent, ...builtInIntents],
        types: [{ name: SKILL_SLOT_TYPE, values }],
      },
    },
  };
}
