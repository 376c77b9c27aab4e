import { minuteMs } from '@giftshop/contract/calendar/dates';
import type { Cart } from '@giftshop/contract/cart/schemas';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { cartKey, fetchCart } from '../services/api/cart';
import { withQueued, type ShownLine } from '../services/cache/shownCart';
import { useCartQueue } from '../store/cartQueue';
import { useSession } from '../store/session';
import { useSite } from '../store/site';
import { useIsLive } from './network';

export interface ShownCart extends Pick<Cart, 'notices' | 'methods'> {
  lines: readonly ShownLine[];
  /** The server has every change, so these are its own lines and prices. */
  settled: boolean;
}

const nothing = { lines: [], notices: [], methods: [] };

/** The cart with the shopper's queued changes already applied. `watching` keeps its prices and dates fresh. */
export function useCart(watching = false) {
  const siteId = useSite().id;
  const query = useQuery({
    queryKey: cartKey(siteId),
    queryFn: ({ signal }) => fetchCart(siteId, signal),
    refetchInterval: watching && minuteMs,
    meta: { persist: 'always' },
  });
  const queue = useCartQueue((state) => state.queue);
  const signedIn = useSession(({ token }) => token !== null);
  const merging = useSession(({ guestDeviceId }) => guestDeviceId !== null);

  const data = useMemo((): ShownCart | undefined => {
    const own = queue.filter((queued) => queued.siteId === siteId && (signedIn || !queued.ofAccount));
    const known = query.data ?? (own.length > 0 ? nothing : undefined);
    return (
      known && { ...withQueued(known, own), methods: known.methods, settled: own.length === 0 && !merging }
    );
  }, [query.data, queue, siteId, signedIn, merging]);

  const { error, fetchStatus, refetch } = query;
  return { data, error, fetchStatus, refetch, live: useIsLive(query) };
}

export const useCartCount = () => useCart().data?.lines.reduce((sum, { quantity }) => sum + quantity, 0);
