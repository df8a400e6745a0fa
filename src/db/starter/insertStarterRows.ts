import type { Database } from '../database';
import starterRows from './starterRows.generated.json';

/** Binds one JSON parameter, because expo-sqlite converts and binds each parameter separately. */
export async function insertStarterRows(database: Database): Promise<void> {
  await database.execute(
    `WITH starter_rows AS MATERIALIZED (SELECT value FROM json_each(?))
    INSERT INTO taxa (
      id, parent_id, name, name_key, rank, search_key, common_names,
      created_at, updated_at, is_starter
    )
    SELECT
      value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
      value ->> 7, value ->> 7, TRUE
    FROM starter_rows`,
    [starterRows.rowsJson],
  );
}
