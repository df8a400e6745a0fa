import type { ReactNode } from 'react';

import { QueryContent } from '@/components/QueryContent';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { listTaxonTotals, type TaxonTotals } from '@/db/search/taxonTotals';
import { useObservationSelection } from '@/features/observation/list/observationSelection';
import { openAlbumNode } from '@/features/observation/navigation';
import type { ObservationFilter } from '@/types/observation';

import { ShareListButton } from './ShareListButton';
import { createSpeciesSections, type SpeciesSection } from './speciesList';
import { formatListCounts } from './speciesListText';
import { SpeciesSectionList } from './SpeciesSectionList';
import { ResultSummary } from '../results/ResultSummary';

interface SpeciesResultsProps {
  filter: ObservationFilter;
  emptyState: ReactNode;
  onShowUnidentified: () => void;
}

export function SpeciesResults({
  filter,
  emptyState,
  onShowUnidentified,
}: SpeciesResultsProps): ReactNode {
  const { t } = useTranslation();
  const { openObservation } = useObservationSelection();
  const sectionsQuery = useDatabaseQuery(
    ['speciesSections', filter],
    async (database) => createSpeciesSections(await listTaxonTotals(database, filter)),
    { keepsPreviousData: true },
  );

  function openEntry({ path, soleObservationId }: TaxonTotals): void {
    const taxon = path.at(-1);
    if (soleObservationId) openObservation(soleObservationId);
    else if (taxon) openAlbumNode(taxon.id);
    else onShowUnidentified();
  }

  function renderContent(sections: SpeciesSection[]): ReactNode {
    if (sections.length === 0) return emptyState;
    return (
      <SpeciesSectionList
        sections={sections}
        filter={filter}
        onOpenEntry={openEntry}
        header={
          <ResultSummary text={formatListCounts(sections, t)} filter={filter}>
            <ShareListButton sections={sections} filter={filter} />
          </ResultSummary>
        }
      />
    );
  }

  return <QueryContent query={sectionsQuery}>{renderContent}</QueryContent>;
}
