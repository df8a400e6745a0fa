import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Database } from '../database';
import { useDatabase } from './useDatabase';

export interface DatabaseQueryOptions {
  isEnabled?: boolean;
  /** Keeps the previous key's result on screen while the next one loads. */
  keepsPreviousData?: boolean;
}

/**
 * `queryKey` must contain every value that `readData` uses. An unfocused screen keeps its result
 * and reads again when it regains focus.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (database: Database) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => readData(database),
    enabled: isEnabled && isFocused,
    ...(keepsPreviousData && { placeholderData: keepPreviousData }),
  });
}
