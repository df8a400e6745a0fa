import { type SQL, sql } from 'drizzle-orm';

import { getTimestamp } from '@/core/datetime/timestamp';

/**
 * The `updatedAt` of an UPDATE: the current time, and at least 1 ms after the row's previous value.
 * A restore keeps the version with the later `updatedAt`, and the device clock can go backwards.
 */
export function getNextUpdatedAt(): SQL<string> {
  return sql`max(${getTimestamp()}, strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds'))`;
}
