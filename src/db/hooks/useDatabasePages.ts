import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Page, PageCursor } from '@/types/page';

import type { Database } from '../database';
import { useDatabase } from './useDatabase';
import type { DatabaseQueryOptions } from './useDatabaseQuery';

export interface DatabasePages<Item> {
  /** `query.data` holds the items of all loaded pages. */
  query: UseInfiniteQueryResult<Item[]>;
  loadNextPage: () => void;
}

/** The paged form of `useDatabaseQuery`. */
export function useDatabasePages<Item>(
  queryKey: QueryKey,
  readPage: (database: Database, cursor: PageCursor | null) => Promise<Page<Item>>,
  { isEnabled = true, keepsPreviousData = false }: DatabaseQueryOptions = {},
): DatabasePages<Item> {
  const database = useDatabase();
  const isFocused = useIsFocused();
  const query = useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, PageCursor | null>({
    queryKey,
    queryFn: ({ pageParam }) => readPage(database, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled: isEnabled && isFocused,
    ...(keepsPreviousData && { placeholderData: keepPreviousData }),
  });

  async function loadNextPage(): Promise<void> {
    // Cancelling a running refetch would leave the loaded pages stale, so wait for it.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadNextPage: () => void loadNextPage() };
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
