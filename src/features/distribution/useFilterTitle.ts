import { useTranslation } from '@/core/i18n/I18nProvider';
import { type DisplayName, getTaxonDisplayName } from '@/core/observation/displayName';
import { useObservationName } from '@/core/observation/useObservationName';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { getObservation } from '@/db/observations/observationQueries';
import { getTaxon } from '@/db/taxa/taxonQueries';
import type { ObservationFilter } from '@/types/observation';

/** The name of what `filter` selects; null while it is loading. */
export function useFilterTitle(filter: ObservationFilter): DisplayName | null {
  const { t, language } = useTranslation();
  const getObservationName = useObservationName();
  const { observationId } = filter;
  const taxonId = filter.taxonId ?? filter.exactTaxonId;
  const { data, isPending } = useDatabaseQuery(
    ['filterTitle', observationId, taxonId],
    async (database) => ({
      observation: observationId ? await getObservation(database, observationId) : null,
      taxon: taxonId ? await getTaxon(database, taxonId) : null,
    }),
  );

  if (isPending) return null;
  if (data?.observation) return getObservationName(data.observation);
  if (data?.taxon) return getTaxonDisplayName(data.taxon, language);
  if (filter.isUnidentified) return { text: t('common.toIdentify'), isItalic: false };
  const isFiltered = Object.values(filter).some(Boolean);
  return {
    text: t(isFiltered ? 'distribution.title' : 'distribution.allSightings'),
    isItalic: false,
  };
}
