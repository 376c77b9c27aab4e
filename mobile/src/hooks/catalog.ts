import { hourMs } from '@giftshop/contract/calendar/dates';
import type { ProductCard, ProductPage } from '@giftshop/contract/catalog/schemas';
import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { fetchCategories, fetchProducts, fetchSearchHints, type Listing } from '../services/api/catalog';
import { queryClient } from '../services/cache/queryClient';
import { shopNow } from '../store/clock';
import { useSite } from '../store/site';

/** A refetch interval that makes an open screen change as a promotion starts or ends. */
export function untilPricesChange(changeAt: string | null | undefined): number | false {
  const remaining = changeAt ? Date.parse(changeAt) - shopNow().getTime() : Infinity;
  return remaining < 24 * hourMs && Math.max(remaining, 2000);
}

export const cardsOf = (pages: ProductPage[] = []) => pages.flatMap((page) => page.items);

const categoriesQuery = (site: string) =>
  queryOptions({
    queryKey: ['catalog', site, 'categories'],
    queryFn: ({ signal }) => fetchCategories(site, signal),
    staleTime: hourMs,
    meta: { persist: 'always', public: true },
  });

export const useCategories = () => useQuery(categoriesQuery(useSite().id));

export const prefetchCategories = (site: string) => void queryClient.prefetchQuery(categoriesQuery(site));

/** The first page is short, to show soon. Later ones are long, since each arrival redraws the list. */
const pageAt = (cursor: string | null) => ({ cursor, limit: cursor ? 48 : 24 });

const listQuery = (site: string, listing: Listing) =>
  infiniteQueryOptions({
    queryKey: ['catalog', site, 'list', listing],
    queryFn: ({ pageParam, signal }) => fetchProducts(site, listing, pageAt(pageParam), signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist: 'recent' },
  });

export function useProductList(listing: Listing) {
  return useInfiniteQuery({
    ...listQuery(useSite().id, listing),
    refetchInterval: ({ state }) => untilPricesChange(state.data?.pages[0]?.pricesChangeAt),
    // Asking for the next page changes nothing on screen, and so should cost no frame.
    notifyOnChangeProps: ['data', 'dataUpdatedAt', 'error', 'isPaused'],
  });
}

/** The total and counts of a list, for the screen around it, which then stays as it is while more pages arrive. */
export function useFirstPage(listing: Listing) {
  return useInfiniteQuery({
    ...listQuery(useSite().id, listing),
    select: ({ pages }) => pages[0],
    notifyOnChangeProps: ['data', 'isStale', 'isRefetchError'],
  });
}

/** The first few products of a listing, with its total and counts. */
export function useProductSample(listing: Listing, limit = 10, enabled = true) {
  const site = useSite().id;
  return useQuery({
    queryKey: ['catalog', site, 'sample', listing, limit],
    queryFn: ({ signal }) => fetchProducts(site, listing, { limit }, signal),
    enabled,
    refetchInterval: ({ state }) => untilPricesChange(state.data?.pricesChangeAt),
    meta: { persist: 'recent' },
  });
}

/** Counts for filters that are still being chosen. The last ones stay up while the next are fetched. */
export function useLiveCounts({ q, filters }: Listing) {
  const site = useSite().id;
  return useQuery({
    queryKey: ['catalog', site, 'counts', q, filters],
    queryFn: ({ signal }) => fetchProducts(site, { q, filters }, { limit: 1 }, signal),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
  });
}

/** Completions and best matches for the text so far; without text, popular searches. */
export function useSearchHints(q: string, enabled = true) {
  const site = useSite().id;
  return useQuery({
    queryKey: ['catalog', site, 'hints', q],
    queryFn: ({ signal }) => fetchSearchHints(site, q, signal),
    enabled,
    ...(q ? { placeholderData: keepPreviousData, gcTime: 60_000 } : { meta: { persist: 'recent' } }),
  });
}

let tapped: ProductCard | undefined;

export const rememberCard = (card: ProductCard) => void (tapped = card);

/** What the tapped card knew, for the Product screen to show while the rest loads. */
export const knownCard = (productId: string): ProductCard | undefined =>
  tapped?.id === productId ? tapped : undefined;
