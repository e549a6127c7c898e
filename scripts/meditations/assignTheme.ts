import { DEFAULT_MEDITATION_THEME, type MeditationTheme } from '@midpath/core';
import { compileKeywords, convertToWords } from './keywords';

/** The first match wins, so specific themes precede general ones. */
const THEME_PATTERNS: [MeditationTheme, RegExp][] = [
  ['skills', compileKeywords(['^skills$', 'dbt', 'wise mind', 'urge surfing'])],
  ['sleep', compileKeywords(['sleep', 'bedtime', 'insomnia'])],
  [
    'movement',
    compileKeywords(['walking', 'standing', '^movement$', 'mindful movement', 'qi ?gong', 'yoga']),
  ],
  ['compassion', compileKeywords(['compassion*', 'karuna', 'forgiv*', 'tonglen'])],
  [
    'gratitude',
    compileKeywords([
      'gratitude',
      'grateful*',
      'joy*',
      'mudita',
      'appreciat*',
      'happiness',
      'glad*',
      'generosity',
      'contentment',
    ]),
  ],
  [
    'kindness',
    compileKeywords([
      'metta',
      '(loving)?kindness',
      'kind',
      'love',
      'loving',
      'good ?will',
      'friendl*',
      'brahma ?vihara*',
    ]),
  ],
  ['breath', compileKeywords(['breath*', 'anapana*'])],
  ['body', compileKeywords(['body', 'bodily', 'embod*', 'posture', 'sensations?', 'elements?'])],
  [
    'emotions',
    compileKeywords([
      'emotion*',
      'feelings?',
      'vedana',
      'anger',
      'fear',
      'anxiety',
      'grief',
      'moods?',
    ]),
  ],
  ['thoughts', compileKeywords(['thoughts?', 'thinking', 'stories'])],
  [
    'acceptance',
    compileKeywords([
      'accept*',
      'allow*',
      'equanim*',
      'upekkha',
      'let(ting)? (go|be)',
      'releas*',
      'patience',
    ]),
  ],
  ['senses', compileKeywords(['senses', 'sounds?', 'listening', 'hearing'])],
  ['focus', compileKeywords(['focus*', 'concentrat*', 'samadhi', 'jhanas?', 'stead*'])],
  [
    'calm',
    compileKeywords([
      'calm*',
      'ground*',
      'relax*',
      'ease',
      'tranquil*',
      'settl*',
      'still*',
      'peace*',
      'rest(ing)?',
      'quiet*',
    ]),
  ],
  ['awareness', compileKeywords(['aware*', 'presen(t|ce)'])],
];

/** Returns the theme of the first of `texts` that contains a theme's keyword. */
export function assignTheme(texts: readonly string[]): MeditationTheme {
  for (const words of texts.map(convertToWords)) {
    const match = THEME_PATTERNS.find(([, pattern]) => pattern.test(words));
    if (match) return match[0];
  }
  return DEFAULT_MEDITATION_THEME;
}
