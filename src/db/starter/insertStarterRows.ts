import { inflateSync, strFromU8, strToU8 } from 'fflate';

import { EPOCH_TIMESTAMP } from '@/core/datetime/timestamp';

import type { Database } from '../database';
import starterRows from './starterRows.generated.json';

/**
 * Each row is `[id, parentIndex, name, rank, searchKey, commonNames]`. All rows are bound as one
 * JSON parameter, because expo-sqlite converts and binds each parameter separately.
 */
export async function insertStarterRows(database: Database): Promise<void> {
  await database.execute(
    `WITH starter_rows AS MATERIALIZED (SELECT key, value, value ->> 0 AS id FROM json_each(?))
    INSERT INTO taxa (
      id, parent_id, name, name_key, rank, search_key, common_names,
      is_starter, created_at, updated_at
    )
    SELECT
      child.id, parent.id, child.value ->> 2, lower(child.value ->> 2), child.value ->> 3,
      child.value ->> 4, child.value ->> 5, TRUE, ?, ?
    FROM starter_rows AS child LEFT JOIN starter_rows AS parent ON parent.key = child.value ->> 1`,
    [readRowsJson(), EPOCH_TIMESTAMP, EPOCH_TIMESTAMP],
  );
}

function readRowsJson(): string {
  const isLatin1 = true;
  return strFromU8(inflateSync(strToU8(atob(starterRows.deflatedBase64), isLatin1)));
}
