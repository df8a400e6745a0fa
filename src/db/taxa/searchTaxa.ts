import { and, asc, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { createNameKey } from '@/core/text/nameKey';
import { getSearchTerms } from '@/core/text/searchKey';
import type { Language } from '@/types/settings';

import type { Database } from '../database';
import { taxa } from '../schema';
import { selectTaxonListItems, type TaxonListItem } from './taxonListItems';

export const MAX_RESULT_COUNT = 50;

/** One or two letters occur inside most names, so such a query matches only word starts. */
const SHORT_QUERY = /^[a-z]{1,2}$/;

/** Searches the scientific name and the common names in every language. Recorded taxa come first. */
export async function searchTaxa(
  database: Database,
  query: string,
  language: Language,
): Promise<TaxonListItem[]> {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return [];

  const nameKey = createNameKey(query);
  const prefix = SHORT_QUERY.test(terms.join(' ')) ? ' ' : '';
  const isRecorded = sql`EXISTS (SELECT 1 FROM observations WHERE taxon_id = taxa.id)`;
  const isScientificName = eq(taxa.nameKey, nameKey);
  const wordScore = buildWordScore(terms);
  const isSpecies = eq(taxa.rank, 'species');

  // This order is evaluated for every match, so it uses only cheap expressions.
  const bestIds = database
    .select({ id: taxa.id })
    .from(taxa)
    .where(and(...terms.map((term) => containsText(prefix + term))))
    .orderBy(desc(isScientificName), desc(isRecorded), desc(wordScore), desc(isSpecies))
    .limit(MAX_RESULT_COUNT);

  const commonName = sql`lower(coalesce(${taxa.commonNames} ->> ${language}, ''))`;
  return selectTaxonListItems(database, inArray(taxa.id, bestIds), [
    desc(isRecorded),
    desc(sql`(${isScientificName} OR ${commonName} = ${nameKey})`),
    desc(sql`instr(' ' || ${commonName}, ${` ${nameKey}`}) > 0`),
    desc(sql`instr(${taxa.nameKey}, ${nameKey}) = 1`),
    desc(wordScore),
    desc(isSpecies),
    asc(taxa.nameKey),
  ]);
}

/** Each term scores 2 at the start of a word and 1 at its end. */
function buildWordScore(terms: string[]): SQL {
  const termScores = terms.map(
    (term) => sql`2 * ${containsText(` ${term}`)} + ${containsText(`${term} `)}`,
  );
  return sql.join(termScores, sql` + `);
}

function containsText(text: string): SQL {
  return sql`(instr(${taxa.searchKey}, ${text}) > 0)`;
}
