import { and, desc, eq, ne, not, type SQL, sql } from 'drizzle-orm';

import type { Observation, ObservationSummary } from '@/types/observation';
import type { Page, PageCursor } from '@/types/page';

import type { Database } from '../database';
import { createPage, isAfterCursor, PAGE_SIZE } from '../pagination';
import { observations, taxa } from '../schema';
import { buildObservationCondition } from './filterConditions';
import { summaryColumns } from './observationQueries';

/**
 * The observations other than `source` that match `text`: those of its taxon, then the rest, each
 * group newest first. One query per group lets SQLite read an index instead of sorting all rows.
 */
export async function listOtherObservations(
  database: Database,
  source: Pick<Observation, 'id' | 'taxonId'>,
  text: string,
  cursor: PageCursor | null = null,
): Promise<Page<ObservationSummary>> {
  const hasSameTaxon =
    source.taxonId === null ? sql`FALSE` : sql`(${observations.taxonId} IS ${source.taxonId})`;

  function listGroup(
    groupCondition: SQL,
    groupCursor: PageCursor | null,
    limit: number,
  ): Promise<ObservationSummary[]> {
    return database
      .select(summaryColumns)
      .from(observations)
      .leftJoin(taxa, eq(taxa.id, observations.taxonId))
      .where(
        and(
          groupCondition,
          ne(observations.id, source.id),
          buildObservationCondition({ text }),
          isAfterCursor(observations.lastObservedAt, observations.id, groupCursor),
        ),
      )
      .orderBy(desc(observations.lastObservedAt), desc(observations.id))
      .limit(limit);
  }

  const isInFirstGroup =
    cursor === null || (await matchesCondition(database, cursor.id, hasSameTaxon));
  const sameTaxonItems = isInFirstGroup ? await listGroup(hasSameTaxon, cursor, PAGE_SIZE) : [];
  const otherItems = await listGroup(
    not(hasSameTaxon),
    isInFirstGroup ? null : cursor,
    PAGE_SIZE - sameTaxonItems.length,
  );
  return createPage([...sameTaxonItems, ...otherItems], (item) => item.lastObservedAt);
}

async function matchesCondition(
  database: Database,
  observationId: string,
  condition: SQL,
): Promise<boolean> {
  const rows = await database
    .select({ id: observations.id })
    .from(observations)
    .where(and(eq(observations.id, observationId), condition));
  return rows.length > 0;
}
