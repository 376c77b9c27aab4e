import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { App } from 'antd';
import { api } from './api';

/** Reads a path; a null path waits. A list keeps its rows while the next page or filter loads. */
export function useRead<Data>(path: string | null, params?: object) {
  return useQuery({
    queryKey: [path, params],
    queryFn: async ({ signal }) => (await api.get<Data>(path ?? '', { params, signal })).data,
    enabled: path !== null,
    placeholderData: params ? keepPreviousData : undefined,
  });
}

/** Reads what a form starts from. Never from the cache: a form filled from an old copy would save old values. */
export const useFreshCopy = <Data>(path: string | null) =>
  useQuery({
    queryKey: [path, 'to edit'],
    queryFn: async ({ signal }) => (path ? (await api.get<Data>(path, { signal })).data : null),
    gcTime: 0,
  });

/** Makes a change, says how it went, and reloads what is on the screen. */
export function useChange<Input = void, Result = unknown>(
  change: (input: Input) => Promise<Result>,
  done?: string,
) {
  const { message } = App.useApp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess: () => void (done && message.success(done)),
    onError: (error) => void message.error(error.message, 8),
    onSettled: () => queryClient.invalidateQueries(),
  });
}
