import type { Occasion } from '@giftshop/contract/catalog/vocabulary';
import type { Inbox, NotificationSettings } from '@giftshop/contract/notifications/schemas';
import { useInfiniteQuery, useMutation, useQuery, type InfiniteData } from '@tanstack/react-query';
import { openPath } from '../navigation/root';
import { api } from '../services/api/client';
import { syncInbox } from '../services/api/inbox';
import { keepAnswer } from '../services/cache/keepAnswer';
import { dropLaterPages } from '../services/cache/pages';
import { queryClient } from '../services/cache/queryClient';
import { testMessageId, type PushMessage } from '../services/device/push/pushService';
import { useSignedIn } from '../store/session';
import { toastError } from './errors';

const inboxKey = ['notifications', 'inbox'];
const settingsKey = ['notifications', 'settings'];

export const useInbox = () =>
  useInfiniteQuery({
    queryKey: inboxKey,
    queryFn: ({ pageParam: cursor }) =>
      cursor ? api.get<Inbox>('/notifications', { params: { cursor } }) : syncInbox(),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: useSignedIn(),
    meta: { persist: 'recent' },
  });

export const dropOlderMessages = () => dropLaterPages(inboxKey);

export const useUnreadCount = () => useInbox().data?.pages[0]?.unread ?? 0;

/** A fetch that is under way may have been answered before the change, so it is not waited for. */
export function refreshInbox(): void {
  const inbox = { queryKey: inboxKey };
  void queryClient.cancelQueries(inbox).then(() => queryClient.invalidateQueries(inbox));
}

/** Without an id, everything. */
function showAsRead(id?: string) {
  queryClient.setQueryData<InfiniteData<Inbox>>(inboxKey, (data) => {
    if (!data) return data;
    const wasUnread = data.pages.some(({ items }) => items.some((item) => item.id === id && !item.read));
    const pages = data.pages.map((page) => ({
      ...page,
      unread: id ? page.unread - Number(wasUnread) : 0,
      items: page.items.map((item) => (!id || item.id === id ? { ...item, read: true } : item)),
    }));
    return { ...data, pages };
  });
}

export const useMarkAllRead = () =>
  useMutation({
    mutationFn: () => api.post('/notifications/read'),
    onSuccess: () => showAsRead(),
    onError: toastError,
  });

export function openNotification({ id, link }: Pick<PushMessage, 'id' | 'link'>): void {
  openPath(link);
  if (id === testMessageId) return;
  showAsRead(id);
  // The screen opens offline too. The notification then shows as unread again later.
  api.post(`/notifications/${id}/open`).catch(() => undefined);
}

export const useNotificationSettings = () =>
  useQuery({
    queryKey: settingsKey,
    queryFn: ({ signal }) => api.get<NotificationSettings>('/notifications/settings', { signal }),
    enabled: useSignedIn(),
    meta: { persist: 'recent' },
  });

export const useMuteOccasion = () =>
  useMutation({
    scope: { id: 'muted' },
    mutationFn: ({ occasion, muted }: { occasion: Occasion; muted: boolean }) =>
      api[muted ? 'put' : 'delete']<NotificationSettings>(`/notifications/muted/${occasion}`),
    async onSuccess(settings) {
      await keepAnswer(settingsKey, settings);
      refreshInbox();
    },
    onError: toastError,
  });
