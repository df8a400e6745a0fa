import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LoadingState } from '@/components/LoadingState';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useSubmitGuard } from '@/components/useSubmitGuard';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import { addLineage } from '@/db/taxa/lineages';
import type { Taxon } from '@/types/taxon';

import { KingdomList } from './KingdomList';
import { LookupNotice } from './LookupNotice';
import { MatchSummary } from './MatchSummary';
import { useNameLookup } from './useNameLookup';

const QUERY_FAILURE = { kind: 'unavailable', isCached: false } as const;

interface LookupSheetProps {
  name: string;
  onAdded: (taxon: Taxon) => void;
  onAddManually: () => void;
  onClose: () => void;
}

export function LookupSheet({
  name,
  onAdded,
  onAddManually,
  onClose,
}: LookupSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showSaveError } = useSaveFeedback();
  const [kingdom, setKingdom] = useState<string>();
  const lookup = useNameLookup({ name, kingdom });
  const mutation = useDatabaseMutation(addLineage, {
    onSuccess: (taxon) => onAdded(taxon),
    onError: showSaveError,
  });
  const saveLineage = useSubmitGuard(mutation);
  const result = lookup.isFetching ? null : (lookup.data ?? QUERY_FAILURE);
  const retryAction = { label: t('common.retry'), onPress: () => void lookup.refetch() };
  const isManualAddPrimary = result?.kind === 'offline' || result?.kind === 'noMatch';

  const footer = (
    <>
      {result?.kind === 'match' && (
        <Button
          label={
            result.plan.createdTaxa.length > 0
              ? t('taxonomy.form.addAndUse')
              : t('taxonomy.picker.choose', { name: result.plan.taxon.name })
          }
          loading={mutation.isPending}
          onPress={() => saveLineage(result.plan.lineage)}
        />
      )}
      {result?.kind === 'unavailable' && <Button {...retryAction} />}
      <Button
        label={t('lookup.addManually')}
        variant={isManualAddPrimary ? 'primary' : 'text'}
        onPress={onAddManually}
      />
      {result?.kind === 'offline' && <Button {...retryAction} variant="text" />}
    </>
  );

  return (
    <BottomSheet visible onClose={onClose} footer={footer}>
      {!result && (
        <View style={styles.loading}>
          <LoadingState message={t('lookup.loading', { name })} />
        </View>
      )}
      {result?.isCached && <Banner tone="info" message={t('lookup.cached')} />}
      {result?.kind === 'match' && <MatchSummary match={result} plan={result.plan} />}
      {result && result.kind !== 'match' && <LookupNotice name={name} outcome={result} />}
      {result?.kind === 'homonym' && <KingdomList onSelect={setKingdom} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: 200 },
});
