import type { Database } from '@/db/database';
import { type LineagePlan, planLineage } from '@/db/taxa/lineages';

import type { LookupMatch } from './parseMatchResponse';

/** A taxon that the tree has under the matched synonym is reused, so that it is not duplicated. */
export async function planMatch(database: Database, match: LookupMatch): Promise<LineagePlan> {
  const acceptedEntry = match.lineage.at(-1);
  if (match.relation === 'synonym' && acceptedEntry) {
    const synonymEntry = { ...acceptedEntry, name: match.matchedName };
    const synonymPlan = await planLineage(database, [...match.lineage.slice(0, -1), synonymEntry]);
    if (synonymPlan.createdTaxa.length === 0) return synonymPlan;
  }
  return planLineage(database, match.lineage);
}
