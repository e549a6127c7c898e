const LIST_MARKER_PATTERN = /^(?:\d{1,2}[.)]|[-*•])(?:\s+|$)/;

/** Returns the lines of an item's `steps`, without blank lines or the user's own list markers. */
export function splitCrisisSteps(steps: string): string[] {
  return steps
    .split('\n')
    .map((line) => line.trim().replace(LIST_MARKER_PATTERN, ''))
    .filter((line) => line !== '');
}
