/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Returns a reproducible source (an FNV-1a seed and a linear congruential generator). Not for secrets. */
export function createSeededRandom(seed: string): RandomSource {
  let state = 0x811c9dc5;
  for (let index = 0; index < seed.length; index += 1) {
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
  }
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    // The output is mixed so that similar seeds do not start with similar values.
    const mixed = Math.imul(state ^ (state >>> 16), 0x45d9f3b);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  };
}
