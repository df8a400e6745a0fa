import { unescapeFormula } from '@/core/csv/formulaEscape';
import { splitListCell } from '@/core/csv/listCell';
import { inferLineage, type LineageEntry } from '@/core/taxonomy/lineage';
import { type Rank, RANKS } from '@/types/taxon';

import type { Identification } from './importRecord';
import { readNames } from './readNames';
import { type Field, LINEAGE_FIELDS } from '../table/fields';
import type { Layout, ReadField } from '../table/layout';
import { getGroupLineage } from '../values/groupLineage';
import { reduceScientificName } from '../values/scientificName';

const NAME_FIELDS: readonly Field[] = [
  'scientificName',
  'commonName',
  'genericName',
  'rank',
  'group',
  ...LINEAGE_FIELDS,
];
/** Several words without an author's abbreviation, bracket or year. */
const PLAIN_WORDS = /^\S+ [^.(\d]+$/;
/** Also finds the family in "Tits, Chickadees (Paridae)". */
const FAMILY_NAME = /\b[a-z]+ae\b/i;

/** Returns a reader that analyses each distinct name once, and shares the result between rows. */
export function createIdentificationReader(
  layout: Layout,
): (readField: ReadField) => Identification {
  const fields = NAME_FIELDS.filter((field) => layout.columnIndexes[field]?.length);
  const cache = new Map<string, Identification>();

  return (readField) => {
    const cacheKey = fields.map(readField).join('\0');
    let identification = cache.get(cacheKey);
    if (!identification) {
      identification = layout.isDryasExport
        ? readExportedNames(readField)
        : readForeignNames(readField, layout);
      cache.set(cacheKey, identification);
    }
    return identification;
  };
}

/** A Dryas export has the names of the user's own tree, which need not follow any convention. */
function readExportedNames(readField: ReadField): Identification {
  function readText(field: Field): string {
    return unescapeFormula(readField(field)).trim();
  }

  const name = readText('scientificName');
  const rank = readRank(readField) ?? 'other';
  const ancestors = LINEAGE_FIELDS.filter((field) => field !== rank && readText(field) !== '').map(
    (field) => ({ name: readText(field), rank: field }),
  );
  return {
    scientificName: name || null,
    commonNames: splitListCell(readText('commonName')),
    lineage: name ? [...ancestors, { name, rank }] : [],
  };
}

function readForeignNames(readField: ReadField, layout: Layout): Identification {
  const { format, columnIndexes } = layout;
  const { scientificName, commonName } = readNames(readField, layout);
  const commonNames = commonName && commonName !== scientificName ? [commonName] : [];

  if (scientificName) {
    const ancestors = readAncestors(readField, format?.group ?? readField('group'));
    const lineage = completeLineage(ancestors, scientificName, readRank(readField));
    return { scientificName, commonNames, lineage };
  }
  // Beside an empty scientific name, a common name is only a guess, such as "small brown moth".
  const isSpeciesName = commonName !== '' && !columnIndexes.scientificName?.length;
  return {
    scientificName: null,
    commonNames,
    lineage: isSpeciesName ? [{ name: commonName, rank: 'species' }] : [],
  };
}

function readAncestors(readField: ReadField, groupName: string): LineageEntry[] {
  const groupLineage = getGroupLineage(groupName);
  return LINEAGE_FIELDS.flatMap((rank) => {
    const name = rank === 'family' ? FAMILY_NAME.exec(readField(rank))?.[0] : readField(rank);
    // Several words, as in "incertae sedis", are not the name of a taxon.
    if (name && !name.includes(' ')) return { name: reduceScientificName(name), rank };
    return groupLineage.filter((entry) => entry.rank === rank);
  });
}

function completeLineage(
  ancestors: LineageEntry[],
  scientificName: string,
  statedRank: Rank | undefined,
): LineageEntry[] {
  const nameLineage = inferLineage(reduceScientificName(scientificName));
  const [group] = nameLineage;
  if (!group || nameLineage.length > 1) {
    return [...ancestors.filter(({ rank }) => rank !== 'genus'), ...nameLineage];
  }

  // Without any sign of a scientific name, `Grosser Fuchs` is not the genus `Grosser`.
  if (
    ancestors.length === 0 &&
    !statedRank &&
    group.rank === 'other' &&
    PLAIN_WORDS.test(scientificName)
  ) {
    return [{ name: scientificName, rank: 'other' }];
  }

  const ancestorIndex = ancestors.findLastIndex(({ name }) => name === group.name);
  if (ancestorIndex !== -1) return ancestors.slice(0, ancestorIndex + 1);
  const rank =
    statedRank && statedRank !== 'species' ? statedRank : inferGroupRank(group, ancestors);
  return [...ancestors, { name: group.name, rank }];
}

function inferGroupRank({ name, rank }: LineageEntry, ancestors: readonly LineageEntry[]): Rank {
  if (/^\w+(idae|aceae)$/.test(name)) return 'family';
  const isSubfamilyOrTribe = /(ae|ini|ina)$/.test(name);
  const isGenus = ancestors.at(-1)?.rank === 'family' && /^\w+$/.test(name) && !isSubfamilyOrTribe;
  return isGenus ? 'genus' : rank;
}

function readRank(readField: ReadField): Rank | undefined {
  return RANKS.find((rank) => rank === readField('rank').toLowerCase());
}
