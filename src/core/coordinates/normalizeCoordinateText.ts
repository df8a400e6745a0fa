/** Upper-cases `text` and replaces each typographic variant of a symbol with one form. */
export function normalizeCoordinateText(text: string): string {
  return text
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '') // Zero-width and direction marks.
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[’‘′´`ʼ]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .replace(/[\s()[\]]+/g, ' ')
    .replace(/[,;] ?$/, '') // Left over from copying part of a list.
    .trim()
    .toUpperCase();
}
