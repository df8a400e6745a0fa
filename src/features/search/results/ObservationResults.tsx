import type { ReactNode } from 'react';

import { QueryContent } from '@/components/QueryContent';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { countResults, type ResultCounts } from '@/db/search/resultCounts';
import { DistributionMap } from '@/features/distribution/DistributionMap';
import { ObservationGrid } from '@/features/observation/list/ObservationGrid';
import type { ObservationFilter } from '@/types/observation';

import { ResultSummary } from './ResultSummary';

interface ObservationResultsProps {
  filter: ObservationFilter;
  view: 'gallery' | 'map';
  emptyState: ReactNode;
}

export function ObservationResults({
  filter,
  view,
  emptyState,
}: ObservationResultsProps): ReactNode {
  const { t } = useTranslation();
  const countsQuery = useDatabaseQuery(
    ['searchResultCounts', filter],
    (database) => countResults(database, filter),
    { keepsPreviousData: true },
  );

  function renderContent({ observationCount, sightingCount }: ResultCounts): ReactNode {
    if (observationCount === 0) return emptyState;

    const countText = [
      t('common.observationCount', { count: observationCount }),
      t('common.sightingCount', { count: sightingCount }),
    ].join(' · ');
    const summary = <ResultSummary text={countText} filter={filter} />;

    if (view === 'gallery') {
      return <ObservationGrid filter={filter} header={summary} emptyState={emptyState} />;
    }
    return (
      <>
        {summary}
        <DistributionMap filter={filter} />
      </>
    );
  }

  return <QueryContent query={countsQuery}>{renderContent}</QueryContent>;
}
