import { createDraft } from '@/features/observation/draft/draft';
import type { DraftSession } from '@/features/observation/draft/draftSession';
import { removeMedia } from '@/features/observation/draft/mediaEdits';
import { importSelection } from '@/features/observation/media/importSelection';
import { validateSelection } from '@/features/observation/media/validateSelection';
import type { FakeMediaFile } from '@test/fakes/mediaPicker';
import {
  buildDraft,
  createDraftFixture,
  type DraftFixture,
  getDraft,
} from '@test/support/draftFixture';
import { TEST_NOW } from '@test/support/testClock';

const EXIF = {
  GPSLatitude: 46.5,
  GPSLongitude: 8.1,
  DateTimeOriginal: '2025:08:02 14:05:00',
  OffsetTimeOriginal: '+02:00',
};

let fixture: DraftFixture;
let session: DraftSession;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  fixture = await createDraftFixture();
  session = fixture.registry.startSession(createDraft());
});

async function importFiles(files: FakeMediaFile[]) {
  const selection = await fixture.mediaPicker.createSelection(files);
  return importSelection(fixture, session, validateSelection(selection, 20));
}

function readOriginals() {
  return getDraft(session).media.map(({ fileUri }) => fixture.readMediaFile(fileUri));
}

test('a blank draft takes its time and position from the first photo with a position', async () => {
  await importFiles([{ exif: { DateTimeOriginal: '2020:01:01 10:00:00' } }, { exif: EXIF }]);

  expect(getDraft(session).sighting).toMatchObject({
    observedAt: '2025-08-02T14:05:00',
    utcOffsetMinutes: 120,
    position: { lat: 46.5, lon: 8.1, source: 'exif' },
  });
});

test.each(['0000:00:00 00:00:00', '', undefined])(
  'the date %p falls back to now, labelled so',
  async (DateTimeOriginal) => {
    await importFiles([{ exif: { DateTimeOriginal } }]);

    expect(getDraft(session).sighting).toMatchObject({
      observedAt: '2026-06-14T07:12:00',
      isPhotoDateMissing: true,
    });
  },
);

test('an edited draft keeps its sighting', async () => {
  const { sighting } = buildDraft();
  session.updateDraft({ sighting });

  await importFiles([{ exif: EXIF }]);

  expect(getDraft(session).sighting).toEqual(sighting);
});

test('a photo keeps its EXIF position in a draft with another position', async () => {
  session.updateDraft({ sighting: buildDraft().sighting });

  await importFiles([{ exif: EXIF }]);

  expect(getDraft(session).media).toMatchObject([{ exifLat: 46.5, exifLon: 8.1 }]);
});

test('a photo that replaces the removed one sets its own time and position', async () => {
  await importFiles([
    { exif: { ...EXIF, GPSLatitude: 47, DateTimeOriginal: '2020:01:01 10:00:00' } },
  ]);
  removeMedia(session, getDraft(session).media[0]!);

  await importFiles([{ exif: EXIF }]);

  expect(getDraft(session).sighting).toMatchObject({
    observedAt: '2025-08-02T14:05:00',
    position: { lat: 46.5 },
  });
});

test('a second photo leaves the time and position of the first', async () => {
  await importFiles([{ exif: EXIF }]);
  const { sighting } = getDraft(session);

  await importFiles([{ exif: { ...EXIF, GPSLatitude: 47 } }]);

  expect(getDraft(session).sighting).toEqual(sighting);
});

test('reports the name of an unreadable file', async () => {
  const problems = await importFiles([{}, { fileName: 'cut.jpg', content: 'corrupt' }, {}]);

  expect(problems.unreadableFileNames).toEqual(['cut.jpg']);
});

test('keeps the files around an unreadable one in order', async () => {
  await importFiles([{ content: 'first' }, { content: 'corrupt' }, { content: 'last' }]);

  expect(readOriginals()).toEqual(['first', 'last']);
});

test('leaves no copy of an unreadable file', async () => {
  await importFiles([{ content: 'corrupt' }]);

  expect(fixture.fileSystem.files.size).toBe(0);
});

test('refuses by name only a video that is longer than 60 whole seconds', async () => {
  const problems = await importFiles([
    { kind: 'video', fileName: 'capped.mov', durationMs: 60_070 },
    { kind: 'video', fileName: 'long.mov', durationMs: 61_000 },
  ]);

  expect(problems.tooLongFileNames).toEqual(['long.mov']);
  expect(readOriginals()).toEqual(['capped.mov']);
});

test('imports the first 20 of 21 items and reports the limit', async () => {
  const problems = await importFiles(Array.from({ length: 21 }, () => ({})));

  expect(problems.exceededLimit).toBe(20);
  expect(readOriginals()).toHaveLength(20);
});

test('decodes one image at a time', async () => {
  await importFiles([{}, {}, {}]);

  expect(fixture.imageProcessor.stats.maxOpenImageCount).toBe(1);
});

test('releases every decoded image', async () => {
  await importFiles([{}, {}, {}]);

  expect(fixture.imageProcessor.stats.openImageCount).toBe(0);
});

test('does not report a full disk as an unreadable file', async () => {
  fixture.imageProcessor.decodePhoto.mockRejectedValue(new Error('ENOSPC'));

  expect(await importFiles([{}])).toMatchObject({ isStorageFull: true, unreadableFileNames: [] });
});
