import { normalizeText } from '@midpath/core';
import type { SourceItem } from './SourceItem';
import { compileKeywords, convertToWords } from './keywords';
import { SENSITIVE_TOPICS } from './sensitiveTopics';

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
