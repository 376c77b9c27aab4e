import { QueryClient } from '@tanstack/react-query';
import { isRefusal } from '../api/errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Only marked queries are stored for offline use: `always` first, then `recent` while there is room. */
      persist?: 'always' | 'recent';
      /** The same for every shopper, so it outlives a sign-out. */
      public?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: 24 * 60 * 60 * 1000,
      retry: (failures, error) => failures < 1 && !isRefusal(error),
      retryDelay: 400,
    },
    // A write fails at once when offline. Holding it back would send it later, unasked.
    mutations: { networkMode: 'always' },
  },
});
