import { groupByKey } from '@/core/collections/groupByKey';
import { HYPHENS, transliterateText } from '@/core/text/foldText';
import type { Taxon } from '@/types/taxon';

/** The lookup returns null for a name that several taxa have, unless only one is a species. */
export function createCommonNameLookup(taxa: readonly Taxon[]): (name: string) => Taxon | null {
  const entries = taxa.flatMap((taxon) =>
    Object.values(taxon.commonNames).map((name) => ({ name, taxon })),
  );
  const entriesByKey = groupByKey(entries, ({ name }) => createCommonNameKey(name));

  return (name) => {
    const matches = [
      ...new Set(entriesByKey.get(createCommonNameKey(name))?.map(({ taxon }) => taxon)),
    ];
    const [match, otherMatch] =
      matches.length > 1 ? matches.filter(({ rank }) => rank === 'species') : matches;
    return match && !otherMatch ? match : null;
  };
}

export function createCommonNameKey(name: string): string {
  return transliterateText(name).replace(HYPHENS, '').replace(/ /g, '');
}
