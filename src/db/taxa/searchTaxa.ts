import { type SQL, sql } from 'drizzle-orm';

import { inferLineage } from '@/core/taxonomy/lineage';
import { sortByRelevance } from '@/core/taxonomy/sortByRelevance';
import { createNameKey } from '@/core/text/nameKey';
import { getSearchTerms } from '@/core/text/searchKey';
import type { Language } from '@/types/settings';

import type { Database } from '../database';
import { selectTaxonListItems, type TaxonListItem } from './taxonListItems';

export const MAX_RESULT_COUNT = 50;

const SHORT_QUERY = /^[a-z]{1,2}$/;
const GLOB_METACHARACTERS = /[*?[]/g;

const isRecorded = sql`EXISTS (SELECT 1 FROM observations WHERE taxon_id = taxa.id)`;

/** Searches the scientific name and the common names in every language. Recorded taxa come first. */
export async function searchTaxa(
  database: Database,
  query: string,
  language: Language,
): Promise<TaxonListItem[]> {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return [];

  const text = terms.join(' ');
  const matches = SHORT_QUERY.test(text)
    ? selectPrefixMatches(text, language)
    : selectBestMatches(terms);
  // The exact scientific name is always a result, also when an authorship or "sp." follows it.
  const nameKey = createNameKey(inferLineage(query).at(-1)?.name ?? query);
  const results = await selectTaxonListItems(
    database,
    sql`(taxa.name_key = ${nameKey} OR taxa.rowid IN (${matches}))`,
  );
  return sortByRelevance(results, query, language);
}

/** The order is evaluated for every match, so it reads only the columns of index `taxa_search`. */
function selectBestMatches(terms: string[]): SQL {
  return sql`
    SELECT rowid FROM taxa WHERE ${sql.join(terms.map(containsText), sql` AND `)}
    ORDER BY ${isRecorded} DESC, ${buildWordScore(terms)} DESC, rank = 'species' DESC
    LIMIT ${MAX_RESULT_COUNT}
  `;
}

/**
 * One or two letters occur inside most names, so `prefix` matches only word starts. The recorded
 * matches are not sorted, so that in a large notebook the scan stops at the limit.
 */
function selectPrefixMatches(prefix: string, language: Language): SQL {
  const isMatch = containsText(` ${prefix}`);
  return sql`
    SELECT rowid FROM taxa WHERE ${isMatch} AND ${isRecorded}
    UNION ALL
    SELECT * FROM (
      SELECT rowid FROM taxa WHERE ${isMatch} AND NOT ${isRecorded}
      ORDER BY common_names ->> ${language} LIKE ${`${prefix}%`} DESC, rank = 'species' DESC
      LIMIT ${MAX_RESULT_COUNT}
    )
    LIMIT ${MAX_RESULT_COUNT}
  `;
}

/** Each term scores 2 at the start of a word and 1 at its end. */
function buildWordScore(terms: string[]): SQL {
  const termScores = terms.map(
    (term) => sql`2 * ${containsText(` ${term}`)} + ${containsText(`${term} `)}`,
  );
  return sql.join(termScores, sql` + `);
}

/** GLOB scans a third faster than `instr`. */
function containsText(text: string): SQL {
  const literal = text.replace(GLOB_METACHARACTERS, '[$&]');
  return sql`(taxa.search_key GLOB '*' || ${literal} || '*')`;
}
