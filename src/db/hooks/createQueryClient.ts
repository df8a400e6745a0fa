import { MutationCache, QueryClient } from '@tanstack/react-query';

/** Results are valid until the next write, and no query or mutation waits for a network. */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSuccess: () => refreshQueries(queryClient),
    }),
  });
  return queryClient;
}

function refreshQueries(queryClient: QueryClient): void {
  // Invalidation does not restart a first load, which can have read its rows before the write.
  void queryClient.cancelQueries({
    fetchStatus: 'fetching',
    predicate: ({ observers }) => observers.every(({ options }) => options.staleTime !== 'static'),
  });
  void queryClient.invalidateQueries();
}
