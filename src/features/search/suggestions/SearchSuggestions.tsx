import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { Dispatch, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { SectionLabel } from '@/components/SectionLabel';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { countSightings } from '@/db/sightings/sightingQueries';

import { DATE_PRESETS, getPresetRange } from '../filters/dateRange';
import type { SearchAction } from '../searchState';
import { RecordedGroups } from './RecordedGroups';
import { SpeciesListCard } from './SpeciesListCard';

/** What the tab shows before anything is typed or chosen. */
export function SearchSuggestions({ dispatch }: { dispatch: Dispatch<SearchAction> }): ReactNode {
  const { t } = useTranslation();
  const { today } = useDateFormatter();
  const countQuery = useDatabaseQuery(['notebookSightingCount'], (database) =>
    countSightings(database, {}),
  );
  const speciesLists = [
    ...DATE_PRESETS.map((preset) => ({
      title: t(`search.presets.${preset}`),
      filter: getPresetRange(preset, today),
    })),
    { title: t('search.lists.life'), filter: {} },
  ];

  function renderContent(sightingCount: number): ReactNode {
    if (sightingCount === 0) {
      return (
        <EmptyState
          icon={Search}
          title={t('search.emptyNotebook.title')}
          message={t('search.emptyNotebook.message')}
          action={{ label: t('search.emptyNotebook.action'), onPress: () => router.navigate('/') }}
        />
      );
    }
    return (
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SectionLabel title={t('search.lists.title')} />
        <View style={styles.cards}>
          {speciesLists.map(({ title, filter }) => (
            <SpeciesListCard
              key={title}
              title={title}
              filter={filter}
              onPress={() => dispatch({ type: 'openSpeciesList', filter })}
            />
          ))}
        </View>
        <RecordedGroups
          onSelect={(taxonId) => dispatch({ type: 'changeFilter', changes: { taxonId } })}
        />
      </ScrollView>
    );
  }

  return <QueryContent query={countQuery}>{renderContent}</QueryContent>;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
