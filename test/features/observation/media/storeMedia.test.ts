import { storeShot } from '@/features/observation/media/storeMedia';
import type { MediaKind } from '@/types/media';
import { createDraftFixture, type DraftFixture } from '@test/support/draftFixture';

let fixture: DraftFixture;

beforeEach(async () => {
  fixture = await createDraftFixture();
});

async function storeNewShot(kind: MediaKind = 'photo') {
  return storeShot(fixture, await fixture.camera.writeShot(kind), null);
}

test('keeps the original unchanged', async () => {
  expect(fixture.readMediaFile((await storeNewShot()).fileUri)).toBe('shot 1');
});

test('returns a path relative to the document directory', async () => {
  const { id, fileUri } = await storeNewShot();

  expect(fileUri).toBe(`media/${id}.jpg`);
});

test('leaves no file in the cache directory', async () => {
  await storeNewShot();

  expect(await fixture.fileSystem.listFileNames(fixture.fileSystem.cacheDirectory)).toEqual([]);
});

test.each(['photo', 'video'] as const)('writes a 400 px thumbnail of a %s', async (kind) => {
  expect(fixture.readMediaFile((await storeNewShot(kind)).thumbUri)).toBe('400x300');
});

test('keeps a shot whose thumbnail fails, and displays the original instead', async () => {
  fixture.imageProcessor.decodePhoto.mockRejectedValue(new Error('Out of memory'));

  const { fileUri, thumbUri } = await storeNewShot();

  expect(fixture.readMediaFile(fileUri)).toBe('shot 1');
  expect(thumbUri).toBe(fileUri);
});
