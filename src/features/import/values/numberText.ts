const PLAIN_COUNT = /^(\d{1,6})(?:[.,]0{1,2})?$/;
const GROUPED_COUNT = /^[1-9]\d{0,2}['’\s.,]\d{3}$/;
/** Two, written with three decimals, or two thousand. */
const AMBIGUOUS_COUNT = /[.,]000$/;
/** Groups: number, unit. */
const DISTANCE = /^[±<]?(\d+(?:[.,]\d+)?)(k?m)?$/i;
const AMBIGUOUS_DISTANCE = /^[1-9]\d{0,2},\d{3}$/;

/** Returns null unless `text` is one unambiguous whole number. */
export function parseCount(text: string): number | null {
  const match = PLAIN_COUNT.exec(text);
  if (match) return Number(match[1]);
  const isGrouped = GROUPED_COUNT.test(text) && !AMBIGUOUS_COUNT.test(text);
  return isGrouped ? Number(text.replace(/\D/g, '')) : null;
}

/** Returns null unless `text` is one unambiguous distance. The default unit is the metre. */
export function parseDistanceM(text: string): number | null {
  const match = DISTANCE.exec(text.replace(/['’\s]/g, ''));
  if (!match?.[1] || AMBIGUOUS_DISTANCE.test(match[1])) return null;
  return Number(match[1].replace(',', '.')) * (match[2]?.toLowerCase() === 'km' ? 1000 : 1);
}
