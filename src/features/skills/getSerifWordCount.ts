/** Returns the `serifWordCount` of a skill's title. An acronym such as DEAR MAN stays in one typeface. */
export function getSerifWordCount(name: string): number {
  return name === name.toUpperCase() ? 0 : 1;
}
