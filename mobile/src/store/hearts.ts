import { create } from 'zustand';
import { onSessionEnd } from './session';

interface Hearts {
  /** The wishlist's product ids. A thousand hearts read this set, where a query each would be slow. */
  saved: ReadonlySet<string>;
  /** Taps that the server has not answered yet, by product id. */
  pending: Readonly<Record<string, { wanted: boolean } | undefined>>;
}

const none: Hearts = { saved: new Set(), pending: {} };

export const useHearts = create(() => none);

onSessionEnd(() => useHearts.setState(none));

export const useIsSaved = (productId: string) =>
  useHearts(({ saved, pending }) => pending[productId]?.wanted ?? saved.has(productId));
