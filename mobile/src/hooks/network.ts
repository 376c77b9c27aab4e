import { onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);
const isOnline = () => onlineManager.isOnline();

export const useOnline = (): boolean => useSyncExternalStore(subscribe, isOnline);

const launchedAt = Date.now();

/** Whether a query's data may carry a promise: fetched since launch, not failing since, and still online. */
export function useIsLive(query: { dataUpdatedAt: number; isRefetchError: boolean }): boolean {
  return useOnline() && query.dataUpdatedAt >= launchedAt && !query.isRefetchError;
}

const resendMs = 5000;

/** Calls `send` while online: at once, whenever `cause` changes, and again every few seconds. It must never reject. */
export function useResending(send: () => Promise<void>, cause: unknown): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    void send();
    const timer = setInterval(send, resendMs);
    return () => clearInterval(timer);
  }, [online, send, cause]);
}
