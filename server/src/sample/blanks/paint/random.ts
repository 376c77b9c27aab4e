/** Gives a number between two bounds. */
export type Random = (from?: number, to?: number) => number;

/** The same seed always gives the same sequence, so that a blank never changes between renderings. */
export function seeded(seed: string): Random {
  let state = 7;
  for (const letter of seed) state = (Math.imul(state, 31) + letter.charCodeAt(0)) | 0;
  return (from = 0, to = 1) => {
    state = (state + 0x9e3779b9) | 0;
    const scrambled = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    const bits = Math.imul(scrambled ^ (scrambled >>> 15), 0x735a2d97) >>> 0;
    return from + (bits / 2 ** 32) * (to - from);
  };
}
