const LIST_MARKER = /^([-–*•]|\d{1,2}[.)])(\s+|$)/;

/** Returns one idea per line of `text`, without blank lines, bullets or numbering. */
export function parsePracticeIdeas(text: string): string[] {
  return text
    .split(/[\r\n]/)
    .map((line) => line.trim().replace(LIST_MARKER, ''))
    .filter((idea) => idea !== '');
}
