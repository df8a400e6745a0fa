import { convertToLocalTime } from '@/core/datetime/timestamp';
import type { Database } from '@/db/database';
import { type DraftRow, listDraftRows } from '@/db/drafts/draftRows';
import { getTaxon } from '@/db/taxa/taxonQueries';
import type { Draft } from '@/features/observation/draft/draft';
import { parseDraftRow } from '@/features/observation/draft/draftStorage';
import type { TaxonSummary } from '@/types/taxon';

export interface DraftSummary {
  id: string;
  /** Null when the stored draft is unreadable. */
  draft: Draft | null;
  taxon: TaxonSummary | null;
  /** The time of the sighting, else of the last change, in the format of `observedAt`. */
  time: string;
}

export async function listDraftSummaries(
  database: Database,
  limit?: number,
): Promise<DraftSummary[]> {
  const rows = await listDraftRows(database, limit);
  return Promise.all(rows.map((row) => createSummary(database, row)));
}

async function createSummary(database: Database, row: DraftRow): Promise<DraftSummary> {
  const draft = parseDraftRow(row);
  return {
    id: row.id,
    draft,
    taxon: draft?.taxonId ? await getTaxon(database, draft.taxonId) : null,
    time: draft?.sighting?.observedAt ?? convertToLocalTime(row.updatedAt),
  };
}
