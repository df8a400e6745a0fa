import { collapseWhitespace } from '@/core/text/whitespace';

import type { Layout, ReadField } from '../table/layout';
import { splitNamePair, startsWithEpithet } from '../values/scientificName';

/** Placeholders for a missing identification, in English, German, French and Italian. */
const UNKNOWN_NAME =
  /^(?:\?+|indet\.?|unknown|unidentified|unbekannt|unbestimmt|inconnue?|indéterminée?|sconosciut[oa]|indeterminat[oa])$/i;

/** Returns '' for a name that the row does not have. */
export function readNames(
  readField: ReadField,
  { format }: Layout,
): { scientificName: string; commonName: string } {
  const scientificName = readScientificName(readField);
  const commonName = normalizeName(readField('commonName'));
  const namePair = format ? null : splitNamePair(scientificName || commonName);
  return namePair ?? { scientificName, commonName };
}

function readScientificName(readField: ReadField): string {
  const name = normalizeName(readField('scientificName'));
  const genus = normalizeName(readField('genericName'));
  const lacksGenus = name === '' ? readField('commonName') === '' : startsWithEpithet(name);
  // The French "genre" can also hold the sex, as in "mâle".
  return lacksGenus && /^[A-Z][a-z]+$/.test(genus) ? `${genus} ${name || 'sp.'}` : name;
}

function normalizeName(text: string): string {
  const name = collapseWhitespace(text.normalize('NFC').replaceAll('\0', ' '));
  return UNKNOWN_NAME.test(name) ? '' : name;
}
