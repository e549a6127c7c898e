import type { RightNowRule } from '@midpath/core';
import options from './options.json';
import rules from './rules.json';

/** The built-in targets that have a chip before "More" is opened. */
export const FEATURED_TARGET_IDS = ['anger', 'fear', 'sadness', 'shame'];

/** The built-in targets that are offered whether or not they are on the user's card. */
export const OFFERED_TARGET_IDS = [
  ...FEATURED_TARGET_IDS,
  ...['guilt', 'anxiety', 'loneliness', 'emptiness', 'envy', 'jealousy', 'disgust', 'joy'],
  ...['suicide', 'self-harm', 'alcohol-or-drugs', 'quit-therapy'],
];

/** The first rule that matches applies. A test checks the files, so the app does not. */
export const RIGHT_NOW_RULES = rules.map(({ optionIds, ...rule }) => ({
  ...rule,
  options: optionIds.map((optionId) => options[optionId as keyof typeof options]),
})) as RightNowRule[];
