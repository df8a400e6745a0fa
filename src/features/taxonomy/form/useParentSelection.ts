import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { inferLineage } from '@/core/taxonomy/lineage';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { listEntryPaths } from '@/db/taxa/lineages';
import type { TaxonFields } from '@/db/taxa/treeEdits';
import type { Taxon } from '@/types/taxon';

import { useTaxonPath } from '../useTaxonPath';

export interface ParentSelection {
  parentId: string | null;
  parentPath: Taxon[];
  setParentId: (parentId: string | null) => void;
  isParentRequired: boolean;
  /** The paths of the possible parents, when the name implies more than one. */
  homonymPaths: Taxon[][];
  /** The genus of a binomial, when `parentPath` has no genus yet. */
  missingGenusName: string | null;
  addsGenus: boolean;
  setAddsGenus: (addsGenus: boolean) => void;
}

/** Follows the parent that the name implies, such as a binomial's genus, until the user picks one. */
export function useParentSelection(
  control: Control<TaxonFields>,
  initialParentId: string | null | undefined,
): ParentSelection {
  const [name, rank] = useWatch({ control, name: ['name', 'rank'] });
  const [selectedParentId, setParentId] = useState(initialParentId);
  const [addsGenus, setAddsGenus] = useState<boolean>();

  const lineage = inferLineage(name);
  const impliedParent = lineage.at(-1)?.rank === rank ? lineage.at(-2) : undefined;
  const { data: impliedPaths = [] } = useDatabaseQuery(
    ['taxa', 'entryPaths', impliedParent],
    async (database) => (impliedParent ? listEntryPaths(database, impliedParent) : []),
  );
  const impliedParentId = impliedPaths.length === 1 ? impliedPaths[0]?.at(-1)?.id : undefined;
  const parentId = selectedParentId === undefined ? (impliedParentId ?? null) : selectedParentId;

  const { data: parentPath = [] } = useTaxonPath(parentId);
  const isInGenus = parentPath.some((taxon) => ['genus', 'species'].includes(taxon.rank));
  const isGenusMissing = parentPath.length > 0 ? !isInGenus : impliedPaths.length === 0;

  return {
    parentId,
    parentPath,
    setParentId,
    isParentRequired: selectedParentId !== null && rank !== 'kingdom',
    homonymPaths: impliedPaths.length > 1 ? impliedPaths : [],
    missingGenusName: impliedParent?.rank === 'genus' && isGenusMissing ? impliedParent.name : null,
    addsGenus: addsGenus ?? impliedPaths.length === 0,
    setAddsGenus,
  };
}
