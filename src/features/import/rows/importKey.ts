import { foldText } from '@/core/text/foldText';
import type { SightingInput } from '@/types/sighting';

import type { Identification } from './importRecord';
import type { Format } from '../table/formats';
import { isExponential } from '../values/numberText';

const UUID_OR_URI = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|^(?:https?|urn):/i;

/**
 * Identifies a row across imports. Keys are stored in users' notebooks: a change to this module
 * makes rows that they have already imported look new.
 */
export function createRowKey(
  format: Format | null,
  sourceId: string,
  sighting: SightingInput,
  { scientificName, commonNames }: Identification,
): string {
  const prefix = format?.id ?? 'sheet';
  const name = scientificName ?? commonNames[0] ?? '';
  if (sourceId === '' || isExponential(sourceId)) {
    const { individualCount, note } = sighting;
    const values = [name, describeEvent(sighting), individualCount, note];
    return `${prefix}:${hashText(foldText(values.join('|')))}`;
  }
  if (format?.idScope === 'checklist') return `${prefix}:${sourceId}:${name}`;
  // Two datasets can both number their records from 1.
  if (format?.idScope === 'dataset' && !UUID_OR_URI.test(sourceId)) {
    return `${prefix}:${sourceId}:${hashText(describeEvent(sighting))}`;
  }
  return `${prefix}:${sourceId}`;
}

/** Uses parsed values, so that the key survives saving the file with other separators. */
function describeEvent({ observedAt, lat, lon }: SightingInput): string {
  return `${observedAt} ${lat.toFixed(5)} ${lon.toFixed(5)}`;
}

/** Two 32-bit multiplicative hashes. A SHA in JavaScript is too slow for every row on Hermes. */
function hashText(text: string): string {
  let high = 0x811c9dc5;
  let low = 0x9e3779b9;
  for (let index = 0; index < text.length; index++) {
    const charCode = text.charCodeAt(index);
    high = Math.imul(high ^ charCode, 0x01000193);
    low = Math.imul(low ^ charCode, 0x5bd1e995);
    low ^= low >>> 15;
  }
  return `${(high >>> 0).toString(36)}-${(low >>> 0).toString(36)}`;
}
