import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../services/api/catalog';
import { useFormat } from './format';

export const dealsListing = (category?: string): Listing => ({
  sort: 'discount',
  filters: { discountOnly: true, categories: category ? [category] : undefined },
});

/** Words a card's real last day. A lasting reduction has none. */
export function useDealEnd(): (card: ProductCard) => string | undefined {
  const { t } = useTranslation();
  const { lastDay } = useFormat();
  return useCallback(
    ({ promotionEndsAt }) =>
      promotionEndsAt ? t('catalog.card.ends', { date: lastDay(promotionEndsAt) }) : undefined,
    [t, lastDay],
  );
}
