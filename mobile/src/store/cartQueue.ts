import { isSameGift } from '@giftshop/contract/cart/lines';
import type { CartChange, LineItem } from '@giftshop/contract/cart/schemas';
import { createPersistedStore } from './persisted';
import { onShopperLeft } from './session';

/** A gift as the Product screen knows it: enough to show it in the cart before the server has it. */
export type CartGift = Omit<LineItem, 'id'>;

export interface QueuedChange {
  siteId: string;
  change: CartChange;
  gift?: CartGift;
  /** What was on the line that the change names. The server may hold that gift under another id. */
  target?: Pick<LineItem, 'variantId' | 'personalization' | 'quantity'>;
  /** Made while signed in, so it is never sent or shown for a guest. */
  ofAccount: boolean;
}

interface RefusedGift {
  id: string;
  siteId: string;
  gift: CartGift;
  reason: string;
  ofAccount: boolean;
}

interface CartQueue {
  /** Oldest first. A change leaves only when the server has answered it. */
  queue: QueuedChange[];
  /** Refused while the shopper was elsewhere. The cart shows them until they are dismissed. */
  refused: RefusedGift[];
}

export const useCartQueue = createPersistedStore<CartQueue>('cartQueue', { queue: [], refused: [] });

/** A line changes its id when the server first takes it, and when it joins another, as in the merge at sign-in. */
export function aimedAt(lines: readonly LineItem[], queued: QueuedChange): QueuedChange {
  const { change, target } = queued;
  if (!target || !('lineId' in change) || lines.some(({ id }) => id === change.lineId)) return queued;
  const same = lines.find((line) => isSameGift(line, target));
  return same ? { ...queued, change: { ...change, lineId: same.id } } : queued;
}

/** Takes an answered change out of the queue, and aims the rest at the lines that the server answered with. */
export const advanceQueue = (lines: readonly LineItem[], answeredId?: string) =>
  useCartQueue.setState(({ queue }) => ({
    queue: queue.filter(({ change }) => change.id !== answeredId).map((queued) => aimedAt(lines, queued)),
  }));

export const dismissRefused = (id: string) =>
  useCartQueue.setState(({ refused }) => ({ refused: refused.filter((gift) => gift.id !== id) }));

onShopperLeft(() =>
  useCartQueue.setState(({ queue, refused }) => ({
    queue: queue.filter(({ ofAccount }) => !ofAccount),
    refused: refused.filter(({ ofAccount }) => !ofAccount),
  })),
);
