import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroupItem } from '@/components/ListGroupItem';
import { SectionHeader } from '@/components/SectionHeader';
import { SupportingText } from '@/components/SupportingText';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import type { TaxonTotals } from '@/db/search/taxonTotals';
import type { ObservationFilter } from '@/types/observation';

import type { SpeciesSection } from './speciesList';
import { describeSection } from './speciesListText';
import { SpeciesRow } from './SpeciesRow';

type Row =
  | { type: 'heading'; key: string; section: SpeciesSection }
  | { type: 'entry'; key: string; entry: TaxonTotals; index: number; entryCount: number };

interface SpeciesSectionListProps {
  sections: readonly SpeciesSection[];
  filter: ObservationFilter;
  header: ReactElement;
  onOpenEntry: (entry: TaxonTotals) => void;
}

export function SpeciesSectionList({
  sections,
  filter,
  header,
  onOpenEntry,
}: SpeciesSectionListProps): ReactNode {
  const translator = useTranslation();
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter]);

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.type === 'heading') {
      const { title, countText } = describeSection(row.section, translator);
      return (
        <View style={styles.row}>
          <SectionHeader title={title} trailing={<SupportingText>{countText}</SupportingText>} />
        </View>
      );
    }
    const { entry, index, entryCount } = row;
    return (
      <View style={[styles.row, index === entryCount - 1 && styles.lastEntry]}>
        <ListGroupItem index={index} count={entryCount}>
          <SpeciesRow entry={entry} searchText={filter.text} onPress={() => onOpenEntry(entry)} />
        </ListGroupItem>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={sections.flatMap(createRows)}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

function createRows(section: SpeciesSection): Row[] {
  const entryRows = section.entries.map((entry, index): Row => ({
    type: 'entry',
    key: `entry:${entry.path.at(-1)?.id ?? 'unidentified'}`,
    entry,
    index,
    entryCount: section.entries.length,
  }));
  return [
    { type: 'heading', key: `heading:${section.group?.id ?? 'aboveSpecies'}`, section },
    ...entryRows,
  ];
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  lastEntry: { paddingBottom: spacing.md },
});
