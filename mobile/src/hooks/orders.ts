import type { Order, OrderList } from '@giftshop/contract/orders/schemas';
import type { Personalization } from '@giftshop/contract/personalization/schemas';
import { skipToken, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../services/api/client';
import { keepAnswer } from '../services/cache/keepAnswer';
import { dropLaterPages } from '../services/cache/pages';
import { queryClient } from '../services/cache/queryClient';
import { useSignedIn } from '../store/session';

/** Every query of orders starts with `orders`, so one invalidation renews them all. */
const listKey = ['orders', 'list'];
const orderKey = (id?: string) => ['orders', 'one', id];

export const useOrders = () =>
  useInfiniteQuery({
    queryKey: listKey,
    queryFn: ({ pageParam, signal }) =>
      api.get<OrderList>('/orders', { params: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: useSignedIn(),
    staleTime: 0,
    meta: { persist: 'recent' },
  });

export const dropOlderOrders = () => dropLaterPages(listKey);

/** A callback usually comes within seconds of paying. After some minutes the shopper has probably left the page. */
const pollMs = (reads: number) => (reads < 180 ? 1000 : 10_000);

/** An order that waits for its payment is read again until it has an outcome. */
export const useOrder = (id: string | undefined) =>
  useQuery({
    queryKey: orderKey(id),
    queryFn: id ? ({ signal }) => api.get<Order>(`/orders/${encodeURIComponent(id)}`, { signal }) : skipToken,
    enabled: useSignedIn() && id !== undefined,
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.status === 'pendingPayment' && pollMs(state.dataUpdateCount),
    meta: { persist: 'recent' },
  });

export async function keepOrder(order: Order): Promise<void> {
  await keepAnswer(orderKey(order.id), order);
  void queryClient.invalidateQueries({ queryKey: listKey });
}

export const refreshOrders = () => void queryClient.invalidateQueries({ queryKey: ['orders'] });

/** A refusal means that the order has moved on, so it is read again. */
const orderChange = { onSuccess: keepOrder, onError: refreshOrders };

export const useCancelOrder = (id: string) =>
  useMutation({ mutationFn: () => api.post<Order>(`/orders/${id}/cancel`), ...orderChange });

interface LineEdit {
  orderId: string;
  lineId: string;
  personalization: Personalization;
}

export const useEditOrderLine = () =>
  useMutation({
    mutationFn: ({ orderId, lineId, personalization }: LineEdit) =>
      api.patch<Order>(`/orders/${orderId}/lines/${lineId}`, { personalization }),
    ...orderChange,
  });
