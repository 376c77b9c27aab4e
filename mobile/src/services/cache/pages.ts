import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/** For when a list is closed. Every refresh fetches all of a list's pages again, one after another. */
export function dropLaterPages(queryKey: QueryKey): void {
  const { data, dataUpdatedAt } = queryClient.getQueryState<InfiniteData<unknown>>(queryKey) ?? {};
  if (!data || data.pages.length < 2) return;
  const first = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  queryClient.setQueryData(queryKey, first, { updatedAt: dataUpdatedAt });
}

/** A call during a refresh only joins it, and a list says just once that its end is in sight. So this asks again. */
export async function loadNextPage(query: UseInfiniteQueryResult<InfiniteData<unknown>>): Promise<void> {
  const pagesBefore = query.data?.pages.length;
  let state = query;
  while (state.hasNextPage && state.data?.pages.length === pagesBefore) {
    state = await state.fetchNextPage({ cancelRefetch: false });
    if (state.isFetchNextPageError) return;
  }
}
