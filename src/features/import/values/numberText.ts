import { MAX_INDIVIDUAL_COUNT } from '@/types/sighting';

export type DecimalSeparator = '.' | ',';

const DECIMAL = /^\d{1,9}(?:[.,]\d+)?(?:e[+-]?0?\d)?$/i;
/** The separator can be either a decimal or a thousands separator. */
const THREE_DIGIT_FRACTION = /^[1-9]\d{0,2}([.,])\d{3}$/;
const EXPONENTIAL = /^-?\d(?:[.,]\d+)?e\+\d{1,2}$/i;
/** Groups: number, unit. */
const DISTANCE = /^[±<]?(.*?)(k?m)?$/is;

/** Returns null unless `text` has exactly one of the two separators, once. */
export function detectDecimalSeparator(text: string): DecimalSeparator | null {
  const separators = text.replace(/[^.,]+/g, '');
  return separators === '.' || separators === ',' ? separators : null;
}

/** Returns null unless `text` is one unambiguous whole number. */
export function parseCount(text: string, decimalSeparator: DecimalSeparator | null): number | null {
  const count = parseNumber(text, decimalSeparator);
  return count !== null && Number.isInteger(count) && count <= MAX_INDIVIDUAL_COUNT ? count : null;
}

/** Returns null unless `text` is one unambiguous distance. The default unit is the metre. */
export function parseDistanceM(
  text: string,
  decimalSeparator: DecimalSeparator | null,
): number | null {
  const match = DISTANCE.exec(text);
  const distance = parseNumber(match?.[1] ?? '', decimalSeparator);
  return distance && distance * (match?.[2]?.toLowerCase() === 'km' ? 1000 : 1);
}

/** A spreadsheet saves a long number as `2.02505E+13`, without its last digits. */
export function isExponential(text: string): boolean {
  return EXPONENTIAL.test(text);
}

/** `2.6E+06` becomes `2600000`. Other text is returned unchanged. */
export function expandExponent(text: string): string {
  return isExponential(text) ? String(Number(text.replace(',', '.'))) : text;
}

function parseNumber(rawText: string, decimalSeparator: DecimalSeparator | null): number | null {
  const text = rawText.trim().replace(/['’\s](?=\d{3}(?!\d))/g, '');
  if (!DECIMAL.test(text)) return null;

  const separator = THREE_DIGIT_FRACTION.exec(text)?.[1];
  if (separator === undefined || separator === decimalSeparator)
    return Number(text.replace(',', '.'));
  return decimalSeparator === null ? null : Number(text.replace(separator, ''));
}
