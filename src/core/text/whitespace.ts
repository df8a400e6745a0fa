export const NO_BREAK_SPACE = '\u00A0';

/** Trims `text`, and replaces each run of whitespace inside it with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
