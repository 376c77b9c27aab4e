import { wallClock } from '@giftshop/contract/calendar/site-time';
import type { Product, Variant } from '@giftshop/contract/catalog/schemas';
import { deliveryOptions } from '@giftshop/contract/delivery/calculator';
import type { Delivery, DeliveryOption } from '@giftshop/contract/delivery/schemas';
import type { FieldErrors } from '@giftshop/contract/personalization/errors';
import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api/client';
import { ApiError } from '../services/api/errors';
import { useSite } from '../store/site';
import { untilPricesChange } from './catalog';
import { useNow } from './clock';

export const useProduct = (productId: string) =>
  useQuery({
    queryKey: ['product', productId],
    queryFn: ({ signal }) => api.get<Product>(`/products/${encodeURIComponent(productId)}`, { signal }),
    refetchInterval: ({ state }) => untilPricesChange(state.data?.pricesChangeAt),
    meta: { persist: 'recent' },
  });

/** What the server had against each field, if that is why it refused. */
export const fieldErrorsOf = (error: unknown): FieldErrors =>
  error instanceof ApiError && error.code === 'invalidPersonalization'
    ? ((error.details.errors ?? {}) as FieldErrors)
    : {};

/**
 * When a style would arrive by each method. The phone works it out at once; the server's answer
 * then follows any terms that staff have only just changed.
 */
export function useDelivery({ id, productionDays }: Variant): DeliveryOption[] {
  const site = useSite();
  const now = useNow();
  const hour = wallClock(now, site.timeZone).slice(0, 13);
  const { data } = useQuery({
    queryKey: ['delivery', site.id, productionDays, hour],
    queryFn: ({ signal }) => api.get<Delivery>('/delivery', { params: { variantId: id }, signal }),
    gcTime: 30_000,
    meta: { public: true },
  });
  return data?.methods ?? deliveryOptions(site, productionDays, now);
}
