import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { Period } from '@/db/distribution/pinQueries';
import { useObservationCounts } from '@/features/observation/list/useObservationCounts';
import type { ObservationFilter } from '@/types/observation';

import { findPeakIndex, restrictToYear } from './chartSummary';

/** "48 sightings of 21 species · most in May", or "11 sightings in May" for a selected month. */
export function useChartSummary(
  filter: ObservationFilter,
  { year, month }: Period,
  counts: readonly number[],
): string {
  const { t } = useTranslation();
  const { monthNames } = useDateFormatter();
  const speciesCount = useObservationCounts(restrictToYear(filter, year))?.speciesCount ?? 0;

  if (month !== null) {
    return t('distribution.inMonth', {
      sightings: t('common.sightingCount', { count: counts[month - 1] ?? 0 }),
      month: monthNames[month - 1] ?? '',
    });
  }

  const sightings = t('common.sightingCount', {
    count: counts.reduce((sum, count) => sum + count, 0),
  });
  const species = t('common.speciesCount', { count: speciesCount });
  const total = speciesCount > 1 ? t('distribution.ofSpecies', { sightings, species }) : sightings;
  const peakIndex = findPeakIndex(counts);
  if (peakIndex === null) return total;
  const isOnlyMonth = counts.filter(Boolean).length === 1;
  return t(isOnlyMonth ? 'distribution.inMonth' : 'distribution.mostInMonth', {
    sightings: total,
    month: monthNames[peakIndex] ?? '',
  });
}
