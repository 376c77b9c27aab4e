import { findProduct, type Catalogue } from './catalogue';
import { orderBy, type Order } from './order';
import { trendScores } from './trend-scores';

export interface Trends {
  /** By product. */
  scores: Float64Array;
  order: Order;
}

export function buildTrends(catalogue: Catalogue, buyersById: Record<string, number>): Trends {
  const buyers = new Float64Array(catalogue.entries.length);
  for (const [id, count] of Object.entries(buyersById)) {
    const product = findProduct(catalogue, id);
    if (product !== undefined) buyers[product] = count;
  }
  const scores = trendScores(
    catalogue.entries.map(({ startingTrend }) => startingTrend),
    buyers,
  );
  return { scores, order: orderBy(scores.length, (product) => 0 - (scores[product] ?? 0)) };
}
