import type { Dispatch, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { SearchField } from '@/components/form/SearchField';
import { LargeTitle } from '@/components/layout/LargeTitle';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import type { ObservationFilter } from '@/types/observation';

import { DateChips } from './filters/DateChips';
import { GroupChip } from './filters/GroupChip';
import { ToIdentifyChip } from './filters/ToIdentifyChip';
import { isFilterEmpty, type SearchAction, type SearchState } from './searchState';

interface SearchHeaderProps {
  search: SearchState;
  dispatch: Dispatch<SearchAction>;
}

export function SearchHeader({ search, dispatch }: SearchHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useBreakpoint();
  const { filter } = search;

  function changeFilter(changes: ObservationFilter): void {
    dispatch({ type: 'changeFilter', changes });
  }

  return (
    <>
      {!isShort && <LargeTitle title={t('shell.tabs.search')} />}
      <View style={styles.controls}>
        <SearchField
          placeholder={t('search.placeholder')}
          value={filter.text ?? ''}
          onChangeText={(text) => changeFilter({ text })}
        />
        <ChipGroup scrollable>
          {search.showsWholeNotebook && isFilterEmpty(filter) && (
            <Chip
              selected
              label={t('search.lists.life')}
              onRemove={() => dispatch({ type: 'reset' })}
            />
          )}
          <GroupChip filter={filter} onChange={changeFilter} />
          <DateChips filter={filter} onChange={changeFilter} />
          {filter.taxonId === undefined && (
            <ToIdentifyChip filter={filter} onChange={changeFilter} />
          )}
        </ChipGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
