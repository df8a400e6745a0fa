import { createSearchKey, getSearchTerms } from '@/core/text/searchKey';
import { type Language, LANGUAGES } from '@/types/settings';
import type { TaxonSummary } from '@/types/taxon';

export interface LocalizedName {
  language: Language;
  name: string;
}

/** Returns the name in another language that explains a match which the visible names do not. */
export function findOtherLanguageMatch(
  taxon: TaxonSummary,
  query: string,
  appLanguage: Language,
): LocalizedName | null {
  const visibleKey = createSearchKey([taxon.name, taxon.commonNames[appLanguage] ?? '']);
  const unmatchedTerms = getSearchTerms(query).filter((term) => !visibleKey.includes(term));
  if (unmatchedTerms.length === 0) return null;

  let bestMatch: LocalizedName | null = null;
  let bestTermCount = 0;
  for (const language of LANGUAGES) {
    const name = taxon.commonNames[language] ?? '';
    const searchKey = createSearchKey([name]);
    const termCount = unmatchedTerms.filter((term) => searchKey.includes(term)).length;
    if (termCount > bestTermCount) {
      bestMatch = { language, name };
      bestTermCount = termCount;
    }
  }
  return bestMatch;
}
