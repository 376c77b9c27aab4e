import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import type { NewEvent, Suggestions, SuggestionsQuery } from '@giftshop/contract/suggestions/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../services/api/client';
import { queryClient } from '../services/cache/queryClient';
import { useSite } from '../store/site';
import { untilPricesChange } from './catalog';

export type SuggestionContext = Partial<Omit<SuggestionsQuery, 'site'>>;

const firstEnd = (cards: ProductCard[] = []) => cards.flatMap((card) => card.promotionEndsAt ?? []).sort()[0];

function useShopperRow<Row extends { items: ProductCard[] }>(path: string, context: SuggestionContext) {
  const params = { site: useSite().id, ...context };
  return useQuery({
    queryKey: ['suggestions', path, params],
    queryFn: ({ signal }) => api.get<Row>(path, { params, signal }),
    // Coming back to a screen fetches what the shopper's last steps have changed.
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => untilPricesChange(firstEnd(state.data?.items)),
    meta: context.productId ? undefined : { persist: 'recent' },
  });
}

export const useSuggestions = (context: SuggestionContext = {}) =>
  useShopperRow<Suggestions>('/suggestions', context);

export const useRecentlyViewed = () => useShopperRow('/recently-viewed', {});

/** Rows on screen keep still; they change the next time that they are shown. */
export const expireSuggestions = () =>
  queryClient.invalidateQueries({ queryKey: ['suggestions'], refetchType: 'none' });

export function useRecordView(productId: string): void {
  useEffect(() => {
    // A view that is lost, offline for instance, is not worth troubling the shopper with.
    api
      .post('/events', { productId, kind: 'view' } satisfies NewEvent)
      .then(expireSuggestions, () => undefined);
  }, [productId]);
}
