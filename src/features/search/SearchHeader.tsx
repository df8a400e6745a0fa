import type { Dispatch, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { SearchField } from '@/components/form/SearchField';
import { LargeTitle } from '@/components/layout/LargeTitle';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import type { ObservationFilter } from '@/types/observation';

import { DateChips } from './filters/DateChips';
import { GroupChip } from './filters/GroupChip';
import { ToIdentifyChip } from './filters/ToIdentifyChip';
import { isFilterEmpty, type SearchAction, type SearchState } from './searchState';

const MAX_TEXT_LENGTH = 100;

/** The header does not scroll, so a low window or a large font leaves no room for the title. */
const MIN_HEIGHT_FOR_TITLE = 480;

interface SearchHeaderProps {
  search: SearchState;
  dispatch: Dispatch<SearchAction>;
}

export function SearchHeader({ search, dispatch }: SearchHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const hasTitle = height / fontScale >= MIN_HEIGHT_FOR_TITLE;
  const { filter } = search;

  function changeFilter(changes: ObservationFilter): void {
    dispatch({ type: 'changeFilter', changes });
  }

  return (
    <>
      {hasTitle && <LargeTitle title={t('shell.tabs.search')} />}
      <View style={styles.controls}>
        <SearchField
          placeholder={t('search.placeholder')}
          maxLength={MAX_TEXT_LENGTH}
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
