import { strToU8, zipSync } from 'fflate';

import { type ArchiveErrorCode, InsufficientSpaceError } from '@/features/backup/errors';
import { LIMITS } from '@/features/backup/format/limits';

import { patchHeader, repackArchive, replaceInEntry } from '../archiveEdits';
import {
  createArchive,
  createDevice,
  createDeviceWithPhoto,
  dumpNotebook,
  previewArchive,
} from '../backupFixture';

const OBSERVATIONS = 'records/observations-00001.json';
const SIGHTINGS = 'records/sightings-00001.json';

function addEntry(name: string) {
  return (archive: Uint8Array) =>
    repackArchive(archive, (entries) => (entries[name] = strToU8('content')));
}

const REFUSED_FILES: [string, ArchiveErrorCode, (archive: Uint8Array) => Uint8Array][] = [
  ['an empty file', 'foreign', () => new Uint8Array()],
  ['a text file', 'foreign', () => strToU8('name,date\n'.repeat(10))],
  ['a ZIP file without a manifest', 'foreign', () => zipSync({ 'notes.txt': strToU8('text') })],
  [
    "another app's manifest",
    'foreign',
    () => zipSync({ 'manifest.json': strToU8('{"version":3}') }),
  ],
  ['an archive without its last byte', 'truncated', (archive) => archive.slice(0, -1)],
  ['half an archive', 'truncated', (archive) => archive.slice(0, archive.length / 2)],
  [
    'a newer format',
    'newerVersion',
    (archive) => replaceInEntry(archive, 'manifest.json', '"version": 1', '"version": 2'),
  ],
  ['a parent path', 'unsafePath', addEntry('media/../SQLite/notebook.db')],
  ['an absolute path', 'unsafePath', addEntry('/media/photo.jpg')],
  ['a percent-encoded path', 'unsafePath', addEntry('media/a%2F..%2F..%2Fnotebook.db')],
  ['a backslash path', 'unsafePath', addEntry('media/a\\..\\..\\notebook.db')],
  [
    'a row with a parent path',
    'unsafePath',
    (archive) => replaceInEntry(archive, 'records/media-00001.json', 'media/', 'media/../'),
  ],
  [
    'a record entry past the size limit',
    'tooLarge',
    (archive) => patchHeader(archive, SIGHTINGS, 'uncompressedSize', LIMITS.jsonEntryBytes + 1),
  ],
  [
    'a manifest past the size limit',
    'tooLarge',
    (archive) =>
      patchHeader(archive, 'manifest.json', 'uncompressedSize', LIMITS.jsonEntryBytes + 1),
  ],
  [
    'an entry that inflates past its declared size',
    'corrupt',
    (archive) => patchHeader(archive, SIGHTINGS, 'uncompressedSize', 10),
  ],
  ['a wrong CRC-32', 'corrupt', (archive) => patchHeader(archive, SIGHTINGS, 'crc32', 1)],
  [
    'an offset past the end of the file',
    'corrupt',
    (archive) => patchHeader(archive, SIGHTINGS, 'headerOffset', 1e9),
  ],
  [
    'a missing record entry',
    'corrupt',
    (archive) => repackArchive(archive, (entries) => delete entries['records/media-00001.json']),
  ],
  ['malformed JSON', 'corrupt', (archive) => replaceInEntry(archive, SIGHTINGS, '[', '')],
  [
    'a latitude out of range',
    'corrupt',
    (archive) => replaceInEntry(archive, SIGHTINGS, '"lat":46', '"lat":146'),
  ],
  [
    'a date that does not exist',
    'corrupt',
    (archive) => replaceInEntry(archive, SIGHTINGS, '2026-05-01', '2026-02-30'),
  ],
  [
    'duplicate ids',
    'corrupt',
    (archive) => replaceInEntry(archive, SIGHTINGS, /"id":"[^"]+"/g, '"id":"same"'),
  ],
  [
    'an unknown taxon',
    'corrupt',
    (archive) => replaceInEntry(archive, OBSERVATIONS, '"taxonId":null', '"taxonId":"unknown"'),
  ],
];

let archive: Uint8Array;

beforeAll(async () => {
  archive = await createArchive(await createDeviceWithPhoto());
});

test.each(REFUSED_FILES)('refuses %s as %s', async (_description, code, createFile) => {
  await expect(previewArchive(await createDevice(), createFile(archive))).rejects.toMatchObject({
    code,
  });
});

test("keeps only the user's own file after a refusal", async () => {
  const device = await createDevice();

  await expect(previewArchive(device, archive.slice(0, -1))).rejects.toThrow();
  expect([...device.fileSystem.files.keys()]).toEqual(['content://picked/backup.zip']);
});

test('refuses a file that does not fit on the device', async () => {
  const device = await createDevice();
  device.fileSystem.availableBytes = archive.length;

  await expect(previewArchive(device, archive)).rejects.toThrow(InsufficientSpaceError);
});

test('counts what a restore would add', async () => {
  const { summary } = await previewArchive(await createDevice(), archive);

  expect(summary.counts).toMatchObject({
    observations: { addedCount: 1 },
    sightings: { addedCount: 2 },
    media: { addedCount: 1 },
  });
});

test('does not change the notebook', async () => {
  const device = await createDeviceWithPhoto();
  const expectedNotebook = await dumpNotebook(device);

  await previewArchive(device, archive);

  expect(await dumpNotebook(device)).toEqual(expectedNotebook);
});
