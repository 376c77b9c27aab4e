import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type StoredQuery = DehydratedState['queries'][number];

/** Android cannot read back a value over about 2 MB, and a character takes up to three bytes. */
const maxCacheCharacters = 600_000;
const maxPagesOfAList = 3;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;

/** A list keeps its first pages, and a failed refresh keeps the data from before it. */
function forStorage(query: StoredQuery): StoredQuery {
  const whole = query.state.data;
  const data = isPaged(whole)
    ? { pages: whole.pages.slice(0, maxPagesOfAList), pageParams: whole.pageParams.slice(0, maxPagesOfAList) }
    : whole;
  return {
    ...query,
    promise: undefined,
    state: {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
      isInvalidated: true,
    },
  };
}

const rank = (query: StoredQuery) => (query.meta?.persist === 'always' ? 0 : 1);

/** The cache as JSON within its budget: what must be kept, then the most recently fetched. */
export function serializeWithinBudget(client: PersistedClient): string {
  const byWorth = [...client.clientState.queries].sort(
    (a, b) => rank(a) - rank(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries: StoredQuery[] = [];
  let room = maxCacheCharacters;
  for (const query of byWorth.map(forStorage)) {
    const size = JSON.stringify(query).length;
    if (size > room) continue;
    room -= size;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
