import type { Translator } from '@/core/i18n/createTranslator';

import { createDarwinCoreFormat } from './darwinCore';
import type { FileFormat } from './fileFormat';
import { createGpxFormat } from './gpx';

export type ExportFormat = 'csv' | 'semicolonCsv' | 'gpx';

export function createFileFormat(
  format: ExportFormat,
  { t, formatNumber }: Translator,
): FileFormat {
  switch (format) {
    case 'csv':
      return createDarwinCoreFormat({ delimiter: ',', decimalSeparator: '.' });
    case 'semicolonCsv':
      // Excel reads numbers in the user's locale: in Germany, 46.951 would become 46951.
      return createDarwinCoreFormat({
        delimiter: ';',
        decimalSeparator: formatNumber(0.5).includes(',') ? ',' : '.',
      });
    case 'gpx':
      return createGpxFormat(t('common.unidentified'));
  }
}
