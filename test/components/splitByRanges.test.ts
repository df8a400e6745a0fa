import { splitByRanges } from '@/components/splitByRanges';
import type { TextRange } from '@/core/text/findMatchRanges';

function bracketRanges(text: string, ranges: TextRange[]): string {
  return splitByRanges(text, ranges)
    .map((segment) => (segment.isInRange ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('splitByRanges', () => {
  test('returns the whole text without ranges', () => {
    expect(bracketRanges('Red fox', [])).toBe('Red fox');
  });

  test('treats the end of a range as exclusive', () => {
    expect(bracketRanges('Spring gentian', [{ start: 7, end: 11 }])).toBe('Spring [gent]ian');
  });

  test('accepts unordered ranges', () => {
    const ranges = [
      { start: 9, end: 12 },
      { start: 0, end: 3 },
    ];
    expect(bracketRanges('Gentiana verna', ranges)).toBe('[Gen]tiana [ver]na');
  });

  test('repeats no character of overlapping ranges', () => {
    const ranges = [
      { start: 0, end: 4 },
      { start: 1, end: 2 },
      { start: 2, end: 6 },
    ];
    expect(bracketRanges('Gentiana', ranges)).toBe('[Gent][ia]na');
  });
});
