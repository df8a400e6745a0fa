import { typography } from '@/core/theme/typography';

const MIN_FONT_SIZE = 13;
/** The mean advance width of the serif font in German names, rounded up. */
const CHARACTER_WIDTH_EM = 0.55;

/**
 * Reduces the tile font until the longest word of `text` fits `width`, because iOS breaks a longer
 * word at any letter, without a hyphen.
 */
export function getTileFontSize(text: string, width: number): number {
  const maxWordLength = Math.max(...text.split(/[\s-]/).map((word) => word.length));
  const fittingSize = Math.floor(width / (maxWordLength * CHARACTER_WIDTH_EM));
  return Math.max(MIN_FONT_SIZE, Math.min(typography.tile.fontSize, fittingSize));
}
