import { foldText, HYPHENS } from '@/core/text/foldText';
import type { Language } from '@/types/settings';
import type { TaxonSummary } from '@/types/taxon';

interface SearchResult extends TaxonSummary {
  sightingCount: number;
}

/** The head noun ends "Red fox" and "Rotfuchs", but starts "Renard roux" and "Volpe rossa". */
const HEAD_FINAL_LANGUAGES: readonly Language[] = ['en', 'de'];

/** Of two equally relevant results, the one with the shorter name is the closer match. */
export function sortByRelevance<Result extends SearchResult>(
  results: readonly Result[],
  query: string,
  language: Language,
): Result[] {
  const foldedQuery = foldName(query);
  return results
    .map((result) => ({
      result,
      score: computeScore(result, foldedQuery, language),
      nameLength: (result.commonNames[language] ?? result.name).length,
    }))
    .sort((left, right) => right.score - left.score || left.nameLength - right.nameLength)
    .map(({ result }) => result);
}

function computeScore(result: SearchResult, query: string, language: Language): number {
  const scientificName = ` ${foldName(result.name)} `;
  const commonName = ` ${foldName(result.commonNames[language] ?? '')} `;
  const visibleNames = commonName + scientificName;
  const terms = query.split(' ');
  const isHeadNoun = HEAD_FINAL_LANGUAGES.includes(language)
    ? commonName.endsWith(`${query} `)
    : commonName.startsWith(` ${query} `);

  // Each criterion outweighs all later ones together.
  const criteria = [
    result.sightingCount > 0,
    [scientificName, commonName].includes(` ${query} `),
    isHeadNoun && result.rank === 'species',
    terms.every((term) => commonName.includes(` ${term}`)),
    terms.every((term) => visibleNames.includes(` ${term}`)),
    terms.every((term) => visibleNames.includes(`${term} `)),
    terms.every((term) => visibleNames.includes(term)),
    result.rank === 'species',
  ];
  return criteria.reduce((score, isMet) => 2 * score + Number(isMet), 0);
}

function foldName(name: string): string {
  return foldText(name).replace(HYPHENS, ' ').trim();
}
