/** A starting trend of 1 counts as much as this many recent buyers. */
const startingBuyers = 10;

/**
 * Trend scores from 0 to 1, logarithmic so that one best seller does not flatten the rest. With no buyers they are
 * the starting trends; the more there are, the less those matter.
 */
export function trendScores(startingTrends: ArrayLike<number>, buyers: ArrayLike<number>): Float64Array {
  const scale = Math.log1p(startingBuyers);
  const levels = Float64Array.from(startingTrends, (starting, product) => {
    const recent = buyers[product] ?? 0;
    return recent > 0 ? Math.log(Math.exp(starting * scale) + recent) / scale : starting;
  });
  const highest = levels.reduce((max, level) => Math.max(max, level), 1);
  return levels.map((level) => level / highest);
}
