/** Roughly how a word sounds: its first letter and its consonants. "neckless" and "necklace" agree. */
export const soundOf = (spelling: string) =>
  spelling
    .replaceAll('ph', 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/(?!^)[aeiouy]/g, '')
    .replace(/(.)\1+/g, '$1');

/** The fewest slips between two words: a letter added, missed or wrong, or two neighbours swapped. */
export function slipsBetween(a: string, b: string): number {
  let [twoAbove, above] = [[0], Array.from({ length: b.length + 1 }, (_, column) => column)];
  for (let row = 1; row <= a.length; row++) {
    const costs = [row];
    for (let column = 1; column <= b.length; column++) {
      const swapped = row > 1 && column > 1 && a[row - 1] === b[column - 2] && a[row - 2] === b[column - 1];
      costs[column] = Math.min(
        (above[column] ?? 0) + 1,
        (costs[column - 1] ?? 0) + 1,
        (above[column - 1] ?? 0) + (a[row - 1] === b[column - 1] ? 0 : 1),
        swapped ? (twoAbove[column - 2] ?? 0) + 1 : Infinity,
      );
    }
    [twoAbove, above] = [above, costs];
  }
  return above[b.length] ?? 0;
}

/** Short words are too near each other to guess at. */
export const slipsAllowed = ({ length }: string) => (length < 4 ? 0 : length < 8 ? 1 : 2);
