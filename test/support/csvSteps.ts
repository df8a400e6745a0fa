import { createTranslator } from '@/core/i18n/createTranslator';
import type { ReportProgress } from '@/core/progress';
import type { Database } from '@/db/database';
import { writeImportRows } from '@/db/import/importWrites';
import { exportSightings } from '@/features/export/exportSightings';
import { parseSightingCsv } from '@/features/import/parseSightingCsv';
import { previewImport } from '@/features/import/previewImport';
import { detectTable } from '@/features/import/table/detectTable';
import type { ColumnMapping } from '@/features/import/table/fields';
import { createFakeDocumentPicker } from '@test/fakes/documentPicker';
import { createFakeFileSystem } from '@test/fakes/fileSystem';
import { createFakeSharing } from '@test/fakes/sharing';

import { ignoreProgress } from './ignoreProgress';
import { readText } from './readText';

export function parseLines(lines: string[], mapping?: ColumnMapping) {
  const result = parseSightingCsv(lines.join('\n'), mapping);
  if (!result.ok) throw new Error(`parseSightingCsv failed with ${result.error.code}.`);
  return result;
}

/** Previews and writes the import, and returns its plan. */
export async function importLines(
  database: Database,
  lines: string[],
  reportWriteProgress: ReportProgress = ignoreProgress,
) {
  const table = detectTable(lines.join('\n'));
  const result = table && (await previewImport(database, table, {}, ignoreProgress));
  if (!result?.ok) throw new Error(`previewImport failed with ${result?.error.code}.`);
  await writeImportRows(database, result.preview.plan.rows, reportWriteProgress);
  return result.preview.plan;
}

type ExportOverrides = Partial<Parameters<typeof exportSightings>[1]> & { locale?: string };

/** Returns the text of the exported file. */
export async function exportText(
  database: Database,
  { locale = 'en-GB', ...overrides }: ExportOverrides = {},
) {
  const fileSystem = createFakeFileSystem();
  const documentPicker = createFakeDocumentPicker(fileSystem);
  const sharing = createFakeSharing();
  await exportSightings(
    {
      database,
      services: { fileSystem, documentPicker, sharing },
      translator: createTranslator({ language: 'en', locale }),
    },
    { filter: {}, format: 'csv', precision: 'exact', destination: 'directory', ...overrides },
    ignoreProgress,
  );
  return readText(fileSystem, documentPicker.createdUris[0]!);
}

export function parseDateCells(date: string, time = '') {
  return parseLines(['Date;Time;Lat;Lon', `${date};${time};46.9;7.4`]);
}
