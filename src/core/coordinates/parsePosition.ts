import { createFailure } from './coordinateError';
import { extractLinkCoordinates } from './extractLinkCoordinates';
import { normalizeCoordinateText } from './normalizeCoordinateText';
import { parseEasting, parseLatitude, parseLongitude, parseNorthing } from './parseCoordinate';
import { parseSwissPair, parseWgs84Pair, type PositionResult } from './parsePair';

const MAX_LINK_LENGTH = 2000;
const MAX_PAIR_LENGTH = 120;
const SYSTEM_NAME = /(WGS ?84|LV ?95|LV ?03|MN ?95|MN ?03|CH1903\+?):?/gi;
const SEPARATOR = / ?[,;/|] ?| /g;
/** Two plain numbers are a pair, although `46 7` could also be degrees and minutes. */
const NUMBER_PAIR = /^(-?\d+(?:[.,]\d+)?) (-?\d+(?:[.,]\d+)?)$/;
/** As in `2600000,1200000`, where the comma is no decimal separator. */
const COMMA_SEPARATED_GRID_PAIR = /^\d{5,7},\d{5,7}$/;
/** As in `46°57'N7°26'E` and `N46.95E7.43`. */
const UNSEPARATED_PAIR = /^([NS][\d.,°'"]+(?=[EOW])|[\d.,°'"]+[NS](?=\d))/;
/** As in `46.95 - 7.43`, where the dash is either a separator or a sign. */
const DETACHED_DASH = /[^,;/|:] - /;

/** Reads a WGS84, LV95 or LV03 pair, a `geo:` URI or a map link. */
export function parsePosition(rawText: string): PositionResult {
  if (rawText.length > MAX_LINK_LENGTH) return createFailure('unreadable');
  const linkCoordinates = extractLinkCoordinates(rawText);
  if (linkCoordinates) return parseAnyPair(...linkCoordinates);

  const text = normalizeCoordinateText(rawText.replace(SYSTEM_NAME, ''));
  if (text === '') return createFailure('empty');
  if (text.length > MAX_PAIR_LENGTH) return createFailure('unreadable');
  if (isGridCoordinate(text)) return createFailure('incomplete');

  const [, firstNumber, secondNumber] = NUMBER_PAIR.exec(text) ?? [];
  if (firstNumber && secondNumber) return parseAnyPair(firstNumber, secondNumber);
  if (parseLatitude(text).ok || parseLongitude(text).ok) return createFailure('incomplete');
  if (DETACHED_DASH.test(text)) return createFailure('ambiguous');

  // Commas and spaces also occur inside a coordinate, so every separator is a candidate.
  const separatedText = text.replace(UNSEPARATED_PAIR, '$1 ');
  const results = Array.from(separatedText.matchAll(SEPARATOR), ({ 0: separator, index }) =>
    parseAnyPair(separatedText.slice(0, index), separatedText.slice(index + separator.length)),
  );
  return results.filter((result) => result.ok).length > 1
    ? createFailure('ambiguous')
    : selectResult(results);
}

function isGridCoordinate(text: string): boolean {
  return !COMMA_SEPARATED_GRID_PAIR.test(text) && (parseEasting(text).ok || parseNorthing(text).ok);
}

function parseAnyPair(first: string, second: string): PositionResult {
  const wgs84Result = parseWgs84Pair(first, second);
  if (wgs84Result.ok) return wgs84Result;

  // The Swiss ranges do not overlap, so either order is safe. WGS84 needs a letter to be swapped.
  const swissResults = [parseSwissPair(first, second), parseSwissPair(second, first)];
  const hasAxisLabel = /[A-Z]/.test(first + second);
  const wgs84Results = hasAxisLabel ? [wgs84Result, parseWgs84Pair(second, first)] : [wgs84Result];
  return selectResult(
    hasGridMagnitude(first)
      ? [...swissResults, ...wgs84Results]
      : [...wgs84Results, ...swissResults],
  );
}

function hasGridMagnitude(text: string): boolean {
  return /^\D*\d{4}/.test(text.replace(/[ ']/g, ''));
}

/** Returns the first success, or else the first failure that names a cause. */
function selectResult(results: PositionResult[]): PositionResult {
  return (
    results.find((result) => result.ok) ??
    results.find((result) => !result.ok && result.error !== 'unreadable') ??
    createFailure('unreadable')
  );
}
