import { unparse } from 'papaparse';

import { convertToLv95, isInSwissRange } from '@/core/coordinates/lv95';
import { escapeFormula } from '@/core/csv/formulaEscape';
import { joinListCell } from '@/core/csv/listCell';
import type { Rank } from '@/types/taxon';

import type { Occurrence } from '../occurrence';
import { type FileFormat, formatDecimal, formatIsoTime } from './fileFormat';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

type Cell = string | number | null | undefined;

const COLUMNS: Record<string, (occurrence: Occurrence) => Cell> = {
  occurrenceID: ({ sightingId }) => sightingId,
  basisOfRecord: () => 'HumanObservation',
  scientificName: ({ taxonPath }) => taxonPath.at(-1)?.name,
  vernacularName: ({ vernacularName }) => vernacularName,
  eventDate: formatIsoTime,
  decimalLatitude: ({ lat }) => lat,
  decimalLongitude: ({ lon }) => lon,
  geodeticDatum: () => 'WGS84',
  coordinateUncertaintyInMeters: ({ accuracyM }) => accuracyM,
  lv95Easting: (occurrence) => getSwissCoordinate(occurrence, 'easting'),
  lv95Northing: (occurrence) => getSwissCoordinate(occurrence, 'northing'),
  georeferenceSources: ({ source }) => source,
  individualCount: ({ individualCount }) => individualCount,
  organismQuantity: ({ individualCount }) => individualCount,
  organismQuantityType: ({ individualCount }) => (individualCount === null ? null : 'individuals'),
  taxonRank: ({ taxonPath }) => taxonPath.at(-1)?.rank.replace('other', 'unranked'),
  kingdom: (occurrence) => getNameAtRank(occurrence, 'kingdom'),
  phylum: (occurrence) => getNameAtRank(occurrence, 'phylum'),
  class: (occurrence) => getNameAtRank(occurrence, 'class'),
  order: (occurrence) => getNameAtRank(occurrence, 'order'),
  family: (occurrence) => getNameAtRank(occurrence, 'family'),
  genus: (occurrence) => getNameAtRank(occurrence, 'genus'),
  occurrenceRemarks: ({ note }) => note,
  organismID: ({ observationId }) => observationId,
  organismName: ({ commonNames }) => joinListCell(commonNames),
  organismRemarks: ({ notesMd }) => notesMd,
  dataGeneralizations: ({ precision }) =>
    precision === 'grid' ? 'Position rounded to the centre of a 5 km grid cell' : null,
  informationWithheld: ({ precision }) => (precision === 'grid' ? 'Notes withheld' : null),
};

interface CsvDialect {
  delimiter: ',' | ';';
  decimalSeparator: '.' | ',';
}

export function createDarwinCoreFormat({ delimiter, decimalSeparator }: CsvDialect): FileFormat {
  const cellReaders = Object.values(COLUMNS);

  function formatCell(cell: Cell): string {
    return typeof cell === 'number'
      ? formatDecimal(cell).replace('.', decimalSeparator)
      : escapeFormula(cell ?? '');
  }

  function formatRows(rows: string[][]): string {
    return `${unparse(rows, { delimiter })}\r\n`;
  }

  return {
    extension: 'csv',
    mimeType: 'text/csv',
    header: BYTE_ORDER_MARK + formatRows([Object.keys(COLUMNS)]),
    formatPage: (occurrences) =>
      formatRows(
        occurrences.map((occurrence) =>
          cellReaders.map((readCell) => formatCell(readCell(occurrence))),
        ),
      ),
    footer: '',
  };
}

function getSwissCoordinate(occurrence: Occurrence, axis: 'easting' | 'northing'): Cell {
  if (occurrence.precision === 'grid' || !isInSwissRange(occurrence)) return null;
  return Math.round(convertToLv95(occurrence)[axis]);
}

/** Equal ranks can nest, and the lowest of them is the one that GBIF uses. */
function getNameAtRank({ taxonPath }: Occurrence, rank: Rank): Cell {
  return taxonPath.findLast((taxon) => taxon.rank === rank)?.name;
}
