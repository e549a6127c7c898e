import { normalizeText } from '@midpath/core';

/** Returns `text` as lower-case words without accents, separated by single spaces. */
export function convertToWords(text: string): string {
  return normalizeText(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/**
 * Returns a pattern that finds any of `keywords` as whole words in the output of `convertToWords`.
 * A keyword is a regular expression in which `*` stands for the rest of a word.
 */
export function compileKeywords(keywords: readonly string[]): RegExp {
  return new RegExp(`\\b(${keywords.join('|').replaceAll('*', '\\w*')})\\b`);
}
