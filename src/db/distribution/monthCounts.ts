import { count, sql } from 'drizzle-orm';

import type { ObservationFilter } from '@/types/observation';

import type { Database } from '../database';
import { buildSightingCondition } from '../observations/filterConditions';
import { sightings } from '../schema';

export interface MonthCount {
  year: string;
  /** From 1 to 12. */
  month: number;
  sightingCount: number;
}

/** One entry for each calendar month with sightings, oldest first. */
export async function listMonthCounts(
  database: Database,
  filter: ObservationFilter,
): Promise<MonthCount[]> {
  const yearMonth = sql<string>`substr(observed_at, 1, 7)`;
  const rows = await database
    .select({ yearMonth, sightingCount: count() })
    .from(sightings)
    .where(buildSightingCondition(filter))
    .groupBy(yearMonth)
    .orderBy(yearMonth);
  return rows.map((row) => ({
    year: row.yearMonth.slice(0, 4),
    month: Number(row.yearMonth.slice(5)),
    sightingCount: row.sightingCount,
  }));
}
