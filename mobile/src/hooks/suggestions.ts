import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import type { NewEvent, Suggestions, SuggestionsQuery } from '@giftshop/contract/suggestions/schemas';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../services/api/client';
import { queryClient } from '../services/cache/queryClient';
import { addRecent } from '../store/history';
import { useSite } from '../store/site';
import { untilPricesChange } from './catalog';

export type SuggestionContext = Partial<Omit<SuggestionsQuery, 'site'>>;

const untilFirstDealEnds = (cards: ProductCard[] = []) =>
  untilPricesChange(cards.flatMap((card) => card.promotionEndsAt ?? []).sort()[0]);

const rowLength = 12;

function suggestionsQuery(site: string, context: SuggestionContext = {}, spare = 0) {
  const params = { site, limit: rowLength + spare, ...context };
  return queryOptions({
    queryKey: ['suggestions', params],
    queryFn: ({ signal }) => api.get<Suggestions>('/suggestions', { params, signal }),
    ...(context.productId ? { gcTime: 60_000 } : { meta: { persist: 'recent' } }),
  });
}

export const prefetchTrending = (site: string) => void queryClient.prefetchQuery(suggestionsQuery(site));

/** `shown` are cards that the shopper sees beside the row, and that it should not repeat. */
export function useSuggestions(context: SuggestionContext = {}, shown: ProductCard[] = []) {
  return useQuery({
    ...suggestionsQuery(useSite().id, context, shown.length),
    select: ({ items }) => ({
      items: items.filter(({ id }) => !shown.some((card) => card.id === id)).slice(0, rowLength),
    }),
    // Coming back to a screen fetches what the shopper's last steps have changed.
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => untilFirstDealEnds(state.data?.items),
  });
}

/** Today's cards for these products, in this order. */
export function useCards(ids: string[]) {
  return useQuery({
    queryKey: ['catalog', 'cards', ids],
    queryFn: ({ signal }) =>
      api.get<{ items: ProductCard[] }>('/cards', { params: { ids: ids.join(',') }, signal }),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    refetchInterval: ({ state }) => untilFirstDealEnds(state.data?.items),
    meta: { persist: 'recent' },
  });
}

/** Rows on screen keep still; they change the next time that they are shown. */
export const expireSuggestions = () =>
  queryClient.invalidateQueries({ queryKey: ['suggestions'], refetchType: 'none' });

export function useRecordView(productId: string): void {
  const siteId = useSite().id;
  useEffect(() => {
    // A product's id starts with its site's, and a link can lead to another site's.
    if (productId.startsWith(`${siteId}-`)) addRecent('viewed', siteId, productId);
    // A view that is lost, offline for instance, is not worth troubling the shopper with.
    api
      .post('/events', { productId, kind: 'view' } satisfies NewEvent)
      .then(expireSuggestions, () => undefined);
  }, [siteId, productId]);
}
