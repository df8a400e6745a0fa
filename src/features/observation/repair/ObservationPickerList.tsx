import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { ListGroupItem } from '@/components/ListGroupItem';
import { QueryContent } from '@/components/QueryContent';
import { SectionLabel } from '@/components/SectionLabel';
import { groupByKey } from '@/core/collections/groupByKey';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { useDatabasePages } from '@/db/hooks/useDatabasePages';
import { listOtherObservations } from '@/db/observations/listOtherObservations';
import type { Observation, ObservationSummary } from '@/types/observation';

import { ObservationRow } from '../list/ObservationRow';

interface PickerRow {
  observation: ObservationSummary;
  section: 'sameTaxon' | 'others';
  indexInSection: number;
  sectionLength: number;
}

interface ObservationPickerListProps {
  source: Observation;
  searchText: string;
  header: ReactNode;
  onSelect: (observation: ObservationSummary) => void;
}

export function ObservationPickerList({
  source,
  searchText,
  header,
  onSelect,
}: ObservationPickerListProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const { query, loadNextPage } = useDatabasePages(
    ['otherObservations', source.id, source.taxonId, searchText],
    (database, cursor) => listOtherObservations(database, source, searchText, cursor),
    { keepsPreviousData: true },
  );
  const emptyReason = searchText.trim() === '' ? 'empty' : 'noMatch';

  return (
    <FlashList
      data={createRows(query.data ?? [], source.taxonId)}
      keyExtractor={(row) => row.observation.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon={SearchX}
              title={t(`repair.picker.${emptyReason}Title`)}
              message={t(`repair.picker.${emptyReason}Message`)}
            />
          )}
        </QueryContent>
      }
      renderItem={({ item: { observation, section, indexInSection, sectionLength } }) => (
        <>
          {indexInSection === 0 && (
            <View style={styles.sectionLabel}>
              <SectionLabel title={t(`repair.picker.${section}`)} />
            </View>
          )}
          <ListGroupItem index={indexInSection} count={sectionLength}>
            <ObservationRow
              observation={observation}
              searchText={searchText}
              onPress={() => onSelect(observation)}
            />
          </ListGroupItem>
        </>
      )}
    />
  );
}

function createRows(
  observations: readonly ObservationSummary[],
  taxonId: string | null,
): PickerRow[] {
  const sections = groupByKey(observations, ({ taxon }) =>
    taxon?.id === taxonId ? 'sameTaxon' : 'others',
  );
  return [...sections].flatMap(([section, items]) =>
    items.map((observation, indexInSection) => ({
      observation,
      section,
      indexInSection,
      sectionLength: items.length,
    })),
  );
}

const styles = StyleSheet.create({
  sectionLabel: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
