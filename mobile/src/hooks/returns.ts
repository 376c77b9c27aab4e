import type { NewReturn, ReturnRequest } from '@giftshop/contract/returns/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../services/api/client';
import { queryClient } from '../services/cache/queryClient';
import { useSignedIn } from '../store/session';

export const useReturns = (orderId: string) =>
  useQuery({
    queryKey: ['returns', orderId],
    queryFn: async ({ signal }) =>
      (await api.get<{ items: ReturnRequest[] }>('/returns', { params: { orderId }, signal })).items,
    enabled: useSignedIn(),
    staleTime: 0,
    meta: { persist: 'recent' },
  });

export const useRequestReturn = () =>
  useMutation({
    mutationFn: (request: NewReturn) => api.post<ReturnRequest>('/returns', request),
    // Also after a failure: the request may have arrived and only its answer been lost.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['returns'] }),
  });
