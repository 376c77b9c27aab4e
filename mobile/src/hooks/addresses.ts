import type { Address, SavedAddress } from '@giftshop/contract/orders/address';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../services/api/client';
import { queryClient } from '../services/cache/queryClient';
import { useSignedIn } from '../store/session';
import { toastError } from './errors';

const queryKey = ['addresses'];
const refresh = () => queryClient.invalidateQueries({ queryKey });

export const useAddresses = () =>
  useQuery({
    queryKey,
    queryFn: async ({ signal }) => (await api.get<{ items: SavedAddress[] }>('/addresses', { signal })).items,
    enabled: useSignedIn(),
  });

/** The corrected address comes back under a new id. */
export const useEditAddress = (id: string) =>
  useMutation({
    mutationFn: (address: Address) => api.put<SavedAddress>(`/addresses/${id}`, address),
    onSuccess: refresh,
  });

export const useRemoveAddress = (id: string) =>
  useMutation({ mutationFn: () => api.delete(`/addresses/${id}`), onSuccess: refresh, onError: toastError });
