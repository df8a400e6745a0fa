import { hashKey, useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { SearchState } from './searchState';

const TEXT_DEBOUNCE_MS = 120;

/**
 * Follows `search` once typing pauses and the queries for the previous filter have finished.
 * A statement cannot be cancelled, so without this the queries of skipped keystrokes would queue
 * on the single connection ahead of the current one.
 */
export function useAppliedSearch(search: SearchState): SearchState {
  const [appliedSearch, setAppliedSearch] = useState(search);
  const filterHash = hashKey([appliedSearch.filter]);
  const runningQueryCount = useIsFetching({
    predicate: ({ queryKey }) => queryKey.some((keyPart) => hashKey([keyPart]) === filterHash),
  });
  const canApply = search !== appliedSearch && runningQueryCount === 0;
  const delayMs = search.filter.text === appliedSearch.filter.text ? 0 : TEXT_DEBOUNCE_MS;

  useEffect(() => {
    if (!canApply) return undefined;
    const timer = setTimeout(() => setAppliedSearch(search), delayMs);
    return () => clearTimeout(timer);
  }, [canApply, delayMs, search]);

  return appliedSearch;
}
