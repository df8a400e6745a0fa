import { splitIntoChunks } from '@/core/collections/splitIntoChunks';
import { getFileNameTimestamp } from '@/core/datetime/timestamp';
import type { Translator } from '@/core/i18n/createTranslator';
import type { ReportProgress } from '@/core/progress';
import { createTaxonIndex } from '@/core/taxonomy/taxonIndex';
import type { Database } from '@/db/database';
import { listExportedSightings, listSightingIds } from '@/db/export/exportQueries';
import { listTaxa } from '@/db/taxa/taxonQueries';
import {
  type OutputDestination,
  type OutputFile,
  type OutputServices,
  writeOutputFile,
} from '@/services/outputFile';
import type { ObservationFilter } from '@/types/observation';

import { createFileFormat, type ExportFormat } from './formats/createFileFormat';
import { createOccurrence, type PositionPrecision } from './occurrence';

const EXPORT_PAGE_SIZE = 500;

export interface ExportOptions {
  format: ExportFormat;
  precision: PositionPrecision;
  destination: OutputDestination;
}

interface ExportRequest extends ExportOptions {
  filter: ObservationFilter;
}

interface ExportDependencies {
  database: Database;
  services: OutputServices;
  translator: Translator;
}

/** Returns null when the user dismisses the directory picker. */
export function exportSightings(
  { database, services, translator }: ExportDependencies,
  { filter, format, precision, destination }: ExportRequest,
  reportProgress: ReportProgress,
): Promise<OutputFile | null> {
  const { extension, mimeType, header, formatPage, footer } = createFileFormat(format, translator);
  const fileName = createFileName(precision, extension);
  const occurrenceOptions = { precision, language: translator.language };
  const encoder = new TextEncoder();

  return writeOutputFile(services, { destination, fileName, mimeType }, async (appendBytes) => {
    const taxonIndex = createTaxonIndex(await listTaxa(database));
    const pages = splitIntoChunks(await listSightingIds(database, filter), EXPORT_PAGE_SIZE);

    await appendBytes(encoder.encode(header));
    for (const [pageIndex, sightingIds] of pages.entries()) {
      const sightings = await listExportedSightings(database, sightingIds);
      const occurrences = sightings.map((sighting) =>
        createOccurrence(sighting, taxonIndex.getPath(sighting.taxonId), occurrenceOptions),
      );
      await appendBytes(encoder.encode(formatPage(occurrences)));
      await reportProgress((pageIndex + 1) / pages.length);
    }
    if (footer !== '') await appendBytes(encoder.encode(footer));
  });
}

/** The `-5km` suffix distinguishes a rounded export from an exact one. */
function createFileName(precision: PositionPrecision, extension: string): string {
  return `dryas-${getFileNameTimestamp()}${precision === 'grid' ? '-5km' : ''}.${extension}`;
}
