import { createTileStore, type Tile } from '@/features/map/tiles/tileStore';
import { createFakeFileSystem } from '@test/fakes/fileSystem';
import { createTestDatabase } from '@test/support/createTestDatabase';

const TILE: Tile = {
  bytes: new Uint8Array(100).fill(7),
  mimeType: 'image/png',
  etag: '"a"',
  lastModified: null,
  expiresAt: 1,
};

/** The store has a capacity of three tiles. */
async function setUpStore(storedKeys: string[] = []) {
  const database = await createTestDatabase({ hasStarterTree: false });
  const fileSystem = createFakeFileSystem();
  const store = createTileStore(database, fileSystem, 300);
  const directoryUri = `${fileSystem.cacheDirectory}tiles/`;

  async function storeTile(key: string) {
    store.writeTile(key, TILE);
    await jest.advanceTimersByTimeAsync(1000);
  }

  async function listStoredKeys() {
    return (await fileSystem.listFileNames(directoryUri)).filter((name) => name !== 'indexed');
  }

  for (const key of storedKeys) await storeTile(key);
  return { database, fileSystem, directoryUri, store, storeTile, listStoredKeys };
}

beforeEach(() => jest.useFakeTimers());

test('reads a tile after a restart', async () => {
  const { database, fileSystem } = await setUpStore(['a']);
  expect(await createTileStore(database, fileSystem).readTile('a')).toEqual(TILE);
});

test('reads a tile that is not flushed yet', async () => {
  const { store } = await setUpStore();
  store.writeTile('a', TILE);
  expect(await store.readTile('a')).toEqual(TILE);
});

test('stores the tiles of one interval in one transaction', async () => {
  const { database, store } = await setUpStore();
  const transactionSpy = jest.spyOn(database, 'transaction');
  for (const key of ['a', 'b', 'c']) store.writeTile(key, TILE);
  await jest.advanceTimersByTimeAsync(1000);
  expect(transactionSpy).toHaveBeenCalledTimes(1);
});

test('evicts the oldest tiles above the limit', async () => {
  const { listStoredKeys } = await setUpStore(['a', 'b', 'c', 'd', 'e']);
  expect(await listStoredKeys()).toEqual(['c', 'd', 'e']);
});

test('keeps an old tile that was read recently', async () => {
  const { store, storeTile, listStoredKeys } = await setUpStore(['a', 'b', 'c']);
  await store.readTile('a');
  await storeTile('d');
  expect(await listStoredKeys()).toEqual(['a', 'c', 'd']);
});

test('counts a replaced tile once', async () => {
  const { store } = await setUpStore(['a', 'b', 'a']);
  expect(await store.getByteCount()).toBe(200);
});

test('treats a truncated file as absent', async () => {
  const { store, fileSystem, directoryUri } = await setUpStore(['a']);
  await fileSystem.writeBytes(`${directoryUri}a`, TILE.bytes.slice(0, 40));
  expect(await store.readTile('a')).toBeNull();
});

test('treats a deleted file as absent', async () => {
  const { store, fileSystem, directoryUri } = await setUpStore(['a']);
  await fileSystem.deleteFile(`${directoryUri}a`);
  expect(await store.readTile('a')).toBeNull();
});

test('stops counting tiles after the system has emptied the cache directory', async () => {
  const { store, storeTile, fileSystem, directoryUri } = await setUpStore(['a', 'b']);
  await fileSystem.deleteDirectory(directoryUri);
  await storeTile('c');
  expect(await store.getByteCount()).toBe(100);
});

test('stores tiles again after the disk was full', async () => {
  const { storeTile, listStoredKeys, fileSystem } = await setUpStore();
  fileSystem.availableBytes = 0;
  await storeTile('a');
  fileSystem.availableBytes = 1000;
  await storeTile('b');
  expect(await listStoredKeys()).toEqual(['b']);
});

test('deletes stored and pending tiles when cleared', async () => {
  const { store, fileSystem } = await setUpStore(['a']);
  store.writeTile('b', TILE);
  await store.deleteAllTiles();
  expect(await store.getByteCount()).toBe(0);
  expect(fileSystem.files.size).toBe(0);
});
