import { foldText, HYPHENS, transliterateText } from './foldText';
import { getSearchTerms } from './searchKey';

/** Indexes into a string; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Finds the parts of `text` that match `query`, sorted and without overlaps. */
export function findMatchRanges(text: string, query: string): TextRange[] {
  const ranges = getSearchTerms(query)
    .map((term) => findTerm(text, term, foldText) ?? findTerm(text, term, transliterateText))
    .filter((range) => range !== null)
    .sort((left, right) => left.start - right.start);

  const mergedRanges: TextRange[] = [];
  for (const range of ranges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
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
