import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isItalicRank } from '@/core/observation/displayName';
import { spacing } from '@/core/theme/tokens';
import { TaxonBreadcrumb } from '@/features/taxonomy/TaxonBreadcrumb';
import type { TaxonSummary } from '@/types/taxon';

import { openAlbumNode } from '../../navigation';

/** `path` runs from the root to the observation's taxon. Each group links to its Album node. */
export function TaxonPath({ path }: { path: readonly TaxonSummary[] }): ReactNode {
  const scientificName = path.at(-1)?.name ?? '';
  const hasClass = path.some(({ rank }) => rank === 'class');
  const groups = path
    // The scientific name above the path already shows its genus and species.
    .filter(({ name, rank }) => !(isItalicRank(rank) && scientificName.startsWith(name)))
    // A class implies its phylum, and most paths fit a phone's width without it.
    .filter(({ rank }) => !(hasClass && rank === 'phylum'));
  if (groups.length === 0) return null;

  return (
    <View style={styles.path}>
      <TaxonBreadcrumb
        ancestors={groups}
        onSelect={(taxonId) => {
          if (taxonId !== null) openAlbumNode(taxonId);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets overlap the gaps above and below the path.
  path: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
