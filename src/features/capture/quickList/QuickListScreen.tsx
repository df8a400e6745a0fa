import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField, type SearchFieldHandle } from '@/components/form/SearchField';
import { FormColumn } from '@/components/layout/FormColumn';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { AccuracyBadge } from '@/features/position/AccuracyBadge';
import { ManualPositionOverlay } from '@/features/position/manual/ManualPositionOverlay';
import { isPoorAccuracy } from '@/features/position/positionNotice';
import { createGpsPosition, createManualPosition } from '@/features/position/positionValue';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';
import { MAX_NAME_LENGTH } from '@/features/taxonomy/form/useTaxonForm';
import type { SightingPosition } from '@/types/position';
import type { TaxonSummary } from '@/types/taxon';

import { createInstantSighting, getAccuratePosition } from '../instantSighting';
import { EntryList } from './EntryList';
import { ListPositionStatus } from './ListPositionStatus';
import { QuickListResults } from './QuickListResults';
import { useQuickList } from './useQuickList';

export function QuickListScreen(): ReactNode {
  const { t } = useTranslation();
  const list = useQuickList();
  const { fix, getFreshFix } = useCurrentPosition();
  const searchFieldRef = useRef<SearchFieldHandle>(null);
  const [searchText, setSearchText] = useState('');
  // Null while the list follows the GPS.
  const [listPosition, setListPosition] = useState<SightingPosition | null>(null);
  // `taxon` is recorded as soon as the user has given a position.
  const [positionRequest, setPositionRequest] = useState<{ taxon?: TaxonSummary } | null>(null);
  const query = searchText.trim();

  function recordTaxon(taxon: TaxonSummary, position: SightingPosition): void {
    void list.recordTaxon(taxon, createInstantSighting(position));
    searchFieldRef.current?.clearAndFocus();
  }

  function selectTaxon(taxon: TaxonSummary): void {
    const position = listPosition ?? getAccuratePosition(getFreshFix());
    if (position) recordTaxon(taxon, position);
    else setPositionRequest({ taxon });
  }

  function submitPosition(position: SightingPosition): void {
    const canFollowGps = position.source === 'gps' && !isPoorAccuracy(position.accuracyM);
    setListPosition(canFollowGps ? null : position);
    setPositionRequest(null);
    if (positionRequest?.taxon) recordTaxon(positionRequest.taxon, position);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('quickRecord.list.title')}
        onClose={() => router.back()}
        actions={
          fix &&
          !listPosition && (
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
            maxLength={MAX_NAME_LENGTH}
            autoFocus
          />
        </View>
        {query === '' ? (
          <EntryList
            list={list}
            header={
              <ListPositionStatus
                listPosition={listPosition}
                onEdit={() => setPositionRequest({})}
              />
            }
          />
        ) : (
          <QuickListResults query={query} onSelect={selectTaxon} />
        )}
      </FormColumn>
      <ManualPositionOverlay
        visible={positionRequest !== null}
        initialPosition={listPosition}
        initialCenter={list.entries[0]?.sighting}
        onSubmit={(position) => submitPosition(createManualPosition(position))}
        onSelectFix={(fix) => submitPosition(createGpsPosition(fix))}
        onClose={() => setPositionRequest(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { paddingRight: spacing.md },
  column: { flex: 1 },
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
