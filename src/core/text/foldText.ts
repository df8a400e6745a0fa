const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’‘ʼ`´]/g;
const NON_ASCII = /[^ -~]/;
const LIGATURES: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae', ø: 'o' };
const UMLAUTS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

export const HYPHENS = /[-‐‑–]/g;

/** Removes case, accents and apostrophes: `Mäusebussard` becomes `mausebussard`. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase().replace(APOSTROPHES, '');
  // `normalize` is a native call on Hermes, and most names do not need it.
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/[ßœæø]/g, (ligature) => LIGATURES[ligature] ?? ligature);
}

/** Like `foldText`, with German transliteration: `Mäusebussard` becomes `maeusebussard`. */
export function transliterateText(text: string): string {
  const composedText = NON_ASCII.test(text) ? text.normalize('NFC') : text;
  return foldText(
    composedText.toLowerCase().replace(/[äöü]/g, (umlaut) => UMLAUTS[umlaut] ?? umlaut),
  );
}
