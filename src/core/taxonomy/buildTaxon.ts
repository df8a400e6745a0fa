import { createId } from '@/core/createId';
import { getTimestamp } from '@/core/datetime/timestamp';
import type { Taxon } from '@/types/taxon';

import type { LineageEntry } from './lineage';

export function buildTaxon(entry: LineageEntry, parentId: string | null): Taxon {
  const timestamp = getTimestamp();
  return {
    id: createId(),
    parentId,
    name: entry.name.trim(),
    rank: entry.rank,
    commonNames: entry.commonNames ?? {},
    isStarter: false,
    externalKey: entry.externalKey ?? null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
