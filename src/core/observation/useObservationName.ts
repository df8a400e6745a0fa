import { useTranslation } from '@/core/i18n/I18nProvider';
import type { ObservationSummary } from '@/types/observation';

import { type DisplayName, getObservationDisplayName } from './displayName';

type GetObservationName = (
  observation: Pick<ObservationSummary, 'commonNames' | 'taxon'>,
) => DisplayName;

export function useObservationName(): GetObservationName {
  const { t, language } = useTranslation();
  return (observation) =>
    getObservationDisplayName(observation, language) ?? {
      text: t('common.unidentified'),
      isItalic: false,
    };
}
