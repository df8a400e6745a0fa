import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Database } from '../database';
import { useDatabase } from './useDatabase';

interface DatabaseMutationOptions<Result, Variables> {
  onSuccess?: (result: Result, variables: Variables) => unknown;
  /** Required, so that no failed write is silent. */
  onError: (error: Error, variables: Variables) => unknown;
}

/** Runs a write, then refreshes every query. */
export function useDatabaseMutation<Result, Variables = void>(
  writeData: (database: Database, variables: Variables) => Promise<Result>,
  options: DatabaseMutationOptions<Result, Variables>,
): UseMutationResult<Result, Error, Variables> {
  const database = useDatabase();
  return useMutation({
    mutationFn: (variables: Variables) => writeData(database, variables),
    ...options,
  });
}
