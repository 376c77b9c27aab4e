import { dayMs } from '@giftshop/contract/calendar/dates';
import type { EventKind, Reason } from '@giftshop/contract/suggestions/schemas';

export const eventWeights: Record<EventKind, number> = { view: 1, wishlist: 3, cart: 4, purchase: 5 };
export const historyMs = 90 * dayMs;
export const longestHistory = 500;

/** An event counts half once this many have followed it. */
const halvedAfter = 50;

export type HistoryEvent = [productId: string, kind: EventKind, at: number];

/** A product that pulls suggestions towards those like it. */
export interface Signal {
  product: number;
  kind: Reason['kind'];
  weight: number;
}

export interface Taste {
  signals: Signal[];
  bought: number[];
}

/**
 * A history counts as the average of its events, so that a long one cannot drown the trend. The latest have the
 * largest shares, so that one more view still moves a long history.
 */
export function tasteOf(
  history: HistoryEvent[],
  now: number,
  numberOf: (productId: string) => number | undefined,
): Taste {
  const signals: Signal[] = [];
  const bought: number[] = [];
  let shares = 0;
  for (const [productId, kind, at] of history.toSorted((a, b) => b[2] - a[2])) {
    const product = numberOf(productId);
    if (product === undefined) continue;
    if (kind === 'purchase') bought.push(product);
    if (at < now - historyMs || signals.length === longestHistory) continue;
    const share = 1 / (1 + signals.length / halvedAfter);
    signals.push({ product, kind, weight: eventWeights[kind] * share });
    shares += share;
  }
  for (const signal of signals) signal.weight /= shares;
  return { signals, bought };
}
