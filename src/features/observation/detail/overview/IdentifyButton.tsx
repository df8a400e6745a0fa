import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import { updateObservation } from '@/db/observations/observationWrites';
import { TaxonPicker } from '@/features/taxonomy/picker/TaxonPicker';
import type { ObservationDetail } from '@/types/observation';
import type { TaxonSummary } from '@/types/taxon';

export function IdentifyButton({ observation }: { observation: ObservationDetail }): ReactNode {
  const { t, language } = useTranslation();
  const { showSaved, showSaveError } = useSaveFeedback();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const identification = useDatabaseMutation(
    (database, taxon: TaxonSummary) =>
      updateObservation(database, observation.id, { ...observation, taxonId: taxon.id }),
    {
      onSuccess: (_removedMedia, taxon) =>
        showSaved(t('detail.identify.saved', { name: getTaxonDisplayName(taxon, language).text })),
      onError: showSaveError,
    },
  );

  return (
    <>
      <Button
        variant="tonal"
        icon={Search}
        label={t('detail.identify.action')}
        onPress={() => setIsPickerVisible(true)}
      />
      <TaxonPicker
        visible={isPickerVisible}
        value={null}
        onChange={(taxon) => taxon && identification.mutate(taxon)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
