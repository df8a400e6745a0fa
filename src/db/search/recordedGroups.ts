import { sql } from 'drizzle-orm';

import type { TaxonSummary } from '@/types/taxon';

import type { Database } from '../database';
import { isInList } from '../isInList';
import { taxa } from '../schema';
import { loadWithAncestors } from '../taxa/taxonQueries';

const MAX_GROUP_COUNT = 12;

export interface RecordedGroup extends TaxonSummary {
  /** The names from the root to this taxon, inclusive. */
  pathNames: string[];
}

/** The classes with the most observations, in that order. A class within a class is omitted. */
export async function listRecordedGroups(database: Database): Promise<RecordedGroup[]> {
  const rows = await database.values<[string]>(sql`
    WITH RECURSIVE ancestors(id, observation_count) AS (
      SELECT taxon_id, count(*) FROM observations GROUP BY taxon_id
      UNION ALL
      SELECT parent_id, observation_count FROM ancestors JOIN taxa USING (id)
    )
    SELECT taxa.id FROM ancestors
    JOIN taxa USING (id)
    LEFT JOIN taxa AS parent ON parent.id = taxa.parent_id
    WHERE taxa.rank = 'class' AND parent.rank IS NOT 'class'
    GROUP BY taxa.id
    ORDER BY sum(observation_count) DESC, taxa.name_key
    LIMIT ${MAX_GROUP_COUNT}
  `);
  const groupIds = rows.flat();
  const index = await loadWithAncestors(database, isInList(taxa.id, groupIds));
  return groupIds
    .flatMap((groupId) => index.getTaxon(groupId) ?? [])
    .map((group) => ({ ...group, pathNames: index.getPath(group.id).map(({ name }) => name) }));
}
