import { foldText, HYPHENS, transliterateText } from './foldText';
import { getSearchTerms } from './searchKey';

/** Indexes into a string; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Finds the first match in `text` for each term of `query`. The ranges can overlap. */
export function findMatchRanges(text: string, query: string): TextRange[] {
  return getSearchTerms(query)
    .map((term) => findTerm(text, term, foldText) ?? findTerm(text, term, transliterateText))
    .filter((range) => range !== null);
}

function findTerm(
  text: string,
  term: string,
  foldCharacter: (character: string) => string,
): TextRange | null {
  const foldedParts = text
    .split('')
    .map((character) => foldCharacter(character).replace(HYPHENS, ''));
  const sourceIndexes = foldedParts.flatMap((part, index) =>
    Array<number>(part.length).fill(index),
  );
  const matchIndex = foldedParts.join('').indexOf(term);
  const firstIndex = sourceIndexes[matchIndex];
  const lastIndex = sourceIndexes[matchIndex + term.length - 1];
  if (firstIndex === undefined || lastIndex === undefined) return null;
  return { start: firstIndex, end: lastIndex + 1 };
}
