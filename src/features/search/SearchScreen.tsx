import { type ReactNode, useReducer } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ObservationSplitView } from '@/features/observation/list/ObservationSplitView';

import { SearchResults } from './results/SearchResults';
import { SearchHeader } from './SearchHeader';
import { INITIAL_SEARCH, isSearchActive, reduceSearch } from './searchState';
import { SearchSuggestions } from './suggestions/SearchSuggestions';
import { useAppliedSearch } from './useAppliedSearch';

export function SearchScreen(): ReactNode {
  const [search, dispatch] = useReducer(reduceSearch, INITIAL_SEARCH);
  const appliedSearch = useAppliedSearch(search);

  return (
    <ObservationSplitView>
      <Screen>
        <SearchHeader search={search} dispatch={dispatch} />
        {isSearchActive(appliedSearch) ? (
          <SearchResults filter={appliedSearch.filter} view={search.view} dispatch={dispatch} />
        ) : (
          <SearchSuggestions dispatch={dispatch} />
        )}
      </Screen>
    </ObservationSplitView>
  );
}
