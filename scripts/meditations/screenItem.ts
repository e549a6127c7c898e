import { normalizeText } from '@midpath/core';
import type { SourceItem } from './SourceItem';
import { compileKeywords, convertToWords } from './keywords';

// A false match costs one recording and a miss can reach someone in crisis, so the lists are broad.
const SENSITIVE_TOPICS = {
  'self-harm': compileKeywords([
    'suicid*',
    'self harm*',
    'selfharm*',
    'self injur*',
    'self mutilat*',
    'self destruct*',
    'overdos*',
    'kill',
    'killing',
    '(cut|hurt|harm)* (my|your|one|our)sel*',
    '(end|tak)* (my|your|one s|their|his|her) (own )?life',
    'be forgotten',
    'cease to exist',
  ]),
  'death contemplation': compileKeywords([
    'death*',
    'dead',
    'die',
    'dies',
    'died',
    'dying',
    'mortal*',
    'marana*',
    'memento mori',
    'corpse*',
    'charnel',
    'cemeter*',
    'graveyard*',
    'funeral*',
    'cremat*',
    'bardo',
    '(last|final) breaths?',
    'end of (your |our )?life',
    '(year|day|hour)s? to live',
    '(five|5) (daily |subjects for |frequent ){0,2}(recollection|remembrance|reflection|contemplation)*',
    'recollections',
    '(heavenly|divine) messengers?',
    'mort',
    'muerte',
    'sterben',
  ]),
  'body repulsion': compileKeywords([
    'asubh*',
    'patikk?ula*',
    'kaya(nus|gata ?)sati',
    'repuls*',
    'foul*',
    'loathsome*',
    'disgust*',
    'unattractive*',
    'unbeautiful',
    'non beaut*',
    'impurit*',
    '(31|32|thirty one|thirty two) (body )?parts',
    'anatomical parts',
    'skeleton*',
    'decay*',
    'decompos*',
  ]),
};

const OTHER_FORMAT_PATTERN = compileKeywords([
  '(?<!self )talks?',
  'dharmette',
  'lecture',
  'q (and )?[ar]',
  'questions? (and )?(answer|response)s?',
  'discussion',
  'interview',
  'chant*',
]);

const GUIDED_TITLE_PATTERNS = [
  /\bguided\b(?! by\b| tour\b)/,
  /\bbody (scan|sweep)/,
  // "Meditation" as a label: "04 meditation: breath", "Week 5, Meditation".
  /(^|[\d:,|(–—-]) ?meditation ?($|[:,|)–—-])/,
];
const GUIDED_DESCRIPTION_PATTERN = /^(an? |this (is an? )?)?(short )?guided (meditation|practice)/;

/** Returns the sensitive topic that `item` mentions. A file name can hold a longer title than the listing. */
export function findSensitiveTopic({
  title,
  description,
  theme,
  audioUrl,
}: SourceItem): string | undefined {
  const fileName = audioUrl.split('?')[0]?.split('/').pop();
  const words = convertToWords(`${title} ${description} ${theme} ${fileName}`);
  return Object.entries(SENSITIVE_TOPICS).find(([, pattern]) => pattern.test(words))?.[0];
}

export function isGuidedMeditation({ format, title, description }: SourceItem): boolean {
  if (OTHER_FORMAT_PATTERN.test(convertToWords(title))) return false;
  return (
    format === 'manifest' ||
    GUIDED_TITLE_PATTERNS.some((pattern) => pattern.test(normalizeText(title))) ||
    GUIDED_DESCRIPTION_PATTERN.test(normalizeText(description))
  );
}
