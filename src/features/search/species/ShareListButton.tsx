import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useTaxon } from '@/features/taxonomy/useTaxon';
import { useServices } from '@/services/useServices';
import { useToast } from '@/stores/toastStore';
import type { ObservationFilter } from '@/types/observation';

import type { SpeciesSection } from './speciesList';
import { formatSharedList } from './speciesListText';

interface ShareListButtonProps {
  sections: readonly SpeciesSection[];
  filter: ObservationFilter;
}

export function ShareListButton({ sections, filter }: ShareListButtonProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { formatDate } = useDateFormatter();
  const { sharing } = useServices();
  const { showToast } = useToast();
  const group = useTaxon(filter.taxonId ?? null);

  function shareList(): void {
    sharing
      .shareText(formatSharedList({ sections, filter, group }, { ...translator, formatDate }))
      .catch(() => showToast({ message: t('search.share.failed'), tone: 'error' }));
  }

  return (
    <Button
      variant="text"
      size="small"
      label={t('search.share.label')}
      accessibilityLabel={t('search.share.description')}
      onPress={shareList}
    />
  );
}
