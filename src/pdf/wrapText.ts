const NARROW_CHARACTERS = " fijlrtI.,:;'‘’!()-";
const WIDE_CHARACTERS = 'mwMW@%';
const MAX_CHARACTER_WIDTH = 1.25;

/** Returns an upper bound, in ems, for regular Helvetica, Roboto and their fallback fonts. */
function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return 0.35;
  if (WIDE_CHARACTERS.includes(character)) return 1;
  if (character >= '\u2000') return MAX_CHARACTER_WIDTH;
  const isLowercase = character >= 'a' && character <= 'z';
  return isLowercase || character < 'A' ? 0.58 : 0.8;
}

function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) width += estimateCharacterWidth(character);
  return width;
}

/**
 * Splits one paragraph into at least as many lines as a browser needs for it at `maxWidth` ems.
 * Joining the lines gives `paragraph` again.
 */
export function wrapText(paragraph: string, maxWidth: number): string[] {
  if (paragraph.length * MAX_CHARACTER_WIDTH <= maxWidth) return [paragraph];

  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function appendText(text: string, width: number): void {
    if (lineWidth + width > maxWidth) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    line += text;
    lineWidth += width;
  }

  for (const word of paragraph.match(/[^ ]+ ?| /g) ?? []) {
    const wordWidth = estimateTextWidth(word);
    if (wordWidth <= maxWidth) appendText(word, wordWidth);
    else for (const character of word) appendText(character, estimateCharacterWidth(character));
  }
  return [...lines, line];
}
