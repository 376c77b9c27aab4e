import type { CartChange, LineItem } from '@giftshop/contract/cart/schemas';
import { createPersistedStore } from './persisted';
import { onShopperLeft } from './session';

/** A gift as the Product screen knows it: enough to show it in the cart before the server has it. */
export type CartGift = Omit<LineItem, 'id'>;

export interface QueuedChange {
  siteId: string;
  change: CartChange;
  gift?: CartGift;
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

export const dequeue = (id: string) =>
  useCartQueue.setState(({ queue }) => ({ queue: queue.filter(({ change }) => change.id !== id) }));

export const dismissRefused = (id: string) =>
  useCartQueue.setState(({ refused }) => ({ refused: refused.filter((gift) => gift.id !== id) }));

onShopperLeft(() =>
  useCartQueue.setState(({ queue, refused }) => ({
    queue: queue.filter(({ ofAccount }) => !ofAccount),
    refused: refused.filter(({ ofAccount }) => !ofAccount),
  })),
);
