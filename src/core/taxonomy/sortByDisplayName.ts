import { getTaxonDisplayName } from '@/core/observation/displayName';
import { foldText } from '@/core/text/foldText';
import type { Language } from '@/types/settings';
import type { TaxonSummary } from '@/types/taxon';

/** Compares folded keys, because each `Intl.Collator` comparison is a native call on Hermes. */
export function sortByDisplayName<Item extends TaxonSummary>(
  taxa: readonly Item[],
  language: Language,
): Item[] {
  return taxa
    .map((taxon) => ({ taxon, key: foldText(getTaxonDisplayName(taxon, language).text) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ taxon }) => taxon);
}
