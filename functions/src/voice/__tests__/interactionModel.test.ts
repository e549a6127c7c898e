import { parseVoiceCheckIn } from '@midpath/core';
import { BUILT_IN_SKILLS } from '@content/skills';
import { buildInteractionModel } from '../alexa/interactionModel';

const { intents, types } = buildInteractionModel(BUILT_IN_SKILLS).interactionModel.languageModel;

it('has a slot value that the parser recognizes for every built-in skill', () => {
  const skillIds = types[0].values.map(
    ({ name }) => parseVoiceCheckIn(`${name.value} 4`, BUILT_IN_SKILLS).skillRatings[0].skillId,
  );

  expect(skillIds).toEqual(BUILT_IN_SKILLS.map(({ id }) => id));
});

it.each(intents.filter(({ slots }) => slots))(
  'uses exactly the declared slots in the samples of $name',
  ({ slots, samples }) => {
    const usedSlotNames = samples.join(' ').match(/(?<=\{)\w+/g);

    expect(new Set(usedSlotNames)).toEqual(new Set(slots.map(({ name }) => name)));
  },
);
