import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/** For when a list is closed. Every refresh fetches all of a list's pages again, one after another. */
export function dropLaterPages(queryKey: QueryKey): void {
  const { data, dataUpdatedAt } = queryClient.getQueryState<InfiniteData<unknown>>(queryKey) ?? {};
  if (!data || data.pages.length < 2) return;
  const first = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  queryClient.setQueryData(queryKey, first, { updatedAt: dataUpdatedAt });
}
