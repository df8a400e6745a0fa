import { and, desc, eq } from 'drizzle-orm';

import type { ObservationFilter } from '@/types/observation';
import type { Page, PageCursor } from '@/types/page';
import type { Sighting } from '@/types/sighting';

import { countRows } from '../countRows';
import type { Database } from '../database';
import { buildSightingCondition } from '../observations/filterConditions';
import { createPage, isAfterCursor, PAGE_SIZE } from '../pagination';
import { sightings } from '../schema';

/** Newest first. */
export async function listSightings(
  database: Database,
  observationId: string,
  cursor: PageCursor | null = null,
): Promise<Page<Sighting>> {
  const items = await database
    .select()
    .from(sightings)
    .where(
      and(
        eq(sightings.observationId, observationId),
        isAfterCursor(sightings.observedAt, sightings.id, cursor),
      ),
    )
    .orderBy(desc(sightings.observedAt), desc(sightings.id))
    .limit(PAGE_SIZE);
  return createPage(items, (item) => item.observedAt);
}

export async function getSighting(
  database: Database,
  sightingId: string,
): Promise<Sighting | null> {
  const [sighting] = await database.select().from(sightings).where(eq(sightings.id, sightingId));
  return sighting ?? null;
}

export function countSightings(database: Database, filter: ObservationFilter): Promise<number> {
  return countRows(database, sightings, buildSightingCondition(filter));
}
