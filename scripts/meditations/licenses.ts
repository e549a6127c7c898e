const CREATIVE_COMMONS_TERMS = [
  { code: 'NC', pattern: /\bnc\b|non-? ?commercial/i },
  { code: 'ND', pattern: /\bnd\b|no-? ?deriv/i },
  { code: 'SA', pattern: /\bsa\b|share-? ?alike/i },
];

/** Abbreviates a Creative Commons Attribution name, URL or SPDX id. Any other `notice` is unchanged. */
export function normalizeLicense(notice: string): string {
  if (!/\bcc[ _-]by\b|creative ?commons.*\b(attribution|by)\b/i.test(notice)) return notice;
  const codes = CREATIVE_COMMONS_TERMS.filter(({ pattern }) => pattern.test(notice)).map(
    ({ code }) => code,
  );
  const version = /\b[1-4]\.[05]\b/.exec(notice)?.[0] ?? '';
  return `CC ${['BY', ...codes].join('-')} ${version}`.trim();
}

/** An unrecognized `license` counts as forbidding commercial use. */
export function allowsCommercialUse(license: string): boolean {
  return /^(CC BY(-ND|-SA)?|CC0)([ -]\d\.\d)?$/i.test(license);
}
