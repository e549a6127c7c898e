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
