import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** True when `taxonIdColumn` is `rootId` or one of its descendants. */
export function isInSubtree(taxonIdColumn: SQLWrapper, rootId: string): SQL {
  return sql`${taxonIdColumn} IN (
    WITH RECURSIVE subtree(id) AS (
      SELECT ${rootId}
      UNION ALL
      SELECT child.id FROM taxa AS child JOIN subtree ON child.parent_id = subtree.id
    )
    SELECT id FROM subtree
  )`;
}
