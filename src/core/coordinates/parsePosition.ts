import { createFailure } from './coordinateError';
import { extractLinkCoordinates } from './extractLinkCoordinates';
import { normalizeCoordinateText } from './normalizeCoordinateText';
import { parseEasting, parseLatitude, parseLongitude, parseNorthing } from './parseCoordinate';
import { parseSwissPair, parseWgs84Pair, type PositionResult } from './parsePair';

const MAX_LINK_LENGTH = 2000;
const MAX_PAIR_LENGTH = 120;
const SYSTEM_NAME = /(WGS ?84|LV ?95|LV ?03|MN ?95|MN ?03|CH1903\+?):?/gi;
const SEPARATOR = / ?[,;/|] ?| /g;
/** As in `46°57'N7°26'E` and `N46.95E7.43`. */
const UNSEPARATED_PAIR = /^([NS][\d.,°'"]+|[\d.,°'"]+[NS])(?=[\dEOW])/;

/** Reads a WGS84, LV95 or LV03 pair, a `geo:` URI or a map link. */
export function parsePosition(rawText: string): PositionResult {
  if (rawText.length > MAX_LINK_LENGTH) return createFailure('unreadable');
  const linkCoordinates = extractLinkCoordinates(rawText);
  if (linkCoordinates) return parseAnyPair(...linkCoordinates);

  const text = normalizeCoordinateText(rawText.replace(SYSTEM_NAME, ''));
  if (text === '') return createFailure('empty');
  if (text.length > MAX_PAIR_LENGTH) return createFailure('unreadable');
  if (isSingleCoordinate(text)) return createFailure('incomplete');

  // Commas and spaces also occur inside a coordinate, so every separator is a candidate.
  const separatedText = text.replace(UNSEPARATED_PAIR, '$1 ');
  const results = Array.from(separatedText.matchAll(SEPARATOR), ({ 0: separator, index }) =>
    parseAnyPair(separatedText.slice(0, index), separatedText.slice(index + separator.length)),
  );
  return results.filter((result) => result.ok).length > 1
    ? createFailure('ambiguous')
    : selectResult(results);
}

/** `46,951` is one coordinate, whereas `46 7` is a pair and not degrees and minutes. */
function isSingleCoordinate(text: string): boolean {
  if (parseEasting(text).ok || parseNorthing(text).ok) return !/^\d{6,7},\d{6,7}$/.test(text);
  const isSpaceSeparatedPair = /^[\d-]+ [\d.,]+$/.test(text);
  return !isSpaceSeparatedPair && (parseLatitude(text).ok || parseLongitude(text).ok);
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
