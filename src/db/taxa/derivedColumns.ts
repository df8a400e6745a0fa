import { sql } from 'drizzle-orm';

// Each expression is evaluated for the current row of `taxa` in the enclosing query.

export const hasChildrenColumn =
  sql`EXISTS (SELECT 1 FROM taxa AS child WHERE child.parent_id = taxa.id)`.mapWith(Boolean);

/**
 * The species that the taxon's observations count for: the taxon itself or, for a subspecies or
 * variety (rank `other`), the species above it. Null for a taxon that is not within a species.
 */
export const speciesIdColumn = sql<string | null>`
  CASE taxa.rank
    WHEN 'species' THEN taxa.id
    WHEN 'other' THEN (
      WITH RECURSIVE path(id, parent_id, rank) AS (
        SELECT taxa.id, taxa.parent_id, taxa.rank
        UNION ALL
        SELECT parent.id, parent.parent_id, parent.rank
        FROM path JOIN taxa AS parent ON parent.id = path.parent_id
        WHERE path.rank = 'other'
      )
      SELECT id FROM path WHERE rank = 'species'
    )
  END
`;

/** The names from the root to the taxon, inclusive. */
export const pathNamesColumn = sql`(
  WITH RECURSIVE path(name, parent_id) AS (
    SELECT taxa.name, taxa.parent_id
    UNION ALL
    SELECT parent.name, parent.parent_id FROM path JOIN taxa AS parent ON parent.id = path.parent_id
  )
  SELECT json_group_array(name) FROM path
)`.mapWith((json: string) => (JSON.parse(json) as string[]).reverse());

/** From the taxon's most recently sighted observation that has media, excluding its descendants. */
export const coverThumbUriColumn = sql<string | null>`(
  SELECT thumb_uri FROM observations AS owner JOIN media ON media.observation_id = owner.id
  WHERE owner.taxon_id = taxa.id AND media.sort_index = 0
  ORDER BY owner.last_observed_at DESC LIMIT 1
)`;
