import type { Dispatch, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import type { ObservationFilter } from '@/types/observation';

import { isRangeReversed } from '../filters/dateRange';
import { RESULT_VIEWS, type ResultView, type SearchAction } from '../searchState';
import { NoResults } from './NoResults';
import { ObservationResults } from './ObservationResults';
import { ReversedRangeBanner } from './ReversedRangeBanner';
import { SpeciesResults } from '../species/SpeciesResults';

interface SearchResultsProps {
  filter: ObservationFilter;
  view: ResultView;
  dispatch: Dispatch<SearchAction>;
}

export function SearchResults({ filter, view, dispatch }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const emptyState = <NoResults filter={filter} dispatch={dispatch} />;

  function selectView(selectedView: ResultView): void {
    Keyboard.dismiss();
    dispatch({ type: 'selectView', view: selectedView });
  }

  function showUnidentified(): void {
    dispatch({ type: 'changeFilter', changes: { isUnidentified: true } });
    selectView('gallery');
  }

  if (isRangeReversed(filter)) {
    const changes = { fromDate: filter.toDate, toDate: filter.fromDate };
    return <ReversedRangeBanner onSwap={() => dispatch({ type: 'changeFilter', changes })} />;
  }

  return (
    <>
      <View style={styles.viewSwitch}>
        <SegmentedControl
          accessibilityLabel={t('search.views.label')}
          options={RESULT_VIEWS.map((value) => ({ value, label: t(`search.views.${value}`) }))}
          value={view}
          onChange={selectView}
        />
      </View>
      {view === 'species' ? (
        <SpeciesResults
          filter={filter}
          emptyState={emptyState}
          onShowUnidentified={showUnidentified}
        />
      ) : (
        <ObservationResults filter={filter} view={view} emptyState={emptyState} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
