import { keepPreviousData, queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { App } from 'antd';
import { api } from './api';

export const reading = <Data>(path: string | null, params?: object) =>
  queryOptions({
    queryKey: [path, params],
    queryFn: async ({ signal }) => (await api.get<Data>(path ?? '', { params, signal })).data,
    enabled: path !== null,
  });

/** Reads a path; a null path waits. A list keeps its rows while the next page or filter loads. */
export const useRead = <Data>(path: string | null, params?: object) =>
  useQuery({ ...reading<Data>(path, params), placeholderData: params ? keepPreviousData : undefined });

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
