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
