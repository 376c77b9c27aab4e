import type { NewMessage, NewThread, SupportThread, ThreadSummary } from '@giftshop/contract/support/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../services/api/client';
import { keepAnswer } from '../services/cache/keepAnswer';
import { queryClient } from '../services/cache/queryClient';
import { useSignedIn } from '../store/session';

const listKey = ['support', 'threads'];
const threadKey = (id: string) => ['support', 'thread', id];
const threadUrl = (id: string) => `/support/threads/${encodeURIComponent(id)}`;
const watchForReplies = { staleTime: 0, refetchInterval: 15_000 };

export const useThreads = () =>
  useQuery({
    queryKey: listKey,
    queryFn: ({ signal }) => api.get<{ items: ThreadSummary[] }>('/support/threads', { signal }),
    enabled: useSignedIn(),
    ...watchForReplies,
  });

export const useThread = (id: string) =>
  useQuery({
    queryKey: threadKey(id),
    queryFn: ({ signal }) => api.get<SupportThread>(threadUrl(id), { signal }),
    enabled: useSignedIn(),
    ...watchForReplies,
  });

async function showThread(thread: SupportThread): Promise<void> {
  await keepAnswer(threadKey(thread.id), thread);
  void queryClient.invalidateQueries({ queryKey: listKey });
}

export const useOpenThread = () =>
  useMutation({
    mutationFn: (thread: NewThread) => api.post<SupportThread>('/support/threads', thread),
    onSuccess: showThread,
  });

export const useWriteInThread = (id: string) =>
  useMutation({
    mutationFn: (message: NewMessage) => api.post<SupportThread>(`${threadUrl(id)}/messages`, message),
    onSuccess: showThread,
  });
