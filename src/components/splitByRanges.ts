import type { TextRange } from '@/core/text/findMatchRanges';

interface TextSegment {
  text: string;
  isInRange: boolean;
}

/** Splits `text` at the boundaries of `ranges`, which may be unordered or overlap. */
export function splitByRanges(text: string, ranges: readonly TextRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;

  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const start = Math.max(range.start, offset);
    const end = Math.max(range.end, start);
    segments.push(
      { text: text.slice(offset, start), isInRange: false },
      { text: text.slice(start, end), isInRange: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isInRange: false });

  return segments.filter((segment) => segment.text !== '');
}
