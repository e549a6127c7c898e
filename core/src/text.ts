/** Returns `text` without case, accents or repeated white space, for search and comparison. */
export function normalizeText(text: string): string {
  // On Hermes each match is costly, so a single space does not match, and one pass does all three jobs.
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f‘’]|\s{2,}|[^\S ]/g, (match) => {
      if (match.trim() === '') return ' ';
      return match === '‘' || match === '’' ? "'" : '';
    })
    .trim()
    .toLowerCase();
}

export function isDuplicateLabel(label: string, existingLabels: readonly string[]): boolean {
  return existingLabels.map(normalizeText).includes(normalizeText(label));
}

/** White space, control characters, the blank Braille pattern and Unicode's default-ignorable code points. */
const INVISIBLE_CHARACTER_PATTERN =
  /[\s\0- \x7f-\x9f\xad\u061c\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0]|\u034f|[\u17b4-\u17b5]|[\u180b-\u180f]|[\ufe00-\ufe0f]|\udb40[\udc00-\udfff]/g;

export function hasVisibleCharacter(text: string): boolean {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '') !== '';
}
