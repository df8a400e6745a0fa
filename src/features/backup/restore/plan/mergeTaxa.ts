import { sortParentsFirst } from '@/core/taxonomy/sortParentsFirst';
import { createTaxonIndex, type TaxonIndex } from '@/core/taxonomy/taxonIndex';
import type { Taxon } from '@/types/taxon';

import { isNewOrNewer, type SkippedChange } from './changes';

export interface MergedTree {
  taxa: Taxon[];
  /** For each backup taxon that is not in `taxa`, the id of the taxon that gets its contents. */
  substituteIds: ReadonlyMap<string, string>;
  skippedChanges: SkippedChange[];
}

interface Pass extends Omit<MergedTree, 'taxa'> {
  hasChanges: boolean;
}

/**
 * Repeats passes until one changes nothing, so that the order of the changes does not matter and a
 * second run finds nothing to do. Each taxon is written at most once, which ends the loop.
 */
export function mergeTaxa(localTaxa: readonly Taxon[], backupTaxa: readonly Taxon[]): MergedTree {
  const index = createTaxonIndex(localTaxa);
  const sortedTaxa = sortParentsFirst(backupTaxa);

  let pass: Pass;
  do {
    // Siblings merge last, because a pending rename or move may still free the name.
    pass = runPass(index, sortedTaxa, { mergesSiblings: false });
    if (!pass.hasChanges) pass = runPass(index, sortedTaxa, { mergesSiblings: true });
  } while (pass.hasChanges);

  const taxonIds = new Set([...localTaxa, ...backupTaxa].map(({ id }) => id));
  return {
    taxa: [...taxonIds].flatMap((id) => index.getTaxon(id) ?? []),
    substituteIds: pass.substituteIds,
    skippedChanges: pass.skippedChanges,
  };
}

function runPass(
  index: TaxonIndex,
  backupTaxa: readonly Taxon[],
  { mergesSiblings }: { mergesSiblings: boolean },
): Pass {
  const substituteIds = new Map<string, string>();
  const skippedChanges: SkippedChange[] = [];
  let hasChanges = false;

  for (const backupTaxon of backupTaxa) {
    const localTaxon = index.getTaxon(backupTaxon.id);
    const parentId =
      backupTaxon.parentId && (substituteIds.get(backupTaxon.parentId) ?? backupTaxon.parentId);
    const isParentPending = parentId !== null && !index.getTaxon(parentId);
    if (isParentPending || !isNewOrNewer(backupTaxon, localTaxon)) continue;

    const taxon = { ...backupTaxon, parentId };
    const violation = index.findViolation(taxon);
    if (!violation) {
      index.putTaxon(taxon);
      hasChanges = true;
      continue;
    }
    if (!mergesSiblings) continue;

    // Merging a taxon that the notebook already has would delete it.
    const sibling = localTaxon ? null : index.findChild(parentId, taxon.name);
    if (sibling) {
      substituteIds.set(taxon.id, sibling.id);
      index.putTaxon(fillMissingFields(sibling, taxon));
    } else {
      if (!localTaxon && parentId !== null) substituteIds.set(taxon.id, parentId);
      const reason = violation.kind === 'duplicateName' ? 'duplicateName' : 'invalidParent';
      skippedChanges.push({ reason, subject: { commonNames: [], taxon: localTaxon ?? taxon } });
    }
  }
  return { substituteIds, skippedChanges, hasChanges };
}

/** Returns `target` itself when `source` has nothing to add. */
function fillMissingFields(target: Taxon, source: Taxon): Taxon {
  const commonNames = { ...source.commonNames, ...target.commonNames };
  const externalKey = target.externalKey ?? source.externalKey;
  const hasNewName = Object.keys(commonNames).length > Object.keys(target.commonNames).length;
  return hasNewName || externalKey !== target.externalKey
    ? { ...target, commonNames, externalKey }
    : target;
}
