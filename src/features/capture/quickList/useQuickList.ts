import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { useDatabase } from '@/db/hooks/useDatabase';
import { useServices } from '@/services/useServices';
import type { TaxonSummary } from '@/types/taxon';

import { createQuickListStore, type QuickListState } from './quickListStore';

/** The returned actions report their own failures to the user and never reject. */
export function useQuickList(): QuickListState {
  const { t, language } = useTranslation();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const { showSaveError } = useSaveFeedback();
  const [store] = useState(() => createQuickListStore(database));
  const list = useStore(store);

  function handleWriteResult(write: Promise<void>): Promise<void> {
    return write.then(() => queryClient.invalidateQueries(), showSaveError);
  }

  // No toast: above the keyboard, it would cover the results of the next search.
  function confirmRecord(taxon: TaxonSummary): void {
    const name = getTaxonDisplayName(taxon, language).text;
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(t('quickRecord.recorded', { name }));
  }

  return {
    ...list,
    recordTaxon: (taxon, sighting) =>
      handleWriteResult(list.recordTaxon(taxon, sighting).then(() => confirmRecord(taxon))),
    changeCount: (entry, individualCount) =>
      handleWriteResult(list.changeCount(entry, individualCount)),
    removeEntry: (entryId) => handleWriteResult(list.removeEntry(entryId)),
    undoLastChange: () => handleWriteResult(list.undoLastChange()),
  };
}
