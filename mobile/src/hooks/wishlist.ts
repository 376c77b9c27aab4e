import type {
  Offer,
  SharedWishlist,
  Wishlist,
  WishlistItem,
  WishlistShare,
} from '@giftshop/contract/wishlist/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { api } from '../services/api/client';
import { queryClient } from '../services/cache/queryClient';
import { takingTurns } from '../services/turns';
import { useHearts } from '../store/hearts';
import { useSession, useSignedIn } from '../store/session';
import { addToCart } from './cartChanges';
import { toastError } from './errors';
import { expireSuggestions } from './suggestions';

const queryKey = ['wishlist'];

export const useWishlist = () =>
  useQuery({
    queryKey,
    queryFn: ({ signal }) => api.get<Wishlist>('/wishlist', { signal }),
    enabled: useSignedIn(),
    meta: { persist: 'always' },
  });

/** A tab stays mounted, so nothing else would bring its prices up to date when it is opened again. */
export function refreshWishlist(): void {
  void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
}

function showHearts(list: Wishlist | undefined): void {
  useHearts.setState({ saved: new Set(list?.items.map(({ productId }) => productId)) });
}

/** Keeps every heart in step with the wishlist. Mounted once. */
export function useHeartsFromWishlist(): void {
  const { data } = useWishlist();
  useLayoutEffect(() => showHearts(data), [data]);
}

async function editCachedList(edit: (list: Wishlist) => Wishlist): Promise<void> {
  // A read that began before the change would undo it on the screen, so it starts again.
  const wasReading = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  const list = queryClient.setQueryData<Wishlist>(queryKey, (cached) => cached && edit(cached));
  if (!list) await queryClient.invalidateQueries({ queryKey });
  else if (wasReading) void queryClient.invalidateQueries({ queryKey });
  showHearts(queryClient.getQueryData(queryKey));
}

async function send(productId: string, wanted: boolean, variantId?: string | null): Promise<void> {
  const url = `/wishlist/${encodeURIComponent(productId)}`;
  const added = await (wanted ? api.put<WishlistItem>(url, { variantId }) : api.delete(url));
  if (added) void expireSuggestions();
  await editCachedList((list) => {
    const others = list.items.filter((item) => item.productId !== productId);
    return { ...list, items: added ? [added, ...others] : others };
  });
}

const inTurn = takingTurns();

/**
 * Shows the change at once, and takes it back with a message if it fails. Changes are sent in the order of the
 * taps, so the last one wins. Answers whether it was saved.
 */
function changeWishlist(productId: string, wanted: boolean, variantId?: string | null): Promise<boolean> {
  const { token } = useSession.getState();
  const tap = { wanted };
  useHearts.setState(({ pending }) => ({ pending: { ...pending, [productId]: tap } }));
  return inTurn(async () => {
    try {
      if (token !== useSession.getState().token) return false;
      await send(productId, wanted, variantId);
      return true;
    } catch (error) {
      toastError(error);
      return false;
    } finally {
      const { [productId]: latest, ...others } = useHearts.getState().pending;
      if (latest === tap) useHearts.setState({ pending: others });
    }
  });
}

export const addToWishlist = (productId: string, variantId?: string | null) =>
  changeWishlist(productId, true, variantId);
export const removeFromWishlist = (productId: string) => changeWishlist(productId, false);

/** For a gift with no required field. It stays on the list unless the cart has really taken it. */
export const useMoveToCart = () =>
  useMutation({
    async mutationFn({ productId, title, offer }: WishlistItem & { offer: Offer }) {
      const outcome = await addToCart({
        productId,
        variantId: offer.variantId,
        title,
        styleName: '',
        imageUrl: offer.imageUrl,
        artwork: null,
        fields: [],
        personalization: {},
        quantity: 1,
        listPrice: offer.price,
        unitPrice: offer.price,
      });
      if (outcome === 'saved') void removeFromWishlist(productId);
      return outcome;
    },
  });

export const useShareWishlist = () =>
  useMutation({
    mutationFn: () => api.post<WishlistShare>('/wishlist/share'),
    onSuccess: () => editCachedList((list) => ({ ...list, shared: true })),
    onError: toastError,
  });

export const useStopSharing = () =>
  useMutation({
    mutationFn: () => api.delete('/wishlist/share'),
    onSuccess: () => editCachedList((list) => ({ ...list, shared: false })),
    onError: toastError,
  });

/** Never kept, so that a revoked link stops working everywhere. */
export const useSharedWishlist = (token: string) =>
  useQuery({
    queryKey: ['sharedWishlist', token],
    queryFn: ({ signal }) => api.get<SharedWishlist>(`/shared/${encodeURIComponent(token)}`, { signal }),
    gcTime: 0,
    meta: { public: true },
  });
