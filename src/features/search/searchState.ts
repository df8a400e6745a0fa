import { getSearchTerms } from '@/core/text/searchKey';
import type { ObservationFilter } from '@/types/observation';

export const RESULT_VIEWS = ['gallery', 'species', 'map'] as const;

export type ResultView = (typeof RESULT_VIEWS)[number];

export interface SearchState {
  filter: ObservationFilter;
  view: ResultView;
  /** Whether an empty `filter` shows the whole notebook instead of the suggestions. */
  showsWholeNotebook: boolean;
}

export type SearchAction =
  | { type: 'changeFilter'; changes: ObservationFilter }
  | { type: 'selectView'; view: ResultView }
  | { type: 'openSpeciesList'; filter: ObservationFilter }
  | { type: 'keepTextOnly' }
  | { type: 'reset' };

export const INITIAL_SEARCH: SearchState = {
  filter: {},
  view: 'gallery',
  showsWholeNotebook: false,
};

export function reduceSearch(search: SearchState, action: SearchAction): SearchState {
  switch (action.type) {
    case 'changeFilter':
      return { ...search, filter: { ...search.filter, ...action.changes } };
    case 'selectView':
      return { ...search, view: action.view };
    case 'openSpeciesList':
      return {
        filter: action.filter,
        view: 'species',
        showsWholeNotebook: isFilterEmpty(action.filter),
      };
    case 'keepTextOnly':
      return { ...search, filter: { text: search.filter.text } };
    case 'reset':
      return INITIAL_SEARCH;
  }
}

export function hasSearchText({ text = '' }: ObservationFilter): boolean {
  return getSearchTerms(text).length > 0;
}

export function hasChipFilter({
  taxonId,
  isUnidentified,
  fromDate,
  toDate,
}: ObservationFilter): boolean {
  return [taxonId, isUnidentified, fromDate, toDate].some(Boolean);
}

export function isFilterEmpty(filter: ObservationFilter): boolean {
  return !hasSearchText(filter) && !hasChipFilter(filter);
}

export function isSearchActive({ filter, showsWholeNotebook }: SearchState): boolean {
  return showsWholeNotebook || !isFilterEmpty(filter);
}
