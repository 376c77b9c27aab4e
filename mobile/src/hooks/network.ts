import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);
const isOnline = () => onlineManager.isOnline();

export const useOnline = (): boolean => useSyncExternalStore(subscribe, isOnline);

const launchedAt = Date.now();

/** Whether a query's data may carry a promise: fetched since launch, not failing since, and still online. */
export function useIsLive(query: { dataUpdatedAt: number; isRefetchError: boolean }): boolean {
  return useOnline() && query.dataUpdatedAt >= launchedAt && !query.isRefetchError;
}
