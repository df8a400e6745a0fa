import type { Database } from './database';

export async function getDatabaseBytes(database: Database): Promise<number> {
  const [row] = await database.execute(
    'SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()',
  );
  return Number(row?.[0]);
}
