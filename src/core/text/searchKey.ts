import { foldText, HYPHENS, transliterateText } from './foldText';

/**
 * Lists every spelling of every word in `names`, with hyphenated words both joined and split.
 * Each word has a space on both sides, so that a query can test for word starts and ends.
 */
export function createSearchKey(names: readonly string[]): string {
  const text = names.join(' ');
  const spellings = `${foldText(text)} ${transliterateText(text)}`;
  const words = splitWords(`${spellings.replace(HYPHENS, ' ')} ${spellings.replace(HYPHENS, '')}`);
  return ` ${words.join(' ')} `;
}

/** A search key matches `query` when it contains every one of these terms. */
export function getSearchTerms(query: string): string[] {
  return splitWords(foldText(query).replace(HYPHENS, ' '));
}

function splitWords(text: string): string[] {
  return [...new Set(text.match(/\S+/g))];
}
