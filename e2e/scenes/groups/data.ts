import type { Scene, Step } from '../scene';
import { chooseFiles, pressButton, selectRadio, waitForText } from '../steps';

const BACKUP_PATH = 'test/features/backup/fixtures/format-1.zip';
const CHOOSE_BACKUP = chooseFiles('backup.form.restore', BACKUP_PATH);

function chooseTable(lines: string[]): Step {
  const buffer = Buffer.from(lines.join('\n'));
  return chooseFiles('importRecords.choose.action', [
    { name: 'sightings.csv', mimeType: 'text/csv', buffer },
  ]);
}

const CHOOSE_DARWIN_CORE = chooseTable([
  'scientificName,eventDate,decimalLatitude,decimalLongitude',
  'Aquila chrysaetos,2025-07-12,46.6551,7.9082',
  'Aquila chrysaetos,2025-08-02,46.6612,7.9143',
  'Capra ibex,2025-08-02,46.7123,7.7756',
  'Lepus timidus,2025-09-20,46.5584,7.8353',
  'Lagopus muta,2025-09-20,,',
]);

const CHOOSE_SPREADSHEET = chooseTable([
  'Species;Date;Latitude;Longitude;Count',
  'Capra ibex;02/08/2025;46.7123;7.7756;4',
  'Lepus timidus;03/09/2025;46.5584;7.8353;1',
]);

export const DATA_SCENES: Scene[] = [
  { name: 'backup', url: '/backup', expectedText: 'backup.status.never' },
  { name: 'backup-empty', url: '/backup?notebook=empty', expectedText: 'backup.empty.title' },
  {
    name: 'backup-saved',
    url: '/backup',
    steps: [pressButton('backup.form.saveToDirectory')],
    expectedText: 'backup.result.directory.title',
    writesData: true,
  },
  {
    name: 'backup-shared',
    url: '/backup',
    steps: [pressButton('backup.form.share')],
    expectedText: 'backup.result.shareSheet.title',
    writesData: true,
  },
  {
    name: 'restore-preview',
    url: '/backup',
    steps: [CHOOSE_BACKUP],
    expectedText: 'backup.preview.merge.title',
  },
  {
    name: 'restore-done',
    url: '/backup',
    steps: [
      CHOOSE_BACKUP,
      waitForText('backup.preview.merge.title'),
      pressButton('backup.preview.restore'),
    ],
    expectedText: 'backup.restored.title',
    writesData: true,
  },
  {
    name: 'restore-invalid',
    url: '/backup',
    steps: [chooseFiles('backup.form.restore', 'assets/icon.png')],
    expectedText: 'backup.failure.restore.title',
  },
  {
    name: 'export',
    url: '/export',
    steps: [selectRadio('exportRecords.precisions.exact.title')],
    expectedText: 'exportRecords.formats.gpx.title',
  },
  { name: 'export-empty', url: '/export?notebook=empty', expectedText: 'exportRecords.emptyTitle' },
  { name: 'import', url: '/import', expectedText: 'importRecords.choose.title' },
  {
    name: 'import-invalid',
    url: '/import',
    steps: [chooseTable(['scientificName,eventDate,decimalLatitude,decimalLongitude'])],
    expectedText: 'importRecords.errors.noRows',
  },
  {
    name: 'import-columns',
    url: '/import',
    steps: [CHOOSE_SPREADSHEET],
    expectedText: 'importRecords.mapping.title',
  },
  {
    name: 'import-date-order',
    url: '/import',
    steps: [CHOOSE_SPREADSHEET, pressButton('importRecords.mapping.action')],
    expectedText: 'importRecords.dateOrder.title',
  },
  {
    name: 'import-preview',
    url: '/import',
    steps: [CHOOSE_DARWIN_CORE],
    expectedText: 'importRecords.counts.observations',
  },
  {
    name: 'import-done',
    url: '/import',
    steps: [
      CHOOSE_DARWIN_CORE,
      pressButton(({ t }) => t('importRecords.preview.action', { count: 4 })),
    ],
    expectedText: 'importRecords.result.message',
    writesData: true,
  },
];
