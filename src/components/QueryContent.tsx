import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryContentProps<Data> {
  /** The fields that the results of `useQuery` and `useInfiniteQuery` share. */
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Loaded data stays mounted when a refetch fails, so a form built on it keeps its input. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return <ErrorState onRetry={() => query.refetch()} />;
  }
  return <LoadingState />;
}
