import { Mutex } from 'async-mutex';

import type { Database } from '@/db/database';
import {
  deleteAllTileEntries,
  deleteTileEntries,
  getTileEntry,
  getTotalTileBytes,
  listOldestTileKeys,
  saveTileEntries,
  type TileEntry,
} from '@/db/tiles/tileIndex';
import type { FileSystem } from '@/services/fileSystem';

export const MAX_CACHE_BYTES = 300_000_000;

/** Every commit waits for the disk, so the changes of one interval share a transaction. */
const FLUSH_DELAY_MS = 1000;

export interface Tile extends Pick<TileEntry, 'mimeType' | 'etag' | 'lastModified' | 'expiresAt'> {
  bytes: Uint8Array;
}

export interface TileStore {
  /** Marks the tile as used. Resolves with null when it is absent, incomplete or unreadable. */
  readTile: (key: string) => Promise<Tile | null>;
  writeTile: (key: string, tile: Tile) => void;
  /** Stores pending changes now instead of after the delay. Never rejects. */
  flushChanges: () => Promise<void>;
  getByteCount: () => Promise<number>;
  deleteAllTiles: () => Promise<void>;
}

/** Tile files in the cache directory, with an index in the database for eviction. */
export function createTileStore(
  database: Database,
  fileSystem: FileSystem,
  maxBytes = MAX_CACHE_BYTES,
): TileStore {
  const directoryUri = `${fileSystem.cacheDirectory}tiles/`;
  const sentinelUri = `${directoryUri}indexed`;
  const mutex = new Mutex();
  const pendingEntries = new Map<string, TileEntry>();
  const pendingFiles = new Map<string, Uint8Array>();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function recordUse(key: string, { bytes, ...metadata }: Tile): void {
    pendingEntries.set(key, { ...metadata, key, byteCount: bytes.length, lastUsedAt: Date.now() });
    flushTimer ??= setTimeout(flushChanges, FLUSH_DELAY_MS);
  }

  async function readTile(key: string): Promise<Tile | null> {
    const entry = pendingEntries.get(key) ?? (await getTileEntry(database, key));
    if (!entry) return null;
    const bytes = pendingFiles.get(key) ?? (await fileSystem.readBytes(directoryUri + key));
    if (bytes.length !== entry.byteCount) return null;
    const { mimeType, etag, lastModified, expiresAt } = entry;
    const tile = { bytes, mimeType, etag, lastModified, expiresAt };
    recordUse(key, tile);
    return tile;
  }

  async function deleteStoredTiles(): Promise<void> {
    await fileSystem.deleteDirectory(directoryUri);
    await deleteAllTileEntries(database);
  }

  /** The system can empty the cache directory, and a device backup restores only the index. */
  async function reconcileIndex(): Promise<void> {
    if (await fileSystem.getFileInfo(sentinelUri)) return;
    await deleteStoredTiles();
    await fileSystem.createDirectory(directoryUri);
    await fileSystem.writeBytes(sentinelUri, new Uint8Array());
  }

  async function evictExcessTiles(): Promise<void> {
    const excessBytes = (await getTotalTileBytes(database)) - maxBytes;
    if (excessBytes <= 0) return;
    const keys = await listOldestTileKeys(database, excessBytes);
    for (const key of keys) await fileSystem.deleteFile(directoryUri + key);
    await deleteTileEntries(database, keys);
  }

  async function storePendingChanges(): Promise<void> {
    const entries = [...pendingEntries.values()];
    const files = [...pendingFiles];
    discardPendingChanges();
    if (entries.length === 0) return;
    await reconcileIndex();
    // Rows first: a row without a file is a cache miss, but a file without a row is never evicted.
    await saveTileEntries(database, entries);
    for (const [key, bytes] of files) await fileSystem.writeBytes(directoryUri + key, bytes);
    await evictExcessTiles();
  }

  function discardPendingChanges(): void {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    pendingEntries.clear();
    pendingFiles.clear();
  }

  function flushChanges(): Promise<void> {
    // A tile that could not be stored is downloaded again when it is next viewed.
    return mutex.runExclusive(storePendingChanges).catch(() => undefined);
  }

  return {
    flushChanges,
    readTile: (key) => mutex.runExclusive(() => readTile(key)).catch(() => null),
    writeTile: (key, tile) => {
      pendingFiles.set(key, tile.bytes);
      recordUse(key, tile);
    },
    getByteCount: async () => {
      await flushChanges();
      return (await fileSystem.getFileInfo(sentinelUri)) ? getTotalTileBytes(database) : 0;
    },
    deleteAllTiles: () => {
      discardPendingChanges();
      return mutex.runExclusive(deleteStoredTiles);
    },
  };
}
