import { getTaxonDisplayName } from '@/core/observation/displayName';
import { foldText } from '@/core/text/foldText';
import type { Language } from '@/types/settings';
import type { TaxonSummary } from '@/types/taxon';

const MAIN_KINGDOM_NAMES = ['Animalia', 'Plantae', 'Fungi'];

/**
 * The main kingdoms precede all other taxa. Compares folded keys, because each `Intl.Collator`
 * comparison is a native call on Hermes.
 */
export function sortByDisplayName<Item extends TaxonSummary>(
  taxa: readonly Item[],
  language: Language,
): Item[] {
  const mainKingdoms = MAIN_KINGDOM_NAMES.flatMap((name) =>
    taxa.filter((taxon) => taxon.name === name),
  );
  const otherTaxa = taxa
    .filter((taxon) => !mainKingdoms.includes(taxon))
    .map((taxon) => ({ taxon, key: foldText(getTaxonDisplayName(taxon, language).text) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ taxon }) => taxon);
  return [...mainKingdoms, ...otherTaxa];
}
