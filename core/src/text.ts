/** Returns `text` without case, accents or repeated white space, for search and comparison. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function isDuplicateLabel(label: string, existingLabels: readonly string[]): boolean {
  return existingLabels.map(normalizeText).includes(normalizeText(label));
}
