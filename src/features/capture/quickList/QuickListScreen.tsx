import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField, type SearchFieldHandle } from '@/components/form/SearchField';
import { FormColumn } from '@/components/layout/FormColumn';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { getSightingTime } from '@/core/datetime/sightingTime';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { AccuracyBadge } from '@/features/position/AccuracyBadge';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';
import type { SightingPosition } from '@/types/position';
import type { TaxonSummary } from '@/types/taxon';

import { EntryList } from './EntryList';
import { ListPositionStatus } from './ListPositionStatus';
import { type PendingEntry, PendingEntrySheet } from './PendingEntrySheet';
import { QuickListResults } from './QuickListResults';
import { useListPosition } from './useListPosition';
import { useQuickList } from './useQuickList';
import { createInstantSighting } from '../instantSighting';

export function QuickListScreen(): ReactNode {
  const { t } = useTranslation();
  const list = useQuickList();
  const listPosition = useListPosition();
  const { fix, getFreshFix } = useCurrentPosition();
  const searchFieldRef = useRef<SearchFieldHandle>(null);
  const [searchText, setSearchText] = useState('');
  const [pendingEntry, setPendingEntry] = useState<PendingEntry | null>(null);
  const query = searchText.trim();

  function recordEntry({ taxon, time }: PendingEntry, position: SightingPosition): void {
    void list.recordTaxon(taxon, createInstantSighting(position, time));
    setPendingEntry(null);
    searchFieldRef.current?.clearAndFocus();
  }

  function selectTaxon(taxon: TaxonSummary): void {
    const entry = { taxon, time: getSightingTime() };
    const position = listPosition.resolvePosition(getFreshFix());
    if (position) recordEntry(entry, position);
    else setPendingEntry(entry);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('quickRecord.list.title')}
        onClose={router.back}
        actions={
          fix &&
          !listPosition.manualPosition && (
            <View style={styles.badge}>
              <AccuracyBadge />
            </View>
          )
        }
      />
      <FormColumn style={styles.column}>
        <View style={styles.searchField}>
          <SearchField
            ref={searchFieldRef}
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('taxonomy.picker.search')}
            autoFocus
          />
        </View>
        {query === '' ? (
          <EntryList list={list} header={<ListPositionStatus listPosition={listPosition} />} />
        ) : (
          <QuickListResults query={query} onSelect={selectTaxon} />
        )}
      </FormColumn>
      {pendingEntry && (
        <PendingEntrySheet
          entry={pendingEntry}
          listPosition={listPosition}
          previousSighting={list.entries[0]?.sighting ?? null}
          onResolve={(position) => recordEntry(pendingEntry, position)}
          onClose={() => setPendingEntry(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { paddingRight: spacing.md },
  column: { flex: 1 },
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
