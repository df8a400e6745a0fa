import { addShot } from '@/features/capture/camera/addShot';
import { createDraft } from '@/features/observation/draft/draft';
import type { DraftSession } from '@/features/observation/draft/draftSession';
import { resolveMediaUri } from '@/services/mediaFiles';
import { createDraftFixture, type DraftFixture, getDraft } from '@test/support/draftFixture';
import { TEST_NOW } from '@test/support/testClock';

let fixture: DraftFixture;
let session: DraftSession;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  fixture = await createDraftFixture();
  session = fixture.registry.startSession(createDraft());
});

function takePhoto({ lat = 46.9, saveToLibrary = false } = {}) {
  const fix = { lat, lon: 7.4, accuracyM: 5, timestamp: Date.now() };
  return addShot(fixture, session, { file: fixture.camera.writeShot('photo'), fix, saveToLibrary });
}

test('the first shutter press sets the time and the position', async () => {
  await takePhoto({ lat: 46.9 });
  await jest.advanceTimersByTimeAsync(5 * 60_000);

  await takePhoto({ lat: 47 });

  expect(getDraft(session).sighting).toMatchObject({
    observedAt: '2026-06-14T07:12:00',
    utcOffsetMinutes: 120,
    position: { lat: 46.9, source: 'gps' },
  });
});

test('copies the stored original to the library when saveToLibrary is on', async () => {
  await takePhoto({ saveToLibrary: true });

  const photo = getDraft(session).media[0]!;
  expect(photo.savedToLibrary).toBe(true);
  expect(fixture.photoLibrary.saveFile).toHaveBeenCalledWith(
    resolveMediaUri(fixture.fileSystem, photo.fileUri),
  );
});

test('keeps the shot when the copy to the library fails', async () => {
  fixture.photoLibrary.saveFile.mockRejectedValue(new Error('ENOSPC'));

  await takePhoto({ saveToLibrary: true });

  expect(getDraft(session).media).toMatchObject([{ savedToLibrary: false }]);
});
